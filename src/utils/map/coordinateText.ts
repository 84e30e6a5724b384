import type { Coordinates } from '../../adapters/location';
import { formatDecimal } from '../numbers';

/** About 10 cm. */
const FRACTION_DIGITS = 6;
const MINUTES_PER_DEGREE = 60;
const SECONDS_PER_MINUTE = 60;

const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const ANGLE = String.raw`(${NUMBER})\s*[°º]?\s*(?:(${NUMBER})\s*['′’]\s*)?(?:(${NUMBER})\s*["″”]\s*)?`;
/** "41.3243, -73.8921" */
const DECIMAL_POINT_PATTERN = /^(-?\d+(?:\.\d+)?)°?[\s,;]+(-?\d+(?:\.\d+)?)°?$/;
/** "41,3243; -73,8921" */
const DECIMAL_COMMA_PATTERN = /^(-?\d+,\d+)°?[\s,;]+(-?\d+,\d+)°?$/;
/** "41,3" is one number with a decimal comma, not a pair. */
const SINGLE_NUMBER_PATTERN = new RegExp(`^-?${NUMBER}$`);
/** The "@41.3243,-73.8921" or "ll=41.3243,-73.8921" in a map's link. */
const LINK_PATTERN = /[@=](-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/i;
/** 41°19'27.5"N 73°53'31.6"W. Spanish writes west as O. */
const HEMISPHERE_PATTERN = new RegExp(String.raw`^${ANGLE}([NS])[\s,;]*${ANGLE}([EWO])$`, 'i');

function parseNumber(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Returns NaN when minutes or seconds is out of range. */
function parseAngle([degrees, minuteText, secondText, hemisphere = '']: string[]): number {
  const [minutes, seconds] = [parseNumber(minuteText), parseNumber(secondText)];
  if (minutes >= MINUTES_PER_DEGREE || seconds >= SECONDS_PER_MINUTE) return NaN;
  const magnitude =
    parseNumber(degrees) + (minutes + seconds / SECONDS_PER_MINUTE) / MINUTES_PER_DEGREE;
  return /[NE]/i.test(hemisphere) ? magnitude : -magnitude;
}

function matchCoordinates(text: string): Coordinates | null {
  if (SINGLE_NUMBER_PATTERN.test(text)) return null;
  const angles = HEMISPHERE_PATTERN.exec(text);
  if (angles) return { lat: parseAngle(angles.slice(1, 5)), lon: parseAngle(angles.slice(5)) };
  const numbers =
    DECIMAL_POINT_PATTERN.exec(text) ?? DECIMAL_COMMA_PATTERN.exec(text) ?? LINK_PATTERN.exec(text);
  return numbers && { lat: parseNumber(numbers[1]), lon: parseNumber(numbers[2]) };
}

/** Reads latitude, then longitude, as map apps copy them. Any other text is null. */
export function parseCoordinates(text: string): Coordinates | null {
  const position = matchCoordinates(text.replace(/[()]/g, '').replace(/−/g, '-').trim());
  return position && Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180
    ? position
    : null;
}

/** "41.3243, -73.8921" */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDecimal(lat, FRACTION_DIGITS)}, ${formatDecimal(lon, FRACTION_DIGITS)}`;
}
