import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsManager } from '../../context/AccountContext';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** A card that leads managers to the record's audit trail. Crew see nothing. */
export function RecordHistoryRow({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  if (!isManager) return null;
  return (
    <RowGroup>
      <ListRow
        title={t('corrections.history')}
        subtitle={t('corrections.historyHint')}
        icon="history"
        tone="neutral"
        onPress={() => navigation.navigate('RecordHistory', { recordId })}
      />
    </RowGroup>
  );
}
