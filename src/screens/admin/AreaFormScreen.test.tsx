import { screen } from '@testing-library/react-native';

import {
  fillField,
  openPicker,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { dragMarker, pressMap } from '../../../dev/testing/map';
import {
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

// The corners of a rectangle of 16.7 m by 22.2 m.
const SOUTH_WEST = { lat: 41.324, lon: -73.892 };
const SOUTH_EAST = { lat: 41.324, lon: -73.8918 };
const NORTH_EAST = { lat: 41.3242, lon: -73.8918 };
const NORTH_WEST = { lat: 41.3242, lon: -73.892 };
const RECTANGLE = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST];

async function openAreaForm(params = {}) {
  await renderApp({ role: 'admin' });
  await openScreen('Areas');
  await openScreen('AreaForm', params);
}

async function drawNewOutline(positions = RECTANGLE) {
  await openAreaForm();
  await pressButton('Draw the outline');
  for (const position of positions) await pressMap(position);
}

async function fillNewArea() {
  await drawNewOutline();
  await pressButton('Use this outline');
  await fillField('Hole', '7');
}

describe('drawing', () => {
  test('shows the size of the outline', async () => {
    await drawNewOutline();

    expect(screen.getByText('371 m²')).toBeVisible();
  });

  test('updates the size after a vertex is dragged', async () => {
    await drawNewOutline();

    await dragMarker('Point 3', { lat: 41.3244, lon: -73.8918 });

    expect(screen.getByText('557 m²')).toBeVisible();
  });

  test('deletes the selected vertex', async () => {
    await drawNewOutline();

    await pressButton('Point 2');
    await pressButton('Delete point');

    expect(screen.getByText('186 m²')).toBeVisible();
  });

  test('restores a cleared outline on Undo', async () => {
    await drawNewOutline();
    await pressButton('Clear outline');

    await pressButton('Undo');

    expect(screen.getByText('4 points')).toBeVisible();
  });

  test('rejects a self-crossing outline with the reason', async () => {
    await drawNewOutline([SOUTH_WEST, SOUTH_EAST, NORTH_WEST, NORTH_EAST]);

    expect(screen.getByText('The outline crosses itself. Move a point, or undo.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Use this outline' })).toBeDisabled();
  });

  test('returns to the form with the outline on Back', async () => {
    await drawNewOutline();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /371 m².*Edit outline/ })).toBeVisible();
  });

  test('restores the outline after a restart', async () => {
    await drawNewOutline();

    await restartApp();
    await openScreen('AreaForm', {});

    expect(await screen.findByText('371 m²')).toBeVisible();
  });
});

describe('a new area', () => {
  test('is saved with a closed ring and a name from its kind and hole', async () => {
    await fillNewArea();
    await pressControl('radio', 'Tee');

    await pressButton('Save');

    expect(server.areas.records).toMatchObject([
      {
        name: 'Tee 7',
        kind: 'tee',
        holeNumber: 7,
        polygon: { coordinates: [[...RECTANGLE, SOUTH_WEST].map(({ lat, lon }) => [lon, lat])] },
      },
    ]);
  });

  test('keeps a typed name when the hole changes', async () => {
    await openAreaForm();
    await fillField('Name', 'Nursery');

    await fillField('Hole', '7');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nursery');
  });

  test('requires an outline', async () => {
    await openAreaForm();

    await pressButton('Save');

    expect(screen.getByText('Draw the outline before saving.')).toBeVisible();
  });

  test('rejects a name that is in use', async () => {
    server.areas.addArea({ name: 'green 7' });
    await fillNewArea();

    await pressButton('Save');

    expect(screen.getByText('Another area or group has this name.')).toBeVisible();
  });

  test('is listed as pending sync when saved offline', async () => {
    await fillNewArea();
    await setOnline(false);

    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /Green 7.*371 m².*pending sync/ }),
    ).toBeVisible();
  });
});

describe('a saved area', () => {
  test('sends only the changed fields', async () => {
    await openAreaForm({ areaId: server.areas.addArea().id });
    await fillField('Surveyed size', '512,5');

    await pressButton('Save');

    expect(server.listRequests('PATCH /areas/{id}')[0].body).toEqual({ surveyedSizeM2: 512.5 });
  });

  test('stores a surveyed size in square feet as square metres', async () => {
    server.course.record.units = 'us';
    const area = server.areas.addArea();
    await openAreaForm({ areaId: area.id });
    await fillField('Surveyed size', '5000');

    await pressButton('Save');

    expect(area.surveyedSizeM2).toBeCloseTo(464.5152);
  });
});

describe('a group', () => {
  test('takes every area of a kind in one tap', async () => {
    const greens = [server.areas.addArea(), server.areas.addArea({ name: 'Green 2' })];
    server.areas.addArea({ name: 'Tee 1', kind: 'tee' });
    await openAreaForm({ isGroup: true });
    await fillField('Name', 'Putting surfaces');

    await pressControl('checkbox', 'Greens');
    await pressButton('Save');

    expect(server.areas.records.at(-1).memberIds).toEqual(greens.map(({ id }) => id));
  });

  test('offers neither groups nor inactive areas as members', async () => {
    server.areas.addGroup([server.areas.addArea()], { name: 'Green set' });
    server.areas.addArea({ name: 'Green 2', active: false });
    await openAreaForm({ isGroup: true });

    await openPicker('Areas in this group');

    expect(screen.getByRole('checkbox', { name: /^Green / })).toHaveAccessibleName('Green 1');
  });

  test('requires a member', async () => {
    await openAreaForm({ areaId: server.areas.addGroup([server.areas.addArea()]).id });
    await pressControl('checkbox', 'Greens');

    await pressButton('Save');

    expect(screen.getByText('Choose at least one.')).toBeVisible();
  });
});
