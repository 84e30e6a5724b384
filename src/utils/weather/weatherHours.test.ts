import { findNextSprayWindow, localizeHour } from './weatherHours';

function getHourMs(hourOfDay) {
  return Date.UTC(2027, 5, 15, hourOfDay);
}

function findWindow(firstHour, ratings, currentHour = 0) {
  const hours = ratings.map((sprayRating, index) =>
    localizeHour(
      { time: new Date(getHourMs(firstHour + index)).toISOString(), sprayRating },
      'UTC',
    ),
  );
  return findNextSprayWindow(hours, getHourMs(currentHour));
}

test('ends a spray window at the end of its last good hour', () => {
  expect(findWindow(6, ['good', 'good', 'marginal']).endMs).toBe(getHourMs(8));
});

test('skips a single good hour', () => {
  expect(findWindow(6, ['good', 'marginal', 'good', 'good']).startMs).toBe(getHourMs(8));
});

test('skips hours that have passed', () => {
  expect(findWindow(6, ['good', 'good', 'good', 'good'], 8).startMs).toBe(getHourMs(8));
});

test('skips the night', () => {
  expect(findWindow(3, ['good', 'good', 'good', 'good']).startMs).toBe(getHourMs(5));
});

test('does not join good hours across an hour without a rating', () => {
  expect(findWindow(6, ['good', null, 'good'])).toBeUndefined();
});
