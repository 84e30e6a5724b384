import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStagedUpdates } from '../../context/StagedUpdatesContext';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Returns the plan of date to the revision that the crew has. */
export function DiscardChangesButton({ date }: { date: string }) {
  const { t } = useTranslation();
  const { setStagedUpdate } = useStagedUpdates();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('common.discard')}
        variant="outline"
        flex={0.6}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('form.discardTitle')}
        message={t('plans.discardMessage')}
        confirmLabel={t('plans.discardChanges')}
        cancelLabel={t('form.keepEditing')}
        isDestructive
        onConfirm={() => setStagedUpdate(date, {})}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
