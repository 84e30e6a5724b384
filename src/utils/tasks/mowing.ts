import type { StringSchema } from 'yup';

import type { CleanupPass, TaskRead } from '../../types/api';
import type { DayTasks } from '../plans/daySchedule';
import type { QuantityFormatter } from '../quantityFormatter';
import { buildDecimalSchema } from '../validation';
import { isSameJob } from './tasks';

const MAX_CUT_HEIGHT_MM = 200;
/** Heights in inches are set to the thousandth. */
export const CUT_HEIGHT_FRACTION_DIGITS = 3;
/** Straight up the hole, the two diagonals and straight across, by lower clock-face hour. */
const DIRECTION_CYCLE = [2, 3, 4, 6] as const;
const FIRST_CUT = { cutDirection: 6, cleanupPass: 'clockwise' } as const;
const NEXT_CLEANUP_PASSES: Record<CleanupPass, CleanupPass> = {
  clockwise: 'counterclockwise',
  counterclockwise: 'clockwise',
  none: 'none',
};

type CutPattern = Pick<TaskRead, 'cutDirection' | 'cleanupPass'>;

/** earlierDays is in date order. */
export function findLastCut(
  job: Pick<TaskRead, 'type' | 'areaId'>,
  earlierDays: DayTasks[],
): TaskRead | undefined {
  return earlierDays
    .flatMap((day) => day.tasks)
    .findLast((task) => isSameJob(task, job) && task.cutDirection && task.status !== 'blocked');
}

/** Changing the pattern with every cut keeps the turf from developing grain and wheel marks. */
export function rotateCutPattern(lastCut: CutPattern | undefined): CutPattern {
  const lastDirection = lastCut?.cutDirection;
  if (!lastDirection) return FIRST_CUT;
  return {
    cutDirection: DIRECTION_CYCLE.find((hour) => hour > lastDirection) ?? DIRECTION_CYCLE[0],
    cleanupPass: lastCut.cleanupPass && NEXT_CLEANUP_PASSES[lastCut.cleanupPass],
  };
}

export function buildCutHeightSchema(format: QuantityFormatter): StringSchema {
  return buildDecimalSchema({
    isPositive: true,
    maximum: MAX_CUT_HEIGHT_MM,
    unit: format.getUnit('height'),
  });
}

export function formatCutHeightInput(heightMm: number | null, format: QuantityFormatter): string {
  return format.formatQuantityInput('height', heightMm, CUT_HEIGHT_FRACTION_DIGITS);
}
