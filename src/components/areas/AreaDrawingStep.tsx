import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';
import { Screen } from '../layout/Screen';
import { OutlineField, type OutlineFieldProps } from '../outlines/OutlineField';

interface AreaDrawingStepProps extends OutlineFieldProps {
  areaName: string;
  isValid: boolean;
  onClose: () => void;
}

/** Replaces the area form while the user draws. Going back returns to the form, with the drawing. */
export function AreaDrawingStep({
  areaName,
  isValid,
  onClose,
  ...fieldProps
}: AreaDrawingStepProps) {
  const { t } = useTranslation();
  usePreventRemove(true, onClose);
  return (
    <Screen
      title={t('outline.title')}
      subtitle={areaName}
      actions={<Button label={t('outline.use')} flex={1} isDisabled={!isValid} onPress={onClose} />}
    >
      <OutlineField {...fieldProps} />
    </Screen>
  );
}
