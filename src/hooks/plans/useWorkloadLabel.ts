import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { UserRead } from '../../types/api';
import type { DayTasks, PlanningData } from '../../utils/plans/daySchedule';
import { listWorkloads, type Workload } from '../../utils/plans/workload';
import { useFormat } from '../common/useFormat';

/** The returned function gives "7 h 30 min of 8 h", or the reason why the user is not at work. */
export function useWorkloadLabel(): (workload: Workload) => string {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  return ({ plannedMinutes, shiftMinutes, unavailability }) => {
    if (unavailability) return t(`planWarnings.${unavailability}`);
    const shift = formatDuration(shiftMinutes);
    return plannedMinutes === 0
      ? t('plans.freeShift', { shift })
      : t('plans.workload', { planned: formatDuration(plannedMinutes), shift });
  };
}

/** The returned function gives a user's workload label on one day. */
export function useUserWorkloadLabel(
  { date, tasks }: DayTasks,
  data: PlanningData,
): (user: UserRead) => string | undefined {
  const getWorkloadLabel = useWorkloadLabel();
  const workloads = useMemo(() => listWorkloads({ date, tasks }, data), [date, tasks, data]);
  return ({ id }) => {
    const workload = workloads.find(({ user }) => user.id === id);
    return workload && getWorkloadLabel(workload);
  };
}
