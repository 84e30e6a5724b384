import { boundary, cases } from '../../../dev/rule-cases/geofence.json';
import { evaluateGeofence } from './geofence';

test.each(cases)('flags a clock-in as the server does: $name', ({ expectedFlags, ...position }) => {
  expect(evaluateGeofence(boundary, position).flags).toEqual(expectedFlags);
});

test('flags nobody off site on a course without a boundary', () => {
  expect(evaluateGeofence(null, { lat: 0, lon: 0, accuracyM: 5 }).flags).toEqual([]);
});
