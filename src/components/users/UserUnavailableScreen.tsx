import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../hooks/sync/queryState';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from '../layout/ScrollScreen';

/** Stands in for the screen of a user who has not loaded, or who no longer exists. */
export function UserUnavailableScreen({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('people.person')} query={query}>
      <EmptyState icon="account-question-outline" tone="neutral" title={t('people.notFound')} />
    </ScrollScreen>
  );
}
