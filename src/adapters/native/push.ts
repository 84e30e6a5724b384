import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import { createStreamPushService } from '../../services/pushStream';
import { logError } from '../../utils/logError';
import type { Push } from '../push';
import { readPermission } from './permissions';

const CHANNEL_ID = 'course-updates';
const POLLING_TASK_NAME = 'poll-notifications';
/** The shortest interval that Android allows. Both systems may wait much longer. */
const POLLING_INTERVAL_MINUTES = 15;

/** Android 13 shows no permission prompt until a channel exists. A repeat only renames it. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Call this at module scope: the system runs the task without mounting any component. */
export function definePushHandlers(pollNotifications: () => Promise<void>): void {
  // In the foreground the app has its own banner. On Android, a sound would add the system's too.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: Platform.OS === 'ios',
      shouldSetBadge: false,
    }),
  });
  defineTask(POLLING_TASK_NAME, async () => {
    try {
      await pollNotifications();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      logError(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export const nativePush: Push = {
  createService: createStreamPushService,
  getPermission: async () => readPermission(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await createChannel();
    return readPermission(await Notifications.requestPermissionsAsync());
  },
  async showNotification({ title, body, userId, notification }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: notification.id,
      content: {
        title,
        body,
        sound: true,
        data: { json: JSON.stringify({ userId, notification }) },
      },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismissNotification: (notificationId) => Notifications.dismissNotificationAsync(notificationId),
  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),
  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null): void {
      const json = response?.notification.request.content.data?.json;
      if (typeof json !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(JSON.parse(json));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    reportTap(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
  startBackgroundPolling: () =>
    BackgroundTask.registerTaskAsync(POLLING_TASK_NAME, {
      minimumInterval: POLLING_INTERVAL_MINUTES,
    }),
  stopBackgroundPolling: () => BackgroundTask.unregisterTaskAsync(POLLING_TASK_NAME),
};
