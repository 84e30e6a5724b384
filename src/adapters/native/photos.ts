import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { Photos } from '../photos';

const MAX_EDGE_PX = 2048;
const SAVE_OPTIONS = {
  jpeg: { format: SaveFormat.JPEG, compress: 0.8 },
  png: { format: SaveFormat.PNG },
};

export const nativePhotos: Photos = {
  // The system picker runs outside the app, so it needs no permission.
  async pickImages(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // The picker of older Android versions ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
  },
  async resizeImage(uri, format) {
    // These limits apply while decoding, so the full-size bitmap is never in memory.
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: MAX_EDGE_PX,
      maxHeight: MAX_EDGE_PX,
    });
    try {
      const image = await context.renderAsync();
      const result = await image.saveAsync(SAVE_OPTIONS[format]).finally(() => image.release());
      return result.uri;
    } finally {
      context.release();
    }
  },
};
