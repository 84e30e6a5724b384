import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnsentWrites } from '../../hooks/sync/useUnsentWrites';
import { Banner } from '../common/Banner';

/** The server generates a report, so the writes still on this phone are missing from it. */
export function UnsentWritesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { writes, summary } = useUnsentWrites();
  if (writes.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={t('reports.unsentTitle')}
      message={summary}
      onPress={() => navigation.navigate('PendingWrites')}
    />
  );
}
