import { expect, test, type Page } from '@playwright/test';

import type { LoginResponse } from '../src/types/api';
import { callApi } from './support/accounts';
import { chooseOption, getButton, getText, openApp, openScreen, openTab } from './support/app';
import {
  buildJpeg,
  chooseImage,
  createCourseWithGreen,
  DEVICE_POSITION,
  downloadMedia,
  dragElement,
  inspectImage,
  sendReport,
  takePhoto,
} from './support/issues';
import { startTapCounter } from './support/taps';

async function openMap(page: Page, role = 'crew') {
  const accounts = await createCourseWithGreen();
  const areasResponse = page.waitForResponse((response) => response.url().endsWith('/areas'));
  await openApp(page, accounts[role]);
  await openTab(page, 'Map');
  await (await areasResponse).finished();
  return accounts;
}

async function openReportForm(page: Page, role = 'crew') {
  const accounts = await openMap(page, role);
  await getButton(page, 'Report issue').click();
  return accounts;
}

async function waitForIssue(account: LoginResponse) {
  const listIssues = async () => (await callApi(account, 'GET /issues')).items;
  await expect.poll(listIssues).toHaveLength(1);
  return (await listIssues())[0];
}

async function inspectDraftPhoto(page: Page) {
  const image = getButton(page, 'View photo 1').locator('img');
  return inspectImage(page, await image.getAttribute('src'));
}

async function openViewer(page: Page) {
  await openReportForm(page);
  await takePhoto(page);
  await takePhoto(page);
  await getButton(page, 'View photo 2').waitFor();
  await getButton(page, 'View photo 1').click();
  return page.getByLabel('Enlarged photo');
}

test('check 7: an issue reported offline with two photos reaches the map after reconnecting', async ({
  page,
  context,
  browser,
}) => {
  const { manager } = await openMap(page);
  await context.setOffline(true);

  await getButton(page, 'Report issue').click();
  await takePhoto(page);
  await takePhoto(page);
  await sendReport(page);
  await expect(getText(page, 'pending sync')).toBeVisible();

  await context.setOffline(false);
  await expect(getText(page, 'pending sync')).toBeHidden();

  // Another phone has no local copy of the photos.
  const managerPage = await browser.newPage();
  await openApp(managerPage, manager);
  await openTab(managerPage, 'Map');
  await getButton(managerPage, 'Open: Irrigation').click();
  for (const name of ['Photo 1 of 2', 'Photo 2 of 2']) {
    await expect(getButton(managerPage, name).locator('img')).toHaveJSProperty(
      'naturalHeight',
      512,
    );
  }
  await managerPage.close();
});

test('an issue with one photo takes five taps', async ({ page }) => {
  const { crew } = await openMap(page);
  const getTapCount = await startTapCounter(page);

  await getButton(page, 'Report issue').click();
  await takePhoto(page);
  await sendReport(page);

  await waitForIssue(crew);
  expect(getTapCount()).toBe(5);
});

test('the phone stores a 4000 × 3000 photo with EXIF orientation 6 upright at 1536 × 2048', async ({
  page,
}) => {
  await openReportForm(page);

  await chooseImage(page, 'Gallery', await buildJpeg(page, { width: 4000, height: 3000 }, 6));

  expect(await inspectDraftPhoto(page)).toEqual({ width: 1536, height: 2048, isTopRightRed: true });
});

test('a rotated photo is still upright on the server', async ({ page }) => {
  const { crew } = await openReportForm(page);
  await chooseImage(page, 'Gallery', await buildJpeg(page, { width: 4000, height: 3000 }, 6));

  await sendReport(page);

  const photoUrl = await downloadMedia(crew, (await waitForIssue(crew)).photoKeys[0]);
  expect(await inspectImage(page, photoUrl)).toEqual({
    width: 1536,
    height: 2048,
    isTopRightRed: true,
  });
});

test('a small photo is not enlarged', async ({ page }) => {
  await openReportForm(page);

  await chooseImage(page, 'Gallery', await buildJpeg(page, { width: 640, height: 480 }));

  expect(await inspectDraftPhoto(page)).toMatchObject({ width: 640, height: 480 });
});

test('the pin can be dragged on the offline outline', async ({ page, context }) => {
  const { crew } = await openReportForm(page);
  await context.setOffline(true);
  await takePhoto(page);

  await dragElement(getButton(page, 'Issue pin'), { x: 88, y: 0 });
  await sendReport(page);
  await context.setOffline(false);

  // 88 pixels are 50 m, which is 0.0006° of longitude here.
  expect((await waitForIssue(crew)).lon - DEVICE_POSITION.lon).toBeCloseTo(0.0006, 4);
});

test('dragging the offline outline pans it', async ({ page, context }) => {
  await openReportForm(page);
  await context.setOffline(true);
  await getButton(page, 'Zoom in').waitFor();
  const getPinX = async () => (await getButton(page, 'Issue pin').boundingBox()).x;
  const initialX = await getPinX();

  await dragElement(page.getByLabel('Map for placing the pin'), { x: 100, y: 0 });

  await expect.poll(getPinX).toBeGreaterThan(initialX + 85);
});

test('a double tap enlarges a photo in the viewer', async ({ page }) => {
  const photo = await openViewer(page);

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox()).width).toBe(975);
});

test('a swipe shows the next photo in the viewer', async ({ page }) => {
  const photo = await openViewer(page);

  await dragElement(photo, { x: -150, y: 0 });

  await expect(getText(page, 'Photo 2 of 2')).toBeVisible();
});

test('an issue converted to a task follows the status of that task', async ({ page }) => {
  const { manager, crew } = await openReportForm(page, 'manager');
  await takePhoto(page);
  await sendReport(page);
  await getButton(page, 'Convert to task').click();
  await chooseOption(page, 'Assigned to', crew.user.name);
  const conversion = page.waitForResponse(
    (response) => response.url().endsWith('/task') && response.status() === 201,
  );
  await getButton(page, 'Add to plan').click();
  const task = await (await conversion).json();

  await callApi(manager, `POST /plans/${task.planId}/publish`);
  await callApi(crew, `PATCH /tasks/${task.id}`, { status: 'done' });
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Resolved: Irrigation')).toBeVisible();
});

test('branding stores the logo and the colour', async ({ page }) => {
  const { admin } = await openMap(page, 'admin');
  await openScreen(page, 'Branding');

  await chooseImage(page, 'Choose logo', await buildJpeg(page, { width: 300, height: 300 }));
  await page.getByRole('radio', { name: 'Navy' }).click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => callApi(admin, 'GET /course'))
    .toMatchObject({ brandColor: '#16294A', logoUrl: expect.stringMatching(/^\/media\//) });
});
