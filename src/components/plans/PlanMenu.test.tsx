import { screen } from '@testing-library/react-native';

import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/testing/clock';
import { pickDateOrTime, pressButton, pressControl } from '../../../dev/testing/interactions';
import {
  addPublishedTask,
  chooseMenuAction,
  listPlanUpdates,
  openPlanEditor,
} from '../../../dev/testing/planEditor';
import { server } from '../../../dev/testing/renderApp';

test('copies the tasks of any date', async () => {
  addPublishedTask({ date: '2027-04-07', type: 'Aerate greens' });
  await openPlanEditor();

  await pressButton('Copy a day');
  await pickDateOrTime('Copy from', '2027-04-07');
  await pressButton('Copy 1 task');

  expect(server.plans.listTasks(TODAY)).toMatchObject([{ type: 'Aerate greens' }]);
});

test('copies a week to the same weekdays, from today onwards', async () => {
  addPublishedTask({ date: '2027-06-07', type: 'Mow tees' });
  addPublishedTask({ date: '2027-06-09', type: 'Mow rough' });
  await openPlanEditor({ scope: 'week' });

  await pressButton('Copy a week');
  await pressButton('Copy 1 task');

  expect(server.plans.listTasks(TOMORROW)).toMatchObject([{ type: 'Mow rough' }]);
});

test('carries over the selected unfinished tasks', async () => {
  const blockedTask = addPublishedTask({ date: YESTERDAY, type: 'Fill divots', status: 'blocked' });
  addPublishedTask({ date: YESTERDAY, type: 'Trim edges' });
  await openPlanEditor();

  await pressButton(/Carry over 2 unfinished tasks/);
  await pressControl('checkbox', 'Trim edges');
  await pressButton('Carry over 1 task');

  expect(server.plans.listTasks(TODAY)).toMatchObject([{ originalTaskId: blockedTask.id }]);
});

test("preselects only today's overdue tasks for tomorrow", async () => {
  addPublishedTask({ type: 'Change holes', start: '05:30', durationMin: 45 });
  addPublishedTask({ type: 'Rake bunkers', start: '09:00' });
  await openPlanEditor({ date: TOMORROW });

  await chooseMenuAction('Carry over tasks');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Change holes');
});

test('sends a delay and its cause as one update', async () => {
  addPublishedTask();
  addPublishedTask({ type: 'Rake bunkers', start: '09:00' });
  await openPlanEditor();

  await chooseMenuAction('Delay the day');
  await pressControl('radio', 'Rain');
  await pressButton('Delay and notify crew');

  expect(listPlanUpdates()).toMatchObject([
    {
      upsertTasks: [{ start: '07:15' }, { start: '10:00' }],
      notice: 'Rain delay. Check your new start times.',
    },
  ]);
});

test('says that a delay was not sent while a staged task is unassigned', async () => {
  addPublishedTask();
  addPublishedTask({ date: YESTERDAY, type: 'Mow rough', durationMin: 480 });
  await openPlanEditor();
  await chooseMenuAction('Carry over tasks');
  await pressButton('Carry over 1 task');

  await chooseMenuAction('Delay the day');
  await pressButton('Delay and notify crew');

  expect(screen.getByText(/The crew hasn’t been told/)).toBeOnTheScreen();
  expect(listPlanUpdates()).toEqual([]);
});
