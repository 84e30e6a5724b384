import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../hooks/sync/queryState';
import { describeError } from '../../i18n/errorMessages';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Shows the loading, offline or error state until the query has data, and then children. */
export function QueryBoundary({ query, children }: PropsWithChildren<{ query: QueryState }>) {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: query.refetch };
  switch (query.status) {
    case 'loading':
      return <Skeleton />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-off-outline"
          tone="neutral"
          title={t('states.offlineTitle')}
          message={t('states.offlineMessage')}
          action={retryAction}
        />
      );
    case 'error':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('states.errorTitle')}
          message={describeError(query.error)}
          action={retryAction}
        />
      );
    case 'ready':
      return children;
  }
}
