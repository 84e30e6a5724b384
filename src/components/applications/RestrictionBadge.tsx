import { useTranslation } from 'react-i18next';

import { useRestrictions } from '../../hooks/applications/useRestrictions';
import { useFormat } from '../../hooks/common/useFormat';
import { findRestriction } from '../../utils/applications/restrictions';
import type { Instant } from '../../utils/dates';
import { Badge } from '../common/Badge';

interface RestrictionBadgeProps {
  areaId: string | null;
  /** The start of the work. A restriction that ends by then is not shown. */
  at?: Instant;
}

/** Shows when a restricted area reopens, and nothing for an open area. */
export function RestrictionBadge({ areaId, at = 0 }: RestrictionBadgeProps) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const restriction = findRestriction(useRestrictions().data, areaId, at);
  if (!restriction) return null;
  const time = formatShortDateTime(restriction.restrictedUntil);
  return <Badge label={t('restrictions.badge', { time })} icon="hand-back-right" tone="warning" />;
}
