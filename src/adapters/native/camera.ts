import type { Camera } from '../camera';

export const nativeCamera: Camera = {};
