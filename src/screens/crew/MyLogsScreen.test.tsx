import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../dev/testing/interactions';
import {
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

async function openMyLogs() {
  await renderApp({ role: 'crew' });
  await openScreen('Tabs', { screen: 'MyLogs' });
}

/** Each shift lasts 8 h 30 min. */
function addShifts(...dates: string[]) {
  for (const date of dates) {
    server.timeEntries.addTimeEntry({
      userId: server.accounts.crew.id,
      clockIn: `${date}T09:30:00Z`,
      clockOut: `${date}T18:00:00Z`,
    });
  }
}

test('totals each week in its heading', async () => {
  addShifts('2027-06-10', '2027-06-11', '2027-06-14');

  await openMyLogs();

  expect(await screen.findByText('7 Jun – 13 Jun · 17 h')).toBeVisible();
});

test('shows no total for a week that continues on the next page', async () => {
  addShifts('2027-06-11');
  server.handlers['GET /time-entries'] = ({ query }) => ({
    items: query.cursor ? [] : server.timeEntries.records,
    nextCursor: 'next',
  });

  await openMyLogs();

  expect(await screen.findByText('7 Jun – 13 Jun')).toBeVisible();
});

test('charts the days of last week', async () => {
  addShifts('2027-06-10');
  await openMyLogs();

  await pressControl('radio', 'Last week');

  expect(screen.getByLabelText(/Wed · 0 h, Thu · 8.5 h/)).toBeVisible();
});

test('shows the hours offline on the next day', async () => {
  addShifts('2027-06-14');
  await openMyLogs();
  await screen.findByText('Hours per day');
  await setOnline(false);
  jest.setSystemTime(new Date('2027-06-16T10:00:00Z'));

  await restartApp();
  await openScreen('Tabs', { screen: 'MyLogs' });

  expect(await screen.findByText('14 Jun – 20 Jun · 8 h 30 min')).toBeVisible();
});

test('names the type of each measurement', async () => {
  server.measurements.addMeasurement({ userId: server.accounts.crew.id });
  await openMyLogs();

  await pressControl('tab', 'Turf');

  expect(screen.getByRole('button', { name: /Green speed.*10 ft 6 in/ })).toBeVisible();
});
