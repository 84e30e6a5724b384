import meterCases from '../../../dev/rule-cases/meter-minutes.json';
import { calculateMeterMinutes, isImplausibleDuration } from './machineLogs';

test.each(meterCases)(
  'meter $meterStart to $meterEnd is $expectedMinutes minutes',
  ({ meterStart, meterEnd, expectedMinutes }) => {
    expect(calculateMeterMinutes(meterStart, meterEnd)).toBe(expectedMinutes);
  },
);

test.each([
  [1440, false],
  [1441, true],
])('isImplausibleDuration(%d) is %s', (minutes, expectedResult) => {
  expect(isImplausibleDuration(minutes)).toBe(expectedResult);
});
