import { useTranslation } from 'react-i18next';

import { TextField } from '../forms/TextField';

/** Holds the form's "reason". Validate it with buildReasonSchema. */
export function CorrectionReasonField() {
  const { t } = useTranslation();
  return (
    <TextField
      name="reason"
      label={t('form.correctionReason')}
      hint={t('form.correctionReasonHint')}
      multiline
    />
  );
}
