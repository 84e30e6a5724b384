import { createQuantityFormatter } from '../quantityFormatter';
import { formatAmount, formatDose, formatMaximumRate } from './amounts';

const format = createQuantityFormatter('en', 'metric');

test.each([
  [13.008, 'L/ha', '13.01 L'],
  [0.004, 'L/ha', '0.004 L'],
  [0.4336, 'mL/ha', '433.6 mL'],
  [3.785411784, 'floz/acre', '128 fl oz'],
  [12.5, 'g/m2', '12.5 kg'],
])('shows an amount of %d for a rate in %s as %s', (amount, rateUnit, expected) => {
  expect(formatAmount(amount, rateUnit, format)).toBe(expected);
});

test.each([
  [0.0547, 'L/ha', '54.7 mL'],
  [0.547, 'kg/ha', '547 g'],
  [0.226796185, 'lb/acre', '8 oz'],
  [1, 'L/ha', '1 L'],
])('shows a dose of %d for a rate in %s as %s', (amount, rateUnit, expected) => {
  expect(formatDose(amount, rateUnit, format)).toBe(expected);
});

test.each([
  [10, 'floz/acre', '136.8 fl oz/acre'],
  [1.2, 'floz/1000ft2', '0.376 fl oz/1000 ft²'],
])('rounds a maximum of %d L/ha down in %s', (maxRatePerHa, rateUnit, expected) => {
  expect(formatMaximumRate(maxRatePerHa, rateUnit, format)).toBe(expected);
});

test('shows a maximum that converts exactly without rounding it down', () => {
  expect(formatMaximumRate(0.7, 'mL/ha', format)).toBe('700 mL/ha');
});
