const MEDIA_PATH_PREFIX = '/media/';

export function getMediaPath(mediaKey: string): string {
  return MEDIA_PATH_PREFIX + mediaKey;
}

export function getMediaKey(mediaPath: string): string {
  return mediaPath.slice(MEDIA_PATH_PREFIX.length);
}
