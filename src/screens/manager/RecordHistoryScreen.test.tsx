import { screen } from '@testing-library/react-native';

import { NOW } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openHistory(recordId: string) {
  await renderApp({ role: 'manager' });
  await openScreen('RecordHistory', { recordId });
}

test.each([
  ['TimeEntryDetail', 'entryId', () => server.timeEntries.addTimeEntry()],
  ['MachineLogDetail', 'logId', () => server.machineLogs.addMachineLog()],
  ['MeasurementDetail', 'measurementId', () => server.measurements.addMeasurement()],
  ['ApplicationDetail', 'recordId', () => server.applicationRecords.addRecord()],
  ['IssueDetail', 'issueId', () => server.issues.addIssue()],
])('opens from %s', async (routeName, paramName, addRecord) => {
  const { id } = addRecord();
  await renderApp({ role: 'manager' });
  await openScreen(routeName, { [paramName]: id });

  await pressButton(/History/);

  expect(screen.getByText('Nobody has corrected this record.')).toBeVisible();
});

test('shows a corrected time in the course timezone', async () => {
  const entry = server.timeEntries.addTimeEntry();
  server.auditEntries.addChange('time_entries', entry, {
    clockIn: '2027-06-15T09:00:00Z',
    correctedAt: NOW,
  });

  await openHistory(entry.id);

  expect(await screen.findByLabelText('Clock-in changed from 5:28 to 5:00')).toBeVisible();
});

test('describes a review as an approval', async () => {
  const entry = server.timeEntries.addTimeEntry({ flags: ['offSite'] });
  server.auditEntries.addChange('time_entries', entry, { reviewedFlags: ['offSite'] });

  await openHistory(entry.id);

  expect(await screen.findByText('Approved by Dana Reyes')).toBeVisible();
});

test('shows the reason', async () => {
  const log = server.machineLogs.addMachineLog();
  server.auditEntries.addChange('machine_logs', log, { meterEnd: 102 }, { reason: 'Typo' });

  await openHistory(log.id);

  expect(await screen.findByText('Reason: Typo')).toBeVisible();
});

test('lists only the fields that changed', async () => {
  const log = server.machineLogs.addMachineLog();
  server.auditEntries.addChange('machine_logs', log, { meterEnd: 102 });

  await openHistory(log.id);

  expect(await screen.findByLabelText(/changed from/)).toHaveAccessibleName(
    'End reading changed from 101.5 h to 102 h',
  );
});

test('shows a change in US units', async () => {
  server.course.record.units = 'us';
  const measurement = server.measurements.addMeasurement({ type: 'soilTemperatureC', value: 10 });
  server.auditEntries.addChange('measurements', measurement, { value: 20 });

  await openHistory(measurement.id);

  expect(
    await screen.findByLabelText('Soil temperature changed from 50 °F to 68 °F'),
  ).toBeVisible();
});

test.each([
  ['Amended by Dana Reyes', false, false],
  ['Voided by Dana Reyes', false, true],
  ['Restored by Dana Reyes', true, false],
])('shows "%s" when voided goes from %s to %s', async (expectedTitle, wasVoided, voided) => {
  const record = server.applicationRecords.addRecord({ voided: wasVoided });
  server.auditEntries.addChange('application_records', record, { id: 'amendment', voided });

  await openHistory(record.id);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('reports a replaced photo', async () => {
  const issue = server.issues.addIssue({ photoKeys: ['first'] });
  server.auditEntries.addChange('issues', issue, { photoKeys: ['second'] });

  await openHistory(issue.id);

  expect(await screen.findByText('Replaced')).toBeVisible();
});
