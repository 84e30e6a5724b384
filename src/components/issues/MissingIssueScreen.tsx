import { useTranslation } from 'react-i18next';

import type { QueryState } from '../../hooks/sync/queryState';
import { EmptyState } from '../common/EmptyState';
import { ScrollScreen } from '../layout/ScrollScreen';

/** The loading, offline, error and deleted states of a screen that needs one issue. */
export function MissingIssueScreen({ query }: { query: QueryState }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('issues.issue')} query={query}>
      <EmptyState
        icon="map-marker-remove-outline"
        tone="neutral"
        title={t('issues.detail.deletedTitle')}
      />
    </ScrollScreen>
  );
}
