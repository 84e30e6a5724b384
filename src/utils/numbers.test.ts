import {
  clampValue,
  formatInputNumber,
  parseDecimal,
  removeFloatError,
  requireDecimal,
} from './numbers';

describe('parseDecimal', () => {
  test.each([
    ['1,5', 1.5],
    ['1.5', 1.5],
    [' 12 ', 12],
    [',5', 0.5],
    ['5.', 5],
    ['-2,25', -2.25],
    ['0,125', 0.125],
    ['1204,625', 1204.625],
    ['0.125', 0.125],
    ['1.1250', 1.125],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  test.each(['', ' ', '.', '-', 'abc', '1.2.3', '1,204.6', '1 000', '1e3', '0x10', 'Infinity'])(
    'rejects "%s"',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  test.each(['5,000', '5.000', '12.500', '-1.125'])('rejects the ambiguous "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

test('requireDecimal names the text that is not a number', () => {
  expect(() => requireDecimal('abc')).toThrow('text "abc" is not a decimal number');
});

describe('formatInputNumber', () => {
  test.each([
    [null, ''],
    [undefined, ''],
    [0, '0'],
    [100, '100'],
    [0.1 + 0.2, '0.3'],
    [1204.6, '1204.6'],
  ])('formats %s as "%s"', (value, expectedText) => {
    expect(formatInputNumber(value)).toBe(expectedText);
  });

  test('adds a zero to a value that would be ambiguous', () => {
    expect(formatInputNumber(1.125)).toBe('1.1250');
  });

  test('writes a tiny value without an exponent', () => {
    expect(formatInputNumber(0.0000005)).toBe('0.0000005');
  });

  test('writes a conversion error around zero as 0', () => {
    expect(formatInputNumber(-3.6e-15)).toBe('0');
  });

  test('rounds to fractionDigits without trailing zeros', () => {
    expect(formatInputNumber(100.499, 2)).toBe('100.5');
  });
});

test('removeFloatError makes a sum of decimals exact', () => {
  expect(removeFloatError(0.1 + 0.2)).toBe(0.3);
});

test.each([
  [-1, 0],
  [0.5, 0.5],
  [2, 1],
])('clampValue limits %d to %d', (value, expectedValue) => {
  expect(clampValue(value, 0, 1)).toBe(expectedValue);
});
