import { randomUUID } from 'expo-crypto';
import { useEffect, useImperativeHandle } from 'react';

import type { Camera } from '../../src/adapters/camera';
import type { PermissionStatus } from '../../src/adapters/permissions';
import type { FakeFileStore } from './files';

interface FakeCamera extends Camera {
  permission: PermissionStatus;
  /** What the user chooses when permission is 'undetermined' and the app asks. */
  promptAnswer: PermissionStatus;
  canStart: boolean;
}

/** Returns the URI of a new file in the cache directory. */
export async function createTemporaryImage(files: FakeFileStore): Promise<string> {
  const file = { name: randomUUID(), mimeType: 'image/jpeg' };
  return (await files.saveTemporaryFile(file, new Uint8Array(1))).uri;
}

export function createFakeCamera(files: FakeFileStore): FakeCamera {
  const camera: FakeCamera = {
    permission: 'granted',
    promptAnswer: 'granted',
    canStart: true,
    getPermission: async () => camera.permission,
    async requestPermission() {
      if (camera.permission === 'undetermined') camera.permission = camera.promptAnswer;
      return camera.permission;
    },
    Viewfinder({ ref, onReady, onError }) {
      useImperativeHandle(ref, () => ({ takePhoto: () => createTemporaryImage(files) }));
      useEffect(() => (camera.canStart ? onReady() : onError()), [onReady, onError]);
      return null;
    },
  };
  return camera;
}
