import { reportColors } from '../../theme/reportColors';

/** 14 %, as a hexadecimal alpha channel. */
const TINT_ALPHA = '24';
const MIN_TINTED_COLOR_CONTRAST = 2;

/** Returns six hexadecimal digits in upper case after a number sign, or null for other text. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(hexColor: string): number {
  function readChannel(offset: number): number {
    const value = Number.parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * readChannel(1) + 0.7152 * readChannel(3) + 0.0722 * readChannel(5);
}

export function calculateContrast(first: string, second: string): number {
  const luminances = [first, second].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

/** Returns white or black, whichever has more contrast on backgroundColor, as the PDF does. */
export function selectTextColor(backgroundColor: string): string {
  const { paper, ink } = reportColors;
  return calculateContrast(backgroundColor, paper) >= calculateContrast(backgroundColor, ink)
    ? paper
    : ink;
}

/** Returns the fill of the PDF's table headers: a tint of brandColor, or grey for a pale one. */
export function selectTableHeaderColor(brandColor: string): string {
  return calculateContrast(brandColor, reportColors.paper) < MIN_TINTED_COLOR_CONTRAST
    ? reportColors.rule
    : brandColor + TINT_ALPHA;
}
