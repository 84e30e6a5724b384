import {
  getGrowthLevel,
  getNextMorningDate,
  roundBrownPatchIndex,
  roundRiskPercent,
} from './turfOutlook';

test.each([
  [10.19, 10],
  [19.49, 19],
  [19.5, 19.5],
  [19.74, 19.7],
  [19.99, 19.9],
  [20, 20],
  [20.4, 20],
  [49.96, 50],
  [99.4, 99],
  [99.76, 99.8],
  [99.99, 99.9],
])('rounds a risk of %d percent to %d', (percent, expectedPercent) => {
  expect(roundRiskPercent(percent)).toBe(expectedPercent);
});

test.each([
  [-14.2, 0],
  [3.14, 3.1],
  [5.97, 5.9],
  [6.07, 6.1],
])('rounds a brown patch index of %d to %d', (index, expectedIndex) => {
  expect(roundBrownPatchIndex(index)).toBe(expectedIndex);
});

test.each([
  [89.6, 'peak'],
  [89.4, 'strong'],
  [50, 'strong'],
  [49, 'slow'],
  [10, 'slow'],
  [9, 'minimal'],
])('rates a growth potential of %d percent as %s', (percent, expectedLevel) => {
  expect(getGrowthLevel(percent)).toBe(expectedLevel);
});

test.each([
  ['2027-06-15T13:59:00Z', '2027-06-15'],
  ['2027-06-15T14:00:00Z', '2027-06-16'],
])('at %s, the next morning in New York is on %s', (now, expectedDate) => {
  expect(getNextMorningDate(Date.parse(now), 'America/New_York')).toBe(expectedDate);
});
