import type { Photos } from '../../src/adapters/photos';

export const previewPhotos: Photos = {};
