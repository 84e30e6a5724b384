import type { Camera } from '../../src/adapters/camera';

export const previewCamera: Camera = {};
