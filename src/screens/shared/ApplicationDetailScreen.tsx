import { useTranslation } from 'react-i18next';

import { AmendmentCard } from '../../components/applications/AmendmentCard';
import { ApplicationActions } from '../../components/applications/ApplicationActions';
import { ApplicationDetails } from '../../components/applications/ApplicationDetails';
import { ApplicationRejectionBanner } from '../../components/applications/ApplicationRejectionBanner';
import { ApplicationSummary } from '../../components/applications/ApplicationSummary';
import { RemoveApplicationButton } from '../../components/applications/RemoveApplicationButton';
import { RestrictionBanner } from '../../components/applications/RestrictionBanner';
import { TreatedAreaCard } from '../../components/applications/TreatedAreaCard';
import { WarningBanner } from '../../components/applications/WarningBanner';
import { Banner } from '../../components/common/Banner';
import { RecordHistoryRow } from '../../components/corrections/RecordHistoryRow';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useCurrentUser } from '../../context/AccountContext';
import { useApplicationRecord } from '../../hooks/applications/useApplicationRecords';
import { useFormat } from '../../hooks/common/useFormat';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { StackScreenProps } from '../../navigation/routes';
import { isEffective } from '../../utils/applications/recordChanges';
import { canChangeRecord } from '../../utils/corrections';
import { joinDetails } from '../../utils/lists';

export function ApplicationDetailScreen({
  route,
  navigation,
}: StackScreenProps<'ApplicationDetail'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const user = useCurrentUser();
  const { recordId } = route.params;
  const query = useApplicationRecord(recordId);
  const unsentWrite = useUnsentWrite(recordId);
  const record = query.data;
  const title = t('applications.detail.title');
  if (!record) return <MissingRecordScreen title={title} query={query} />;

  const { amendsId, amendedById } = record;
  const isChangeable = canChangeRecord(user, record);
  const isTankRejected =
    unsentWrite?.route === 'POST /tank-mixes' && unsentWrite.rejection !== null;
  const openRecord = (id: string): void => navigation.push('ApplicationDetail', { recordId: id });
  return (
    <ScrollScreen
      key={recordId}
      title={title}
      subtitle={joinDetails(record.areaName, formatDateTime(record.startAt))}
      query={query}
      actions={
        !amendedById && <ApplicationActions record={record} isTankRejected={isTankRejected} />
      }
    >
      <ApplicationRejectionBanner recordId={recordId} />
      {amendedById !== null && (
        <Banner
          tone="info"
          icon="file-replace-outline"
          title={t('applications.detail.replacedTitle')}
          action={{
            label: t('applications.detail.viewAmendment'),
            onPress: () => openRecord(amendedById),
          }}
        />
      )}
      {isEffective(record) && (
        <RestrictionBanner areaId={record.areaId} tankMixId={record.tankMixId} />
      )}
      {!isChangeable && !amendedById && (
        <Banner
          tone="neutral"
          icon="account-lock-outline"
          title={t('corrections.lockedTitle')}
          message={t('corrections.lockedMessage')}
        />
      )}
      <ApplicationSummary record={record} />
      {amendsId !== null && (
        <AmendmentCard
          amendment={record}
          originalId={amendsId}
          onOpenOriginal={() => openRecord(amendsId)}
        />
      )}
      {record.warnings.map((warning) => (
        <WarningBanner
          key={warning}
          warning={warning}
          isAcknowledged={record.acknowledgedWarnings.includes(warning)}
        />
      ))}
      <TreatedAreaCard record={record} />
      <ApplicationDetails record={record} />
      <RecordHistoryRow recordId={recordId} />
      {isEffective(record) && isChangeable && !isTankRejected && (
        <RemoveApplicationButton
          record={record}
          onDeleted={navigation.goBack}
          onVoided={(amendmentId) => navigation.setParams({ recordId: amendmentId })}
        />
      )}
    </ScrollScreen>
  );
}
