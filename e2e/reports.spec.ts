import { execFileSync } from 'node:child_process';

import { expect, test, type Page } from '@playwright/test';

import { callApi } from './support/accounts';
import { getButton, getField, getText, openApp, openScreen, openTab } from './support/app';
import { createSprayCourse } from './support/applications';
import { buildJpeg } from './support/issues';
import { startTapCounter } from './support/taps';

const MAY = { from: '2025-05-01', to: '2025-05-31' };

type SprayCourse = Awaited<ReturnType<typeof createSprayCourse>>;

/** Logs a spray from 15:00 to 16:00 in the course's timezone. */
function logSpray(
  { crew, allGreens, products }: SprayCourse,
  date: string,
  target = 'Dollar spot',
) {
  return callApi(crew, 'POST /tank-mixes', {
    areaIds: [allGreens.id],
    products: [{ productId: products[0].id, rate: 8, rateUnit: 'L/ha', target }],
    startAt: `${date}T15:00:00-04:00`,
    endAt: `${date}T16:00:00-04:00`,
    waterL: 400,
    windKph: 9,
    windDir: 'SW',
    tempC: 16,
  });
}

async function uploadLogo({ admin }: SprayCourse, jpeg: Buffer) {
  const formData = new FormData();
  formData.append('file', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'logo.jpg');
  const { key } = await callApi(admin, 'POST /media', formData);
  await callApi(admin, 'PATCH /course', { logoKey: key });
}

/** Taps Share, which downloads the file in the preview, and returns the file's parsed content. */
async function readSharedReport(page: Page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share').click(),
  ]);
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return JSON.parse(
    execFileSync('.venv/bin/python', ['-m', 'dev.read_report', path], {
      cwd: 'server',
      encoding: 'utf8',
    }),
  );
}

test('check 11: the spray register for May has 3 rows as PDF and as CSV', async ({ page }) => {
  const course = await createSprayCourse();
  await uploadLogo(course, await buildJpeg(page, { width: 300, height: 200 }));
  const mayDates = ['2025-05-01', '2025-05-15', '2025-05-31'];
  for (const date of ['2025-04-30', ...mayDates, '2025-06-01']) await logSpray(course, date);
  await openApp(page, course.manager);
  await openScreen(page, 'Reports', MAY);
  await expect(getText(page, '3 records')).toBeVisible();

  const pdf = await readSharedReport(page);
  await page.getByRole('radio', { name: 'CSV' }).click();
  const csvRows = await readSharedReport(page);

  expect(pdf.imageSizes).toEqual([[300, 200]]);
  expect(pdf.text.match(/^\d+ \w+ 2025(?= Greens fungicide)/gm)).toEqual([
    '1 May 2025',
    '15 May 2025',
    '31 May 2025',
  ]);
  expect(csvRows).toMatchObject(
    mayDates.map((date) => ({
      Date: date,
      Product: 'Greens fungicide',
      'Registration number': '99001-101',
      Rate: '8',
      Area: 'All greens',
      Operator: course.crew.user.name,
      'Certificate number': 'C3-881204',
      'Wind speed (km/h)': '9',
      'Wind direction': 'SW',
      'Temperature (°C)': '16',
    })),
  );
});

test('the spray register is shared in 3 taps from the Dashboard', async ({ page }) => {
  const { manager, logTankMix } = await createSprayCourse();
  await logTankMix();
  await openApp(page, manager);
  const getTapCount = await startTapCounter(page);

  await openTab(page, 'More');
  await getButton(page, /^Reports/).click();
  const pdf = await readSharedReport(page);

  expect(pdf.text).toContain('Spray register');
  expect(getTapCount()).toBe(3);
});

test('a corrected record leaves the readiness check', async ({ page }) => {
  const course = await createSprayCourse();
  await logSpray(course, '2025-05-15', '');
  await openApp(page, course.manager);
  await openScreen(page, 'Reports', MAY);

  await getText(page, 'No target').click();
  await getField(page, 'Target or reason, Greens fungicide').fill('Dollar spot');
  await getField(page, 'Reason for the correction').fill('From the mixing sheet');
  await getButton(page, /^Save/).click();

  await expect(getText(page, 'No details missing')).toBeVisible();
});
