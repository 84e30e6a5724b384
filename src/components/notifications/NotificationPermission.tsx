import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { usePermission } from '../../hooks/common/usePermission';
import { useStoredState } from '../../hooks/common/useStoredState';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { PermissionBanner } from '../common/PermissionBanner';

/** Explains notifications once per user, before the system's own prompt. */
export function NotificationPermissionSheet() {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { status, requestPermission } = usePermission(useAdapters().push);
  const {
    value: wasAnswered,
    isLoaded,
    storeValue,
  } = useStoredState<boolean>('notification-prompt-answered');
  return (
    <ConfirmSheet
      isOpen={status === 'undetermined' && isLoaded && !wasAnswered}
      title={t('notifications.permission.title')}
      message={t('notifications.permission.explanation')}
      confirmLabel={t('notifications.permission.turnOn')}
      cancelLabel={t('notifications.permission.notNow')}
      onConfirm={() => requestPermission().catch(showError)}
      onClose={() => storeValue(true)}
    />
  );
}

/** Renders nothing while the permission is granted. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { status, requestPermission } = usePermission(useAdapters().push);
  const texts = {
    title: t('notifications.permission.offTitle'),
    message: t('notifications.permission.offMessage'),
  };
  if (status === 'denied') return <PermissionBanner icon="bell-off-outline" {...texts} />;
  if (status !== 'undetermined') return null;
  return (
    <Banner
      tone="info"
      icon="bell-ring-outline"
      {...texts}
      action={{
        label: t('notifications.permission.turnOn'),
        onPress: () => requestPermission().catch(showError),
      }}
    />
  );
}
