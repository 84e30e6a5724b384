import { screen } from '@testing-library/react-native';

import { NOW, TODAY, TOMORROW } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import {
  advanceTime,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { listLocalDates, MS_PER_HOUR } from '../../utils/dates';

async function restartOfflineAfter(hourCount) {
  await screen.findByText('Needs you');
  await setOnline(false);
  jest.setSystemTime(Date.parse(NOW) + hourCount * MS_PER_HOUR);
  await restartApp();
}

describe('weather', () => {
  test('shows seven days in the strip', async () => {
    listLocalDates(TODAY, 8).forEach((date) => server.weather.addDay({ date }));

    await renderApp({ role: 'manager' });

    expect(await screen.findAllByRole('button', { name: /high 24°, low 14°/ })).toHaveLength(7);
  });

  test("uses the course's units", async () => {
    server.course.record.units = 'us';
    server.weather.addDay({ sky: 'rain', tMax: 25, tMin: 10, precipMm: 12.7 });

    await renderApp({ role: 'manager' });

    expect(await screen.findByLabelText('Today · Rain · high 77°, low 50° · 0.5 in')).toBeVisible();
  });

  test('loads its figures with one request', async () => {
    server.failures['GET /weather'] = 'pending';
    server.weather.addDay();

    await renderApp({ role: 'manager' });
    await screen.findByText('98%');

    expect(server.listRequests('GET /dashboard')).toHaveLength(1);
  });

  test('credits the provider', async () => {
    server.weather.addDay();

    await renderApp({ role: 'manager' });

    expect(await screen.findByText('Weather data by Open-Meteo.com')).toBeVisible();
  });

  test.each([
    [{ growthPotential: 1 }, 'Growth potential: 100%, Peak'],
    [{ dollarSpotRisk: 0.4996, dollarSpotAlert: true }, 'Dollar spot risk: 50%, Above 20%'],
    [{ dollarSpotRisk: 0.197 }, 'Dollar spot risk: 19.7%, Below 20%'],
    [{ dollarSpotRisk: null }, 'Dollar spot risk: n/a, No result'],
  ])('shows %j as "%s"', async (fields, expectedLabel) => {
    server.weather.addDay(fields);

    await renderApp({ role: 'manager' });

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeVisible();
  });

  test('shows "Weather unavailable" for both models without weather', async () => {
    await renderApp({ role: 'manager' });

    expect(await screen.findAllByRole('button', { name: /Weather unavailable/ })).toHaveLength(2);
  });

  test('labels a cached copy stale after 12 hours', async () => {
    server.weather.addDay();
    await renderApp({ role: 'manager' });

    await restartOfflineAfter(13);

    expect(await screen.findByText('Stale weather')).toBeVisible();
  });

  test('does not label a cached copy stale within 12 hours', async () => {
    server.weather.addDay();
    await renderApp({ role: 'manager' });

    await restartOfflineAfter(11);
    await screen.findByText('98%');

    expect(screen.queryByText('Stale weather')).toBeNull();
  });

  test("reads today's figures from a copy cached yesterday", async () => {
    server.weather.addDay();
    server.weather.addDay({ date: TOMORROW, growthPotential: 0.66 });
    await renderApp({ role: 'manager' });

    await restartOfflineAfter(24);

    expect(await screen.findByText('66%')).toBeVisible();
  });

  test("opens the morning's plan from a frost warning", async () => {
    server.weather.addDay({ frostAlert: true, morningMinC: 1, frostEnd: '08:00' });
    await renderApp({ role: 'manager' });

    await pressButton(/This morning · low 1° · until about 8:00/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Plan',
      params: { date: TODAY },
    });
  });

  test.each([
    ['brownPatchAlert', 'Brown patch warning'],
    ['pythiumAlert', 'Pythium blight warning'],
  ])('shows a banner for %s', async (field, expectedTitle) => {
    server.weather.addDay({ [field]: true });

    await renderApp({ role: 'manager' });

    expect(await screen.findByText(expectedTitle)).toBeVisible();
  });
});

describe('crew and tasks', () => {
  beforeEach(() => {
    server.dashboard.record.attendance = {
      clockedIn: [{ id: '1', name: 'Tom Olsen' }],
      expectedCount: 14,
    };
  });

  test('opens the crew list from the clocked-in count', async () => {
    await renderApp({ role: 'manager' });

    await pressButton(/1 of 14 clocked in/);

    expect(navigationRef.getCurrentRoute().name).toBe('CrewOnSite');
  });

  test("opens today's plan from the task progress", async () => {
    server.dashboard.record.taskProgress = { taskCount: 38, doneCount: 9, blockedCount: 1 };
    await renderApp({ role: 'manager' });

    await pressButton(/9 of 38 tasks done · 1 blocked/);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'Plan',
      params: { date: TODAY },
    });
  });

  test('says when no plan is published', async () => {
    await renderApp({ role: 'manager' });

    expect(await screen.findByText('No plan published yet')).toBeVisible();
  });

  test('shows a new clock-in within 30 seconds', async () => {
    await renderApp({ role: 'manager' });
    await screen.findByText('1 of 14 clocked in');
    server.dashboard.record.attendance.clockedIn.push({ id: '2', name: 'Maria Garcia' });

    await advanceTime(30_000);

    expect(await screen.findByText('2 of 14 clocked in')).toBeVisible();
  });

  test('dates a count that was cached on an earlier day', async () => {
    await renderApp({ role: 'manager' });

    await restartOfflineAfter(24);

    expect(await screen.findByText('Yesterday · 1 of 14 clocked in')).toBeVisible();
  });
});

test("shows the manager's own open shift", async () => {
  server.timeEntries.addTimeEntry({
    userId: server.accounts.manager.id,
    clockIn: '2027-06-15T09:28:00Z',
    clockOut: null,
  });

  await renderApp({ role: 'manager' });

  expect(await screen.findByText('Clocked in since 5:28')).toBeVisible();
});

test('loads on Retry after a failure', async () => {
  server.failures['GET /dashboard'] = { status: 500, code: 'internal_error' };
  await renderApp({ role: 'manager' });
  await screen.findByText('Couldn’t load this');
  delete server.failures['GET /dashboard'];

  await pressButton('Retry');

  expect(await screen.findByText('Needs you')).toBeVisible();
});

test.each([
  [/My day/, 'MyDay'],
  ['Report issue', 'IssueForm'],
  ['Measure turf', 'MeasurementForm'],
  ['Log machine', 'MachineLogForm'],
  ['Log application', 'ApplicationForm'],
])('%s opens %s even when the Dashboard cannot load', async (label, expectedRoute) => {
  server.failures['GET /dashboard'] = 'network';
  await renderApp({ role: 'manager' });

  await pressButton(label);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
});

test('shows an area under a re-entry restriction', async () => {
  server.applicationRecords.addRestriction({ areaName: 'Fairway 7' });

  await renderApp({ role: 'manager' });

  expect(await screen.findByText(/Fairway 7.*10:35/)).toBeVisible();
});
