import { nativePhotos } from '../../src/adapters/native/photos';
import type { Photos } from '../../src/adapters/photos';
import { pickBrowserFiles } from './files';

export const previewPhotos: Photos = {
  async pickImages(maxCount) {
    const files = await pickBrowserFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return files.slice(0, maxCount).map(({ uri }) => uri);
  },
  // expo-image-manipulator runs in a browser too.
  resizeImage: nativePhotos.resizeImage,
};
