import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useUserActions } from '../../hooks/users/useUserActions';
import type { UserRead } from '../../types/api';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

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
