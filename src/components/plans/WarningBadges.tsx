import { useTranslation } from 'react-i18next';

import type { PlanWarning } from '../../utils/plans/planWarnings';
import { Badge } from '../common/Badge';
import type { IconName } from '../common/Icon';

const WARNING_ICONS: Record<PlanWarning, IconName> = {
  assigneeInactive: 'account-cancel-outline',
  assigneeAbsent: 'account-off-outline',
  assigneeDayOff: 'calendar-remove-outline',
  assigneeOverlap: 'account-clock-outline',
  shiftExceeded: 'clock-alert-outline',
  missingCertificate: 'certificate-outline',
  machineOutOfService: 'engine-off-outline',
  machineOverlap: 'engine-outline',
  areaRestricted: 'hand-back-right',
  highWind: 'weather-windy',
};

export function WarningBadges({ warnings }: { warnings: PlanWarning[] }) {
  const { t } = useTranslation();
  return warnings.map((warning) => (
    <Badge
      key={warning}
      icon={WARNING_ICONS[warning]}
      tone="warning"
      label={t(`planWarnings.${warning}`)}
    />
  ));
}
