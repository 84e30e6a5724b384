import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { resolvePeriod, type DateRange, type Period } from '../../utils/periods';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useNow';

/** Returns the dates of period in the course's timezone, and its name for the user. */
export function usePeriod(period: Period): DateRange & { label: string } {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const { from, to } = resolvePeriod(period, useToday(), useCourse().firstDayOfWeek);
  const label =
    typeof period === 'string' ? t(`periods.presets.${period}`) : formatDateRange(from, to);
  return { from, to, label };
}
