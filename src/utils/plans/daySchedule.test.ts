import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/testing/clock';
import { buildPlannedTask, buildPlanningData } from '../../../dev/testing/planningData';
import { localizeHour } from '../weather/weatherHours';
import { indexWarnings } from './daySchedule';

const SPRAYER = { id: 'sprayer', category: 'sprayer', active: true };
// From 05:00 today until 07:00 tomorrow, course time.
const RESTRICTION = {
  restrictedAreaIds: ['green'],
  startAt: '2027-06-15T09:00:00Z',
  restrictedUntil: '2027-06-16T11:00:00Z',
};

function getWarnings(date, taskFields, dataFields) {
  const task = buildPlannedTask(taskFields);
  return indexWarnings({ date, tasks: [task] }, buildPlanningData(dataFields)).get(task.id);
}

test.each([
  [YESTERDAY, '06:00', undefined],
  [TODAY, '23:00', ['areaRestricted']],
  [TOMORROW, '06:59', ['areaRestricted']],
  [TOMORROW, '07:00', undefined],
])('an overnight restriction on %s at %s gives %p', (date, start, expected) => {
  expect(getWarnings(date, { areaId: 'green', start }, { restrictions: [RESTRICTION] })).toEqual(
    expected,
  );
});

test.each([
  ['2027-06-15T10:00:00Z', ['highWind']],
  ['2027-06-15T06:00:00Z', undefined],
  ['2027-06-16T10:00:00Z', undefined],
])('wind at %s gives a spray at 06:00 course time %p', (time, expected) => {
  const hour = localizeHour({ time, windKph: 30 }, 'America/New_York');
  const data = { machines: [SPRAYER], weatherHours: [hour] };

  expect(getWarnings(TODAY, { machineId: 'sprayer' }, data)).toEqual(expected);
});

test('a task on a sprayer needs a certificate when it has no template', () => {
  expect(
    getWarnings(TODAY, { assigneeId: 'tom', machineId: 'sprayer' }, { machines: [SPRAYER] }),
  ).toEqual(['missingCertificate']);
});

test('an absence includes its last day', () => {
  const absences = [{ userId: 'tom', startDate: YESTERDAY, endDate: TODAY }];

  expect(getWarnings(TODAY, { assigneeId: 'tom' }, { absences })).toEqual(['assigneeAbsent']);
});
