import rangeCases from '../../../dev/rule-cases/measurement-ranges.json';
import type { MeasurementType, UnitSystem } from '../../types/api';
import { buildInput, isFeetComplete, parseInputValue, requireInputValue } from './measurementInput';
import { getMeasurementUnit, getTargetStatus, MEASUREMENT_RANGES, splitFeet } from './measurements';

function buildScale(type: MeasurementType, units: UnitSystem = 'metric') {
  return { type, unit: getMeasurementUnit(type, { units, firmnessUnit: 'Gmax' }) };
}

const SPEED_SCALE = buildScale('greenSpeedFt');

test.each(rangeCases)('$type has the server’s range', ({ type, ...expectedRange }) => {
  expect(MEASUREMENT_RANGES).toHaveProperty(type, expectedRange);
});

test.each([
  ['10', '6', 10.5],
  ['9', '', 9],
  ['10', '4,5', 10.375],
  ['18', '0', 18],
])('%s ft %s in is %d ft', (value, inches, expectedValue) => {
  expect(parseInputValue({ value, inches }, SPEED_SCALE)).toBe(expectedValue);
});

test.each([
  ['10', '12'],
  ['10.4', ''],
  ['', '6'],
  ['2', '11'],
  ['18', '1'],
  ['10', '-1'],
])('"%s" ft "%s" in is rejected', (value, inches) => {
  expect(parseInputValue({ value, inches }, SPEED_SCALE)).toBeNull();
});

test.each([
  ['131', 55],
  ['-4', -20],
  ['132', null],
])('a soil temperature of %s °F is stored as %s', (value, expectedValue) => {
  expect(parseInputValue({ value, inches: '' }, buildScale('soilTemperatureC', 'us'))).toBe(
    expectedValue,
  );
});

test.each<[MeasurementType, string, string]>([
  ['greenSpeedFt', '10', '4'],
  ['greenSpeedFt', '9', '11.25'],
  ['clipHeightMm', '0.115', ''],
  ['clippingVolumeL', '2.3', ''],
  ['soilTemperatureC', '0', ''],
])('a US %s of "%s" "%s" reads back as typed', (type, value, inches) => {
  const scale = buildScale(type, 'us');

  expect(buildInput(requireInputValue({ value, inches }, scale), scale)).toEqual({ value, inches });
});

test('rounding up to 12 inches carries into the feet', () => {
  expect(splitFeet(9.99, 0)).toEqual({ feet: 10, inches: 0 });
});

test.each([
  ['', false],
  ['1', false],
  ['9', true],
  ['10', true],
])('isFeetComplete("%s") is %s', (text, expectedResult) => {
  expect(isFeetComplete(text)).toBe(expectedResult);
});

test.each([
  [15.9, 'below'],
  [16, 'within'],
  [22, 'within'],
  [22.1, 'above'],
])('%d is %s a target of 16 to 22', (value, expectedStatus) => {
  expect(getTargetStatus(value, { type: 'moisturePercent', minimum: 16, maximum: 22 })).toBe(
    expectedStatus,
  );
});
