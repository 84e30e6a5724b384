import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImageFormat } from '../../adapters/photos';
import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/ToastContext';
import { getQueuedFilePath } from '../../sync/writes';
import { logError } from '../../utils/logError';
import { useWriteQueue } from '../sync/useQueuedWrites';

export interface DraftImages {
  isImporting: boolean;
  /** Resizes and stores the images that getUris supplies, and resolves to their media keys. */
  importImages: (getUris: () => Promise<string[]>, format: ImageFormat) => Promise<string[]>;
  deleteImages: (mediaKeys: string[]) => void;
}

/** Keeps a form's images in the documents directory, from where the write queue uploads them. */
export function useDraftImages(): DraftImages {
  const { t } = useTranslation();
  const { files, photos } = useAdapters();
  const queue = useWriteQueue();
  const showToast = useToast();
  const [isImporting, setIsImporting] = useState(false);

  async function storeImage(uri: string, format: ImageFormat): Promise<string> {
    const mediaKey = randomUUID();
    await files.storeFile(await photos.resizeImage(uri, format), getQueuedFilePath(mediaKey));
    return mediaKey;
  }

  function reportFailure(error: unknown): null {
    logError(error);
    showToast({ tone: 'danger', message: t('photos.importFailed') });
    return null;
  }

  return {
    isImporting,
    async importImages(getUris, format) {
      setIsImporting(true);
      const mediaKeys: string[] = [];
      // One at a time, so that only one decoded image is in memory.
      for (const uri of (await getUris().catch(reportFailure)) ?? []) {
        const mediaKey = await storeImage(uri, format).catch(reportFailure);
        if (mediaKey) mediaKeys.push(mediaKey);
      }
      setIsImporting(false);
      return mediaKeys;
    },
    deleteImages(mediaKeys) {
      // The queue deletes the files of its own writes.
      const queuedKeys = queue.getWrites().flatMap((write) => write.mediaKeys ?? []);
      for (const mediaKey of mediaKeys.filter((key) => !queuedKeys.includes(key))) {
        files.deleteStoredFile(getQueuedFilePath(mediaKey)).catch(logError);
      }
    },
  };
}
