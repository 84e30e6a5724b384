import { test, type Page } from '@playwright/test';

import { callApi, getDemoAccount } from './support/accounts';
import {
  getButton,
  getField,
  getText,
  openApp,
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
import { createCourseWithGreen } from './support/issues';
import { stallRequests, stubError } from './support/network';
import { captureScreen } from './support/screenshots';

async function openDemoCourse(page: Page, screenName: string, params?: object) {
  await openApp(page, await getDemoAccount('admin'));
  await openScreen(page, screenName, params);
}

async function captureWithText(page: Page, text: string | RegExp, name: string, height?: number) {
  await getText(page, text).first().waitFor();
  await captureScreen(page, name, { height });
}

async function buildDemoCourseFile() {
  const admin = await getDemoAccount('admin');
  const { boundary } = await callApi(admin, 'GET /course');
  const areas = (await callApi(admin, 'GET /areas')).items.filter(({ polygon }) => polygon);
  const point = { type: 'Point', coordinates: [-73.8921, 41.3243] };
  const features = [
    { properties: { leisure: 'golf_course' }, geometry: boundary },
    { properties: { building: 'yes', name: 'Clubhouse' }, geometry: areas[0].polygon },
    { properties: { name: 'Pump house' }, geometry: point },
    ...areas.map(({ name, kind, polygon }) => ({ properties: { name, kind }, geometry: polygon })),
  ];
  return buildGeoJsonFile(
    features.map((feature) => ({ type: 'Feature', ...feature })),
    'heron-creek.geojson',
  );
}

test('set-up of an empty course', async ({ page }) => {
  await openEmptyCourse(page);
  await captureWithText(page, 'Set up your course', 'setup-checklist', 1100);
  await openScreen(page, 'AdminSettings');
  await captureWithText(page, 'None yet', 'settings-empty');
  await openScreen(page, 'Areas');
  await captureWithText(page, 'No areas yet', 'areas-empty');
  await openScreen(page, 'CourseForm');
  await captureWithText(page, 'Not set yet', 'course-form-empty');
  await getButton(page, /Boundary/).click();
  await captureWithText(page, 'Where is the course?', 'boundary-no-location');
  await getButton(page, 'Set the location').click();
  await getButton(page, 'Save location').click();
  await captureWithText(page, /^Enter latitude/, 'location-invalid');
});

test('set-up of a course with areas', async ({ page }) => {
  await openApp(page, (await createCourseWithGreen()).admin);
  await captureWithText(page, 'Set up your course', 'setup-checklist-started', 1100);
});

test('course import', async ({ page, context }) => {
  await openEmptyCourse(page);
  await openScreen(page, 'CourseImport');
  await captureWithText(page, 'OpenStreetMap', 'course-import');
  await chooseCourseFile(page, {
    name: 'scorecard.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Par 72'),
  });
  await captureWithText(page, 'Nothing was imported', 'course-import-refused');
  await chooseCourseFile(
    page,
    buildGeoJsonFile([...buildCourseFeatures('Lakes'), ...buildCourseFeatures('Woods', -73.8)]),
  );
  await captureWithText(page, 'Which course is yours?', 'course-import-choice');
  await chooseCourseFile(page, await buildDemoCourseFile());
  await captureWithText(page, 'In this file', 'course-import-preview');
  await captureScreen(page, 'course-import-skipped', { height: 1400 });
  await getButton(page, 'Back').click();
  await openScreen(page, 'CourseImport');
  await context.setOffline(true);
  await captureWithText(page, 'Offline – try again when connected.', 'course-import-offline');
});

test('course import with another boundary', async ({ page }) => {
  await openDemoCourse(page, 'CourseImport');
  await chooseCourseFile(page, buildGeoJsonFile(buildCourseFeatures()));
  await captureWithText(page, 'Keep mine', 'course-import-conflict');
});

test('course settings', async ({ page, context }) => {
  await openDemoCourse(page, 'AdminSettings');
  await captureWithText(page, 'Logo and colour', 'settings');
  await openScreen(page, 'CourseForm');
  await captureWithText(page, 'Grass type', 'course-form', 1560);
  await openPicker(page, 'Timezone');
  await captureWithText(page, 'Abidjan, Africa', 'course-timezones');
  await getButton(page, 'Close').click();
  await openScreen(page, 'CourseLocation');
  await captureWithText(page, 'Coordinates', 'location');
  await openScreen(page, 'CourseBoundary');
  await captureWithText(page, 'Save boundary', 'boundary');
  await context.setOffline(true);
  await captureWithText(page, 'Offline: no satellite picture', 'boundary-offline');
});

test.describe('without the location permission', () => {
  test.use({ permissions: [] });

  test('course location', async ({ page }) => {
    await openDemoCourse(page, 'CourseLocation');
    await getButton(page, 'Use my position').click();
    await captureWithText(page, 'Open Settings', 'location-denied');
  });
});

test('areas and groups', async ({ page }) => {
  await openDemoCourse(page, 'Areas');
  await captureWithText(page, 'Hole 1', 'areas');
  await getField(page, 'Search').fill('pond 99');
  await captureWithText(page, 'Show all', 'areas-no-matches');
  await getButton(page, 'Show all').click();
  await getText(page, 'Green 1').click();
  await captureWithText(page, 'In groups', 'area-detail');
  await getButton(page, 'Edit').click();
  await captureWithText(page, 'Edit outline', 'area-form', 1000);
  await getText(page, 'Edit outline').click();
  await getButton(page, 'Point 1').dispatchEvent('click');
  await captureWithText(page, 'Use this outline', 'area-outline');
  await getButton(page, 'Use this outline').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Groups');
  await captureWithText(page, 'All greens', 'area-groups');
  await getText(page, 'All greens').click();
  await captureWithText(page, 'Total size', 'area-group-detail');
  await getButton(page, 'Edit').click();
  await captureWithText(page, 'Select all of a kind', 'area-group-form');
});

test('a new area, offline and then rejected', async ({ page, context }) => {
  const longName = 'Practice green behind the members’ pavilion and halfway house';
  await openDemoCourse(page, 'Areas');
  await getField(page, 'Search').fill('pavilion');
  await getButton(page, 'New area').click();
  await captureWithText(page, 'Draw the outline', 'area-form-new');
  await getButton(page, 'Draw the outline').click();
  await drawVertices(page, [
    [110, 160],
    [270, 150],
    [120, 340],
    [280, 330],
  ]);
  await captureWithText(page, /crosses itself/, 'area-outline-crossing');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Use this outline').click();
  await getField(page, 'Name').fill(longName);
  await context.setOffline(true);
  await getButton(page, 'Save').click();
  await captureWithText(page, 'pending sync', 'areas-offline-pending');
  await stubError(page, 'POST /areas', 422, 'invalid_outline');
  await context.setOffline(false);
  await getText(page, longName).click();
  await captureWithText(page, 'This wasn’t accepted', 'area-detail-rejected');
});

for (const [screenName, name] of [
  ['AdminSettings', 'settings'],
  ['Areas', 'areas'],
]) {
  test(`${name} while loading`, async ({ page }) => {
    await stallRequests(page, 'GET /areas');
    await openDemoCourse(page, screenName);
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} after an error`, async ({ page }) => {
    await stubError(page, 'GET /areas');
    await openDemoCourse(page, screenName);
    await captureWithText(page, 'Couldn’t load this', `${name}-error`);
  });
}
