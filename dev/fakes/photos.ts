import type { Photos } from '../../src/adapters/photos';
import type { FakeFileStore } from './files';

export function createFakePhotos(_files: FakeFileStore): Photos {
  return {};
}
