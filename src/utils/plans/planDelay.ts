import type { PlanRead, PlanUpdate, TaskRead, WeatherDayRead } from '../../types/api';
import { addMinutesWithinDay } from '../dates';
import { MAX_LENGTHS } from '../validation';

export const DELAY_CAUSES = ['frost', 'rain', 'other'] as const;

export function selectDelayCause(
  forecast: WeatherDayRead | undefined,
): (typeof DELAY_CAUSES)[number] {
  return forecast?.precipMm && !forecast.frostAlert ? 'rain' : 'frost';
}

export function listUnstartedTasks(plan: PlanRead): TaskRead[] {
  return plan.tasks.filter((task) => task.status === 'todo');
}

/** noticeLine goes above the plan's notice, unless an earlier delay has put it there. */
export function buildDelayUpdate(plan: PlanRead, delayMin: number, noticeLine: string): PlanUpdate {
  const upsertTasks = listUnstartedTasks(plan).map(({ id, start }) => ({
    id,
    start: addMinutesWithinDay(start, delayMin),
  }));
  const notice = `${noticeLine}\n${plan.notice}`.trim();
  const keepsNotice = plan.notice.includes(noticeLine) || notice.length > MAX_LENGTHS.longText;
  return keepsNotice ? { upsertTasks } : { upsertTasks, notice };
}
