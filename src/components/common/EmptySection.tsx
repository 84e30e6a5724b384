import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../hooks/sync/queryState';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

/** Says why one section of a screen has no rows, without taking over the screen. */
export function EmptySection({ query, message }: { query: QueryState; message: string }) {
  const { t } = useTranslation();
  if (query.status === 'loading') return <Skeleton cardCount={1} />;
  if (query.status === 'error') {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={t('states.errorTitle')}
        action={{ label: t('common.retry'), onPress: query.refetch }}
      />
    );
  }
  return (
    <Card>
      <AppText color="textSecondary">
        {query.status === 'offline' ? t('states.offlineMessage') : message}
      </AppText>
    </Card>
  );
}
