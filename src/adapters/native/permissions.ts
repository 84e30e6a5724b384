import type { PermissionResponse } from 'expo';

import type { PermissionSource, PermissionStatus } from '../permissions';

/**
 * Android reports 'denied' even while it would still show its prompt: after an "Only this time"
 * grant has expired, and for notifications before the first request.
 */
export function readPermission({
  status,
  granted,
  canAskAgain,
}: PermissionResponse): PermissionStatus {
  return !granted && canAskAgain ? 'undetermined' : status;
}

/** A refusal holds until the next launch, so that screens keep offering their alternative. */
export function createPermissionSource(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionSource {
  let wasRefused = false;
  return {
    async getPermission() {
      const response = await getResponse();
      return wasRefused ? response.status : readPermission(response);
    },
    async requestPermission() {
      const { status, granted } = await requestResponse();
      wasRefused = !granted;
      return status;
    },
  };
}
