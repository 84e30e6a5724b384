import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import type { QueryState } from '../../hooks/sync/queryState';
import { NetworkError } from '../../utils/apiError';
import { Banner } from './Banner';

/** Gives the age of the data on screen when it cannot be refreshed. */
export function CachedDataBanner({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const isOnline = useIsOnline();
  if (query.status !== 'ready' || query.updatedAtMs === 0 || (isOnline && !query.error))
    return null;

  const message = t('states.cachedAt', { time: formatShortDateTime(query.updatedAtMs) });
  if (!isOnline || query.error instanceof NetworkError) {
    return (
      <Banner
        tone="neutral"
        icon="cloud-off-outline"
        title={t('states.offlineTitle')}
        message={message}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('states.refreshFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
