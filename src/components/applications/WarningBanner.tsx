import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { ApplicationWarning } from '../../types/api';
import { describeWarning } from '../../utils/applications/labels';
import { Banner } from '../common/Banner';

export function WarningBanner({
  warning,
  isAcknowledged,
}: {
  warning: ApplicationWarning;
  isAcknowledged?: boolean;
}) {
  const { t } = useTranslation();
  const title = describeWarning(warning, t, useFormat());
  const advice: Partial<Record<ApplicationWarning, string>> = {
    expiredCertificate: t('applications.warnings.renewCertificate'),
    repeatedResistanceGroup: t('applications.warnings.rotateGroups'),
  };
  const message = isAcknowledged ? t('applications.warnings.confirmed') : advice[warning];
  return <Banner tone="warning" icon="alert-outline" title={title} message={message} />;
}
