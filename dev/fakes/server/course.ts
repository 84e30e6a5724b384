import type { CourseRead } from '../../../src/types/api';
import { buildPage, type RouteHandlers } from './handlers';

export const COURSE_ID = '6f1d2c3a-8b4e-4c5d-9e6f-7a8b9c0d1e2f';

export class CourseStore {
  readonly record: CourseRead = {
    id: COURSE_ID,
    name: 'Heron Creek Golf Club',
    address: '40 Heron Creek Road',
    lat: 41.3243,
    lon: -73.8921,
    boundary: {
      type: 'Polygon',
      coordinates: [[[-73.898, 41.32], [-73.886, 41.32], [-73.886, 41.329], [-73.898, 41.329], [-73.898, 41.32]]],
    },
    timezone: 'America/New_York',
    grassType: 'cool',
    units: 'metric',
    firstDayOfWeek: 1,
    firmnessUnit: 'Gmax',
    logoUrl: null,
    brandColor: '#0F6B4A',
  };

  readonly handlers: RouteHandlers = {
    'GET /timezones': () => buildPage(['America/Chicago', 'America/New_York', 'Europe/Madrid']),
    'GET /course': () => this.record,
    'PATCH /course': ({ body }) => Object.assign(this.record, body),
  };
}
