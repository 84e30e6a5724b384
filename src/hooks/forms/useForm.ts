import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { useEffect, useState } from 'react';
import type { Lazy, Schema } from 'yup';

import { useErrorToast } from '../common/useErrorToast';
import { useFormDraft, type FormDraft } from './useFormDraft';

interface FormOptions<Values> {
  /** JSON values only. A number is held as the text that was typed. */
  initialValues: Values;
  schema?: Schema | Lazy<unknown>;
  /** With a draftName, the input survives the app being killed. */
  draftName?: string;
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
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const showError = useErrorToast();
  const [isSaved, setIsSaved] = useState(false);
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    validateOnChange: false,
    onSubmit: (validValues) => onSubmit(validValues).then(() => setIsSaved(true), showError),
  });

  // Formik's own validateOnChange sees stale values when one event sets several fields.
  const { values, validateForm } = formik;
  useEffect(() => void validateForm(values), [values, validateForm]);

  const draft = useFormDraft(draftName, formik, isSaved);
  return { ...formik, ...draft, isSaved };
}
