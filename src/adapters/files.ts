export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PickedDocument extends LocalFile {
  sizeBytes: number | null;
}

/** A stored file is named by its path under the documents directory, which iOS can move. */
export interface FileStore {
  storeFile(sourceUri: string, filePath: string): Promise<void>;
  getStoredFileUri(filePath: string): string;
  deleteStoredFile(filePath: string): Promise<void>;
  /** Writes to the cache directory, which the system may purge. */
  saveTemporaryFile(
    file: Omit<LocalFile, 'uri'>,
    content: Uint8Array<ArrayBuffer>,
  ): Promise<LocalFile>;
  /** Builds a multipart body whose part "file" is the given file. */
  createFormData(file: LocalFile): Promise<FormData>;
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
