import { useTranslation } from 'react-i18next';

import { Badge } from '../common/Badge';

export function AmendmentBadge({ isVoided }: { isVoided: boolean }) {
  const { t } = useTranslation();
  return isVoided ? (
    <Badge label={t('applications.detail.voided')} icon="cancel" tone="danger" />
  ) : (
    <Badge label={t('applications.detail.amended')} icon="file-edit-outline" tone="info" />
  );
}
