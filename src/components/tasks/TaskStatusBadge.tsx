import { useTranslation } from 'react-i18next';

import type { TaskStatus } from '../../types/api';
import { Badge, type BadgeProps } from '../common/Badge';

const STATUS_APPEARANCES: Record<TaskStatus, Omit<BadgeProps, 'label'>> = {
  todo: { icon: 'clock-outline', tone: 'neutral' },
  inProgress: { icon: 'play', tone: 'info' },
  done: { icon: 'check', tone: 'success' },
  blocked: { icon: 'cancel', tone: 'danger' },
};

export function TaskStatusBadge({ status }: { status: TaskStatus }) {
  const { t } = useTranslation();
  return <Badge {...STATUS_APPEARANCES[status]} label={t(`taskStatuses.${status}`)} />;
}
