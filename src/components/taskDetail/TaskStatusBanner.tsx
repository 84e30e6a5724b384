import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { TaskRead } from '../../types/api';
import { getBlockedReasonLabel } from '../../utils/tasks/blockedReasons';
import { Banner } from '../common/Banner';

/** Says why a task is blocked, or when it was finished. */
export function TaskStatusBanner({
  task: { blockedReason, startedAt, finishedAt },
}: {
  task: TaskRead;
}) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  if (blockedReason) {
    return (
      <Banner
        tone="danger"
        icon="cancel"
        title={t('taskDetail.blockedTitle')}
        message={getBlockedReasonLabel(blockedReason)}
      />
    );
  }
  if (!finishedAt) return null;
  return (
    <Banner
      tone="success"
      icon="check-circle"
      title={t('taskDetail.finishedAt', { time: formatShortDateTime(finishedAt) })}
      message={
        startedAt ? t('taskDetail.startedAt', { time: formatShortDateTime(startedAt) }) : undefined
      }
    />
  );
}
