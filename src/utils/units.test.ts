import { convertToStored, getDisplayUnit, type QuantityKind } from './units';

test.each<[QuantityKind, number, number]>([
  ['area', 1000, 92.903],
  ['largeArea', 1, 4046.8564],
  ['volume', 1, 3.7854],
  ['smallVolume', 128, 3.7854],
  ['mass', 1, 0.4536],
  ['smallMass', 16, 0.4536],
  ['waterRate', 1, 9.354],
  ['speed', 10, 16.0934],
  ['temperature', 212, 100],
  ['temperature', -40, -40],
  ['height', 0.125, 3.175],
  ['distance', 100, 30.48],
  ['longDistance', 1, 1609.344],
])('a US %s of %d is stored as %d', (kind, displayValue, expectedValue) => {
  expect(convertToStored(displayValue, getDisplayUnit(kind, 'us'))).toBeCloseTo(expectedValue, 4);
});
