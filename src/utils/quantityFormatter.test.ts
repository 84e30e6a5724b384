import { createQuantityFormatter } from './quantityFormatter';
import type { QuantityKind } from './units';

const metricFormatter = createQuantityFormatter('en', 'metric');
const usFormatter = createQuantityFormatter('en', 'us');

const TYPED_TEXTS = [
  ...Array.from({ length: 5001 }, (_, index) => String((index - 500) / 100)),
  '0.001',
  '0.125',
  '1204.6',
  '116681',
  '999999.999',
];

test.each<QuantityKind>([
  'area',
  'largeArea',
  'volume',
  'smallVolume',
  'mass',
  'smallMass',
  'waterRate',
  'speed',
  'temperature',
  'rainfall',
  'height',
  'distance',
])('a US %s reads back exactly as typed', (kind) => {
  const changedTexts = TYPED_TEXTS.filter(
    (text) =>
      usFormatter.formatQuantityInput(kind, usFormatter.parseQuantityInput(kind, text)) !== text,
  );

  expect(changedTexts).toEqual([]);
});

test('reads a decimal comma in a quantity', () => {
  expect(metricFormatter.parseQuantityInput('volume', '1,5')).toBe(1.5);
});

test('reads empty text as no quantity', () => {
  expect(usFormatter.parseQuantityInput('temperature', '')).toBeNull();
});

test('shows a stored speed in the course’s units', () => {
  expect(usFormatter.formatQuantity('speed', 8)).toBe('5 mph');
});

test('uses Spanish separators', () => {
  expect(createQuantityFormatter('es', 'metric').formatNumber(10840.5)).toBe('10.840,5');
});

test.each([
  [10_840, '10,840 m²'],
  [66_000, '6.6 ha'],
])('shows %d m² as "%s"', (sizeM2, expectedText) => {
  expect(metricFormatter.formatArea(sizeM2)).toBe(expectedText);
});

test('shows no minus sign on a temperature that rounds to zero', () => {
  expect(metricFormatter.formatDegrees(-0.2)).toBe('0°');
});
