import { useTranslation } from 'react-i18next';

import type { IssueRead } from '../../types/api';
import { STATUS_APPEARANCES } from '../../utils/issues/issues';
import { Badge } from '../common/Badge';
import { SyncBadge } from '../common/SyncBadge';

const PRIORITY_ICONS = { low: 'chevron-down', med: 'equal', high: 'chevron-double-up' } as const;

/** The status, priority and sync badges. Place them in a wrapping Row. */
export function IssueBadges({ issue: { id, status, priority } }: { issue: IssueRead }) {
  const { t } = useTranslation();
  return (
    <>
      <Badge {...STATUS_APPEARANCES[status]} label={t(`issues.statuses.${status}`)} />
      <Badge
        icon={PRIORITY_ICONS[priority]}
        tone={priority === 'high' && status !== 'resolved' ? 'warning' : 'neutral'}
        label={t(`issues.priorities.${priority}`)}
      />
      <SyncBadge recordId={id} />
    </>
  );
}
