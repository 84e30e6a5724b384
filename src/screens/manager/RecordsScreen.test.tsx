import { screen } from '@testing-library/react-native';

import { pickDateOrTime, pressButton, pressControl } from '../../../dev/testing/interactions';
import { openScreen, renderApp, server } from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

async function openRecords(tab = 'hours') {
  await renderApp({ role: 'manager' });
  await openScreen('Tabs', { screen: 'Records', params: { tab } });
}

function getSummaryQuery() {
  return server.listRequests('GET /summaries/hours').at(-1)?.query;
}

function addHoursSummary() {
  const { id: userId } = server.accounts.addUser({ name: 'Ana Ruiz' });
  const weeks = [
    { startDate: '2027-06-07', minutes: 2400 },
    { startDate: '2027-06-14', minutes: 510 },
  ];
  server.timeEntries.addTimeEntry({ userId });
  Object.assign(server.summaries.hours, {
    totalMinutes: 2910,
    weeks,
    people: [{ userId, userName: 'Ana Ruiz', minutes: 2910, shiftCount: 6, weeks }],
    taskTypes: [{ type: 'Edge paths', minutes: 150 }],
  });
  return userId;
}

function addApplicationSummary() {
  const total = { unit: 'L', totalQty: 37.854, areaTreatedM2: 5000, recordCount: 2 } as const;
  server.applicationRecords.addRecord();
  server.summaries.applications.products.push({ ...total, name: 'Greens fungicide' });
  server.summaries.applications.activeIngredients.push({ ...total, name: 'Azoxystrobin' });
}

describe('filters', () => {
  test('requests the dates of a preset', async () => {
    await openRecords();

    await pressButton('30 days');
    await pressControl('radio', 'Last month');

    expect(getSummaryQuery()).toMatchObject({ from: '2027-05-01', to: '2027-05-31' });
  });

  test('requests a custom range', async () => {
    await openRecords();

    await pressButton('30 days');
    await pickDateOrTime('From', '2027-06-03');
    await pressButton('Use these dates');

    expect(getSummaryQuery()).toMatchObject({ from: '2027-06-03', to: '2027-06-15' });
  });

  test('rejects a reversed range', async () => {
    await openRecords();

    await pressButton('30 days');
    await pickDateOrTime('To', '2027-01-01');

    expect(screen.getByText('The end is before the start.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use these dates' })).toBeDisabled();
  });

  test('filters by a deactivated user', async () => {
    const { id } = server.accounts.addUser({ name: 'Ana Ruiz', active: false });
    await openRecords();

    await pressButton('Person');
    await pressControl('radio', 'Ana Ruiz');

    expect(getSummaryQuery()).toMatchObject({ userId: id });
  });

  test('passes the report type and filters to Reports', async () => {
    const area = server.areas.addArea({ name: 'Green 7' });
    await openRecords('sprays');
    await pressButton('Area');
    await pressControl('radio', 'Green 7');

    await pressButton('Export');

    expect(navigationRef.getCurrentRoute()?.params).toEqual({
      type: 'sprayRegister',
      from: '2027-05-17',
      to: '2027-06-15',
      areaId: area.id,
    });
  });
});

describe('hours', () => {
  test('charts the hours of each week', async () => {
    addHoursSummary();

    await openRecords();

    expect(
      await screen.findByLabelText('Hours per week. 7 Jun · 40 h, 14 Jun · 8.5 h'),
    ).toBeVisible();
  });

  test('shows the time by task type', async () => {
    addHoursSummary();
    await openRecords();

    await pressControl('radio', 'Tasks');

    expect(screen.getByText('2 h 30 min')).toBeVisible();
  });

  test('filters by the person whose bar is pressed', async () => {
    const userId = addHoursSummary();
    await openRecords();

    await pressButton(/Ana Ruiz.*48 h 30 min/);

    expect(getSummaryQuery()).toMatchObject({ userId });
  });

  test('opens the review list', async () => {
    server.timeEntries.addTimeEntry({ flags: ['offSite'], needsReview: true });
    await openRecords();

    await pressButton(/1 clock-in to review/);

    expect(screen.getByText('Check these before payroll')).toBeVisible();
  });

  test('keeps the list when the summary fails', async () => {
    server.timeEntries.addTimeEntry();
    server.failures['GET /summaries/hours'] = { status: 500, code: 'internal_error' };

    await openRecords();

    await screen.findByText('Couldn’t load this');
    expect(screen.getByText('Tom Olsen')).toBeVisible();
  });
});

test('shows the service state of a used machine', async () => {
  const machine = server.machines.addMachine({
    hourMeter: 112,
    nextServiceMeter: 100,
    serviceDue: true,
  });
  server.machineLogs.addMachineLog();
  server.summaries.machines.machines.push({
    ...machine,
    machineId: machine.id,
    minutes: 90,
    logCount: 1,
  });

  await openRecords('machines');

  expect(await screen.findByRole('button', { name: /12 h overdue.*Service due/ })).toBeVisible();
});

test('shows a product total in gallons on a US course', async () => {
  server.course.record.units = 'us';
  addApplicationSummary();

  await openRecords('sprays');

  expect(await screen.findByText('10 gal')).toBeVisible();
});

test('shows the totals by active ingredient', async () => {
  addApplicationSummary();
  await openRecords('sprays');

  await pressControl('radio', 'Active ingredient');

  expect(screen.getByText('Azoxystrobin')).toBeVisible();
});

test('compares the latest average with the target', async () => {
  server.measurements.addMeasurement();
  server.measurements.addTarget({ type: 'greenSpeedFt', minimum: 10, maximum: 11 });
  server.summaries.addTrend('greenSpeedFt', { mean: 9.5 });

  await openRecords('turf');

  expect(await screen.findByText('Below target')).toBeVisible();
});

test('shows clipping volume in mL/m²', async () => {
  server.measurements.addMeasurement({ type: 'clippingVolumeL' });
  server.summaries.addTrend('clippingVolumeL', { mean: 6, mlPerM2: 12 });
  await openRecords('turf');

  await pressButton('Green speed');
  await pressControl('radio', 'Clipping volume');

  expect(await screen.findByText('12 mL/m²')).toBeVisible();
});

test.each([
  ['hours', 'Add shift', 'TimeEntryForm'],
  ['machines', 'Log use', 'MachineLogForm'],
  ['sprays', 'Log application', 'ApplicationForm'],
  ['turf', 'Log measurements', 'MeasurementBatch'],
])('on the %s tab, "%s" opens %s', async (tab, label, routeName) => {
  await openRecords(tab);

  await pressButton(label);

  expect(navigationRef.getCurrentRoute()?.name).toBe(routeName);
});
