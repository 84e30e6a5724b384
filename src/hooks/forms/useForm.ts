import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { useEffect, useState } from 'react';
import type { Lazy, Schema } from 'yup';

import { describeError } from '../../i18n/errorMessages';
import { ApiError } from '../../utils/apiError';
import { useErrorToast } from '../common/useErrorToast';
import { useFormDraft, type FormDraft } from './useFormDraft';

interface FormOptions<Values> {
  /** JSON values only. A number is held as the text that was typed. */
  initialValues: Values;
  schema?: Schema | Lazy<unknown>;
  /** With a draftName, the input survives the app being killed. */
  draftName?: string;
  /** The field beside which an API error with that code is also shown. */
  fieldNamesByErrorCode?: Record<string, keyof Values & string>;
  /** An error thrown here is shown to the user, and the input stays. */
  onSubmit: (values: Values) => Promise<void>;
}

export interface Form<Values> extends FormikProps<Values>, FormDraft {
  isSaved: boolean;
}

export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  draftName,
  fieldNamesByErrorCode,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const showError = useErrorToast();
  const [isSaved, setIsSaved] = useState(false);
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnChange: false,
    async onSubmit(validValues, { setFieldError }) {
      try {
        await onSubmit(validValues);
        setIsSaved(true);
      } catch (error) {
        showError(error);
        const fieldName = error instanceof ApiError && fieldNamesByErrorCode?.[error.code];
        if (fieldName) setFieldError(fieldName, describeError(error));
      }
    },
  });

  // Formik's own validateOnChange sees stale values when one event sets several fields.
  const { values, validateForm } = formik;
  useEffect(() => void validateForm(values), [values, validateForm]);

  const draft = useFormDraft(draftName, formik, isSaved);
  return { ...formik, ...draft, isSaved };
}
