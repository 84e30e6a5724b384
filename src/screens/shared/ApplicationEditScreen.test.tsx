import { screen } from '@testing-library/react-native';

import { arrangeSprayCourse, listSentBodies, RATE_LABEL } from '../../../dev/testing/applications';
import {
  chooseOption,
  fillField,
  pickDateOrTime,
  pressButton,
} from '../../../dev/testing/interactions';
import {
  advanceTime,
  openScreen,
  renderApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

const UPDATE_ROUTE = 'PATCH /application-records/{id}';
const AMENDMENT_ROUTE = 'POST /application-records/{id}/amendments';
const REASON_LABEL = 'Reason for the correction';

let course;
beforeEach(() => {
  course = arrangeSprayCourse();
});

async function openEditForm(record, role = 'crew') {
  await renderApp({ role });
  await openScreen('ApplicationDetail', { recordId: record.id });
  await pressButton(/^(Edit|Amend|Restore)$/);
}

async function saveAmendment() {
  await fillField(REASON_LABEL, 'Misread the jug');
  await pressButton('Save amendment');
}

describe('an unlocked record', () => {
  test('sends a changed rate with its recalculated total', async () => {
    await openEditForm(course.addRecord());

    await fillField(RATE_LABEL, '6');
    await pressButton('Save changes');

    expect(listSentBodies(UPDATE_ROUTE)).toEqual([{ rate: 6, totalQty: 3 }]);
  });

  test('sends no field that was only rounded for display', async () => {
    server.course.record.units = 'us';
    await openEditForm(
      course.addRecord({ areaTreatedM2: 3333.333, totalQty: 2.71828, waterL: 133.333 }),
    );

    await fillField('Notes', 'Left nozzle dripped');
    await pressButton('Save changes');

    expect(listSentBodies(UPDATE_ROUTE)).toEqual([{ note: 'Left nozzle dripped' }]);
  });

  test('recalculates the amounts for another area', async () => {
    await openEditForm(course.addRecord());

    await chooseOption('Area', 'Green 1');
    await pressButton('Save changes');

    expect(listSentBodies(UPDATE_ROUTE)).toEqual([
      { areaId: course.firstGreen.id, areaTreatedM2: 2000, totalQty: 1.6, waterL: 80 },
    ]);
  });

  test('can be edited after its product’s maximum was lowered', async () => {
    course.fungicide.maxRatePerHa = 5;
    await openEditForm(course.addRecord({ rate: 8 }));

    await fillField('Air', '18');
    await pressButton('Save changes');

    expect(listSentBodies(UPDATE_ROUTE)).toEqual([{ tempC: 18 }]);
  });

  test('can be edited when its rate has three decimals', async () => {
    await openEditForm(course.addRecord({ rate: 1.125 }));

    await fillField('Air', '18');
    await pressButton('Save changes');

    expect(listSentBodies(UPDATE_ROUTE)).toEqual([{ tempC: 18 }]);
  });

  test('extends its restriction at once after an offline edit', async () => {
    const record = course.addRecord();
    server.applicationRecords.addRestriction({
      tankMixId: record.tankMixId,
      areaId: record.areaId,
    });
    await openEditForm(record);
    await setOnline(false);

    await pickDateOrTime('End', '06:40');
    await pressButton('Save changes');

    expect(await screen.findByText('Keep off All greens until 10:40')).toBeVisible();
  });

  test('shows its saved re-entry interval after the product’s has changed', async () => {
    course.fungicide.reEntryHours = 1;

    await openEditForm(course.addRecord({ reEntryHours: 4 }));

    expect(await screen.findByText('Re-entry from 10:35')).toBeVisible();
  });

  test('requires a reason from a manager who did not log it', async () => {
    await openEditForm(course.addRecord(), 'manager');

    await fillField(RATE_LABEL, '6');
    await pressButton('Save changes');

    expect(screen.getByText('This is required.')).toBeVisible();
    expect(listSentBodies(UPDATE_ROUTE)).toEqual([]);
  });

  test('becomes an amendment if it locks while the form is open', async () => {
    await openEditForm(course.addRecord({ locksAt: '2027-06-15T10:43:00Z' }));
    await screen.findByRole('button', { name: 'Save changes' });

    await advanceTime(120_000);

    expect(screen.getByRole('button', { name: 'Save amendment' })).toBeVisible();
  });
});

describe('a locked record', () => {
  test('is not amended without a reason', async () => {
    await openEditForm(course.addRecord({ locked: true }));

    await fillField(RATE_LABEL, '6');
    await pressButton('Save amendment');

    expect(screen.getByText('This is required.')).toBeVisible();
    expect(listSentBodies(AMENDMENT_ROUTE)).toEqual([]);
  });

  test('is amended with the changed fields and the reason', async () => {
    await openEditForm(course.addRecord({ locked: true }));

    await fillField(RATE_LABEL, '6');
    await saveAmendment();

    expect(listSentBodies(AMENDMENT_ROUTE)).toEqual([
      { id: expect.any(String), rate: 6, totalQty: 3, reason: 'Misread the jug', voided: false },
    ]);
  });

  test('shows its amendment at once while offline', async () => {
    await openEditForm(course.addRecord({ locked: true }));
    await setOnline(false);

    await fillField(RATE_LABEL, '6');
    await saveAmendment();

    expect(await screen.findByLabelText('Rate changed from 8 L/ha to 6 L/ha')).toBeVisible();
    expect(screen.getByText('pending sync')).toBeVisible();
  });

  test('is restored by an amendment after being voided', async () => {
    await openEditForm(course.addRecord({ locked: true, voided: true }));

    await saveAmendment();

    expect(listSentBodies(AMENDMENT_ROUTE)).toMatchObject([{ voided: false }]);
  });
});

describe('an edit that arrives after the lock', () => {
  async function queueLateEdit() {
    const record = course.addRecord();
    await openEditForm(record);
    await setOnline(false);
    await fillField(RATE_LABEL, '6');
    await pressButton('Save changes');
    record.locked = true;
    server.failures[UPDATE_ROUTE] = { status: 409, code: 'record_locked' };
    return record;
  }

  async function reconnectPhone() {
    await advanceTime(60_000);
    await setOnline(true);
    await advanceTime(1000);
  }

  test('leaves the stored values on the record', async () => {
    await queueLateEdit();

    await reconnectPhone();

    expect(screen.getByText('8 L/ha')).toBeVisible();
  });

  test('is kept and offered as an amendment', async () => {
    await queueLateEdit();
    await reconnectPhone();

    await pressButton('Save as an amendment');
    await saveAmendment();

    expect(listSentBodies(AMENDMENT_ROUTE)).toMatchObject([{ rate: 6, totalQty: 3 }]);
  });

  test('amends the latest copy if the record was amended meanwhile', async () => {
    const record = await queueLateEdit();
    const latestCopy = course.addRecord({ amendsId: record.id, locked: true, tempC: 19 });
    record.amendedById = latestCopy.id;
    await reconnectPhone();

    await pressButton('Save as an amendment');
    await saveAmendment();

    expect(server.applicationRecords.records.at(-1)).toMatchObject({
      amendsId: latestCopy.id,
      rate: 6,
      tempC: 19,
    });
  });
});
