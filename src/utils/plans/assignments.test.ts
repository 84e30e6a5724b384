import { TODAY } from '../../../dev/testing/clock';
import {
  buildCrewMember,
  buildPlannedTask,
  buildPlanningData,
} from '../../../dev/testing/planningData';
import { assignFreeSlots, findFreeMachineId, proposeAssignment } from './assignments';

function buildDay(...taskFields) {
  return { date: TODAY, tasks: taskFields.map(buildPlannedTask) };
}

describe('proposeAssignment', () => {
  test('prefers the person with the least work', () => {
    const day = buildDay({ assigneeId: 'maria', start: '10:00' });

    expect(proposeAssignment(buildPlannedTask(), day, buildPlanningData())).toEqual({
      assigneeId: 'tom',
      start: '06:00',
      hasConflict: false,
    });
  });

  test('moves the task to the earliest free time when everyone is busy', () => {
    const day = buildDay(
      { assigneeId: 'maria', durationMin: 90 },
      { assigneeId: 'tom', durationMin: 120 },
    );

    expect(proposeAssignment(buildPlannedTask(), day, buildPlanningData())).toMatchObject({
      assigneeId: 'maria',
      start: '07:30',
    });
  });

  test('waits until the machine is free', () => {
    const day = buildDay({ assigneeId: 'maria', machineId: 'triplex', durationMin: 120 });
    const task = buildPlannedTask({ machineId: 'triplex' });

    expect(proposeAssignment(task, day, buildPlanningData()).start).toBe('08:00');
  });

  test("starts no earlier than the person's shift", () => {
    const data = buildPlanningData({ users: [buildCrewMember('tom', { shiftStart: '08:00' })] });

    expect(proposeAssignment(buildPlannedTask(), buildDay(), data).start).toBe('08:00');
  });

  test('reports a conflict when the task fits in no shift', () => {
    const day = buildDay(
      { assigneeId: 'maria', durationMin: 450 },
      { assigneeId: 'tom', durationMin: 420 },
    );

    expect(proposeAssignment(buildPlannedTask(), day, buildPlanningData())).toEqual({
      assigneeId: 'tom',
      start: '06:00',
      hasConflict: true,
    });
  });

  test('proposes nobody for spraying when nobody has a certificate', () => {
    const data = buildPlanningData({
      templates: [{ name: 'Spray greens', requiresCertificate: true }],
    });

    expect(
      proposeAssignment(buildPlannedTask({ type: 'Spray greens' }), buildDay(), data),
    ).toBeNull();
  });

  test('does not propose a manager who has no task', () => {
    const data = buildPlanningData({ users: [buildCrewMember('sam', { role: 'manager' })] });

    expect(proposeAssignment(buildPlannedTask(), buildDay(), data)).toBeNull();
  });
});

describe('assignFreeSlots', () => {
  test('gives simultaneous tasks to different people', () => {
    const tasks = assignFreeSlots(
      [buildPlannedTask(), buildPlannedTask()],
      buildDay(),
      buildPlanningData(),
    );

    expect(tasks.map((task) => task.assigneeId)).toEqual(['maria', 'tom']);
  });

  test('leaves a task unassigned when it fits in no shift', () => {
    const [task] = assignFreeSlots(
      [buildPlannedTask({ assigneeId: 'tom', durationMin: 600 })],
      buildDay(),
      buildPlanningData(),
    );

    expect(task.assigneeId).toBeNull();
  });
});

test('findFreeMachineId skips machines that are booked or out of service', () => {
  const machines = ['a', 'b', 'c'].map((id) => ({
    id,
    name: id,
    category: 'roller',
    active: true,
    outOfService: id === 'b',
  }));

  expect(
    findFreeMachineId(
      'roller',
      buildPlannedTask(),
      buildDay({ machineId: 'a' }),
      buildPlanningData({ machines }),
    ),
  ).toBe('c');
});
