import ruleCases from '../../../dev/rule-cases/plan-warnings.json';
import { listTaskWarnings } from './planWarnings';

const TASK_DEFAULTS = {
  assigneeId: null,
  machineId: null,
  areaId: null,
  isSpraying: false,
  maxWindKph: null,
  isDone: false,
};

test.each(ruleCases.cases)('$name', ({ worker, tasks, expected, ...caseConditions }) => {
  const conditions = {
    date: ruleCases.date,
    workersById: Object.fromEntries(
      ruleCases.workerIds.map((id) => [id, { ...ruleCases.defaultWorker, ...worker }]),
    ),
    unavailableMachineIds: [],
    restrictionEndMinuteByAreaId: {},
    windKphByHour: {},
    ...caseConditions,
  };
  const dayTasks = tasks.map((task, index) => ({ ...TASK_DEFAULTS, ...task, id: String(index) }));

  expect(dayTasks.map((task) => listTaskWarnings(task, dayTasks, conditions))).toEqual(expected);
});
