import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import { describeErrorCode } from '../../i18n/errorMessages';
import { Banner } from './Banner';

/** Shows why the server rejected a write of the record, and leads to Edit and Discard. */
export function RejectionBanner({ recordId }: { recordId: string | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rejection = useUnsentWrite(recordId)?.rejection;
  if (!rejection) return null;
  return (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title={t('sync.rejectedTitle')}
      message={describeErrorCode(rejection.code)}
      onPress={() => navigation.navigate('PendingWrites')}
    />
  );
}
