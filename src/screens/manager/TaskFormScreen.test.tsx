import { screen } from '@testing-library/react-native';

import { TODAY, YESTERDAY } from '../../../dev/testing/clock';
import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from '../../../dev/testing/interactions';
import {
  addDraftTask,
  addPublishedTask,
  listPlanUpdates,
  openPlanEditor,
  togglePeople,
} from '../../../dev/testing/planEditor';
import { openScreen, server } from '../../../dev/testing/renderApp';

async function startTask(type = 'Mow greens') {
  await openPlanEditor();
  await openScreen('TaskForm', { date: TODAY });
  await chooseOption('Task', type);
}

async function addToPlan() {
  await pressButton('Add to plan');
  return server.plans.listTasks(TODAY);
}

function addGreensMowers() {
  server.machines.addMachine({ id: 'first', name: 'Triplex 1', category: 'greensMower' });
  server.machines.addMachine({ id: 'second', name: 'Triplex 2', category: 'greensMower' });
}

beforeEach(() => {
  server.taskTemplates.addTemplate({
    durationMin: 150,
    machineCategory: 'greensMower',
    isMowing: true,
    cutHeightMm: 3.2,
  });
  server.accounts.addUser({ id: 'tom', name: 'Tom Olsen' });
});

test("fills a new task with its template's defaults", async () => {
  await startTask();

  expect(await addToPlan()).toMatchObject([
    { type: 'Mow greens', durationMin: 150, cutHeightMm: 3.2 },
  ]);
});

test('saves a free-text type', async () => {
  await startTask('Something else');
  await fillField('Task name', ' Clear drains ');

  expect(await addToPlan()).toMatchObject([{ type: 'Clear drains' }]);
});

test('creates one task for each person, each on their own machine', async () => {
  addGreensMowers();
  await startTask();

  await togglePeople('Tom Olsen', server.accounts.crew.name);

  expect(await addToPlan()).toMatchObject([
    { assigneeId: 'tom', machineId: 'first' },
    { assigneeId: server.accounts.crew.id, machineId: 'second' },
  ]);
});

test("keeps a person's machine when someone else is deselected", async () => {
  addGreensMowers();
  await startTask();
  await togglePeople('Tom Olsen', server.accounts.crew.name);

  await togglePeople('Tom Olsen');

  expect(await addToPlan()).toMatchObject([{ machineId: 'second' }]);
});

test('keeps a machine that was chosen before the person', async () => {
  addGreensMowers();
  await startTask();
  await chooseOption('Machine', 'Triplex 2');

  await togglePeople('Tom Olsen');

  expect(await addToPlan()).toMatchObject([{ machineId: 'second' }]);
});

test("starts a new task when the person's last one ends", async () => {
  addDraftTask({ type: 'Change holes', assigneeId: 'tom', start: '05:30', durationMin: 45 });
  await startTask();

  await togglePeople('Tom Olsen');

  expect(screen.getByRole('button', { name: 'Start: 6:15' })).toBeVisible();
});

test('rotates the direction from the last cut', async () => {
  addPublishedTask({ date: YESTERDAY, cutDirection: 2 });

  await startTask();

  expect(screen.getByRole('radio', { name: '3 to 9 o’clock' })).toBeChecked();
});

test('saves the direction chosen on the clock face', async () => {
  await startTask();

  await pressControl('radio', '5 to 11 o’clock');

  expect(await addToPlan()).toMatchObject([{ cutDirection: 5 }]);
});

test('keeps a chosen direction when the area changes', async () => {
  server.areas.addArea({ name: 'Green 7' });
  await startTask();
  await pressControl('radio', '5 to 11 o’clock');

  await chooseOption('Area', 'Green 7');

  expect(screen.getByRole('radio', { name: '5 to 11 o’clock' })).toBeChecked();
});

test('keeps an edited duration when the same template is chosen again', async () => {
  await startTask();
  await pressControl('radio', '4 h');

  await chooseOption('Task', 'Mow greens');

  expect(screen.getByRole('radio', { name: '4 h' })).toBeChecked();
});

test('stores a height typed in inches as millimetres', async () => {
  server.course.record.units = 'us';
  await startTask();

  await fillField('Height of cut', '0.125');

  expect(await addToPlan()).toMatchObject([{ cutHeightMm: 3.175 }]);
});

test('sends only the edited field of a task whose height is rounded for display', async () => {
  server.course.record.units = 'us';
  const { id } = addDraftTask({ cutHeightMm: 3.2 });
  await openPlanEditor();

  await pressButton(/Mow greens/);
  await fillField('Notes', 'Double cut');
  await pressButton('Save');

  expect(listPlanUpdates()[0].upsertTasks).toEqual([{ id, notes: 'Double cut' }]);
});

test('warns about an absent person before saving', async () => {
  server.absences.addAbsence({ userId: 'tom' });
  await startTask();

  await togglePeople('Tom Olsen');

  expect(screen.getByText('Absent')).toBeVisible();
});

test('requires a person in a published plan', async () => {
  server.plans.addPlan();
  await startTask();

  await addToPlan();

  expect(screen.getByText('A task in a published plan needs a person.')).toBeVisible();
});

test('removes a task and returns to the plan, even with unsaved input', async () => {
  addDraftTask();
  await openPlanEditor();
  await pressButton(/Mow greens/);
  await fillField('Notes', 'Double cut');

  await pressButton('Remove task');
  await pressButton('Remove');

  expect(await screen.findByText('Nothing planned yet')).toBeVisible();
  expect(server.plans.listTasks()).toEqual([]);
});
