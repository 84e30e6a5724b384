import { screen } from '@testing-library/react-native';

import { TODAY } from '../../../dev/testing/clock';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';

async function openTurfOutlook() {
  server.weather.addDay();
  await renderApp({ role: 'manager' });
  await openScreen('TurfOutlook');
}

test('shows the days since the last fungicide', async () => {
  server.applicationRecords.addFungicideStatus({ elapsedDays: 16 });

  await openTurfOutlook();

  expect(await screen.findByText('16 days ago')).toBeVisible();
});

test.each([
  ['metric', '164 of 200 degree days'],
  ['us', '295 of 360 degree days'],
])('shows regulator progress in %s degree days', async (units, expectedText) => {
  server.course.record.units = units;
  server.applicationRecords.addRegulatorStatus({ degreeDays: 164, targetDegreeDays: 200 });

  await openTurfOutlook();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test.each([
  ['2027-06-17', 'Due Thu 17 Jun'],
  [TODAY, 'Due now'],
  [null, 'Not due yet'],
])('shows a due date of %s as "%s"', async (dueDate, expectedText) => {
  server.applicationRecords.addRegulatorStatus({ dueDate });

  await openTurfOutlook();

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('says when days without weather are missing from the sum', async () => {
  server.applicationRecords.addRegulatorStatus({ missingDayCount: 2 });

  await openTurfOutlook();

  expect(await screen.findByText(/^2 days have no weather/)).toBeVisible();
});
