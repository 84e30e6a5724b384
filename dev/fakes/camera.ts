import type { Camera } from '../../src/adapters/camera';
import type { FakeFileStore } from './files';

export function createFakeCamera(_files: FakeFileStore): Camera {
  return {};
}
