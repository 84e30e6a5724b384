import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useNextMorning } from '../../hooks/weather/useNextMorning';
import type { WeatherDayRead } from '../../types/api';
import { listWeekAhead } from '../../utils/weather/weather';
import { DailyAlertCard } from './DailyAlertCard';

const DAY_THRESHOLD_C = 30;
const NIGHT_THRESHOLD_C = 20;

export function PythiumCard({ days }: { days: WeatherDayRead[] }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const morning = useNextMorning();
  const alerts = listWeekAhead(days, morning.date).map(({ date, pythiumAlert }) => ({
    date,
    isAlert: pythiumAlert,
  }));
  return (
    <DailyAlertCard
      title={t('turf.pythium.title')}
      source={t('turf.pythium.source')}
      summary={morning.label}
      advice={t(alerts[0]?.isAlert ? 'turf.pythium.alertAdvice' : 'turf.pythium.advice')}
      explanation={t('turf.pythium.explanation', {
        day: formatQuantity('temperature', DAY_THRESHOLD_C),
        night: formatQuantity('temperature', NIGHT_THRESHOLD_C),
      })}
      alerts={alerts}
    />
  );
}
