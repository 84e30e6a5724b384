import { isWeatherStale, NO_WEATHER } from './weather';

const WEATHER = { ...NO_WEATHER, fetchedAt: '2027-06-15T00:00:00Z' };

test.each([
  ['2027-06-15T12:00:00Z', false],
  ['2027-06-15T12:00:01Z', true],
])('at %s, weather fetched at midnight is stale: %s', (now, expected) => {
  expect(isWeatherStale(WEATHER, Date.parse(now))).toBe(expected);
});

test("uses the server's isStale when the phone's clock is behind", () => {
  expect(isWeatherStale({ ...WEATHER, isStale: true }, Date.parse(WEATHER.fetchedAt))).toBe(true);
});
