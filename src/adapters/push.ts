import type { ApiClient } from '../services/apiClient';
import type { NotificationRead } from '../types/api';
import type { PermissionStatus } from './permissions';

/** One session's connection to the server's pushes. */
export interface PushService {
  /** Resolves to the session's push token. */
  register(): Promise<string>;
  /** A push has no content: listener fetches the notifications. Returns the unsubscriber. */
  onReceive(listener: () => void): () => void;
}

export interface AddressedNotification {
  userId: string;
  notification: NotificationRead;
}

/** An entry in the phone's notification centre. */
export interface SystemNotification extends AddressedNotification {
  title: string;
  body: string;
}

export interface Push {
  createService(api: ApiClient): PushService;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(systemNotification: SystemNotification): Promise<void>;
  dismissNotification(notificationId: string): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app, once. Returns the unsubscriber. */
  subscribeToTaps(listener: (tapped: AddressedNotification) => void): () => void;
  startBackgroundPolling(): Promise<void>;
  stopBackgroundPolling(): Promise<void>;
}
