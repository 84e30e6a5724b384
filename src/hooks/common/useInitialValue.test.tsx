import { fillField, pressButton } from '../../../dev/testing/interactions';
import {
  advanceTime,
  openScreen,
  renderApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import { RARELY_CHANGED_STALE_TIME_MS } from '../../sync/queryCache';

async function refetchQueries() {
  await setOnline(false);
  jest.setSystemTime(Date.now() + RARELY_CHANGED_STALE_TIME_MS);
  await setOnline(true);
  await advanceTime(1000);
}

test.each([
  {
    screenName: 'MachineLogForm',
    paramName: 'logId',
    addRecord: () => server.machineLogs.addMachineLog({ userId: server.accounts.admin.id }),
    remoteChanges: { date: '2027-06-01' },
    fieldLabel: 'Note',
    expectedChanges: { note: '20' },
  },
  {
    screenName: 'MeasurementForm',
    paramName: 'measurementId',
    addRecord: () =>
      server.measurements.addMeasurement({
        userId: server.accounts.admin.id,
        type: 'moisturePercent',
        value: 25,
      }),
    remoteChanges: { takenAt: '2027-06-01T10:00:00Z' },
    fieldLabel: 'Value',
    expectedChanges: { value: 20 },
  },
  {
    screenName: 'IssueForm',
    paramName: 'issueId',
    addRecord: () => server.issues.addIssue({ reporterId: server.accounts.admin.id }),
    remoteChanges: { category: 'hazard' },
    fieldLabel: 'Description',
    expectedChanges: { description: '20' },
  },
  {
    screenName: 'AreaForm',
    paramName: 'areaId',
    addRecord: () => server.areas.addArea(),
    remoteChanges: { name: 'Nursery' },
    fieldLabel: 'Surveyed size',
    expectedChanges: { surveyedSizeM2: 20 },
  },
  {
    screenName: 'CourseForm',
    addRecord: () => server.course.record,
    remoteChanges: { grassType: 'warm' },
    fieldLabel: 'Course name',
    expectedChanges: { name: '20' },
  },
])(
  '$screenName keeps a change that another user made while it was open',
  async ({ screenName, paramName, addRecord, remoteChanges, fieldLabel, expectedChanges }) => {
    const record = addRecord();
    await renderApp({ role: 'admin' });
    await openScreen(screenName, paramName && { [paramName]: record.id });
    await fillField(fieldLabel, '20');
    Object.assign(record, remoteChanges);
    await refetchQueries();

    await pressButton(/^Save/);

    expect(record).toMatchObject({ ...remoteChanges, ...expectedChanges });
  },
);
