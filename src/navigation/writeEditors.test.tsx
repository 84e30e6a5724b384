import { screen } from '@testing-library/react-native';
import { buildRectangle } from '../../dev/fakes/server/areas';
import { COURSE_ID } from '../../dev/fakes/server/course';
import { RATE_LABEL } from '../../dev/testing/applications';
import { NOW, TODAY, TOMORROW, YESTERDAY } from '../../dev/testing/clock';
import { fillField, pickDateOrTime, pressButton } from '../../dev/testing/interactions';
import { renderAppWithRejectedWrite } from '../../dev/testing/rejectedWrites';
import { openScreen, server } from '../../dev/testing/renderApp';
import { derivePlanId } from '../utils/plans/planIds';
import { navigationRef } from './navigationRef';

const [NEW_ID, STORED_ID, AREA_ID, MACHINE_ID, PRODUCT_ID, USER_ID] = Array.from(
  { length: 6 },
  () => crypto.randomUUID(),
);
const REASON = 'Typing error';
const SHIFT = {
  clockIn: '2027-06-14T10:00:00.000Z',
  clockOut: '2027-06-14T18:00:00.000Z',
  reason: REASON,
};
const MEASUREMENT = { areaId: AREA_ID, type: 'moisturePercent', value: 20, takenAt: NOW };
const TANK_PRODUCT = { productId: PRODUCT_ID, rate: 8, rateUnit: 'L/ha', target: 'Dollar spot' };

// A correction is the user's input, and the fields of the request that it changes.
const typeValue = (label, text, changes) => ({ enterValue: () => fillField(label, text), changes });
const pickValue = (label, value, changes) => ({
  enterValue: () => pickDateOrTime(label, value),
  changes,
});
const typeName = (label = 'Name') => typeValue(label, 'Corrected', { name: 'Corrected' });
const LAST_DAY = pickValue('Last day', '2027-06-18', { endDate: '2027-06-18' });
const CLOCK_OUT = pickValue('Clock-out', '15:00', { clockOut: '2027-06-14T19:00:00.000Z' });
const DESCRIPTION = typeValue('Description', 'Corrected', { description: 'Corrected' });
const NOTE = typeValue('Note', 'Corrected', { note: 'Corrected' });
const RATE = typeValue(RATE_LABEL, '6', { rate: 6 });
const MEASUREMENT_VALUE = typeValue('Value', '25', { value: 25 });

// prettier-ignore
const CASES = [
  ['PATCH /me', 'admin', { sprayCertNo: 'C1' }, typeName('Full name')],
  ['POST /users', NEW_ID, { name: 'Ana', email: 'ana@example.com' }, typeName('Full name')],
  ['PATCH /users/{id}', USER_ID, { role: 'manager' }, typeName('Full name')],
  ['PATCH /course', COURSE_ID, { grassType: 'warm' }, typeName('Course name')],
  ['PATCH /course', COURSE_ID, { brandColor: '#112233' }, typeValue('Your club’s exact colour', '#445566', { brandColor: '#445566' })],
  ['PATCH /course', COURSE_ID, { lat: 40, lon: -73 }, typeValue('Coordinates', '41, -73', { lat: 41 })],
  ['POST /areas', NEW_ID, { name: 'Tee 1', kind: 'tee', polygon: buildRectangle() }, typeName()],
  ['POST /areas', NEW_ID, { name: 'Front nine', memberIds: [AREA_ID] }, typeName()],
  ['PATCH /areas/{id}', AREA_ID, { holeNumber: 2 }, typeName()],
  ['POST /machines', NEW_ID, { name: 'Roller', hourMeter: 12 }, typeName()],
  ['PATCH /machines/{id}', MACHINE_ID, { hourMeter: 120 }, typeName()],
  ['POST /products', NEW_ID, { name: 'Iron', regNumber: '1', activeIngredient: 'Iron', unit: 'L', maxRatePerHa: 20, reEntryHours: 0 }, typeName()],
  ['PATCH /products/{id}', PRODUCT_ID, { reEntryHours: 12 }, typeName()],
  ['POST /task-templates', NEW_ID, { name: 'Clear drains', crewSize: 2 }, typeName()],
  ['PATCH /task-templates/{id}', STORED_ID, { crewSize: 2 }, typeName()],
  ['POST /absences', NEW_ID, { userId: USER_ID, startDate: TODAY, endDate: TODAY }, LAST_DAY],
  ['PATCH /absences/{id}', STORED_ID, { startDate: YESTERDAY }, LAST_DAY],
  ['PATCH /issues/{id}', STORED_ID, { priority: 'high', reason: REASON }, DESCRIPTION],
  ['POST /issues/{id}/task', STORED_ID, { date: TOMORROW, type: 'Dig', start: '09:00', durationMin: 30 }, typeValue('Notes', 'Corrected', { notes: 'Corrected' })],
  ['POST /time-entries', NEW_ID, { ...SHIFT, userId: USER_ID }, CLOCK_OUT],
  ['PATCH /time-entries/{id}', STORED_ID, SHIFT, CLOCK_OUT],
  ['POST /machine-logs', NEW_ID, { machineId: MACHINE_ID, date: YESTERDAY, minutes: 45 }, NOTE],
  ['PATCH /machine-logs/{id}', STORED_ID, { date: YESTERDAY, reason: REASON }, NOTE],
  ['POST /tank-mixes', NEW_ID, { areaIds: [AREA_ID], products: [TANK_PRODUCT], startAt: '2027-06-15T09:00:00.000Z', endAt: NOW, areaTreatedM2: 500, waterL: 20, windKph: 8, windDir: 'SW', tempC: 16 }, { ...RATE, changes: { products: [{ ...TANK_PRODUCT, rate: 6 }] } }],
  ['PATCH /application-records/{id}', STORED_ID, { windKph: 12, reason: REASON }, RATE],
  ['POST /application-records/{id}/amendments', STORED_ID, { windKph: 12, reason: REASON, voided: true }, RATE],
  ['POST /measurements', NEW_ID, MEASUREMENT, MEASUREMENT_VALUE],
  ['PATCH /measurements/{id}', STORED_ID, { takenAt: SHIFT.clockIn, reason: REASON }, MEASUREMENT_VALUE],
  ['PUT /measurement-targets/{type}', 'moisturePercent', { minimum: 15, maximum: 20 }, typeValue('Highest', '25', { maximum: 25 })],
];

