import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LENGTHS } from '../../utils/validation';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Input } from '../common/Input';
import { runAfterSheetCloses, Sheet } from '../common/Sheet';
import { FieldFrame } from '../forms/FieldFrame';

interface DeleteRecordSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel?: string;
  reasonLabel?: string;
  isReasonRequired: boolean;
  /** Runs once the sheet has left the screen. reason is undefined unless isReasonRequired. */
  onDelete: (reason: string | undefined) => void;
  onClose: () => void;
}

export function DeleteRecordSheet({
  message,
  confirmLabel,
  reasonLabel,
  isReasonRequired,
  onDelete,
  ...sheetProps
}: DeleteRecordSheetProps) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isReasonMissing = isReasonRequired && reason.trim() === '';
  const fieldLabel = reasonLabel ?? t('corrections.deletionReason');
  const error = hasSubmitted && isReasonMissing ? t('validation.required') : undefined;

  function confirmDeletion(): void {
    setHasSubmitted(true);
    if (isReasonMissing) return;
    sheetProps.onClose();
    runAfterSheetCloses(() => onDelete(reason.trim() || undefined));
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel ?? t('corrections.confirmDeletion')}
            variant="danger"
            onPress={confirmDeletion}
          />
          <Button label={t('common.cancel')} variant="outline" onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {isReasonRequired && (
        <FieldFrame label={fieldLabel} hint={t('form.correctionReasonHint')} error={error}>
          <Input
            aria-label={fieldLabel}
            value={reason}
            onChangeText={setReason}
            maxLength={MAX_LENGTHS.longText}
            isInvalid={Boolean(error)}
            multiline
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}
