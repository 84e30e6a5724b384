import { useTranslation } from 'react-i18next';

import type { MeasurementTargetRead } from '../../types/api';
import { getTargetStatus, type TargetStatus } from '../../utils/measurements/measurements';
import { Badge, type BadgeProps } from '../common/Badge';

const BADGE_STYLES: Record<TargetStatus, Omit<BadgeProps, 'label'>> = {
  below: { icon: 'arrow-down', tone: 'warning' },
  within: { icon: 'check', tone: 'success' },
  above: { icon: 'arrow-up', tone: 'warning' },
};

interface TargetBadgeProps {
  value: number | null;
  target: MeasurementTargetRead | undefined;
  isCompact?: boolean;
}

export function TargetBadge({ value, target, isCompact }: TargetBadgeProps) {
  const { t } = useTranslation();
  if (value === null || !target) return null;
  const status = getTargetStatus(value, target);
  return (
    <Badge
      {...BADGE_STYLES[status]}
      label={t(`measurementTargets.${isCompact ? 'compactStatuses' : 'statuses'}.${status}`)}
    />
  );
}
