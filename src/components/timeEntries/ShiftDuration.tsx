import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useNow } from '../../hooks/common/useNow';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import type { TimeEntryRead } from '../../types/api';
import { countMinutesBetween } from '../../utils/dates';
import { isClockedIn } from '../../utils/timeEntries/shifts';
import { AppText } from '../common/AppText';

function ElapsedDuration({ entry }: { entry: TimeEntryRead }) {
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const { formatDuration } = useFormat();
  const nowMs = useNow();
  if (!isClockedIn(entry, timezone, nowMs)) return t('timeEntries.notCounted');
  return formatDuration(Math.max(countMinutesBetween(entry.clockIn, nowMs), 0));
}

interface ShiftDurationProps {
  entry: TimeEntryRead;
  variant: TextVariant;
  color?: ColorName;
}

/** The length of a shift. It keeps counting while the shift is in progress. */
export function ShiftDuration({ entry, ...textProps }: ShiftDurationProps) {
  const { formatDuration } = useFormat();
  return (
    <AppText {...textProps}>
      {entry.minutes === null ? <ElapsedDuration entry={entry} /> : formatDuration(entry.minutes)}
    </AppText>
  );
}
