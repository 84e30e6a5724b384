import type { PlanRead, TaskRead } from '../../types/api';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** Returns the user's tasks by start time. A manager's plan also holds drafts and others' tasks. */
export function listAssignedTasks(plan: PlanRead | undefined, userId: string): TaskRead[] {
  if (plan?.status !== 'published') return [];
  return plan.tasks
    .filter((task) => task.assigneeId === userId)
    .sort((first, second) => first.start.localeCompare(second.start));
}

/** Returns the assignee's earliest other task that can be worked on. */
export function findNextTask(
  assignedTasks: TaskRead[],
  currentTask: TaskRead,
): TaskRead | undefined {
  return assignedTasks.find(
    ({ id, status }) => id !== currentTask.id && (status === 'todo' || status === 'inProgress'),
  );
}

/** Returns "0:27:12". */
export function formatStopwatch(elapsedMs: number): string {
  const secondCount = Math.max(Math.floor(elapsedMs / 1000), 0);
  const hours = Math.floor(secondCount / SECONDS_PER_HOUR);
  const minutes = Math.floor((secondCount % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = secondCount % SECONDS_PER_MINUTE;
  return `${hours}:${String(minutes).padStart(2, '0')}:${String(seconds).padStart(2, '0')}`;
}
