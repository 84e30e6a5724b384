import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { Banner } from './Banner';
import type { IconName } from './Icon';

interface PermissionBannerProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains a denied permission, and links to the phone's settings. */
export function PermissionBanner(props: PermissionBannerProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useAdapters();
  return (
    <Banner
      {...props}
      tone="warning"
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
    />
  );
}
