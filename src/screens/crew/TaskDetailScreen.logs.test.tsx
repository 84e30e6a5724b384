import { screen } from '@testing-library/react-native';

import { arrangeSprayCourse, listSentBodies, RATE_LABEL } from '../../../dev/testing/applications';
import { TODAY } from '../../../dev/testing/clock';
import {
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import { openPlanEditor } from '../../../dev/testing/planEditor';
import {
  advanceTime,
  openScreen,
  renderApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';

const STARTED_AT = '2027-06-15T09:00:00.000Z';
const FINISHED_AT = '2027-06-15T10:00:00.000Z';
const MISSING_RECORD_TEXT = 'Foliar feed: no application logged';

let course;
beforeEach(() => {
  course = arrangeSprayCourse();
});

function addSprayTask(fields = {}) {
  return server.plans.addTask({
    type: 'Foliar feed',
    assigneeId: server.accounts.crew.id,
    areaId: course.allGreens.id,
    machineId: server.machines.addMachine({ category: 'sprayer' }).id,
    status: 'done',
    startedAt: STARTED_AT,
    finishedAt: FINISHED_AT,
    ...fields,
  });
}

async function openTask(task) {
  await renderApp({ role: 'crew' });
  await openScreen('TaskDetail', { taskId: task.id, date: TODAY });
}

async function fillApplicationForm(task) {
  await openTask(task);
  await pressButton('Log application');
  await pressButton('Add a product');
  await pressControl('radio', course.fungicide.name);
  await fillField(RATE_LABEL, '5');
}

async function setClock(instant: string) {
  jest.setSystemTime(Date.parse(instant));
  await advanceTime(30_000);
}

test('lists an application that has not synced', async () => {
  await fillApplicationForm(addSprayTask());
  await setOnline(false);

  await pressButton('Save record');

  expect(await screen.findByRole('button', { name: /Greens fungicide/ })).toBeVisible();
});

test('lists only the machine logs of the task', async () => {
  const task = addSprayTask();
  const userId = server.accounts.crew.id;
  server.machineLogs.addMachineLog({ userId, taskId: task.id, minutes: 45 });
  server.machineLogs.addMachineLog({ userId, minutes: 20 });

  await openTask(task);

  expect(await screen.findByText(/^(45|20)\smin$/)).toHaveTextContent('45 min');
});

describe('the times of an application', () => {
  test('are those of a finished task', async () => {
    await fillApplicationForm(addSprayTask());

    await pressButton('Save record');

    expect(listSentBodies('POST /tank-mixes')).toMatchObject([
      { startAt: STARTED_AT, endAt: FINISHED_AT },
    ]);
  });

  test('end at the save while the task is running', async () => {
    await fillApplicationForm(addSprayTask({ status: 'inProgress', finishedAt: null }));
    await setClock('2027-06-15T13:00:00Z');

    await pressButton('Save record');

    expect(listSentBodies('POST /tank-mixes')).toMatchObject([
      { endAt: '2027-06-15T13:00:00.000Z' },
    ]);
  });

  test('keep an end that the user chose', async () => {
    await fillApplicationForm(addSprayTask({ status: 'inProgress', finishedAt: null }));
    await pickDateOrTime('End', '06:00');
    await setClock('2027-06-15T13:00:00Z');

    await pressButton('Save record');

    expect(listSentBodies('POST /tank-mixes')).toMatchObject([{ endAt: FINISHED_AT }]);
  });
});

describe('the missing record warning on Today', () => {
  async function openToday() {
    await renderApp({ role: 'crew' });
    await advanceTime(1000);
  }

  test('opens the form of a finished spraying task', async () => {
    addSprayTask();
    await openToday();

    await pressButton(new RegExp(MISSING_RECORD_TEXT));

    expect(await screen.findByRole('button', { name: 'Areas: All greens' })).toBeVisible();
  });

  test('is hidden until the task is done', async () => {
    addSprayTask({ status: 'inProgress', finishedAt: null });

    await openToday();

    expect(screen.queryByText(MISSING_RECORD_TEXT)).toBeNull();
  });

  test('is hidden for a task that is not spraying', async () => {
    addSprayTask({ machineId: null });

    await openToday();

    expect(screen.queryByText(MISSING_RECORD_TEXT)).toBeNull();
  });

  test('is hidden by a record of the same day and area that has no taskId', async () => {
    addSprayTask();
    course.addRecord({ taskId: null, startAt: STARTED_AT });

    await openToday();

    expect(screen.queryByText(MISSING_RECORD_TEXT)).toBeNull();
  });

  test('ignores a record of an earlier day', async () => {
    addSprayTask();
    course.addRecord({ taskId: null, startAt: '2027-06-14T09:00:00Z' });

    await openToday();

    expect(screen.getByText(MISSING_RECORD_TEXT)).toBeVisible();
  });
});

test('shows the missing record warning in the Plan Editor', async () => {
  addSprayTask();

  await openPlanEditor();

  expect(await screen.findByText(MISSING_RECORD_TEXT)).toBeVisible();
});
