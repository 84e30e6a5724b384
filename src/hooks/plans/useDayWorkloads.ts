import { useMemo, useState } from 'react';

import { indexWarnings, type PlanningData } from '../../utils/plans/daySchedule';
import type { PlanWarning } from '../../utils/plans/planWarnings';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { listWorkloads, type Workload } from '../../utils/plans/workload';

export interface DayWorkloads {
  /** One for every user. */
  workloads: Workload[];
  /** Those with a task. With the filter on, those with a warning or a blocked task. */
  visibleWorkloads: Workload[];
  warningsByTaskId: Map<string, PlanWarning[]>;
  canFilter: boolean;
  isFilterOn: boolean;
  toggleFilter: () => void;
}

export function useDayWorkloads(plan: EditablePlan, data: PlanningData): DayWorkloads {
  const [filteredDate, setFilteredDate] = useState<string | null>(null);
  const warningsByTaskId = useMemo(() => indexWarnings(plan, data), [plan, data]);
  const workloads = useMemo(() => listWorkloads(plan, data), [plan, data]);
  const busyWorkloads = workloads.filter(({ tasks }) => tasks.length > 0);
  const flaggedWorkloads = workloads.filter(({ tasks }) =>
    tasks.some((task) => task.status === 'blocked' || warningsByTaskId.has(task.id)),
  );
  const canFilter = flaggedWorkloads.length > 0 && flaggedWorkloads.length < busyWorkloads.length;
  const isFilterOn = canFilter && filteredDate === plan.date;
  return {
    workloads,
    visibleWorkloads: isFilterOn ? flaggedWorkloads : busyWorkloads,
    warningsByTaskId,
    canFilter,
    isFilterOn,
    toggleFilter: () => setFilteredDate(isFilterOn ? null : plan.date),
  };
}
