import type { Photos } from '../photos';

export const nativePhotos: Photos = {};
