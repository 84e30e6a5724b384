import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { NOW, TODAY, TOMORROW } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import {
  adapters,
  advanceTime,
  openScreen,
  renderApp,
  restartApp,
  server,
} from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

const TOMORROW_PLAN = { kind: 'planPublished', date: TOMORROW, dayCount: 1, taskCount: 2 };
const TODAY_PLAN = { ...TOMORROW_PLAN, date: TODAY };

async function sendNotification(role, payload = TOMORROW_PLAN) {
  await act(async () => server.notifications.addNotification(server.accounts[role], { payload }));
  await advanceTime(100);
}

afterEach(() => focusManager.setFocused(undefined));

describe('receiving', () => {
  test('registers a push token for the signed-in user', async () => {
    await renderApp({ role: 'crew' });

    expect(server.listRequests('POST /push-tokens')).toMatchObject([
      { userId: server.accounts.crew.id },
    ]);
  });

  test('starts background polling', async () => {
    await renderApp({ role: 'crew' });

    expect(adapters.push.isPollingInBackground).toBe(true);
  });

  test('shows a banner in the foreground', async () => {
    await renderApp({ role: 'crew' });

    await sendNotification('crew');

    expect(screen.getByText('Wed 16 Jun · 2 tasks')).toBeOnTheScreen();
  });

  test('removes the banner after 8 seconds', async () => {
    await renderApp({ role: 'crew' });
    await sendNotification('crew');

    await advanceTime(8000);

    expect(screen.queryByText('Your plan is ready')).toBeNull();
  });

  test('shows a system notification in the background', async () => {
    await renderApp({ role: 'crew' });
    await act(async () => focusManager.setFocused(false));

    await sendNotification('crew');

    expect(adapters.push.systemNotifications).toMatchObject([
      { title: 'Your plan is ready', body: 'Wed 16 Jun · 2 tasks' },
    ]);
  });

  test('shows each of two simultaneous notifications once', async () => {
    await renderApp({ role: 'crew' });

    server.notifications.addNotification(server.accounts.crew);
    await sendNotification('crew');

    expect(adapters.push.systemNotifications).toHaveLength(2);
  });

  test('does not repeat a notification after a restart', async () => {
    await renderApp({ role: 'crew' });
    await sendNotification('crew');

    await restartApp();

    expect(adapters.push.systemNotifications).toHaveLength(1);
  });

  test('fetches again when the request after a push fails', async () => {
    await renderApp({ role: 'crew' });
    server.failures['GET /notifications'] = 'network';
    await sendNotification('crew');
    delete server.failures['GET /notifications'];

    await advanceTime(10_000);

    expect(adapters.push.systemNotifications).toHaveLength(1);
  });

  test('refreshes an open screen', async () => {
    await renderApp({ role: 'crew' });
    await openScreen('Notifications');

    await sendNotification('crew');

    expect(await screen.findByText('1 unread')).toBeVisible();
  });
});

describe('tapping', () => {
  test('opens the day of a tapped banner', async () => {
    await renderApp({ role: 'crew' });
    await sendNotification('crew');

    await pressButton(/Your plan is ready/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DayTasks',
      params: { date: TOMORROW },
    });
  });

  test('marks a tapped notification as read', async () => {
    await renderApp({ role: 'crew' });
    await sendNotification('crew', TODAY_PLAN);

    await pressButton(/Your plan is ready/);

    expect(server.notifications.records[0].readAt).not.toBeNull();
  });

  test.each([
    ['crew', 'Today', TODAY_PLAN],
    ['manager', 'MyDay', TODAY_PLAN],
    ['crew', 'Today', { kind: 'areaRestricted', areaNames: ['Green 7'], restrictedUntil: NOW }],
    [
      'crew',
      'IssueDetail',
      {
        kind: 'issueReported',
        issueId: 'issue-1',
        isHazard: true,
        userName: 'Tom',
        areaName: null,
      },
    ],
    [
      'manager',
      'TaskDetail',
      {
        kind: 'taskBlocked',
        date: TODAY,
        taskId: 'task-1',
        taskType: 'Mow greens',
        userName: 'Tom',
        blockedReason: 'Frost',
      },
    ],
    ['manager', 'TurfOutlook', { kind: 'riskAlert', date: TODAY, risk: 'dollarSpot' }],
    ['manager', 'HourlyForecast', { kind: 'riskAlert', date: TODAY, risk: 'frost' }],
  ])('takes a %s from a system notification to %s', async (role, expectedScreen, payload) => {
    await renderApp({ role });
    await openScreen('Notifications');
    await sendNotification(role, payload);

    await act(async () => adapters.push.tapNotification(adapters.push.systemNotifications[0]));

    expect(navigationRef.getCurrentRoute()?.name).toBe(expectedScreen);
  });

  test('opens the day of the notification that launched the app', async () => {
    const { crew } = server.accounts;
    const notification = server.notifications.addNotification(crew, { payload: TOMORROW_PLAN });
    adapters.push.launchNotification = { userId: crew.id, notification };

    await renderApp({ role: 'crew' });

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'DayTasks',
      params: { date: TOMORROW },
    });
  });

  test("ignores a tap on another user's notification", async () => {
    const { manager } = server.accounts;
    const notification = server.notifications.addNotification(manager, { payload: TOMORROW_PLAN });
    adapters.push.launchNotification = { userId: manager.id, notification };

    await renderApp({ role: 'crew' });

    expect(navigationRef.getCurrentRoute()?.name).toBe('Today');
  });
});

describe('permission', () => {
  beforeEach(() => {
    adapters.push.permission = 'undetermined';
  });

  test('requests the permission once the user accepts the explanation', async () => {
    await renderApp({ role: 'crew' });

    await pressButton('Turn on notifications');

    expect(adapters.push.permission).toBe('granted');
  });

  test('does not repeat a declined explanation after a restart', async () => {
    await renderApp({ role: 'crew' });
    await pressButton('Not now');

    await restartApp();

    expect(screen.queryByText('Know when your work changes')).toBeNull();
  });
});
