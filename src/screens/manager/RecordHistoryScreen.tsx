import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { AuditTimeline } from '../../components/history/AuditTimeline';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useAuditEntries } from '../../hooks/records/useAuditEntries';
import type { StackScreenProps } from '../../navigation/routes';

export function RecordHistoryScreen({ route }: StackScreenProps<'RecordHistory'>) {
  const { t } = useTranslation();
  const entries = useAuditEntries(route.params.recordId);

  return (
    <ScrollScreen
      title={t('history.title')}
      subtitle={entries.data[0]?.recordTitle}
      query={entries}
    >
      {entries.data.length === 0 ? (
        <EmptyState
          icon="history"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      ) : (
        <>
          <Card>
            <AuditTimeline entries={entries.data} />
          </Card>
          {entries.hasNextPage && (
            <Button
              label={t('history.showEarlier')}
              variant="outline"
              isBusy={entries.isFetchingNextPage}
              onPress={entries.fetchNextPage}
            />
          )}
          <AppText variant="secondary" isCentered>
            {t('history.permanent')}
          </AppText>
        </>
      )}
    </ScrollScreen>
  );
}
