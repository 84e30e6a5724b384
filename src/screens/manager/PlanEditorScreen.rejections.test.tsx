import { screen } from '@testing-library/react-native';
import { TODAY } from '../../../dev/testing/clock';
import { pressButton } from '../../../dev/testing/interactions';
import {
  addDraftTask,
  addPublishedTask,
  getPlanStatus,
  listPlanUpdates,
  openPlanEditor,
  shortenTask,
} from '../../../dev/testing/planEditor';
import { server, setOnline } from '../../../dev/testing/renderApp';

const UPDATE_ROUTE = 'PATCH /plans/{id}';
const TASK_UNASSIGNED = { status: 422, code: 'task_unassigned' };

test('publishes again after a rejected publication', async () => {
  addDraftTask();
  server.failures['POST /plans/{id}/publish'] = { status: 422, code: 'task_unassigned' };
  await openPlanEditor();
  await pressButton('Publish');
  delete server.failures['POST /plans/{id}/publish'];

  await pressButton('Publish');

  expect(getPlanStatus()).toBe('published');
});

test('sends the correction of a rejected edit together with that edit', async () => {
  const [first, second] = [addDraftTask(), addDraftTask({ type: 'Rake bunkers', start: '09:00' })];
  server.failures['PATCH /plans/{id}'] = { status: 422, code: 'invalid_input' };
  await openPlanEditor();
  await shortenTask(/Mow greens/);
  delete server.failures['PATCH /plans/{id}'];

  await shortenTask(/Rake bunkers/);

  expect(listPlanUpdates()).toMatchObject([{ upsertTasks: [{ id: first.id }, { id: second.id }] }]);
});

test('publishing a draft resends its rejected edit first', async () => {
  addDraftTask();
  server.failures[UPDATE_ROUTE] = TASK_UNASSIGNED;
  await openPlanEditor();
  await shortenTask(/Mow greens/);
  delete server.failures[UPDATE_ROUTE];

  await pressButton('Publish');

  expect(server.plans.findPlan('day', TODAY)).toMatchObject({
    status: 'published',
    tasks: [{ durationMin: 135 }],
  });
});

test('publishes a rejected revision again without a further change', async () => {
  addPublishedTask();
  server.failures[UPDATE_ROUTE] = TASK_UNASSIGNED;
  await openPlanEditor();
  await shortenTask(/Mow greens/);
  await pressButton('Publish changes');
  delete server.failures[UPDATE_ROUTE];

  await pressButton('Publish changes');

  expect(server.plans.listTasks()).toMatchObject([{ durationMin: 135 }]);
});

test('sends the edits queued behind a rejected edit as one update with its correction', async () => {
  addDraftTask();
  await openPlanEditor();
  await screen.findByText('Mow greens');
  await setOnline(false);
  await shortenTask(/Mow greens/);
  await shortenTask(/Mow greens/);
  server.failures[UPDATE_ROUTE] = TASK_UNASSIGNED;
  await setOnline(true);
  await screen.findByText(/This wasn’t accepted/);
  delete server.failures[UPDATE_ROUTE];

  await shortenTask(/Mow greens/);

  expect(listPlanUpdates()).toMatchObject([{ upsertTasks: [{ durationMin: 105 }] }]);
});
