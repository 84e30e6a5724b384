import type { FormikProps } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';

import { logError } from '../../utils/logError';
import { readStoredValue, useUserStorageKey, writeStoredValue } from '../common/useStoredState';

export interface FormDraft {
  isDraftRestored: boolean;
  /** Deletes the stored draft and resets the form. */
  discardDraft: () => void;
}

/** Stores a form's values while they are unsaved, and restores them when the form next opens. */
export function useFormDraft<Values>(
  draftName: string | undefined,
  formik: FormikProps<Values>,
  isSaved: boolean,
): FormDraft {
  const key = useUserStorageKey(draftName && `draft:${draftName}`);
  const [status, setStatus] = useState<'loading' | 'restored' | 'absent'>('loading');

  const restoreDraft = useEffectEvent((draft: Values | null) => {
    // A draft from an earlier release may lack fields that the form has now.
    if (draft) void formik.setValues({ ...formik.initialValues, ...draft });
    setStatus(draft ? 'restored' : 'absent');
  });
  useEffect(() => {
    if (key) readStoredValue<Values>(key).then((draft) => restoreDraft(draft), logError);
  }, [key]);

  const unsavedValues = formik.dirty && !isSaved ? formik.values : null;
  useEffect(() => {
    if (key && status !== 'loading') writeStoredValue(key, unsavedValues);
  }, [key, status, unsavedValues]);

  return {
    isDraftRestored: status === 'restored',
    discardDraft() {
      if (key) writeStoredValue(key, null);
      setStatus('absent');
      formik.resetForm();
    },
  };
}
