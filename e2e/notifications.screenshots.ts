import { test } from '@playwright/test';

import { createCourse, getDemoAccount } from './support/accounts';
import { getButton, getText, openApp, openScreen } from './support/app';
import { stubResponse } from './support/network';
import { captureScreen } from './support/screenshots';

const INTERVAL_MS = 4 * 60 * 60 * 1000;
const UNREAD_COUNT = 2;

function buildNotifications() {
  const date = new Date().toISOString().slice(0, 10);
  const payloads = [
    { kind: 'planChanged', date, dayCount: 1, taskCount: 4 },
    {
      kind: 'areaRestricted',
      areaNames: ['Fairway 7', 'Fairway 8', 'Fairway 9'],
      restrictedUntil: `${date}T15:30:00Z`,
    },
    {
      kind: 'taskBlocked',
      date,
      taskId: 'task-1',
      taskType: 'Mow greens',
      userName: 'Tom Olsen',
      blockedReason: 'Hydraulic leak on the 12th',
    },
    {
      kind: 'issueReported',
      issueId: 'issue-1',
      isHazard: true,
      userName: 'Maria Garcia',
      areaName: 'Tee 4',
    },
    { kind: 'riskAlert', date, risk: 'frost' },
    { kind: 'planPublished', date, dayCount: 5, taskCount: 17 },
  ];
  return payloads.map((payload, index) => {
    const createdAt = new Date(Date.now() - index * INTERVAL_MS).toISOString();
    return {
      id: crypto.randomUUID(),
      payload,
      createdAt,
      readAt: index < UNREAD_COUNT ? null : createdAt,
    };
  });
}

test('banner and inbox', async ({ page }) => {
  await stubResponse(page, 'GET /notifications', { items: buildNotifications(), nextCursor: null });
  await openApp(page, await getDemoAccount('crew'));
  await getText(page, 'Your plan changed').waitFor();
  await captureScreen(page, 'notification-banner');
  await getButton(page, 'Notifications, 2 unread').click();
  await captureScreen(page, 'notifications');
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-offline');
});

test('notification permission', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('notification-permission', 'undetermined'));
  await openApp(page, (await createCourse()).crew);
  await getButton(page, 'Not now').waitFor();
  await captureScreen(page, 'notification-permission');
  await getButton(page, 'Not now').click();
  await page.evaluate(() => localStorage.setItem('notification-permission', 'denied'));
  await openScreen(page, 'Notifications');
  await getText(page, 'No notifications yet').waitFor();
  await captureScreen(page, 'notifications-denied');
});
