import type { FileStore, PickedDocument } from '../../src/adapters/files';

const STORAGE_KEY_PREFIX = 'file:';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function encodeDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Opens the browser's file dialog. Cancelling gives an empty list. */
export function pickBrowserFiles(
  options: { accept?: string; multiple?: boolean } = {},
): Promise<PickedDocument[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        Array.from(input.files ?? [], (file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          mimeType: file.type,
          sizeBytes: file.size,
        })),
      );
    input.click();
  });
}

/** Stored files are data URLs in localStorage, so they survive a reload. */
export const previewFiles: FileStore = {
  async storeFile(sourceUri, filePath) {
    localStorage.setItem(
      STORAGE_KEY_PREFIX + filePath,
      await encodeDataUrl(await readBlob(sourceUri)),
    );
  },
  getStoredFileUri: (filePath) => localStorage.getItem(STORAGE_KEY_PREFIX + filePath) ?? '',
  deleteStoredFile: async (filePath) => localStorage.removeItem(STORAGE_KEY_PREFIX + filePath),
  saveTemporaryFile: async (file, content) => ({
    ...file,
    uri: URL.createObjectURL(new Blob([content], { type: file.mimeType })),
  }),
  async createFormData({ uri, name }) {
    const formData = new FormData();
    formData.append('file', await readBlob(uri), name);
    return formData;
  },
  pickDocument: async () => (await pickBrowserFiles())[0] ?? null,
};
