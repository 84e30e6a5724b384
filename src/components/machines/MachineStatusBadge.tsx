import { useTranslation } from 'react-i18next';

import { MACHINE_STATUS_STYLES, type MachineStatus } from '../../utils/machines/machines';
import { Badge } from '../common/Badge';

export function MachineStatusBadge({ status }: { status: MachineStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`machines.statuses.${status}`)} {...MACHINE_STATUS_STYLES[status]} />;
}
