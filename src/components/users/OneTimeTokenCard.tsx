import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useUserActions } from '../../hooks/users/useUserActions';
import { spacing } from '../../theme/metrics';
import type { UserRead } from '../../types/api';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { FlexColumn, Row } from '../common/Row';

const PURPOSE_ICONS = { invitation: 'email-fast-outline', passwordReset: 'lock-reset' } as const;

/** Renews the invitation of a user who has no password yet, and resets any other user's. */
export function OneTimeTokenCard({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { issueToken } = useUserActions();
  const [isSending, setIsSending] = useState(false);
  const purpose = user.invitationPending ? 'invitation' : 'passwordReset';

  async function openNewToken(): Promise<void> {
    setIsSending(true);
    const token = await issueToken(user, purpose).catch(showError);
    setIsSending(false);
    if (token) navigation.navigate('OneTimeToken', token);
  }

  return (
    <Card>
      <Row gap={spacing.gap}>
        <IconTile icon={PURPOSE_ICONS[purpose]} tone="info" />
        <FlexColumn>
          <AppText variant="strong">{t(`${purpose}.cardTitle`)}</AppText>
          <AppText variant="secondary">{t(`${purpose}.cardMessage`)}</AppText>
        </FlexColumn>
      </Row>
      <Button
        label={t(`${purpose}.cardAction`)}
        variant="outline"
        isCompact
        isBusy={isSending}
        onPress={openNewToken}
      />
    </Card>
  );
}
