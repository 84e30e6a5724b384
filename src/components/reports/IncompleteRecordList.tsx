import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { ReportReadiness, ReportType } from '../../types/api';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

interface IncompleteRecordListProps {
  type: ReportType;
  readiness: ReportReadiness;
}

/** Each row opens its record's form for correction. */
export function IncompleteRecordList({ type, readiness }: IncompleteRecordListProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { incompleteCount, incompleteRecords } = readiness;
  const unlistedCount = incompleteCount - incompleteRecords.length;
  if (incompleteCount === 0) return null;

  function openRecord(id: string): void {
    if (type === 'hours') navigation.navigate('TimeEntryForm', { entryId: id });
    else navigation.navigate('ApplicationEdit', { recordId: id });
  }

  return (
    <>
      <SectionHeader title={t('reports.incompleteTitle')} />
      <AppText variant="secondary" color="textSecondary">
        {t('reports.incompleteHint')}
      </AppText>
      <RowGroup>
        {incompleteRecords.map(({ id, title, date, missingFields }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={formatDate(date)}
            badges={missingFields.map((field) => (
              <Badge
                key={field}
                tone="warning"
                icon="alert-outline"
                label={t(`reports.missingFields.${field}`)}
              />
            ))}
            onPress={() => openRecord(id)}
          />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <AppText variant="secondary" color="textSecondary" isCentered>
          {t('reports.unlistedCount', { count: unlistedCount })}
        </AppText>
      )}
    </>
  );
}
