import { expect, test } from '@playwright/test';

import { getButton, getField, getText, openApp, openTab, pickDateOrTime } from './support/app';
import { createRecordsCourse } from './support/records';

const PAGE_SIZE = 50;

for (const [role, tabName] of [
  ['manager', 'Records'],
  ['crew', 'My logs'],
]) {
  test(`${tabName} counts overlapping shifts once`, async ({ page }) => {
    const course = await createRecordsCourse();
    await course.addShift('06:00', '10:00');
    await course.addShift('09:00', '12:15');

    await openApp(page, course[role]);
    await openTab(page, tabName);

    await expect(getText(page, /6\sh 15\smin$/).first()).toBeVisible();
  });
}

test('a correction appears in the history of its shift', async ({ page }) => {
  const { manager, addShift } = await createRecordsCourse();
  await addShift('06:00', '15:00');
  await openApp(page, manager);
  await openTab(page, 'Records');
  await getButton(page, /6:00 – 15:00/).click();

  await getButton(page, 'Correct').click();
  await pickDateOrTime(page, 'Clock-out', '14:00');
  await getField(page, 'Reason for the correction').fill('Left early');
  await getButton(page, 'Save').click();
  await getButton(page, /^History/).click();

  await expect(page.getByLabel('Time worked changed from 9 h to 8 h')).toBeVisible();
});

test('30 L of clippings on 2,500 m² is 12 mL/m²', async ({ page }) => {
  const { manager, addMeasurement } = await createRecordsCourse();
  await addMeasurement('clippingVolumeL', 30);
  await openApp(page, manager);
  await openTab(page, 'Records');
  await openTab(page, 'Turf');

  await getButton(page, 'Green speed').click();
  await page.getByRole('radio', { name: 'Clipping volume' }).click();

  await expect(getText(page, '12 mL/m²')).toBeVisible();
});

test('scrolling loads the next page', async ({ page }) => {
  const { manager, addMeasurement } = await createRecordsCourse();
  await addMeasurement('greenSpeedFt', 8);
  for (let index = 0; index < PAGE_SIZE; index++) await addMeasurement('greenSpeedFt', 10);
  await openApp(page, manager);
  await openTab(page, 'Records');
  await openTab(page, 'Turf');
  await getText(page, 'Lowest').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /Green 1.* 8 ft 0 in/)).toBeVisible({ timeout: 300 });
  }).toPass();
});
