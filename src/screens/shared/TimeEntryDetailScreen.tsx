import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { DeleteRecordSheet } from '../../components/corrections/DeleteRecordSheet';
import { RecordHistoryRow } from '../../components/corrections/RecordHistoryRow';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ClockInPositionCard } from '../../components/timeEntries/ClockInPositionCard';
import { ShiftSummaryCard } from '../../components/timeEntries/ShiftSummaryCard';
import { TimeEntryFlagBanners } from '../../components/timeEntries/TimeEntryFlags';
import { useIsManager } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useFormat } from '../../hooks/common/useFormat';
import { useTimeEntry } from '../../hooks/timeEntries/useTimeEntries';
import { useTimeEntryActions } from '../../hooks/timeEntries/useTimeEntryActions';
import type { StackScreenProps } from '../../navigation/routes';
import { isMissingClockOut } from '../../utils/timeEntries/shifts';

export function TimeEntryDetailScreen({ route, navigation }: StackScreenProps<'TimeEntryDetail'>) {
  const { entryId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isManager = useIsManager();
  const showToast = useToast();
  const showError = useErrorToast();
  const query = useTimeEntry(entryId);
  const { reviewEntry, deleteEntry } = useTimeEntryActions();
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const entry = query.data;

  if (!entry) return <MissingRecordScreen title={t('timeEntries.title')} query={query} />;

  function closeScreen(confirmation: string): void {
    showToast({ message: confirmation });
    navigation.goBack();
  }

  const canApprove = entry.needsReview && !isMissingClockOut(entry);
  return (
    <ScrollScreen
      title={entry.userName}
      subtitle={formatDate(entry.workDate)}
      query={query}
      headerAction={
        isManager && (
          <IconButton
            icon="trash-can-outline"
            label={t('timeEntries.delete')}
            color="danger"
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        )
      }
      actions={
        isManager && (
          <>
            <Button
              label={t(
                isMissingClockOut(entry) ? 'timeEntries.setClockOut' : 'timeEntries.correct',
              )}
              variant={canApprove ? 'outline' : 'primary'}
              flex={2}
              onPress={() => navigation.navigate('TimeEntryForm', { entryId })}
            />
            {canApprove && (
              <Button
                label={t('timeEntries.approve')}
                icon="check"
                flex={3}
                onPress={() =>
                  reviewEntry(entry).then(() => closeScreen(t('timeEntries.approved')), showError)
                }
              />
            )}
          </>
        )
      }
    >
      <RejectionBanner recordId={entryId} />
      <TimeEntryFlagBanners entry={entry} />
      <ShiftSummaryCard entry={entry} />
      <ClockInPositionCard entry={entry} />
      <RecordHistoryRow recordId={entryId} />
      {!isManager && (
        <AppText variant="secondary" isCentered>
          {t('timeEntries.askManager')}
        </AppText>
      )}
      <DeleteRecordSheet
        isOpen={isDeleteSheetOpen}
        title={t('timeEntries.deleteTitle')}
        message={t('timeEntries.deleteMessage')}
        isReasonRequired
        onDelete={(reason) =>
          deleteEntry(entry, reason).then(() => closeScreen(t('timeEntries.deleted')), showError)
        }
        onClose={() => setIsDeleteSheetOpen(false)}
      />
    </ScrollScreen>
  );
}
