import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useUserActions } from '../../hooks/users/useUserActions';
import { spacing } from '../../theme/metrics';
import type { UserRead } from '../../types/api';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconTile } from '../common/IconTile';
import { FlexColumn, Row } from '../common/Row';

export function PendingInvitationCard({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { resendInvitation } = useUserActions();
  const [isSending, setIsSending] = useState(false);

  async function openNewInvitation(): Promise<void> {
    setIsSending(true);
    const invitation = await resendInvitation(user).catch(showError);
    setIsSending(false);
    if (invitation) navigation.navigate('Invitation', invitation);
  }

  return (
    <Card>
      <Row gap={spacing.gap}>
        <IconTile icon="email-fast-outline" tone="info" />
        <FlexColumn>
          <AppText variant="strong">{t('people.pendingTitle')}</AppText>
          <AppText variant="secondary">{t('people.pendingMessage')}</AppText>
        </FlexColumn>
      </Row>
      <Button
        label={t('people.resend')}
        variant="outline"
        isCompact
        isBusy={isSending}
        onPress={openNewInvitation}
      />
    </Card>
  );
}

/** Deactivates user after a confirmation, or reactivates them. Place it in an ActionBar. */
export function ActivationButton({ user }: { user: UserRead }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { updateUser } = useUserActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = user;

  function setActive(active: boolean): void {
    const message = t(active ? 'people.reactivated' : 'people.deactivated', { name });
    updateUser(user, { active }).then(() => showToast({ message }), showError);
  }

  if (!user.active) {
    return (
      <Button
        label={t('people.reactivate')}
        variant="outline"
        flex={1}
        onPress={() => setActive(true)}
      />
    );
  }
  return (
    <>
      <Button
        label={t('people.deactivate')}
        variant="danger"
        flex={1}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('people.deactivateTitle', { name })}
        message={t('people.deactivateMessage')}
        confirmLabel={t('people.confirmDeactivation')}
        isDestructive
        onConfirm={() => setActive(false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
