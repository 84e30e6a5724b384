import type { FileStore, LocalFile, PickedDocument } from '../../src/adapters/files';

const CACHE_DIRECTORY = 'file:///cache/';

/** A file system in memory. Reading a missing file fails, as it does on a phone. */
export class FakeFileStore implements FileStore {
  readonly contentsByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  /** What the document picker returns; null stands for cancelling. */
  pickedDocument: PickedDocument | null = null;
  private documentsDirectory = 'file:///documents/';

  async storeFile(sourceUri: string, filePath: string): Promise<void> {
    this.contentsByUri.set(this.getStoredFileUri(filePath), this.readFile(sourceUri));
  }

  getStoredFileUri(filePath: string): string {
    return this.documentsDirectory + filePath;
  }

  async deleteStoredFile(filePath: string): Promise<void> {
    this.contentsByUri.delete(this.getStoredFileUri(filePath));
  }

  async saveTemporaryFile(
    file: Omit<LocalFile, 'uri'>,
    content: Uint8Array<ArrayBuffer>,
  ): Promise<LocalFile> {
    const uri = CACHE_DIRECTORY + file.name;
    this.contentsByUri.set(uri, content);
    return { ...file, uri };
  }

  async createFormData({ uri, name, mimeType }: LocalFile): Promise<FormData> {
    const formData = new FormData();
    formData.append('file', new Blob([this.readFile(uri)], { type: mimeType }), name);
    return formData;
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.pickedDocument;
  }

  async setPickedDocument(name: string, sizeBytes = 1): Promise<void> {
    const file = await this.saveTemporaryFile(
      { name, mimeType: 'application/octet-stream' },
      new Uint8Array(1),
    );
    this.pickedDocument = { ...file, sizeBytes };
  }

  clearCacheDirectory(): void {
    for (const uri of this.contentsByUri.keys()) {
      if (uri.startsWith(CACHE_DIRECTORY)) this.contentsByUri.delete(uri);
    }
  }

  /** iOS gives the documents directory a new path when the app is updated. */
  moveDocumentsDirectory(newDirectory: string): void {
    for (const [uri, content] of [...this.contentsByUri]) {
      this.contentsByUri.delete(uri);
      this.contentsByUri.set(uri.replace(this.documentsDirectory, newDirectory), content);
    }
    this.documentsDirectory = newDirectory;
  }

  private readFile(uri: string): Uint8Array<ArrayBuffer> {
    const content = this.contentsByUri.get(uri);
    if (!content) throw new Error(`file ${uri} does not exist`);
    return content;
  }
}
