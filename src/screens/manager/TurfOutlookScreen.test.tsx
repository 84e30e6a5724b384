import { screen } from '@testing-library/react-native';

import { TODAY, TOMORROW } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import { listLocalDates } from '../../utils/dates';

async function openOutlook(role = 'manager') {
  await renderApp({ role });
  await openScreen('TurfOutlook');
}

test("opens from the Dashboard's growth potential", async () => {
  server.weather.addDay();
  await renderApp({ role: 'manager' });

  await pressButton(/^Growth potential/);

  expect(await screen.findByText('Cool-season grass · updated 6:42')).toBeVisible();
});

test('names the day on which dollar spot risk peaks', async () => {
  server.weather.addDay({ dollarSpotRisk: 0.34, dollarSpotAlert: true });
  server.weather.addDay({ date: '2027-06-18', dollarSpotRisk: 0.47, dollarSpotAlert: true });

  await openOutlook();

  expect(await screen.findByText('47% by Friday')).toBeVisible();
});

test("shows today's alert when no later day is higher", async () => {
  server.weather.addDay({ dollarSpotRisk: 0.34, dollarSpotAlert: true });
  server.weather.addDay({ date: TOMORROW, dollarSpotRisk: 0.342, dollarSpotAlert: true });

  await openOutlook();

  expect(await screen.findByText('Above 20%')).toBeVisible();
});

test('explains a dollar spot result of n/a', async () => {
  server.weather.addDay({ dollarSpotRisk: null });

  await openOutlook();

  expect(await screen.findByText(/averaging 10 °C to 35 °C/)).toBeVisible();
});

test("gives a screen reader the chart's values, with gaps", async () => {
  server.weather.addDay({ dollarSpotRisk: 0.197 });

  await openOutlook();

  expect(await screen.findByRole('img', { name: /14 Jun · no data, Today · 19.7%/ })).toBeVisible();
});

test('labels spray windows, water balance and frost as guidance', async () => {
  server.weather.addDay();

  await openOutlook();

  expect(await screen.findAllByText('Guidance, not a published model')).toHaveLength(3);
});

test("gives a model's source in its explanation", async () => {
  server.weather.addDay();
  await openOutlook();

  await pressButton('About Dollar spot risk');

  expect(await screen.findByText(/Smith et al., 2018/)).toBeOnTheScreen();
});

test("explains growth potential with the optimum of the course's grass", async () => {
  server.course.record.grassType = 'warm';
  server.weather.addDay();
  await openOutlook();

  await pressButton('About Growth potential');

  expect(await screen.findByText(/100% at 31 °C/)).toBeOnTheScreen();
});

test("names the next spray window in the course's timezone", async () => {
  server.weather.addDay();
  server.weather.addHour({ time: '2027-06-16T09:00:00Z' });
  server.weather.addHour({ time: '2027-06-16T10:00:00Z' });

  await openOutlook();

  expect(await screen.findByText('Tomorrow 5:00–7:00')).toBeVisible();
});

test('says when there is no spray window', async () => {
  server.weather.addDay();
  server.weather.addHour({ time: '2027-06-16T09:00:00Z', sprayRating: 'unsuitable' });

  await openOutlook();

  expect(await screen.findByText('No good window this week')).toBeVisible();
});

test('splits the water balance into rain and loss', async () => {
  listLocalDates('2027-06-08', 9).forEach((date) =>
    server.weather.addDay({ date, precipMm: 1, waterBalanceMm: -21 }),
  );

  await openOutlook();

  expect(await screen.findByText(/^7 mm of rain fell, and sun and wind took 28 mm/)).toBeVisible();
});

test('marks the days of a brown patch warning', async () => {
  server.weather.addDay({ date: TODAY });
  server.weather.addDay({ date: TOMORROW, brownPatchIndex: 6.07, brownPatchAlert: true });

  await openOutlook();

  expect(await screen.findByLabelText('Wednesday · Warning · 6.1')).toBeVisible();
});

test('gives no frost advice without a morning temperature', async () => {
  server.weather.addDay({ morningMinC: null });

  await openOutlook();
  await screen.findByText('Frost risk');

  expect(screen.queryByText(/No frost delay is expected/)).toBeNull();
});

test('labels stale weather', async () => {
  server.weather.addDay();
  server.weather.record.fetchedAt = '2027-06-14T20:00:00Z';

  await openOutlook();

  expect(await screen.findByText('Stale weather')).toBeVisible();
});

test('leads an administrator to the settings when the course has no location', async () => {
  Object.assign(server.course.record, { lat: null, lon: null });
  await openOutlook('admin');

  await pressButton('Set up the course');

  expect(navigationRef.getCurrentRoute().name).toBe('AdminSettings');
});
