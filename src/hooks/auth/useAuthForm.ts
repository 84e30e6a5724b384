import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { Schema } from 'yup';

import { describeError } from '../../i18n/errorMessages';

interface AuthFormOptions<Values> {
  initialValues: Values;
  schema: Schema;
  /** Shown until the form is first submitted. */
  initialError?: unknown;
  onSubmit: (values: Values) => Promise<void>;
}

export interface AuthForm<Values> extends FormikProps<Values> {
  errorMessage: string | null;
}

/** Unlike useForm, this stores no draft, and keeps a failure on screen until the next attempt. */
export function useAuthForm<Values extends FormikValues>({
  initialValues,
  schema,
  initialError,
  onSubmit,
}: AuthFormOptions<Values>): AuthForm<Values> {
  const [error, setError] = useState(initialError);
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    async onSubmit(values) {
      Keyboard.dismiss();
      setError(null);
      try {
        await onSubmit(values);
      } catch (submitError) {
        setError(submitError);
        AccessibilityInfo.announceForAccessibility(describeError(submitError));
      }
    },
  });
  return { ...formik, errorMessage: error ? describeError(error) : null };
}
