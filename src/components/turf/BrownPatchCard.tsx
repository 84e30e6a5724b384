import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import type { WeatherDayRead } from '../../types/api';
import { BROWN_PATCH_WARNING_INDEX, roundBrownPatchIndex } from '../../utils/weather/turfOutlook';
import { listWeekAhead } from '../../utils/weather/weather';
import { DailyAlertCard } from './DailyAlertCard';

export function BrownPatchCard({ days }: { days: WeatherDayRead[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const alerts = listWeekAhead(days, useToday()).map(
    ({ date, brownPatchIndex, brownPatchAlert }) =>
      typeof brownPatchIndex === 'number'
        ? {
            date,
            isAlert: brownPatchAlert,
            value: formatNumber(roundBrownPatchIndex(brownPatchIndex)),
          }
        : { date, isAlert: null },
  );
  const limit = BROWN_PATCH_WARNING_INDEX;
  return (
    <DailyAlertCard
      title={t('turf.brownPatch.title')}
      source={t('turf.brownPatch.source')}
      summary={t('turf.brownPatch.summary', { index: alerts[0]?.value, limit })}
      advice={t(alerts[0]?.isAlert ? 'turf.brownPatch.alertAdvice' : 'turf.brownPatch.advice')}
      explanation={t('turf.brownPatch.explanation', { limit })}
      alerts={alerts}
    />
  );
}
