import type { PermissionStatus } from '../../src/adapters/permissions';
import type {
  AddressedNotification,
  Push,
  PushService,
  SystemNotification,
} from '../../src/adapters/push';
import type { ApiClient } from '../../src/services/apiClient';
import { registerPushToken } from '../../src/services/notifications';
import type { InMemoryServer } from './server';

/** Delivers the in-memory server's notifications in-process. */
export class FakePush implements Push {
  permission: PermissionStatus = 'granted';
  /** What the user chooses when the app asks. */
  promptAnswer: PermissionStatus = 'granted';
  isPollingInBackground = false;
  /** The phone's notification centre, oldest first. */
  systemNotifications: SystemNotification[] = [];
  /** Set this before the app starts, to start it by a tap on that notification. */
  launchNotification: AddressedNotification | null = null;
  private tapListener: ((tapped: AddressedNotification) => void) | null = null;

  constructor(private readonly server: InMemoryServer) {}

  createService(api: ApiClient): PushService {
    return {
      register: () => registerPushToken(api),
      onReceive: (listener) => {
        listener();
        return this.server.notifications.subscribe(listener);
      },
    };
  }

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async showNotification(systemNotification: SystemNotification): Promise<void> {
    this.systemNotifications.push(systemNotification);
  }

  async dismissNotification(notificationId: string): Promise<void> {
    this.systemNotifications = this.systemNotifications.filter(
      ({ notification }) => notification.id !== notificationId,
    );
  }

  async dismissAllNotifications(): Promise<void> {
    this.systemNotifications = [];
  }

  subscribeToTaps(listener: (tapped: AddressedNotification) => void): () => void {
    this.tapListener = listener;
    if (this.launchNotification) listener(this.launchNotification);
    this.launchNotification = null;
    return () => {
      this.tapListener = null;
    };
  }

  async startBackgroundPolling(): Promise<void> {
    this.isPollingInBackground = true;
  }

  async stopBackgroundPolling(): Promise<void> {
    this.isPollingInBackground = false;
  }

  tapNotification(tapped: AddressedNotification): void {
    this.tapListener?.(tapped);
  }
}
