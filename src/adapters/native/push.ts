import type { Push } from '../push';

export const nativePush: Push = {};
