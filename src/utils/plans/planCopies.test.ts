import { TODAY, TOMORROW, YESTERDAY } from '../../../dev/testing/clock';
import { buildPlannedTask, buildPlanningData } from '../../../dev/testing/planningData';
import { carryOverTasks, copyDays, findUnfinishedWork } from './planCopies';

const EMPTY_DAY = { date: TODAY, tasks: [] };

function copyYesterday(taskFields, { target = EMPTY_DAY, data = buildPlanningData() } = {}) {
  const sources = [{ date: YESTERDAY, tasks: taskFields.map(buildPlannedTask) }];
  return copyDays({ targets: [target], sources, dayOffset: -1, earlierDays: sources }, data)[0];
}

describe('copyDays', () => {
  test('resets the progress of a copy', () => {
    const { tasks } = copyYesterday([{ status: 'blocked', blockedReason: 'Rain' }]);

    expect(tasks).toMatchObject([{ status: 'todo', blockedReason: null }]);
  });

  test('skips a job that the target already has', () => {
    const target = { date: TODAY, tasks: [buildPlannedTask()] };

    expect(copyYesterday([{}], { target })).toMatchObject({ tasks: [], skippedCount: 1 });
  });

  test('copies every task of a job with several assignees', () => {
    expect(copyYesterday([{ assigneeId: 'maria' }, { assigneeId: 'tom' }]).tasks).toHaveLength(2);
  });

  test("gives an absent person's task to a colleague", () => {
    const data = buildPlanningData({
      absences: [{ userId: 'maria', startDate: TODAY, endDate: TODAY }],
    });

    expect(copyYesterday([{ assigneeId: 'maria' }], { data })).toMatchObject({
      tasks: [{ assigneeId: 'tom' }],
      reassignedCount: 1,
    });
  });

  test('reverses the clean-up pass', () => {
    expect(
      copyYesterday([{ cutDirection: 2, cleanupPass: 'clockwise' }]).tasks[0].cleanupPass,
    ).toBe('counterclockwise');
  });

  test.each([
    [6, 2],
    [1, 2],
    [2, 3],
    [3, 4],
    [4, 6],
    [5, 6],
  ])('rotates direction %i to %i', (cutDirection, expected) => {
    expect(copyYesterday([{ cutDirection }]).tasks[0].cutDirection).toBe(expected);
  });

  test('continues the rotation through consecutive targets', () => {
    const sources = ['2027-06-08', '2027-06-09'].map((date) => ({
      date,
      tasks: [buildPlannedTask({ cutDirection: 2 })],
    }));
    const targets = [EMPTY_DAY, { date: TOMORROW, tasks: [] }];

    const copies = copyDays(
      { targets, sources, dayOffset: -7, earlierDays: sources },
      buildPlanningData(),
    );

    expect(copies.map(({ tasks }) => tasks[0].cutDirection)).toEqual([3, 4]);
  });
});

describe('findUnfinishedWork', () => {
  const buildPlan = (status, ...taskFields) => ({
    date: YESTERDAY,
    status,
    tasks: taskFields.map(buildPlannedTask),
  });

  test('leaves out done tasks', () => {
    const plan = buildPlan(
      'published',
      { status: 'done' },
      { type: 'Fill divots', status: 'blocked' },
    );

    expect(findUnfinishedWork([plan], EMPTY_DAY).tasks).toMatchObject([{ type: 'Fill divots' }]);
  });

  test('ignores a draft', () => {
    expect(findUnfinishedWork([buildPlan('draft', {})], EMPTY_DAY)).toBeNull();
  });

  test('leaves out a job that the target already has', () => {
    expect(
      findUnfinishedWork([buildPlan('published', {})], {
        date: TODAY,
        tasks: [buildPlannedTask()],
      }),
    ).toBeNull();
  });
});

test('a task carried over twice links to the task as first planned', () => {
  const task = buildPlannedTask();
  const carriedOnce = carryOverTasks([task], EMPTY_DAY, buildPlanningData());

  const [carriedTwice] = carryOverTasks(carriedOnce, EMPTY_DAY, buildPlanningData());

  expect(carriedTwice.originalTaskId).toBe(task.id);
});
