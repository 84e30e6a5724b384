import { onlineManager } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';

/** Confirms a write that notifies the crew. Offline, it says that they have not been told yet. */
export function usePublishedToast(): (message: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return (message) =>
    showToast(
      onlineManager.isOnline()
        ? { message }
        : { tone: 'warning', message: t('plans.publishedOffline') },
    );
}
