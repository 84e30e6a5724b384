import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { WriteRow } from '../../components/pendingWrites/WriteRow';
import { useToast } from '../../context/ToastContext';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { QueryState } from '../../hooks/sync/queryState';
import { useWriteQueue } from '../../hooks/sync/useQueuedWrites';
import { useUnsentWrites } from '../../hooks/sync/useUnsentWrites';

/** The queue is on the phone, so there is nothing to fetch. Pulling to refresh still flushes it. */
const LOCAL_QUERY: QueryState = {
  status: 'ready',
  error: null,
  updatedAtMs: 0,
  refetch: async () => {},
};

export function PendingWritesScreen() {
  const { t } = useTranslation();
  const queue = useWriteQueue();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { writes, pendingCount, summary } = useUnsentWrites();

  function sendWrites(): void {
    queue.flushQueue();
    showToast({ tone: 'info', message: t('pendingWrites.sending') });
  }

  return (
    <ListScreen
      title={t('pendingWrites.title')}
      subtitle={summary}
      query={LOCAL_QUERY}
      items={writes}
      getSectionTitle={({ rejection }) =>
        t(rejection ? 'pendingWrites.rejectedSection' : 'pendingWrites.pendingSection')
      }
      renderRow={(write) => <WriteRow write={write} />}
      controls={
        !isOnline &&
        pendingCount > 0 && (
          <Banner
            tone="neutral"
            icon="cloud-off-outline"
            title={t('states.offlineTitle')}
            message={t('pendingWrites.offlineMessage')}
          />
        )
      }
      actions={
        pendingCount > 0 && (
          <Button
            label={t('pendingWrites.sendNow')}
            icon="cloud-upload-outline"
            variant="outline"
            flex={1}
            onPress={sendWrites}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="cloud-check-outline"
          title={t('pendingWrites.allSent')}
          message={t('pendingWrites.allSentMessage')}
        />
      }
    />
  );
}
