import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { runAfterSheetCloses, Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after onClose, once the sheet has left the screen. */
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function confirmAction(): void {
    sheetProps.onClose();
    runAfterSheetCloses(onConfirm);
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={confirmAction}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
