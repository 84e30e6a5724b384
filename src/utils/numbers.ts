const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
/** More digits than anyone types, and fewer than a unit conversion's rounding error reaches. */
const INPUT_SIGNIFICANT_DIGITS = 12;
const EXACT_FRACTION_DIGITS = 8;
/** Unlike String(), it never writes an exponent, which parseDecimal would reject. */
const INPUT_FORMAT = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumFractionDigits: EXACT_FRACTION_DIGITS,
});

/** "5,000" and "5.000" are 5000 or 5 according to the user's country, whatever their language. */
export function isAmbiguousDecimal(text: string): boolean {
  return THOUSANDS_PATTERN.test(text.trim());
}

/** Reads typed text with a decimal point or comma. Empty, malformed or ambiguous text is null. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || isAmbiguousDecimal(trimmedText)) return null;
  return Number(trimmedText.replace(',', '.'));
}

/** For text that a form's schema has already validated. */
export function requireDecimal(text: string): number {
  const value = parseDecimal(text);
  if (value === null) throw new Error(`text "${text}" is not a decimal number`);
  return value;
}

/** Returns value with a decimal point, and without grouping or trailing zeros. */
export function formatDecimal(value: number, fractionDigits?: number): string {
  const roundedText =
    fractionDigits === undefined
      ? value.toPrecision(INPUT_SIGNIFICANT_DIGITS)
      : value.toFixed(fractionDigits);
  return INPUT_FORMAT.format(Number(roundedText)).replace(/^-0$/, '0');
}

/** Returns text that parseDecimal accepts. Without fractionDigits, a value reads back as typed. */
export function formatInputNumber(
  value: number | null | undefined,
  fractionDigits?: number,
): string {
  if (value === null || value === undefined) return '';
  const text = formatDecimal(value, fractionDigits);
  return isAmbiguousDecimal(text) ? `${text}0` : text;
}

export function roundNumber(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Makes the result of arithmetic on typed decimals safe to compare: 0.1 + 0.2 becomes 0.3. */
export function removeFloatError(value: number): number {
  return roundNumber(value, EXACT_FRACTION_DIGITS);
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
