import { calculateScale, interpolateGaps, listLineSegments } from './charts';

test.each([
  [
    [0, 47],
    [0, 20, 40, 60],
  ],
  [
    [0, 100],
    [0, 50, 100],
  ],
  [
    [-2, 10],
    [-5, 0, 5, 10],
  ],
  [
    [9.4, 10.8],
    [9, 9.5, 10, 10.5, 11],
  ],
  [
    [0, 0.28],
    [0, 0.1, 0.2, 0.3],
  ],
])('gives %j the round ticks %j', (values, expectedTicks) => {
  expect(calculateScale(values).ticks).toEqual(expectedTicks);
});

test('gives equal values an axis with a height', () => {
  expect(calculateScale([20, 20]).ticks).toEqual([20, 21]);
});

test('gives no values an axis with a height', () => {
  expect(calculateScale([]).ticks).toEqual([0, 1]);
});

test('joins the forecast to the past at currentIndex', () => {
  expect(listLineSegments([1, 2, 3, 4], 1)).toEqual([
    { startIndex: 0, endIndex: 1, isForecast: false },
    { startIndex: 1, endIndex: 3, isForecast: true },
  ]);
});

test('draws no line across a missing value', () => {
  expect(listLineSegments([1, 2, null, 4])).toEqual([
    { startIndex: 0, endIndex: 1, isForecast: false },
    { startIndex: 3, endIndex: 3, isForecast: false },
  ]);
});

test('interpolates only the gaps between two values', () => {
  expect(interpolateGaps([null, 1, null, null, 4, null])).toEqual([null, 1, 2, 3, 4, null]);
});
