import { screen } from '@testing-library/react-native';

import { YESTERDAY } from '../../../dev/testing/clock';
import { chooseOption, pickDateOrTime, pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

const CLOCK_IN = '2027-06-14T09:28:41Z';
const CLOCK_OUT = '2027-06-14T17:30:12Z';

async function openCorrection(fields) {
  const entry = server.timeEntries.addTimeEntry({ userId: server.accounts.crew.id, ...fields });
  await renderApp({ role: 'manager' });
  await openScreen('TimeEntryForm', { entryId: entry.id });
  return entry;
}

async function saveWithReason() {
  await pressButton('Phone problem');
  await pressButton('Save');
}

test("adds a missed shift with the person's usual hours", async () => {
  await renderApp({ role: 'manager' });
  await openScreen('TimeEntryForm');

  await chooseOption('Person', 'Maria Garcia');
  await pickDateOrTime('Date', YESTERDAY);
  await pressButton('Usual hours 5:30 – 13:30');
  await saveWithReason();

  expect(server.timeEntries.records).toMatchObject([
    {
      userId: server.accounts.crew.id,
      clockIn: '2027-06-14T09:30:00.000Z',
      clockOut: '2027-06-14T17:30:00.000Z',
    },
  ]);
});

test('clocks in a person who is still at work', async () => {
  await renderApp({ role: 'manager' });
  await openScreen('TimeEntryForm', { userId: server.accounts.crew.id });

  await pickDateOrTime('Clock-in', '05:45');
  await saveWithReason();

  expect(server.timeEntries.records).toMatchObject([
    { clockIn: '2027-06-15T09:45:00.000Z', clockOut: null },
  ]);
});

test('sends only the changed time and the reason', async () => {
  await openCorrection({ clockIn: CLOCK_IN, clockOut: CLOCK_OUT });

  await pickDateOrTime('Clock-out', '15:00');
  await saveWithReason();

  expect(server.listRequests('PATCH /time-entries/{id}')[0].body).toEqual({
    clockOut: '2027-06-14T19:00:00.000Z',
    reason: 'Phone problem',
  });
});

test('puts a clock-out before the clock-in on the next day', async () => {
  const entry = await openCorrection({ clockIn: '2027-06-01T02:00:00Z' });

  await pickDateOrTime('Clock-out', '02:00');
  await saveWithReason();

  expect(entry.minutes).toBe(240);
});

test('counts 01:49 to 03:15 on 2020-03-29 in Berlin as 26 minutes', async () => {
  server.course.record.timezone = 'Europe/Berlin';
  await openCorrection({ clockIn: '2020-03-29T00:49:00Z' });

  await pickDateOrTime('Clock-out', '03:15');

  expect(screen.getByText('26 min worked')).toBeVisible();
});

test('requires a reason', async () => {
  await openCorrection({ clockIn: CLOCK_IN, clockOut: CLOCK_OUT });
  await pickDateOrTime('Clock-out', '15:00');

  await pressButton('Save');

  expect(screen.getByText('This is required.')).toBeVisible();
});

test('requires a clock-out for a past shift', async () => {
  await openCorrection({ clockIn: CLOCK_IN });

  await saveWithReason();

  expect(screen.getByText('This is required.')).toBeVisible();
});

test.each([
  ['Clock-in', '07:00', 'That time is in the future.'],
  ['Clock-out', '13:30', 'That time is in the future.'],
  ['Clock-out', '05:28', 'Choose a time after the clock-in.'],
])("rejects a %s of %s for this morning's shift", async (label, time, expectedError) => {
  await openCorrection({ clockIn: '2027-06-15T09:28:00Z' });

  await pickDateOrTime(label, time);
  await saveWithReason();

  expect(screen.getByText(expectedError)).toBeVisible();
});
