import { useTranslation } from 'react-i18next';

import { isUnsent, type QueuedWrite } from '../../sync/writes';
import { joinDetails } from '../../utils/lists';
import { useQueuedWrites } from './useQueuedWrites';

interface UnsentWrites {
  /** The rejected writes and then the pending ones, each oldest first. */
  writes: QueuedWrite[];
  rejectedCount: number;
  pendingCount: number;
  /** "1 not accepted · 2 waiting", or empty. */
  summary: string;
}

export function useUnsentWrites(): UnsentWrites {
  const { t } = useTranslation();
  const unsentWrites = useQueuedWrites().filter(isUnsent);
  const rejectedWrites = unsentWrites.filter(({ rejection }) => rejection);
  const pendingWrites = unsentWrites.filter(({ rejection }) => !rejection);
  const rejectedCount = rejectedWrites.length;
  const pendingCount = pendingWrites.length;
  return {
    writes: [...rejectedWrites, ...pendingWrites],
    rejectedCount,
    pendingCount,
    summary: joinDetails(
      rejectedCount > 0 && t('pendingWrites.rejectedCount', { count: rejectedCount }),
      pendingCount > 0 && t('pendingWrites.pendingCount', { count: pendingCount }),
    ),
  };
}
