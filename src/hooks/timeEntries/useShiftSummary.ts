import { useCourse } from '../../context/AccountContext';
import { getLocalDate } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import { useFormat } from '../common/useFormat';

/** Builds a write's summary. It may be read days later, so it never says "Today". */
export function useShiftSummary(): (label: string, timestamp: string) => string {
  const { timezone } = useCourse();
  const { formatDate, formatTime } = useFormat();
  return (label, timestamp) =>
    joinDetails(label, formatDate(getLocalDate(timestamp, timezone)), formatTime(timestamp));
}
