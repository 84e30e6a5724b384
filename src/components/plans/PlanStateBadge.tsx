import { useTranslation } from 'react-i18next';

import { getPlanState, type EditablePlan, type PlanState } from '../../utils/plans/stagedUpdates';
import { Badge, type BadgeProps } from '../common/Badge';

export const PLAN_STATE_APPEARANCES: Record<PlanState, Omit<BadgeProps, 'label'>> = {
  empty: { icon: 'minus', tone: 'neutral' },
  draft: { icon: 'pencil', tone: 'info' },
  published: { icon: 'check-circle', tone: 'success' },
  changed: { icon: 'circle-edit-outline', tone: 'warning' },
};

export function PlanStateBadge({ plan }: { plan: EditablePlan }) {
  const { t } = useTranslation();
  const state = getPlanState(plan);
  const isRevised = state === 'published' && plan.revision > 1;
  return (
    <Badge
      {...PLAN_STATE_APPEARANCES[state]}
      label={
        isRevised ? t('plans.revision', { number: plan.revision }) : t(`plans.states.${state}`)
      }
    />
  );
}
