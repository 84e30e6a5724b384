import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { getNextMorningDate } from '../../utils/weather/turfOutlook';
import { useNow, useToday } from '../common/useNow';

/** The morning that overnight risks refer to: today's until 10:00, then tomorrow's. */
export function useNextMorning(): { date: string; label: string } {
  const { t } = useTranslation();
  const today = useToday();
  const date = getNextMorningDate(useNow(), useCourse().timezone);
  return { date, label: t(date === today ? 'turf.thisMorning' : 'turf.tomorrowMorning') };
}
