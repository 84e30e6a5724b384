import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { adapters, openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import type { RequiredField } from '../../types/api';

const MAY = { from: '2026-05-01', to: '2026-05-31' };

async function openReports(params: object = MAY) {
  await renderApp({ role: 'manager' });
  await openScreen('Reports', params);
}

async function shareReport() {
  await screen.findByText(/^[\d,]+ records$/);
  await pressButton('Share');
}

function getExportQuery() {
  return server.listRequests('GET /reports').at(-1)?.query;
}

function setIncompleteRecord(id: string, missingField: RequiredField, incompleteCount = 1) {
  server.reports.setReadiness({
    incompleteCount,
    incompleteRecords: [
      { id, date: '2026-05-12', title: 'Incomplete', missingFields: [missingField] },
    ],
  });
}

test('shares the spray register as a PDF by default', async () => {
  await openReports();

  await shareReport();

  expect(adapters.sharing.sharedFiles).toMatchObject([
    { name: 'sprayRegister-2026-05-01-2026-05-31.pdf', mimeType: 'application/pdf' },
  ]);
});

test('saves the selected type in the selected format', async () => {
  await openReports();
  await pressControl('radio', 'Hours');
  await pressControl('radio', 'CSV');

  await shareReport();

  const content = adapters.files.contentsByUri.get('file:///cache/hours-2026-05-01-2026-05-31.csv');
  expect(new TextDecoder().decode(content)).toBe('hours as csv');
});

test('exports the selected period', async () => {
  jest.setSystemTime(new Date('2026-03-10T16:00:00Z'));
  await openReports({});
  await pressButton('This year');
  await pressControl('radio', 'Last month');

  await shareReport();

  expect(getExportQuery()).toMatchObject({ from: '2026-02-01', to: '2026-02-28' });
});

test('exports with the person filter of the route', async () => {
  const userId = server.accounts.crew.id;
  await openReports({ ...MAY, userId });

  await shareReport();

  expect(getExportQuery()).toMatchObject({ userId });
});

test('omits the area filter from the hours report', async () => {
  await openReports({ ...MAY, areaId: server.areas.addArea().id });
  await pressControl('radio', 'Hours');

  await shareReport();

  expect(getExportQuery()).toEqual({ ...MAY, type: 'hours', format: 'pdf' });
});

test('names the field that a record lacks', async () => {
  setIncompleteRecord('record-1', 'certNo');

  await openReports();

  expect(await screen.findByText('No certificate number')).toBeVisible();
});

test('counts the incomplete records beyond the list', async () => {
  setIncompleteRecord('record-1', 'certNo', 8);

  await openReports();

  expect(await screen.findByText('7 more will appear as you complete these.')).toBeVisible();
});

test('opens an incomplete spray for correction', async () => {
  const recordId = server.applicationRecords.addRecord().id;
  setIncompleteRecord(recordId, 'target');
  await openReports();

  await pressButton(/^Incomplete/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'ApplicationEdit',
    params: { recordId },
  });
});

test('opens an incomplete shift for correction', async () => {
  const entryId = server.timeEntries.addTimeEntry().id;
  setIncompleteRecord(entryId, 'clockOut');
  await openReports({ ...MAY, type: 'hours' });

  await pressButton(/^Incomplete/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'TimeEntryForm',
    params: { entryId },
  });
});

test.each([
  [20_000, 1],
  [20_001, 0],
])('with %i rows, shares %i PDF files', async (rowCount, expectedFileCount) => {
  server.reports.setReadiness({ rowCount });
  await openReports();

  await shareReport();

  expect(adapters.sharing.sharedFiles).toHaveLength(expectedFileCount);
});

test('offers CSV beyond the PDF row limit', async () => {
  server.reports.setReadiness({ rowCount: 20_001 });
  await openReports();

  await pressButton('Use CSV');
  await shareReport();

  expect(adapters.sharing.sharedFiles).toMatchObject([{ mimeType: 'text/csv' }]);
});

test('says that the period has no records', async () => {
  server.reports.setReadiness({ rowCount: 0 });

  await openReports();

  expect(await screen.findByText('No records in this period')).toBeVisible();
});

test('says that reports need a connection while offline', async () => {
  await openReports();

  await setOnline(false);

  expect(await screen.findByText(/^Reports need a connection/)).toBeVisible();
});

test('shows why an export failed', async () => {
  server.failures['GET /reports'] = { status: 422, code: 'pdf_too_large' };
  await openReports();

  await shareReport();

  expect(await screen.findByText(/^That is too many records for a PDF/)).toBeOnTheScreen();
});
