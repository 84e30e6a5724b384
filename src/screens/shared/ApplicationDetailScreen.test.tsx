import { screen } from '@testing-library/react-native';

import { arrangeSprayCourse, listSentBodies } from '../../../dev/testing/applications';
import { NOW } from '../../../dev/testing/clock';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

const DELETION_ROUTE = 'DELETE /application-records/{id}';

let course;
beforeEach(() => {
  course = arrangeSprayCourse();
});

async function openRecord(record, role = 'crew') {
  await renderApp({ role });
  await openScreen('ApplicationDetail', { recordId: record.id });
}

function addAmendedRecord() {
  const original = course.addRecord({ rate: 8, locked: true });
  const amendment = course.addRecord({
    rate: 6,
    amendsId: original.id,
    amendmentReason: 'Misread the jug',
    amendmentAuthorName: 'Sam Whitlock',
  });
  original.amendedById = amendment.id;
  return { original, amendment };
}

async function voidRecord() {
  await pressButton('Void record');
  await fillField('Reason', 'Logged twice');
  await pressButton('Void');
}

test('shows until when the record can be edited', async () => {
  await openRecord(course.addRecord());

  expect(await screen.findByText('Editable until Wed 16 Jun 6:35')).toBeVisible();
});

test('shows a cached record as locked once its time has passed', async () => {
  await openRecord(course.addRecord({ locked: false, locksAt: '2027-06-15T10:00:00Z' }));

  expect(await screen.findByText('Locked')).toBeVisible();
});

test('shows an acknowledged warning', async () => {
  await openRecord(
    course.addRecord({ warnings: ['highWind'], acknowledgedWarnings: ['highWind'] }),
  );

  expect(await screen.findByText('Wind is above 20 km/h')).toBeVisible();
  expect(screen.getByText('Confirmed when saved.')).toBeVisible();
});

test('links an original to its amendment', async () => {
  await openRecord(addAmendedRecord().original);

  await pressButton('View the amendment');

  expect(await screen.findByText('Amended by Sam Whitlock')).toBeVisible();
});

test('links an amendment to its original', async () => {
  await openRecord(addAmendedRecord().amendment);

  await pressButton('View the original');

  expect(await screen.findByText('An amendment replaces this record')).toBeVisible();
});

test('deletes the user’s own unlocked record', async () => {
  await openRecord(course.addRecord());

  await pressButton('Delete record');
  await pressButton('Delete');

  expect(server.applicationRecords.records).toEqual([]);
});

test('sends a manager’s reason for deleting another user’s record', async () => {
  await openRecord(course.addRecord(), 'manager');

  await pressButton('Delete record');
  await fillField('Reason', 'Logged twice');
  await pressButton('Delete');

  expect(server.listRequests(DELETION_ROUTE)).toMatchObject([
    { query: { reason: 'Logged twice' } },
  ]);
});

test('voids a locked record with a reason', async () => {
  await openRecord(course.addRecord({ locked: true }));

  await voidRecord();

  expect(listSentBodies('POST /application-records/{id}/amendments')).toMatchObject([
    { voided: true, reason: 'Logged twice' },
  ]);
});

test('offers to void a record whose deletion arrived after the lock', async () => {
  server.failures[DELETION_ROUTE] = { status: 409, code: 'record_locked' };
  const record = course.addRecord();
  await openRecord(record);
  await pressButton('Delete record');
  await pressButton('Delete');

  await openScreen('ApplicationDetail', { recordId: record.id });
  await voidRecord();

  expect(await screen.findByText('Voided by Maria Garcia')).toBeVisible();
});

test('does not let crew edit a record that a manager corrected', async () => {
  await openRecord(course.addRecord({ correctedAt: NOW }));

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeDisabled();
});
