import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import type { Tone } from '../../theme/colors';
import type { UserRead } from '../../types/api';
import {
  getCertificateStatus,
  isRenewalDue,
  type CertificateStatus,
} from '../../utils/users/users';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { CertificateBadge } from './UserBadges';

const STATUS_TONES: Record<CertificateStatus, Tone> = {
  missing: 'neutral',
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
};

export function CertificateCard({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const status = getCertificateStatus(user, useToday());

  function describeValidity(): string {
    if (status === 'missing') return t('people.certificate.missingDetail');
    if (!user.sprayCertExpiry) return t('people.certificate.noExpiry');
    const date = formatDate(user.sprayCertExpiry, 'withYear');
    return t(`people.certificate.${status === 'expired' ? 'expiredOn' : 'validUntil'}`, { date });
  }

  return (
    <Card isFlush>
      <ListRow
        icon="certificate-outline"
        tone={STATUS_TONES[status]}
        title={user.sprayCertNo ?? t('people.certificate.missing')}
        subtitle={describeValidity()}
        badges={isRenewalDue(status) && <CertificateBadge status={status} />}
      />
    </Card>
  );
}
