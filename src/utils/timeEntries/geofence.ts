import type { CourseRead, TimeEntryRead } from '../../types/api';
import { measureDistanceM } from '../map/geometry';

const POOR_ACCURACY_THRESHOLD_M = 30;
const POOR_ACCURACY_TOLERANCE_M = 100;

type ClockInPosition = Partial<Pick<TimeEntryRead, 'lat' | 'lon' | 'accuracyM'>>;
type GeofenceResult = Pick<TimeEntryRead, 'boundaryDistanceM' | 'flags'>;

/** Repeats the server's rule, so that an off-site clock-in gets its warning offline too. */
export function evaluateGeofence(
  boundary: CourseRead['boundary'],
  { lat = null, lon = null, accuracyM = null }: ClockInPosition,
): GeofenceResult {
  if (lat === null || lon === null) return { boundaryDistanceM: null, flags: ['noLocation'] };
  if (!boundary) return { boundaryDistanceM: null, flags: [] };

  const boundaryDistanceM = measureDistanceM({ lat, lon }, boundary);
  const hasPoorAccuracy = accuracyM !== null && accuracyM > POOR_ACCURACY_THRESHOLD_M;
  const toleranceM = hasPoorAccuracy ? POOR_ACCURACY_TOLERANCE_M : 0;
  return { boundaryDistanceM, flags: boundaryDistanceM <= toleranceM ? [] : ['offSite'] };
}
