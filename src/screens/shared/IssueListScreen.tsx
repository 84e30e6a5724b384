import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { IssueFilterChips } from '../../components/issues/IssueFilterChips';
import { IssueRow } from '../../components/issues/IssueRow';
import { ReportIssueButton } from '../../components/issues/ReportIssueButton';
import { ListScreen } from '../../components/layout/ListScreen';
import { useCurrentIssues } from '../../hooks/issues/useIssues';
import type { StackScreenProps } from '../../navigation/routes';
import {
  filterIssues,
  RESOLVED_ISSUE_DAY_COUNT,
  sortByUrgency,
  type IssueFilter,
} from '../../utils/issues/issues';

export function IssueListScreen({ route }: StackScreenProps<'IssueList'>) {
  const { t } = useTranslation();
  const query = useCurrentIssues();
  const [filter, setFilter] = useState<IssueFilter>(route.params ?? {});
  return (
    <ListScreen
      title={t('issues.title')}
      query={query}
      items={sortByUrgency(filterIssues(query.data, filter))}
      renderRow={(issue) => <IssueRow issue={issue} />}
      getSectionTitle={({ status }) =>
        status === 'resolved'
          ? t('issues.recentlyResolved', { days: RESOLVED_ISSUE_DAY_COUNT })
          : t('issues.unresolved')
      }
      controls={
        <IssueFilterChips
          issues={query.status === 'ready' ? query.data : null}
          filter={filter}
          onChange={setFilter}
        />
      }
      emptyState={
        query.data.length > 0 ? (
          <EmptyState
            icon="filter-remove-outline"
            tone="neutral"
            title={t('issues.noMatches')}
            action={{ label: t('issues.clearFilters'), onPress: () => setFilter({}) }}
          />
        ) : (
          <EmptyState
            icon="map-marker-check-outline"
            title={t('issues.emptyTitle')}
            message={t('issues.emptyMessage')}
          />
        )
      }
      actions={<ReportIssueButton flex={1} />}
    />
  );
}
