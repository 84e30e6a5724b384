import { useTranslation } from 'react-i18next';

import { Badge } from '../common/Badge';

export function CorrectedBadge({ correctedAt }: { correctedAt: string | null }) {
  const { t } = useTranslation();
  return correctedAt ? <Badge label={t('form.corrected')} icon="history" tone="neutral" /> : null;
}
