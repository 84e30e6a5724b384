import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../hooks/sync/queryState';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from './ScrollScreen';

/** Replaces a screen whose record is loading, failed to load or no longer exists. */
export function MissingRecordScreen({ title, query }: { title: string; query: QueryState }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={title} query={query}>
      <EmptyState icon="file-remove-outline" tone="neutral" title={t('errors.not_found')} />
    </ScrollScreen>
  );
}
