import { addLocalDays, combineLocalTime, getLocalDate, getLocalTime, getWeekStart } from './dates';

test.each([
  ['America/New_York', '2027-03-11'],
  ['Pacific/Auckland', '2027-03-12'],
])('gives the date of an instant in %s', (timezone, expectedDate) => {
  expect(getLocalDate('2027-03-12T02:00:00Z', timezone)).toBe(expectedDate);
});

test.each([
  ['Europe/Berlin', '00:00'],
  ['Asia/Kathmandu', '04:45'],
])('gives the time of an instant in %s', (timezone, expectedTime) => {
  expect(getLocalTime('2027-03-11T23:00:00Z', timezone)).toBe(expectedTime);
});

test.each([
  ['before a clock change', '2020-03-29', '01:49', '2020-03-29T00:49:00.000Z'],
  ['after a clock change', '2020-03-29', '03:15', '2020-03-29T01:15:00.000Z'],
  ['that a clock change skips', '2020-03-29', '02:30', '2020-03-29T01:30:00.000Z'],
  ['that a clock change repeats', '2020-10-25', '02:30', '2020-10-25T00:30:00.000Z'],
])('converts a local time %s', (_, date, time, expectedTimestamp) => {
  expect(combineLocalTime(date, time, 'Europe/Berlin')).toBe(expectedTimestamp);
});

test('adds days across the end of a month', () => {
  expect(addLocalDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each([
  [1, '2027-06-14'],
  [7, '2027-06-13'],
])('starts a week on ISO weekday %i', (firstDayOfWeek, expectedDate) => {
  expect(getWeekStart('2027-06-16', firstDayOfWeek)).toBe(expectedDate);
});
