import { screen } from '@testing-library/react-native';

import { TODAY } from '../../../dev/testing/clock';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

const TODAY_AT_7 = '2027-06-15T11:00:00Z';

async function openForecast() {
  await renderApp({ role: 'crew' });
  await openScreen('HourlyForecast', { date: TODAY });
}

test("opens from the current conditions in Today's header", async () => {
  server.weather.setCurrentConditions({ tempC: 14, windKph: 8, windDir: 'SW' });
  server.weather.addHour({ time: TODAY_AT_7 });
  await renderApp({ role: 'crew' });

  await pressButton(/14° · wind 8 km\/h SW/);

  expect(await screen.findByText('Hourly forecast')).toBeVisible();
});

test.each([
  [{ tempC: 16.4 }, '16°'],
  [{ tempC: null }, '–'],
  [{ windKph: 11, windDir: 'N', gustKph: 30, humidity: 81 }, '11 km/h N · gusts 30 km/h · RH 81%'],
  [{ precipMm: 0.4 }, '0.4 mm of rain'],
  [{ frostAlert: true }, 'Frost'],
  [{ sprayRating: 'marginal' }, 'Marginal'],
])('shows an hour with %j as "%s"', async (fields, expectedText) => {
  server.weather.addHour({ time: TODAY_AT_7, ...fields });

  await openForecast();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('lists no hour that has passed', async () => {
  server.weather.addHour({ time: '2027-06-15T09:00:00Z' });
  server.weather.addHour({ time: '2027-06-15T10:00:00Z' });

  await openForecast();

  expect(await screen.findAllByText('Good')).toHaveLength(1);
});

test("assigns an hour to the course's date", async () => {
  server.weather.addHour({ time: '2027-06-16T03:00:00Z', tempC: 12 });
  server.weather.addHour({ time: '2027-06-16T04:00:00Z', tempC: 11 });

  await openForecast();

  expect(await screen.findByRole('img', { name: 'Temp. 23:00 · 12 °C' })).toBeVisible();
});

test('moves to the next day', async () => {
  server.weather.addHour({ time: '2027-06-16T11:00:00Z', tempC: 21 });
  await openForecast();

  await pressButton('Next day');

  expect(await screen.findByText('21°')).toBeVisible();
});

test("charts the wind in the course's units", async () => {
  server.course.record.units = 'us';
  server.weather.addHour({ time: TODAY_AT_7, windKph: 16.09 });
  await openForecast();

  await pressControl('tab', 'Wind');

  expect(await screen.findByRole('img', { name: 'Wind. 7:00 am · 10 mph' })).toBeVisible();
});

test('shows "Weather unavailable" without hours', async () => {
  await openForecast();

  expect(await screen.findByText('Weather unavailable')).toBeVisible();
});
