import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { AuditEntryRow } from '../../components/history/AuditEntryRow';
import { ListScreen } from '../../components/layout/ListScreen';
import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useAuditEntries } from '../../hooks/records/useAuditEntries';
import { getLocalDate } from '../../utils/dates';

export function CourseHistoryScreen() {
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const { formatRelativeDate } = useFormat();
  const entries = useAuditEntries(undefined);

  return (
    <ListScreen
      title={t('history.courseTitle')}
      subtitle={t('history.courseSubtitle')}
      query={entries}
      items={entries.data}
      getSectionTitle={({ at }) => formatRelativeDate(getLocalDate(at, timezone))}
      renderRow={(entry) => <AuditEntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon="history"
          title={t('history.emptyTitle')}
          message={t('history.courseEmptyMessage')}
        />
      }
    />
  );
}
