import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';

import { boundary } from '../dev/rule-cases/geofence.json';
import { callApi, createCourse } from './support/accounts';
import { getButton, getText, openApp, openScreen, pickDateOrTime } from './support/app';
import { stallRequests } from './support/network';
import { listTodaysTasks, publishTask, startSwipe } from './support/today';

const EXTERNAL_DATA_DIRECTORY = process.env.EXTERNAL_DATA_DIRECTORY;
/** 2 km north of the browser's default position. */
const OFF_SITE_POSITION = { latitude: 41.3423, longitude: -73.8921, accuracy: 5 };
const OFF_SITE_WARNING = 'You clocked in away from the course.';

async function createCourseWithBoundary() {
  const accounts = await createCourse();
  await callApi(accounts.admin, 'PATCH /course', { boundary });
  return accounts;
}

async function listTimeEntries(account) {
  return (await callApi(account, 'GET /time-entries')).items;
}

test('check 3: one tap inside the boundary clocks in with a position and no flags', async ({
  page,
}) => {
  const { crew } = await createCourseWithBoundary();
  await openApp(page, crew);

  await getButton(page, 'Clock in').click();

  await expect(getButton(page, 'Clock out')).toBeVisible();
  await expect
    .poll(() => listTimeEntries(crew))
    .toMatchObject([{ lat: 41.3243, lon: -73.8921, flags: [] }]);
});

test('check 4: a clock-in 2 km away is saved as offSite, with a warning', async ({
  page,
  context,
}) => {
  const { crew } = await createCourseWithBoundary();
  await context.setGeolocation(OFF_SITE_POSITION);
  await openApp(page, crew);

  await getButton(page, 'Clock in').click();

  await expect(getText(page, OFF_SITE_WARNING)).toBeVisible();
  await expect.poll(() => listTimeEntries(crew)).toMatchObject([{ flags: ['offSite'] }]);
});

test.describe('on a phone whose date is always ahead of the course', () => {
  test.use({ timezoneId: 'Pacific/Kiritimati' });

  test("Today shows the plan of the course's date", async ({ page }) => {
    const { manager, crew } = await createCourse({ timezone: 'Pacific/Pago_Pago' });
    await publishTask(manager, { assigneeId: crew.user.id });

    await openApp(page, crew);

    await expect(getText(page, '0 of 1 done')).toBeVisible();
  });
});

test('a swipe finishes a task', async ({ page }) => {
  const { manager, crew } = await createCourse();
  await publishTask(manager, { assigneeId: crew.user.id });
  await openApp(page, crew);

  const endSwipe = await startSwipe(page, getText(page, 'Mow greens'), 200);
  await endSwipe();

  await expect(getText(page, 'All done for today')).toBeVisible();
  await expect.poll(() => listTodaysTasks(crew)).toMatchObject([{ status: 'done' }]);
});

test('a manager sets a forgotten clock-out from the review list', async ({ page }) => {
  const { manager, crew } = await createCourse();
  await callApi(crew, 'POST /time-entries', { clockIn: '2026-06-15T05:30:00-04:00' });
  await openApp(page, manager);
  await openScreen(page, 'ClockInReview');

  await getText(page, 'No clock-out').click();
  await getButton(page, 'Set clock-out').click();
  await pickDateOrTime(page, 'Clock-out', '15:00');
  await getButton(page, 'Forgot to clock out').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listTimeEntries(crew))
    .toMatchObject([{ minutes: 570, needsReview: false }]);
});

test.describe('on Hollow Brook', () => {
  test.skip(!EXTERNAL_DATA_DIRECTORY, 'EXTERNAL_DATA_DIRECTORY is not set');

  async function importCourse(admin) {
    const name = 'us-hollow-brook.geojson';
    const formData = new FormData();
    formData.append(
      'file',
      new File([await readFile(`${EXTERNAL_DATA_DIRECTORY}/courses/${name}`)], name),
    );
    await callApi(admin, 'POST /areas/import', formData);
    return (await callApi(admin, 'GET /areas')).items;
  }

  /** The clock button ignores a tap within 3 s of the previous one. */
  async function pressClockUntil(page, label, expectedLabel) {
    await expect(async () => {
      await getButton(page, label).click();
      await expect(getButton(page, expectedLabel)).toBeVisible({ timeout: 2000 });
    }).toPass();
  }

  test('a morning runs from publishing a task to finishing it offline', async ({
    page,
    context,
  }) => {
    const { admin, manager, crew } = await createCourse();
    const green = (await importCourse(admin)).find(({ name }) => name === 'Green 7');
    await openApp(page, crew);
    await expect(getText(page, 'No plan published for today yet.')).toBeVisible();

    await test.step('receive the published task', async () => {
      await publishTask(manager, { assigneeId: crew.user.id, areaId: green.id });
      await expect(getButton(page, 'Notifications, 1 unread')).toBeVisible();
      await expect(getText(page, 'Green 7')).toBeVisible();
    });

    await test.step('clock in on the course', async () => {
      await getButton(page, 'Clock in').click();
      await expect
        .poll(() => listTimeEntries(crew))
        .toMatchObject([{ flags: [], boundaryDistanceM: 0 }]);
    });

    await test.step('clock in 2 km away', async () => {
      await pressClockUntil(page, 'Clock out', 'Clock in');
      await context.setGeolocation(OFF_SITE_POSITION);
      await pressClockUntil(page, 'Clock in', 'Clock out');
      await expect
        .poll(() => listTimeEntries(crew))
        .toMatchObject([{ flags: ['offSite'] }, { flags: [] }]);
    });

    await test.step('finish the task offline', async () => {
      await context.setOffline(true);
      await getText(page, 'Green 7').click();
      await getButton(page, 'Start').click();
      await getButton(page, 'Done').click();
      await expect(getText(page, 'pending sync')).toBeVisible();
      await context.setOffline(false);
      await expect.poll(() => listTodaysTasks(crew)).toMatchObject([{ status: 'done' }]);
    });
  });
});

test('a launch gets a task published in the meantime from the snapshot', async ({ page }) => {
  const { manager, crew } = await createCourse();
  await openApp(page, crew);
  await page.waitForFunction(() =>
    ['"me"', '"plans"'].every((key) => localStorage.getItem('query-cache')?.includes(key)),
  );
  await page.goto('about:blank');
  await publishTask(manager, { assigneeId: crew.user.id });
  await stallRequests(page, 'GET /plans');

  await page.goto('/');

  await expect(getText(page, 'Mow greens')).toBeVisible();
});
