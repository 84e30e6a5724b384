import { useField } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Set once the user has left the field or tried to save. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<Value>(name);
  return {
    value,
    error: touched && typeof error === 'string' ? error : undefined,
    setValue: (nextValue) => void setValue(nextValue),
    markTouched: () => void setTouched(true, false),
  };
}
