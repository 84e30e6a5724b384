import type { Push } from '../../src/adapters/push';
import type { InMemoryServer } from './server';

export function createFakePush(_server: InMemoryServer): Push {
  return {};
}
