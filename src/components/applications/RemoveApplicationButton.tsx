import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useApplicationActions } from '../../hooks/applications/useApplicationActions';
import { useIsRecordLocked } from '../../hooks/applications/useIsRecordLocked';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import type { ApplicationRecordRead } from '../../types/api';
import { isCorrection } from '../../utils/corrections';
import { Button } from '../common/Button';
import { DeleteRecordSheet } from '../corrections/DeleteRecordSheet';

interface RemoveApplicationButtonProps {
  record: ApplicationRecordRead;
  onDeleted: () => void;
  onVoided: (amendmentId: string) => void;
}

/** Deletes an unlocked record, and voids any other. Deleting an amendment would restore its original. */
export function RemoveApplicationButton({
  record,
  onDeleted,
  onVoided,
}: RemoveApplicationButtonProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const showToast = useToast();
  const showError = useErrorToast();
  const { amendRecord, deleteRecord } = useApplicationActions(record.id);
  const [isOpen, setIsOpen] = useState(false);
  const action = useIsRecordLocked(record) || record.amendsId ? 'void' : 'delete';

  async function removeRecord(reason: string | undefined): Promise<void> {
    if (action === 'void') {
      onVoided(await amendRecord(record, { voided: true, reason: reason ?? '' }));
    } else {
      await deleteRecord(record, reason);
      onDeleted();
    }
    showToast({ message: t(`applications.edit.${action}Done`) });
  }

  return (
    <>
      <Button
        label={t(`applications.edit.${action}`)}
        icon={action === 'void' ? 'cancel' : 'trash-can-outline'}
        variant="danger"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <DeleteRecordSheet
        isOpen={isOpen}
        title={t(`applications.edit.${action}Title`)}
        message={t(`applications.edit.${action}Message`, {
          product: record.productName,
          area: record.areaName,
        })}
        confirmLabel={t(`applications.edit.${action}Confirm`)}
        reasonLabel={t('applications.edit.reason')}
        isReasonRequired={action === 'void' || isCorrection(user, record)}
        onDelete={(reason) => void removeRecord(reason).catch(showError)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
