import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthentication } from '../../context/SessionContext';
import { useUnsentWrites } from '../../hooks/sync/useUnsentWrites';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useAuthentication();
  const count = useUnsentWrites().writes.length;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('auth.signOut')}
        icon="logout"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('account.signOutTitle')}
        message={count > 0 ? t('account.signOutUnsent', { count }) : t('account.signOutMessage')}
        confirmLabel={t('account.confirmSignOut')}
        isDestructive
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
