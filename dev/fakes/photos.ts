import type { Photos } from '../../src/adapters/photos';
import { createTemporaryImage } from './camera';
import type { FakeFileStore } from './files';

interface FakePhotos extends Photos {
  /** How many images the user selects in the gallery; 0 stands for cancelling. */
  selectedCount: number;
}

export function createFakePhotos(files: FakeFileStore): FakePhotos {
  const photos: FakePhotos = {
    selectedCount: 1,
    pickImages(maxCount) {
      const length = Math.min(photos.selectedCount, maxCount);
      return Promise.all(Array.from({ length }, () => createTemporaryImage(files)));
    },
    resizeImage: () => createTemporaryImage(files),
  };
  return photos;
}
