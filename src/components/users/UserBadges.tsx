import { useTranslation } from 'react-i18next';

import type { UserStatus } from '../../utils/users/users';
import { Badge, type BadgeProps } from '../common/Badge';

const STATUS_APPEARANCES: Record<UserStatus, Omit<BadgeProps, 'label'>> = {
  active: { icon: 'check', tone: 'success' },
  invited: { icon: 'email-fast-outline', tone: 'info' },
  deactivated: { icon: 'account-off-outline', tone: 'neutral' },
};

export function UserStatusBadge({ status }: { status: UserStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`people.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function CertificateBadge({ status }: { status: 'expiring' | 'expired' }) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`people.certificate.${status}`)}
      icon="calendar-alert"
      tone={status === 'expired' ? 'danger' : 'warning'}
    />
  );
}
