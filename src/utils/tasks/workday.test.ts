import { formatStopwatch } from './workday';

test.each([
  [-5000, '0:00:00'],
  [999, '0:00:00'],
  [1_632_000, '0:27:12'],
  [3_600_000, '1:00:00'],
  [90_061_000, '25:01:01'],
])('formats %i ms as %s', (elapsedMs, expectedText) => {
  expect(formatStopwatch(elapsedMs)).toBe(expectedText);
});
