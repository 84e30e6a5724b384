import { useTranslation } from 'react-i18next';

import type { Workload } from '../../utils/plans/workload';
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
