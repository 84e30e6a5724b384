import type { Page } from '@playwright/test';

import { createCourse } from './accounts';
import { getButton, openApp } from './app';

/** Opens the app as the only user of a new course, and returns that administrator. */
export async function openEmptyCourse(page: Page) {
  const { admin } = await createCourse({ roles: ['admin'] });
  await openApp(page, admin);
  return admin;
}

function buildSquareFeature(properties: object, lon: number, lat: number, halfSide: number) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  const ring = corners.map(([x, y]) => [lon + x * halfSide, lat + y * halfSide]);
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

/** Returns a boundary and three holes, each with a green and a tee. */
export function buildCourseFeatures(name = 'Heron Creek', lon = -73.8921) {
  return [
    buildSquareFeature({ leisure: 'golf_course', name }, lon, 41.3243, 0.004),
    ...[1, 2, 3].flatMap((hole) => [
      buildSquareFeature({ golf: 'green', hole }, lon + 0.002, 41.322 + hole * 0.001, 0.00012),
      buildSquareFeature({ golf: 'tee', hole }, lon - 0.002, 41.322 + hole * 0.001, 0.00006),
    ]),
  ];
}

export function buildGeoJsonFile(features: object[], name = 'course.geojson') {
  const buffer = Buffer.from(JSON.stringify({ type: 'FeatureCollection', features }));
  return { name, mimeType: 'application/geo+json', buffer };
}

/** file is a path, or the result of buildGeoJsonFile. */
export async function chooseCourseFile(
  page: Page,
  file: string | ReturnType<typeof buildGeoJsonFile>,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file$/).click();
  await (await fileChooser).setFiles(file);
}

/** Each point is [x, y] in pixels from the drawing map's top left corner. */
export async function drawVertices(page: Page, points: number[][]) {
  for (const [x, y] of points) {
    await page.getByLabel('Drawing map').click({ position: { x, y } });
  }
}
