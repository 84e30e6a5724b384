import type { Push } from '../../src/adapters/push';

export const previewPush: Push = {};
