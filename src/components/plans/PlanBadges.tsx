import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useWeather } from '../../hooks/weather/useWeather';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import { listUnassignedTasks } from '../../utils/plans/workload';
import { findWeatherDay } from '../../utils/weather/weather';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';
import { SyncBadge } from '../common/SyncBadge';
import { PlanStateBadge } from './PlanStateBadge';

interface PlanBadgesProps {
  plan: EditablePlan;
  /** The number of tasks that have a warning. */
  warningCount: number;
}

/** The plan's state, and whatever needs the manager's attention on its date. */
export function PlanBadges({ plan, warningCount }: PlanBadgesProps) {
  const { t } = useTranslation();
  const { formatLocalTime } = useFormat();
  const forecast = findWeatherDay(useWeather().data.days, plan.date);
  const unassignedCount = listUnassignedTasks(plan).length;
  const frostLabel = forecast?.frostEnd
    ? t('plans.frostUntil', { time: formatLocalTime(forecast.frostEnd) })
    : t('plans.frost');
  return (
    <Row gap={6} isWrapping>
      <PlanStateBadge plan={plan} />
      <SyncBadge recordId={plan.id} />
      {unassignedCount > 0 && (
        <Badge
          icon="account-question-outline"
          tone="danger"
          label={t('plans.unassignedCount', { count: unassignedCount })}
        />
      )}
      {warningCount > 0 && (
        <Badge
          icon="alert"
          tone="warning"
          label={t('plans.warningCount', { count: warningCount })}
        />
      )}
      {forecast?.frostAlert && <Badge icon="snowflake" tone="info" label={frostLabel} />}
    </Row>
  );
}
