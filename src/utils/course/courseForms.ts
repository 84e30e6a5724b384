import { object, string } from 'yup';

import type { Coordinates } from '../../adapters/location';
import { i18n } from '../../i18n';
import type { CourseRead } from '../../types/api';
import { parseCoordinates } from '../map/coordinateText';
import { MAX_LENGTHS } from '../validation';

const MAX_FIRMNESS_UNIT_LENGTH = 20;

/** The server's timezone database can be newer than a phone's. */
function isKnownTimezone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const COURSE_SCHEMA = object({
  name: string().trim().required().max(MAX_LENGTHS.name),
  address: string().trim().max(MAX_LENGTHS.shortText),
  timezone: string()
    .required()
    .test('known', () => i18n.t('course.unknownTimezone'), isKnownTimezone),
  firmnessUnit: string().trim().required().max(MAX_FIRMNESS_UNIT_LENGTH),
});

export const LOCATION_SCHEMA = object({
  coordinates: string().test(
    'coordinates',
    () => i18n.t('courseLocation.invalid'),
    (text = '') => parseCoordinates(text) !== null,
  ),
});

export function getCourseLocation({ lat, lon }: CourseRead): Coordinates | null {
  return lat === null || lon === null ? null : { lat, lon };
}

/** Returns "New York, America" for "America/New_York". */
export function formatTimezone(timezone: string): string {
  return timezone.replace(/_/g, ' ').split('/').reverse().join(', ');
}
