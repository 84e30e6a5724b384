import ruleCases from '../../../dev/rule-cases/nearest-area.json';
import { findNearestArea } from './nearestArea';

test.each(ruleCases.cases)('$name', ({ lat, lon, expectedAreaName }) => {
  const areas = ruleCases.areas.map((area) => ({ ...area, active: true }));

  expect(findNearestArea(areas, { lat, lon })?.name ?? null).toBe(expectedAreaName);
});

test('ignores an inactive area', () => {
  const areas = ruleCases.areas.map((area) => ({ ...area, active: area.name !== 'Green 1' }));

  expect(findNearestArea(areas, { lat: 60.0003, lon: 10.0006 }).name).toBe('Rough 1');
});
