import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

async function openCourseHistory() {
  await renderApp({ role: 'manager' });
  await openScreen('Tabs', { screen: 'Records' });
  await pressButton('All changes');
}

test('shows the values of a deleted service', async () => {
  const service = server.machines.addService({ note: 'Oil and filter' });
  server.auditEntries.addChange('machine_services', service, null);

  await openCourseHistory();

  expect(screen.getByText('Oil and filter')).toBeVisible();
});

test('opens the record of a change', async () => {
  const log = server.machineLogs.addMachineLog();
  server.auditEntries.addChange('machine_logs', log, { minutes: 60 });
  await openCourseHistory();

  await pressButton(/Machine use · Triplex 1/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'MachineLogDetail',
    params: { logId: log.id },
  });
});

test('lists a change to an unknown table without its name', async () => {
  server.auditEntries.addChange('unknown_table', { id: 'record' }, null);

  await openCourseHistory();

  expect(screen.getByText('Record')).toBeVisible();
});
