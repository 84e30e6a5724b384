import type { ImageSource } from 'expo-image';
import { useMemo, useSyncExternalStore } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { getQueuedFilePath } from '../../sync/writes';
import { getMediaPath } from '../../utils/media';

export interface MediaReference {
  mediaKey: string;
  isThumbnail?: boolean;
  /** Set for an image that a form has stored and not queued yet. */
  isDraft?: boolean;
}

/** Returns the phone's own copy for as long as it has one, and the server's otherwise. */
export function useMediaSource({ mediaKey, isThumbnail, isDraft }: MediaReference): ImageSource {
  const { files } = useAdapters();
  const { api, queue } = useSession();
  const isQueued = useSyncExternalStore(queue.subscribe, () =>
    queue.getWrites().some((write) => write.mediaKeys?.includes(mediaKey)),
  );
  const isLocal = isDraft || isQueued;
  return useMemo(() => {
    if (isLocal) return { uri: files.getStoredFileUri(getQueuedFilePath(mediaKey)) };
    const query = isThumbnail ? '?thumbnail=true' : '';
    return { uri: api.baseUrl + getMediaPath(mediaKey) + query, headers: api.authorizationHeaders };
  }, [api, files, isLocal, isThumbnail, mediaKey]);
}
