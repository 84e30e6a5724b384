import type { FileStore } from '../adapters/files';
import type { ApiClient } from '../services/apiClient';
import { getQueuedFilePath, type QueuedWrite } from './writes';

/** The queue's access to the API and to the files that its writes carry. */
export interface WriteSender {
  uploadFile(mediaKey: string): Promise<void>;
  deleteFile(mediaKey: string): Promise<void>;
  sendWrite(write: QueuedWrite): Promise<void>;
}

export function createWriteSender(api: ApiClient, files: FileStore): WriteSender {
  return {
    async uploadFile(mediaKey) {
      const formData = await files.createFormData({
        uri: files.getStoredFileUri(getQueuedFilePath(mediaKey)),
        name: mediaKey,
        // The server reads the image format from the content.
        mimeType: 'application/octet-stream',
      });
      formData.append('id', mediaKey);
      await api.sendRequest('POST /media', { formData, idempotencyKey: mediaKey });
    },
    deleteFile: (mediaKey) => files.deleteStoredFile(getQueuedFilePath(mediaKey)),
    async sendWrite({ id, route, recordId, pathParams, query, body }) {
      await api.sendRequest(route, { id: recordId, pathParams, query, body, idempotencyKey: id });
    },
  };
}
