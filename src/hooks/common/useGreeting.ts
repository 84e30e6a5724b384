import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse, useCurrentUser } from '../../context/AccountContext';
import { getLocalTime } from '../../utils/dates';
import { subscribeToClock } from './useNow';

function getDayPeriod(localTime: string): 'morning' | 'afternoon' | 'evening' {
  if (localTime < '12:00') return 'morning';
  return localTime < '19:00' ? 'afternoon' : 'evening';
}

/** Returns "Morning, Maria", according to the course's time of day. */
export function useGreeting(): string {
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const [firstName] = useCurrentUser().name.split(' ');
  const dayPeriod = useSyncExternalStore(subscribeToClock, () =>
    getDayPeriod(getLocalTime(Date.now(), timezone)),
  );
  return t(`today.greeting.${dayPeriod}`, { name: firstName });
}
