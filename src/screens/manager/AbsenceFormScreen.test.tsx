import { screen } from '@testing-library/react-native';

import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/testing/clock';
import { chooseOption, pickDateOrTime, pressButton } from '../../../dev/testing/interactions';
import {
  addPublishedTask,
  chooseMenuAction,
  listPlanUpdates,
  openPlanEditor,
  shortenTask,
} from '../../../dev/testing/planEditor';
import { server, setOnline } from '../../../dev/testing/renderApp';

async function startAbsence() {
  await openPlanEditor();
  await chooseMenuAction('Mark absent');
  await chooseOption('Person', server.accounts.crew.name);
}

async function startTwoDayAbsence() {
  addPublishedTask();
  addPublishedTask({ date: TOMORROW });
  await startAbsence();
  await pickDateOrTime('Last day', TOMORROW);
}

async function openStoredAbsence() {
  server.absences.addAbsence({ userId: 'tom' });
  await openPlanEditor();
  await chooseMenuAction('Absences');
  await pressButton(/Tom Olsen/);
}

beforeEach(() => {
  server.accounts.addUser({ id: 'tom', name: 'Tom Olsen' });
});

test('records the absence', async () => {
  await startAbsence();

  await pressButton('Save');

  expect(server.absences.records).toMatchObject([
    { userId: server.accounts.crew.id, startDate: TODAY, endDate: TODAY },
  ]);
});

test('reassigns the unfinished tasks in one update', async () => {
  addPublishedTask({ type: 'Change holes', start: '05:30', status: 'done' });
  addPublishedTask({ id: 'mowing' });
  addPublishedTask({ id: 'raking', type: 'Rake bunkers', start: '09:00' });
  await startAbsence();

  await pressButton('Save and notify crew');

  expect(listPlanUpdates()).toMatchObject([
    {
      upsertTasks: [
        { id: 'mowing', assigneeId: 'tom' },
        { id: 'raking', assigneeId: 'tom' },
      ],
    },
  ]);
});

test('reassigns several days in one request, which notifies each person once', async () => {
  await startTwoDayAbsence();

  await pressButton('Save and notify crew');

  expect(server.listRequests('PATCH /plans')).toHaveLength(1);
  expect(server.plans.listTasks()).toMatchObject([{ assigneeId: 'tom' }, { assigneeId: 'tom' }]);
});

test('resends every day of a rejected reassignment with the correction of one', async () => {
  server.failures['PATCH /plans'] = { status: 422, code: 'task_unassigned' };
  await startTwoDayAbsence();
  await pressButton('Save and notify crew');
  delete server.failures['PATCH /plans'];

  await shortenTask(/Mow greens/);
  await pressButton(/^Publish/);

  expect(server.plans.listTasks()).toMatchObject([
    { assigneeId: 'tom', durationMin: 135 },
    { assigneeId: 'tom', durationMin: 150 },
  ]);
});

test("uses the manager's choice instead of the proposal", async () => {
  addPublishedTask();
  await startAbsence();

  await chooseOption('Mow greens', server.accounts.manager.name);
  await pressButton('Save and notify crew');

  expect(server.plans.listTasks()).toMatchObject([{ assigneeId: server.accounts.manager.id }]);
});

test('removes a published task that nobody takes', async () => {
  addPublishedTask();
  await startAbsence();

  await chooseOption('Mow greens', 'Nobody: remove the task');
  await pressButton('Save and notify crew');

  expect(server.plans.listTasks()).toEqual([]);
});

test('moves the last day along with a later first day', async () => {
  await startAbsence();

  await pickDateOrTime('First day', TOMORROW);

  expect(screen.getByRole('button', { name: 'Last day: Wed 16 Jun' })).toBeVisible();
});

test('rejects a last day before the first', async () => {
  await startAbsence();

  await pickDateOrTime('Last day', YESTERDAY);
  await pressButton('Save');

  expect(screen.getByText('The last day is before the first.')).toBeVisible();
});

test('lists an absence extended offline', async () => {
  await openStoredAbsence();
  await setOnline(false);

  await pickDateOrTime('Last day', TOMORROW);
  await pressButton('Save');

  expect(screen.getByText('15 Jun – 16 Jun · 2 days')).toBeVisible();
});

test('deletes an absence', async () => {
  await openStoredAbsence();

  await pressButton('Delete absence');
  await pressButton('Delete');

  expect(await screen.findByText('Nobody is absent')).toBeVisible();
  expect(server.absences.records).toEqual([]);
});
