import { buildDelayUpdate } from './planDelay';

test('moves only the tasks that have not started', () => {
  const tasks = ['todo', 'inProgress', 'done', 'blocked'].map((status) => ({
    id: status,
    status,
    start: '06:00',
  }));

  expect(buildDelayUpdate({ tasks, notice: '' }, 90, 'Frost').upsertTasks).toEqual([
    { id: 'todo', start: '07:30' },
  ]);
});

test('does not move a task past midnight', () => {
  const tasks = [{ id: 'late', status: 'todo', start: '23:00' }];

  expect(buildDelayUpdate({ tasks, notice: '' }, 120, 'Rain').upsertTasks[0].start).toBe('23:59');
});

test('puts the cause above the existing notice', () => {
  expect(buildDelayUpdate({ tasks: [], notice: 'Competition' }, 30, 'Frost').notice).toBe(
    'Frost\nCompetition',
  );
});

test('does not repeat the cause on a second delay', () => {
  expect(buildDelayUpdate({ tasks: [], notice: 'Frost' }, 30, 'Frost').notice).toBeUndefined();
});
