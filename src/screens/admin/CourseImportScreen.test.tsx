import { screen } from '@testing-library/react-native';

import { buildRectangle } from '../../../dev/fakes/server/areas';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { getMapState } from '../../../dev/testing/map';
import { adapters, openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';

const IMPORT_RESULT = {
  courses: [{ name: 'Lakes', areaCount: 1 }],
  courseIndex: 0,
  areas: [
    { name: 'Green 1', kind: 'green', holeNumber: 1, polygon: buildRectangle(), sizeM2: 371 },
  ],
  kindTotals: [{ kind: 'green', count: 1, sizeM2: 371 }],
  newAreaCount: 1,
};

async function previewFile(resultFields = {}, sizeBytes = 1000) {
  Object.assign(server.areas.importResult, IMPORT_RESULT, resultFields);
  await adapters.files.setPickedDocument('course.geojson', sizeBytes);
  await pressButton('Choose a file');
}

function listImportQueries() {
  return server.listRequests('POST /areas/import').map(({ query }) => query);
}

beforeEach(async () => {
  await renderApp({ role: 'admin' });
  await openScreen('CourseImport');
});

test('previews a file with a dry run', async () => {
  await previewFile();

  expect(listImportQueries()).toEqual([{ dryRun: true }]);
});

test('shows the counts by kind', async () => {
  await previewFile();

  expect(screen.getByText('1 green')).toBeVisible();
});

test('draws the areas of the file on the map', async () => {
  await previewFile();

  expect(getMapState().polygons).toMatchObject([{ geometry: buildRectangle(), variant: 'green' }]);
});

test('lists skipped features under their reason', async () => {
  await previewFile({
    skipped: [{ reason: 'unsupportedTag', label: 'Cartpath', count: 3 }],
    skippedCount: 3,
  });

  expect(screen.getByText(/Cartpath\s\(3\)/).parent).toHaveTextContent(/^Not a playing area/);
});

test('imports the course that was chosen among several', async () => {
  await previewFile({
    courses: [...IMPORT_RESULT.courses, { name: 'Woods', areaCount: 1 }],
    courseIndex: null,
  });
  server.areas.importResult.courseIndex = 1;

  await pressButton(/Woods/);
  await pressButton('Import 1 area');

  expect(listImportQueries().at(-1)).toMatchObject({ dryRun: false, courseIndex: 1 });
});

test('keeps the existing boundary by default', async () => {
  await previewFile({ boundary: buildRectangle(), hasBoundaryConflict: true });

  await pressButton('Import 1 area');

  expect(listImportQueries().at(-1).boundaryAction).toBe('keep');
});

test('replaces the boundary on request', async () => {
  await previewFile({ boundary: buildRectangle(), hasBoundaryConflict: true, newAreaCount: 0 });

  await pressControl('radio', 'Replace');
  await pressButton('Import the boundary');

  expect(listImportQueries().at(-1).boundaryAction).toBe('replace');
});

test('cannot import a file that holds nothing new', async () => {
  await previewFile({ newAreaCount: 0 });

  expect(screen.getByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('keeps the preview when saving fails', async () => {
  await previewFile();
  server.failures['POST /areas/import'] = 'network';

  await pressButton('Import 1 area');

  expect(screen.getByRole('button', { name: 'Import 1 area' })).toBeEnabled();
});

test('rejects a file over 20 MB without uploading it', async () => {
  await previewFile({}, 20 * 1024 * 1024 + 1);

  expect(screen.getByText('Nothing was imported').parent).toHaveTextContent(/20\sMB/);
  expect(listImportQueries()).toEqual([]);
});

test.each([
  ['unsupported_file_type', /isn’t a GeoJSON, KML or KMZ file/],
  ['projected_coordinates', /uses a survey grid/],
  ['too_many_areas', /more than 5,000 areas/],
])('explains the error %s', async (code, expectedMessage) => {
  server.failures['POST /areas/import'] = { status: 422, code };

  await previewFile();

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('says that importing needs a connection', async () => {
  await setOnline(false);

  expect(screen.getByText('Offline – try again when connected.')).toBeVisible();
});
