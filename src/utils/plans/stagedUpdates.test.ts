import { countChanges, mergePlanUpdates, pickPlanChanges } from './stagedUpdates';

const PLAN = { notice: 'Competition', tasks: [{ id: 'stored', start: '06:00', notes: '' }] };

test('merges two edits of one task', () => {
  const update = mergePlanUpdates(
    { upsertTasks: [{ id: 'stored', start: '07:00' }] },
    { upsertTasks: [{ id: 'stored', notes: 'Double cut' }] },
  );

  expect(update.upsertTasks).toEqual([{ id: 'stored', start: '07:00', notes: 'Double cut' }]);
});

test('a removal replaces the earlier edit of its task', () => {
  const update = mergePlanUpdates(
    { upsertTasks: [{ id: 'stored', start: '07:00' }] },
    { removeTaskIds: ['stored'] },
  );

  expect(update).toEqual({ upsertTasks: [], removeTaskIds: ['stored'] });
});

test('an edit back to the saved value is no change', () => {
  expect(
    countChanges(pickPlanChanges(PLAN, { upsertTasks: [{ id: 'stored', start: '06:00' }] })),
  ).toBe(0);
});

test('removing a task that was only staged is no change', () => {
  const update = mergePlanUpdates(
    { upsertTasks: [{ id: 'staged' }] },
    { removeTaskIds: ['staged'] },
  );

  expect(countChanges(pickPlanChanges(PLAN, update))).toBe(0);
});

test('clearing the notice is a change', () => {
  expect(countChanges(pickPlanChanges(PLAN, { notice: '' }))).toBe(1);
});
