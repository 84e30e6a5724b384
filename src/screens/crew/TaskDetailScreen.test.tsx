import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { NOW, TODAY, TOMORROW } from '../../../dev/testing/clock';
import { fillField, pressButton } from '../../../dev/testing/interactions';
import { addPublishedTask } from '../../../dev/testing/planEditor';
import {
  advanceTime,
  openScreen,
  renderApp,
  restartApp,
  server,
  setOnline,
} from '../../../dev/testing/renderApp';
import { navigationRef } from '../../navigation/navigationRef';
import * as colors from '../../theme/colors';

const STARTED_AT = '2027-06-15T10:14:48.000Z';
const STARTED_FIELDS = { status: 'inProgress', startedAt: STARTED_AT };
const FINISHED_FIELDS = { status: 'done', startedAt: STARTED_AT, finishedAt: NOW };

async function openTask(fields = {}, role = 'crew') {
  const task = addPublishedTask(fields);
  await renderApp({ role });
  await openScreen('TaskDetail', { taskId: task.id, date: fields.date ?? TODAY });
  return task;
}

test('records when a task was started', async () => {
  const task = await openTask();

  await pressButton('Start');

  expect(task).toMatchObject({
    status: 'inProgress',
    startedAt: expect.stringMatching(/T10:42:00/),
  });
});

test('records when a task was finished', async () => {
  const task = await openTask(STARTED_FIELDS);

  await pressButton('Done');

  expect(task).toMatchObject({ status: 'done', finishedAt: expect.stringMatching(/T10:42:00/) });
});

test('confirms Done with a haptic', async () => {
  await openTask();

  await pressButton('Done');

  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('counts the seconds since the start', async () => {
  await openTask(STARTED_FIELDS);

  await advanceTime(3000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:27:15');
});

test('re-renders only the timer on a tick', async () => {
  await openTask(STARTED_FIELDS);
  await advanceTime(5000);
  // Every text and icon resolves its colour once per render.
  const resolveColor = jest.spyOn(colors, 'resolveColor');

  await advanceTime(1000);

  expect(resolveColor).toHaveBeenCalledTimes(1);
});

test('undoes Done without losing the start time', async () => {
  const task = await openTask(STARTED_FIELDS);
  await pressButton('Done');

  await pressButton('Undo');

  expect(task).toMatchObject({ ...STARTED_FIELDS, finishedAt: null });
});

test('restores the blocked reason on Undo', async () => {
  const task = await openTask({ status: 'blocked', blockedReason: 'Frost' });
  await pressButton('Start');

  await pressButton('Undo');

  expect(task).toMatchObject({ status: 'blocked', blockedReason: 'Frost' });
});

test('reopens a finished task', async () => {
  const task = await openTask(FINISHED_FIELDS);

  await pressButton('Reopen');

  expect(task.status).toBe('inProgress');
});

test('resets a task that was started by mistake', async () => {
  const task = await openTask(STARTED_FIELDS);

  await pressButton('Mark as not started');

  expect(task).toMatchObject({ status: 'todo', startedAt: null });
});

test('blocks a task with a preset reason', async () => {
  const task = await openTask();

  await pressButton('Blocked');
  await pressButton('Too wet');

  expect(task).toMatchObject({ status: 'blocked', blockedReason: 'Too wet' });
});

test('blocks a task with a typed reason', async () => {
  const task = await openTask();
  await pressButton('Blocked');

  await fillField('Another reason', ' Tree across the path ');
  await pressButton('Mark blocked');

  expect(task.blockedReason).toBe('Tree across the path');
});

test('says offline that the managers are not notified yet', async () => {
  await openTask();
  await setOnline(false);

  await pressButton('Blocked');

  expect(screen.getByText(/Your managers hear once you’re connected/)).toBeVisible();
});

test('requires a reason to block a task', async () => {
  await openTask();
  await pressButton('Blocked');

  await fillField('Another reason', '  ');

  expect(screen.getByRole('button', { name: 'Mark blocked' })).toBeDisabled();
});

test('stores a preset reason in English for a Spanish-speaking user', async () => {
  server.accounts.crew.language = 'es';
  const task = await openTask();

  await pressButton('Bloqueada');
  await pressButton('Helada');

  expect(task.blockedReason).toBe('Frost');
});

test("shows a preset reason in the reader's language", async () => {
  server.accounts.crew.language = 'es';

  await openTask({ status: 'blocked', blockedReason: 'Frost' });

  expect(screen.getByText('Helada')).toBeVisible();
});

test('keeps a task that was finished offline as pending after a restart', async () => {
  await openTask();
  await setOnline(false);
  await pressButton('Done');

  await restartApp();

  expect(screen.getByRole('button', { name: /Done.*pending sync.*Mow greens/ })).toBeVisible();
});

test('leads from a finished task to the next one', async () => {
  addPublishedTask({ type: 'Rake bunkers', start: '09:00' });
  await openTask(FINISHED_FIELDS);

  await pressButton('Next task');

  expect(screen.getByRole('heading', { name: 'Rake bunkers' })).toBeVisible();
});

test('shows the mowing instructions', async () => {
  await openTask({ cutDirection: 2, cutHeightMm: 3.2, cleanupPass: 'clockwise' });

  expect(screen.getByText('2 to 8 o’clock')).toBeVisible();
  expect(screen.getByText('Height 3.2 mm · clean-up clockwise')).toBeVisible();
});

test('shows the height of cut as the manager typed it', async () => {
  await openTask({ cutHeightMm: 3.25 });

  expect(screen.getByText('3.25 mm')).toBeVisible();
});

test('shows the size of a group of areas', async () => {
  const group = server.areas.addGroup([server.areas.addArea(), server.areas.addArea()]);

  await openTask({ areaId: group.id });

  expect(await screen.findByText('2 areas · 1,000 m²')).toBeVisible();
});

test('shows the issue that the task was made from', async () => {
  const taskId = crypto.randomUUID();
  server.issues.addIssue({ taskId });

  await openTask({ id: taskId });

  expect(await screen.findByText('Reported issue')).toBeVisible();
});

test.each([
  ['Log machine use', 'MachineLogForm'],
  ['Log application', 'ApplicationForm'],
])('%s opens its form with the task and machine', async (label, expectedName) => {
  const machineId = server.machines.addMachine().id;
  const task = await openTask({ machineId });

  await pressButton(label);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: expectedName,
    params: { taskId: task.id, machineId },
  });
});

test("does not offer to start tomorrow's task", async () => {
  await openTask({ date: TOMORROW });

  expect(screen.getByText('You can start it on the day.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

test('names the assignee to a manager', async () => {
  await openTask({}, 'manager');

  expect(await screen.findByText('Maria Garcia')).toBeVisible();
});

test('explains a task that was removed', async () => {
  await renderApp({ role: 'crew' });

  await openScreen('TaskDetail', { taskId: crypto.randomUUID(), date: TODAY });

  expect(await screen.findByText('This task is no longer on your list.')).toBeVisible();
});

describe('Edit in the plan', () => {
  test('leaves a manager in the Plan Editor with the change ready to publish', async () => {
    await openTask({ status: 'blocked', blockedReason: 'Flat tyre' }, 'manager');

    await pressButton('Edit in the plan');
    await fillField('Notes', 'Take the spare mower');
    await pressButton(/^Save/);

    expect(await screen.findByRole('button', { name: /^Publish/ })).toBeEnabled();
  });

  test('is hidden from crew', async () => {
    await openTask();
    await screen.findByRole('button', { name: 'Start' });

    expect(screen.queryByRole('button', { name: 'Edit in the plan' })).toBeNull();
  });
});
