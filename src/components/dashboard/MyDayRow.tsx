import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useCurrentShift } from '../../hooks/timeEntries/useCurrentShift';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';

export function MyDayRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDateTime } = useFormat();
  const { openEntry } = useCurrentShift();
  return (
    <Card isFlush>
      <ListRow
        icon="clipboard-check-outline"
        title={t('dashboard.myDay')}
        subtitle={
          openEntry
            ? t('dashboard.clockedInSince', { time: formatShortDateTime(openEntry.clockIn) })
            : t('dashboard.myDayHint')
        }
        onPress={() => navigation.navigate('MyDay')}
      />
    </Card>
  );
}
