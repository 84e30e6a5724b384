import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import { Banner } from '../common/Banner';
import { RejectionBanner } from '../common/RejectionBanner';

/** A change that reached the server after the record locked is offered as an amendment. */
export function ApplicationRejectionBanner({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const write = useUnsentWrite(recordId);
  if (write?.rejection?.code !== 'record_locked') return <RejectionBanner recordId={recordId} />;

  if (write.route === 'DELETE /application-records/{id}') {
    return (
      <Banner
        tone="danger"
        icon="lock-clock"
        title={t('applications.edit.lateDeletionTitle')}
        message={t('applications.edit.lateDeletionMessage')}
      />
    );
  }
  return (
    <Banner
      tone="danger"
      icon="lock-clock"
      title={t('applications.edit.lateTitle')}
      message={t('applications.edit.lateMessage')}
      action={{
        label: t('applications.edit.lateAction'),
        onPress: () => navigation.navigate('ApplicationEdit', { recordId }),
      }}
    />
  );
}
