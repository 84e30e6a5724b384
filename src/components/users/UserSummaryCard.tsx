import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import type { UserRead } from '../../types/api';
import { getUserStatus } from '../../utils/users/users';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { DetailRow } from '../common/DetailRow';
import { FlexColumn, Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SyncBadge } from '../common/SyncBadge';
import { UserStatusBadge } from './UserBadges';

export function UserSummaryCard({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <Row gap={spacing.card} style={styles.summary}>
        <Avatar name={user.name} size={64} />
        <FlexColumn>
          <AppText variant="cardTitle">{t(`roles.${user.role}`)}</AppText>
          <AppText variant="secondary">{t(`people.roleDescriptions.${user.role}`)}</AppText>
          <Row gap={spacing.tight} isWrapping style={styles.badges}>
            <UserStatusBadge status={getUserStatus(user)} />
            <SyncBadge recordId={user.id} />
          </Row>
        </FlexColumn>
      </Row>
      <DetailRow label={t('auth.email')} value={user.email} />
      <DetailRow label={t('account.language')} value={t(`languages.${user.language}`)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.card },
  badges: { marginTop: spacing.small },
});
