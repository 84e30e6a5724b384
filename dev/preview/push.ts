import type { PermissionStatus } from '../../src/adapters/permissions';
import type { Push } from '../../src/adapters/push';
import { createStreamPushService } from '../../src/services/pushStream';

/** End-to-end tests store 'denied' or 'undetermined' here to show those states. */
const PERMISSION_KEY = 'notification-permission';

async function getPermission(): Promise<PermissionStatus> {
  const status = localStorage.getItem(PERMISSION_KEY);
  return status === 'denied' || status === 'undetermined' ? status : 'granted';
}

/** The preview reads the real stream. It has no notification centre and no background task. */
export const previewPush: Push = {
  createService: createStreamPushService,
  getPermission,
  requestPermission() {
    localStorage.removeItem(PERMISSION_KEY);
    return getPermission();
  },
  showNotification: async () => {},
  dismissNotification: async () => {},
  dismissAllNotifications: async () => {},
  subscribeToTaps: () => () => {},
  startBackgroundPolling: async () => {},
  stopBackgroundPolling: async () => {},
};
