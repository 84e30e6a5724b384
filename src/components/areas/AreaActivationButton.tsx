import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useAreaActions } from '../../hooks/areas/useAreaActions';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import type { AreaRead } from '../../types/api';
import { isGroup } from '../../utils/areas/areas';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Deactivates an active area after a confirmation, and reactivates an inactive one. */
export function AreaActivationButton({ area }: { area: AreaRead }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { updateArea } = useAreaActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = area;

  function saveActivation(active: boolean): void {
    const message = t(active ? 'areas.reactivated' : 'areas.deactivated', { name });
    updateArea(area, { active }).then(() => showToast({ message }), showError);
  }

  function reactivateArea(): void {
    if (isGroup(area) && area.memberIds.length === 0) {
      showToast({ tone: 'danger', message: t('errors.empty_group') });
    } else {
      saveActivation(true);
    }
  }

  return (
    <>
      <Button
        label={t(area.active ? 'areas.deactivate' : 'areas.reactivate')}
        variant={area.active ? 'danger' : 'outline'}
        flex={1}
        onPress={area.active ? () => setIsConfirming(true) : reactivateArea}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('areas.deactivateTitle', { name })}
        message={t(isGroup(area) ? 'areas.deactivateGroup' : 'areas.deactivateArea')}
        confirmLabel={t('areas.confirmDeactivation')}
        isDestructive
        onConfirm={() => saveActivation(false)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
