import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { adapters, openScreen, renderApp, server, setOnline } from '../../../dev/testing/renderApp';

async function openImport() {
  await renderApp({ role: 'admin' });
  await openScreen('SpreadsheetImport', { resource: 'machines' });
}

async function chooseFile(sizeBytes?: number) {
  await adapters.files.setPickedDocument('fleet.csv', sizeBytes);
  await openImport();
  await pressButton('Choose a file');
}

function listImportQueries() {
  return server.listRequests('POST /machines/import').map(({ query }) => query);
}

test('choosing a file only previews it', async () => {
  await chooseFile();

  expect(listImportQueries()).toEqual([{ dryRun: true }]);
});

test('confirming the preview imports the file', async () => {
  server.spreadsheets.setSummary({ newCount: 2 });
  await chooseFile();

  await pressButton('Import 2 machines');

  expect(listImportQueries()).toEqual([{ dryRun: true }, { dryRun: false }]);
});

describe('a file with an error', () => {
  beforeEach(() => {
    server.spreadsheets.setSummary({
      newCount: 2,
      errorCount: 1,
      errors: [{ rowNumber: 4, column: 'Hours', value: 'many', code: 'invalid_number' }],
    });
  });

  test('names the row, column and value', async () => {
    await chooseFile();

    expect(screen.getByText('Row 4 · Hours')).toBeVisible();
    expect(screen.getByText('“many” isn’t a number.')).toBeVisible();
  });

  test('still offers the template', async () => {
    await chooseFile();

    expect(screen.getByRole('button', { name: 'Get the template' })).toBeVisible();
  });

  test('cannot be imported', async () => {
    await chooseFile();

    expect(screen.queryByRole('button', { name: 'Import 2 machines' })).toBeNull();
  });
});

test('names the columns that it ignores', async () => {
  server.spreadsheets.setSummary({ newCount: 1, ignoredColumns: ['Serial', 'Colour'] });

  await chooseFile();

  expect(screen.getByText('Serial, Colour')).toBeVisible();
});

test('rejects a file over 20 MB without uploading it', async () => {
  await chooseFile(21 * 1024 * 1024);

  expect(screen.getByText('That file is over 20 MB. Choose a smaller one.')).toBeVisible();
  expect(listImportQueries()).toEqual([]);
});

test('keeps the preview after a failed import', async () => {
  server.spreadsheets.setSummary({ newCount: 2 });
  await chooseFile();
  server.failures['POST /machines/import'] = 'timeout';

  await pressButton('Import 2 machines');

  expect(screen.getByRole('button', { name: 'Import 2 machines' })).toBeEnabled();
});

test('says that an import needs a connection', async () => {
  await openImport();

  await setOnline(false);

  expect(screen.getByText('Offline – try again when connected.')).toBeVisible();
});

test('opens the template in the share sheet', async () => {
  await openImport();

  await pressButton('Get the template');

  expect(adapters.sharing.sharedFiles).toMatchObject([{ name: 'dewline-machines.xlsx' }]);
});
