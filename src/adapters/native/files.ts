import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import type { FileStore } from '../files';

export const nativeFiles: FileStore = {
  async storeFile(sourceUri, filePath) {
    const destination = new File(Paths.document, filePath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
  },
  getStoredFileUri: (filePath) => new File(Paths.document, filePath).uri,
  async deleteStoredFile(filePath) {
    const file = new File(Paths.document, filePath);
    if (file.exists) file.delete();
  },
  async saveTemporaryFile({ name, mimeType }, content) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(content);
    return { uri: file.uri, name, mimeType };
  },
  async createFormData({ uri, name, mimeType }) {
    const formData = new FormData();
    formData.append('file', { uri, name, type: mimeType });
    return formData;
  },
  async pickDocument() {
    // Phones have no reliable MIME type for GeoJSON, KML or CSV, so every file is offered.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? null,
    };
  },
};
