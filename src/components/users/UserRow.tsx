import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { UserRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import {
  formatWorkingHours,
  getCertificateStatus,
  getUserStatus,
  isRenewalDue,
} from '../../utils/users/users';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { SyncBadge } from '../common/SyncBadge';
import { CertificateBadge, UserStatusBadge } from './UserBadges';

export function UserRow({ user, onPress }: { user: UserRead; onPress: () => void }) {
  const { t } = useTranslation();
  const schedule = joinDetails(
    t('people.dayCount', { count: user.workingDays.length }),
    formatWorkingHours(user, useFormat()),
  );
  const status = getUserStatus(user);
  const certificateStatus = getCertificateStatus(user, useToday());
  const unsentWrite = useUnsentWrite(user.id);
  const badges = [
    status !== 'active' && <UserStatusBadge key="status" status={status} />,
    user.active && isRenewalDue(certificateStatus) && (
      <CertificateBadge key="certificate" status={certificateStatus} />
    ),
    unsentWrite && <SyncBadge key="sync" recordId={user.id} />,
  ].filter(Boolean);
  return (
    <ListRow
      title={user.name}
      subtitle={status === 'active' ? schedule : user.email}
      leading={<Avatar name={user.name} size={44} />}
      badges={badges.length > 0 && badges}
      onPress={onPress}
    />
  );
}
