import { resolvePeriod } from './periods';

const MONDAY = 1;
const SUNDAY = 7;

test.each([
  ['today', '2027-06-15', '2027-06-15'],
  ['last30Days', '2027-05-17', '2027-06-15'],
  ['thisWeek', '2027-06-14', '2027-06-15'],
  ['lastWeek', '2027-06-07', '2027-06-13'],
  ['thisMonth', '2027-06-01', '2027-06-15'],
  ['lastMonth', '2027-05-01', '2027-05-31'],
  ['thisYear', '2027-01-01', '2027-06-15'],
  ['lastYear', '2026-01-01', '2026-12-31'],
] as const)('resolves %s to %s through %s', (preset, from, to) => {
  expect(resolvePeriod(preset, '2027-06-15', MONDAY)).toEqual({ from, to });
});

test('starts a week on firstDayOfWeek', () => {
  expect(resolvePeriod('thisWeek', '2027-06-15', SUNDAY).from).toBe('2027-06-13');
});

test('resolves lastMonth in January to December', () => {
  expect(resolvePeriod('lastMonth', '2027-01-31', MONDAY)).toEqual({
    from: '2026-12-01',
    to: '2026-12-31',
  });
});
