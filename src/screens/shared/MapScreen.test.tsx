import { screen } from '@testing-library/react-native';

import { ON_SITE_POSITION } from '../../../dev/fakes/location';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { getMapState, pressMap } from '../../../dev/testing/map';
import {
  adapters,
  advanceTime,
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import { getBoundsCenter } from '../../utils/map/geometry';

async function openMap() {
  await renderApp({ role: 'crew' });
  await openScreen('Tabs', { screen: 'Map' });
  await advanceTime(100);
}

function addIssues() {
  return [
    server.issues.addIssue({ description: 'Leak', status: 'open' }),
    server.issues.addIssue({ description: 'Limb', status: 'inProgress', category: 'hazard' }),
    server.issues.addIssue({ description: 'Ruts', status: 'resolved' }),
  ];
}

function listMarkerLabels() {
  return getMapState().markers.map(({ label }) => label);
}

test.each([
  ['open', 'danger'],
  ['inProgress', 'info'],
  ['resolved', 'success'],
])('draws the pin of a %s issue in the %s tone', async (status, expectedTone) => {
  server.issues.addIssue({ status });

  await openMap();

  expect(getMapState().markers[0].tone).toBe(expectedTone);
});

test('filters pins by status', async () => {
  addIssues();
  await openMap();

  await pressControl('radio', 'Open · 1');

  expect(listMarkerLabels()).toEqual(['Open: Leak']);
});

test('filters pins by category', async () => {
  addIssues();
  await openMap();

  await pressButton('Category');
  await pressControl('radio', 'Hazard');

  expect(listMarkerLabels()).toEqual(['In progress: Limb']);
});

test('draws the pins of every page', async () => {
  const issues = addIssues();
  server.handlers['GET /issues'] = ({ query }) =>
    query.cursor
      ? { items: issues.slice(2), nextCursor: null }
      : { items: issues.slice(0, 2), nextCursor: 'page-2' };

  await openMap();

  expect(await screen.findByRole('button', { name: 'Resolved: Ruts' })).toBeVisible();
});

test('opens the issue of a tapped pin', async () => {
  addIssues();
  await openMap();

  await pressButton('In progress: Limb');

  expect(screen.getByRole('heading', { name: 'Hazard' })).toBeVisible();
});

test('shades only the restricted area', async () => {
  server.areas.addArea();
  server.applicationRecords.addRestriction({ areaId: server.areas.addArea().id });

  await openMap();

  expect(getMapState().polygons.map(({ variant }) => variant)).toEqual([
    'boundary',
    'green',
    'restricted',
  ]);
});

test('gives the time at which a shaded area reopens', async () => {
  server.applicationRecords.addRestriction({ restrictedUntil: '2027-06-15T14:30:00Z' });
  await openMap();

  await pressButton(/Keep off 1 area/);

  expect(screen.getByText('Keep off Fairway 7 until 10:30')).toBeOnTheScreen();
});

test('names a tapped area', async () => {
  server.areas.addArea({ name: 'Green 7' });
  await openMap();

  await pressMap(ON_SITE_POSITION);

  expect(screen.getByText('Green 7')).toBeVisible();
});

test("centres on the user's position on request", async () => {
  adapters.location.position = { lat: 41.328, lon: -73.89, accuracyM: 5 };
  await openMap();

  await pressButton('Show my position');

  expect(getBoundsCenter(getMapState().bounds).lat).toBeCloseTo(41.328, 6);
});

test('explains that the position needs the location permission', async () => {
  adapters.location.permission = 'denied';
  await openMap();

  await pressButton('Show my position');

  expect(screen.getByText('Allow location to see where you are.')).toBeOnTheScreen();
});

test('shows the offline message without a connection', async () => {
  await openMap();

  await setOnline(false);

  expect(screen.getByText('Offline – try again when connected.')).toBeVisible();
});

test('explains that a new course has no location', async () => {
  Object.assign(server.course.record, { lat: null, lon: null, boundary: null });

  await openMap();

  expect(screen.getByText('The course isn’t on the map yet')).toBeVisible();
});

test("opens the list with the map's filter", async () => {
  addIssues();
  await openMap();
  await pressControl('radio', 'Resolved · 1');

  await pressButton('Issue list');

  expect(screen.getByText(/^(Leak|Limb|Ruts)$/)).toHaveTextContent('Ruts');
});

test("lists yesterday's cached issues on an offline morning", async () => {
  addIssues();
  await openMap();
  await setOnline(false);
  jest.setSystemTime(new Date('2027-06-16T10:00:00Z'));

  await restartApp();
  await openScreen('IssueList');

  expect(await screen.findByText('Leak')).toBeOnTheScreen();
});