async function openEditor(write) {
  await renderAppWithRejectedWrite(write);
  await openScreen('PendingWrites');
  await pressButton('Edit');
}

function submitForm() {
  return pressButton(/^(Save|Add to plan)/);
}

beforeEach(() => {
  const id = STORED_ID;
  Object.assign(server.accounts.admin, { id: 'admin', sprayCertNo: 'C3-881204' });
  server.accounts.addUser({ id: USER_ID });
  server.areas.addArea({ id: AREA_ID });
  server.machines.addMachine({ id: MACHINE_ID });
  server.products.addProduct({ id: PRODUCT_ID });
  server.taskTemplates.addTemplate({ id });
  server.absences.addAbsence({ id, userId: USER_ID });
  server.issues.addIssue({ id });
  server.timeEntries.addTimeEntry({ id, userId: USER_ID, flags: ['offSite'], needsReview: true });
  server.machineLogs.addMachineLog({ id, machineId: MACHINE_ID });
  server.applicationRecords.addRecord({ id, productId: PRODUCT_ID, areaId: AREA_ID });
  server.measurements.addMeasurement({ id, ...MEASUREMENT });
});

test.each(CASES)(
  'resends a rejected %s with its correction (case %#)',
  async (route, recordId, body, { enterValue, changes }) => {
    await openEditor({ route, recordId, body });

    await enterValue();
    await submitForm();

    expect(server.listRequests(route)).toMatchObject([{ body: { ...body, ...changes } }]);
  },
);

test.each([...CASES, ['PATCH /course', COURSE_ID, { boundary: buildRectangle() }]])(
  'resends a rejected %s that is saved unchanged (case %#)',
  async (route, recordId, body) => {
    await openEditor({ route, recordId, body });

    await submitForm();

    expect(server.listRequests(route)).toMatchObject([{ body }]);
  },
);

test('opens the week of a rejected publication', async () => {
  const recordId = derivePlanId(COURSE_ID, 'week', '2027-06-21');

  await openEditor({ route: 'POST /plans/{id}/publish', recordId });

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Plan',
    params: { scope: 'week', date: '2027-06-21' },
  });
});

test.each([
  ['POST /plans', { date: TODAY }],
  ['POST /time-entries/{id}/clock-out', { clockOut: NOW }],
  ['PATCH /issues/{id}', { status: 'resolved' }],
  ['DELETE /absences/{id}', undefined],
])('retries a rejected %s, which has no form', async (route, body) => {
  await renderAppWithRejectedWrite({ route, recordId: STORED_ID, body });
  await openScreen('PendingWrites');

  await pressButton('Retry');

  expect(server.listRequests(route)).toMatchObject([{ body }]);
});

test.each([
  ['DELETE /absences/{id}', 'Absences', undefined],
  ['DELETE /time-entries/{id}', 'ClockInReview', undefined],
  ['POST /time-entries/{id}/review', 'ClockInReview', { flags: ['offSite'] }],
])('after a rejected %s, %s still lists the record', async (route, screenName, body) => {
  await renderAppWithRejectedWrite({ route, recordId: STORED_ID, body });

  await openScreen(screenName);

  expect(await screen.findByText('Tom Olsen')).toBeVisible();
});

test('an edit replaces the rejected deletion of its record', async () => {
  await renderAppWithRejectedWrite({ route: 'DELETE /absences/{id}', recordId: STORED_ID });
  await openScreen('AbsenceForm', { absenceId: STORED_ID });

  await LAST_DAY.enterValue();
  await submitForm();

  expect(server.absences.records).toMatchObject([LAST_DAY.changes]);
});
