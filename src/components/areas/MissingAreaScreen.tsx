import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../hooks/sync/queryState';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from '../layout/ScrollScreen';

/** Shown until the areas have loaded, and for an area whose creation was discarded. */
export function MissingAreaScreen({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('areas.title')} query={query}>
      <EmptyState icon="vector-polygon" tone="neutral" title={t('errors.not_found')} />
    </ScrollScreen>
  );
}
