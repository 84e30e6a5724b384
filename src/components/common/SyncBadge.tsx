import { useTranslation } from 'react-i18next';

import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import { Badge } from './Badge';

/** Shows "pending sync" until the server has every write of the record. */
export function SyncBadge({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const write = useUnsentWrite(recordId);
  if (!write) return null;
  return write.rejection ? (
    <Badge label={t('sync.pending')} icon="cloud-alert-outline" tone="danger" />
  ) : (
    <Badge label={t('sync.pending')} icon="cloud-clock-outline" tone="warning" />
  );
}
