import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { definePushHandlers, nativePush } from './push';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ADDRESSED_NOTIFICATION = {
  userId: 'user-1',
  notification: { id: 'notification-1', readAt: null },
};

/** Returns the request that the library received. */
async function showNotification() {
  await nativePush.showNotification({ ...ADDRESSED_NOTIFICATION, title: 'Title', body: 'Body' });
  return Notifications.scheduleNotificationAsync.mock.calls[0][0];
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativePush.getPermission()).toBe(expectedStatus);
});

test("creates the notification's channel on Android only", async () => {
  const { trigger } = await showNotification();

  const channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.select({ android: [trigger.channelId], ios: [] }));
});

test('reports a tap with the notification that was shown', async () => {
  const request = await showNotification();
  const listener = jest.fn();
  nativePush.subscribeToTaps(listener);
  const [reportResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];

  reportResponse({ notification: { request } });

  expect(listener.mock.calls).toEqual([[ADDRESSED_NOTIFICATION]]);
});

test('consumes the tap that launched the app', async () => {
  const request = await showNotification();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  const listener = jest.fn();

  nativePush.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(ADDRESSED_NOTIFICATION);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('registers the defined task with a 15-minute interval', async () => {
  definePushHandlers(async () => {});
  const [taskName] = defineTask.mock.calls[0];

  await nativePush.startBackgroundPolling();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('reports a failed poll to the system', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  definePushHandlers(() => Promise.reject(new Error('GET /me failed')));
  const [, runTask] = defineTask.mock.calls[0];

  expect(await runTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});
