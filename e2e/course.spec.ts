import { join } from 'node:path';
import { expect, test, type Page } from '@playwright/test';

import type { LoginResponse } from '../src/types/api';
import { callApi } from './support/accounts';
import {
  chooseOption,
  getButton,
  getField,
  getText,
  openPicker,
  openScreen,
  openTab,
} from './support/app';
import {
  buildCourseFeatures,
  buildGeoJsonFile,
  chooseCourseFile,
  drawVertices,
  openEmptyCourse,
} from './support/courseSetup';
import { getPlanDate, listPlans } from './support/plans';
import { startTapCounter } from './support/taps';

const EXTERNAL_DATA_DIRECTORY = process.env.EXTERNAL_DATA_DIRECTORY;
/** The tap on the file in the system's picker, which the page does not see. */
const FILE_PICKER_TAP_COUNT = 1;
const SQUARE_PIXELS = [
  [100, 150],
  [290, 150],
  [290, 340],
  [100, 340],
];

async function importCourseFromChecklist(page: Page) {
  await getButton(page, 'Import a course file').click();
  await chooseCourseFile(page, buildGeoJsonFile(buildCourseFeatures()));
  await getButton(page, 'Import 6 areas').click();
  await getText(page, '2 of 7 done').waitFor();
}

/** The person also works at weekends, so that the test passes on every day of the week. */
async function inviteCrewFromChecklist(page: Page, name: string) {
  await getButton(page, /^People/).click();
  await getButton(page, 'Invite someone').click();
  await getField(page, 'Full name').fill(name);
  await getField(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByRole('checkbox', { name: 'Sat' }).click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await getButton(page, 'Send invitation').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').click();
}

async function addTask(page: Page, taskType: string, assigneeName: string) {
  await getButton(page, 'Add task').click();
  await chooseOption(page, 'Task', taskType);
  await openPicker(page, 'People');
  await page.getByRole('checkbox', { name: assigneeName }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add to plan').click();
}

async function findRecordId(admin: LoginResponse, listRoute: string, name: string) {
  return (await callApi(admin, listRoute)).items.find((record) => record.name === name).id;
}

test('a new administrator goes from an empty course to a published first plan', async ({
  page,
}) => {
  const admin = await openEmptyCourse(page);

  await importCourseFromChecklist(page);
  await inviteCrewFromChecklist(page, 'Ana Ruiz');
  await openTab(page, 'Plan');
  await addTask(page, 'Mow greens', 'Ana Ruiz');
  await getButton(page, 'Publish').click();

  const areaId = await findRecordId(admin, 'GET /areas', 'All greens');
  const assigneeId = await findRecordId(admin, 'GET /users', 'Ana Ruiz');
  await expect
    .poll(() => listPlans(admin, getPlanDate()))
    .toMatchObject([{ status: 'published', tasks: [{ type: 'Mow greens', areaId, assigneeId }] }]);
});

for (const [fileName, expectedCounts] of Object.entries({
  'us-hollow-brook.geojson': ['22 greens', '76 tees', '23 fairways', '71 bunkers'],
  'mt-royal-malta.geojson': ['18 greens', '14 tees', '3 fairways', '43 bunkers', '2 roughs'],
  'us-erin-hills.kml': ['18 greens', '84 tees', '19 fairways', '137 bunkers', '11 other'],
})) {
  test(`${fileName} imports with its counts in 4 taps`, async ({ page }) => {
    test.skip(!EXTERNAL_DATA_DIRECTORY, 'EXTERNAL_DATA_DIRECTORY is not set');
    await openEmptyCourse(page);
    const getTapCount = await startTapCounter(page);

    await getButton(page, 'Import a course file').click();
    await chooseCourseFile(page, join(EXTERNAL_DATA_DIRECTORY, 'courses', fileName));
    for (const countText of expectedCounts) await expect(getText(page, countText)).toBeVisible();
    await getButton(page, /^Import \d+ areas$/).click();

    await expect(getText(page, /^\d+ areas imported$/)).toBeVisible();
    expect(getTapCount() + FILE_PICKER_TAP_COUNT).toBe(4);
  });
}

test('one of several courses imports in 5 taps', async ({ page }) => {
  const admin = await openEmptyCourse(page);
  const getTapCount = await startTapCounter(page);
  const features = [...buildCourseFeatures('Lakes'), ...buildCourseFeatures('Woods', -73.8)];

  await getButton(page, 'Import a course file').click();
  await chooseCourseFile(page, buildGeoJsonFile(features));
  await getButton(page, /^Woods/).click();
  await getButton(page, 'Import 6 areas').click();

  await getText(page, '6 areas imported').waitFor();
  expect((await callApi(admin, 'GET /course')).lon).toBeCloseTo(-73.8, 4);
  expect(getTapCount() + FILE_PICKER_TAP_COUNT).toBe(5);
});

test('a second import of the same file has nothing new', async ({ page }) => {
  await openEmptyCourse(page);
  await importCourseFromChecklist(page);

  await openScreen(page, 'CourseImport');
  await chooseCourseFile(page, buildGeoJsonFile(buildCourseFeatures()));

  await expect(getButton(page, 'Nothing new to import')).toBeDisabled();
});

test('a pasted location and a drawn boundary reach the server', async ({ page }) => {
  const admin = await openEmptyCourse(page);

  await getButton(page, /^Location and boundary/).click();
  await getButton(page, /^Boundary/).click();
  await getButton(page, 'Set the location').click();
  await getField(page, 'Coordinates').fill('35.875, 14.488');
  await getButton(page, 'Save location').click();
  await drawVertices(page, SQUARE_PIXELS);
  await getButton(page, 'Save boundary').click();

  await expect
    .poll(() => callApi(admin, 'GET /course'))
    .toMatchObject({ lat: 35.875, lon: 14.488, boundary: { type: 'Polygon' } });
});

test('an area drawn offline reaches the server with its surveyed size', async ({
  page,
  context,
}) => {
  const admin = await openEmptyCourse(page);
  await importCourseFromChecklist(page);
  await context.setOffline(true);

  await getButton(page, /^Areas/).click();
  await getButton(page, 'New area').click();
  await getButton(page, 'Draw the outline').click();
  await drawVertices(page, SQUARE_PIXELS);
  await getButton(page, 'Use this outline').click();
  await getField(page, 'Surveyed size').fill('512,5');
  await getField(page, 'Hole').fill('4');
  await getButton(page, 'Save').click();
  await context.setOffline(false);

  await expect
    .poll(async () => (await callApi(admin, 'GET /areas')).items)
    .toContainEqual(expect.objectContaining({ name: 'Green 4', sizeM2: 512.5 }));
});
