import type { Option } from '../../components/common/OptionList';
import { useCourse } from '../../context/AccountContext';
import { DAYS_PER_WEEK, getIsoWeekday, getWeekStart, listLocalDates } from '../../utils/dates';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useNow';

/** Returns the ISO weekdays, starting with the course's first day of the week. */
export function useWeekdayOptions(): Option<number>[] {
  const { formatDate } = useFormat();
  const weekStart = getWeekStart(useToday(), useCourse().firstDayOfWeek);
  return listLocalDates(weekStart, DAYS_PER_WEEK).map((date) => ({
    value: getIsoWeekday(date),
    label: formatDate(date, 'shortWeekday'),
  }));
}
