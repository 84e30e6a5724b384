import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useFormField } from '../../hooks/forms/useFormField';
import { IconButton } from '../common/IconButton';
import { Input, type InputProps } from '../common/Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

// The decimal keypad has no minus key.
export const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export const NUMBER_INPUT_PROPS = {
  keyboardType: 'decimal-pad',
  selectTextOnFocus: true,
  maxLength: 16,
} satisfies InputProps;

type TextFieldProps = FieldProps & Omit<InputProps, 'value' | 'onBlur' | 'isInvalid'>;

export function TextField({
  name,
  label,
  hint,
  isOptional,
  onChangeText,
  ...inputProps
}: TextFieldProps) {
  const { value, error, setValue, markTouched } = useFormField<string>(name);
  return (
    <FieldFrame label={label} hint={hint} isOptional={isOptional} error={error}>
      <Input
        aria-label={label}
        {...inputProps}
        value={value}
        isInvalid={Boolean(error)}
        onChangeText={(text) => {
          setValue(text);
          onChangeText?.(text);
        }}
        onBlur={markTouched}
      />
    </FieldFrame>
  );
}

/** Holds the text as typed. Validate it with buildDecimalSchema and read it with parseDecimal. */
export function NumberField({ isSigned, ...fieldProps }: TextFieldProps & { isSigned?: boolean }) {
  return (
    <TextField
      {...NUMBER_INPUT_PROPS}
      {...(isSigned && { keyboardType: SIGNED_KEYBOARD })}
      {...fieldProps}
    />
  );
}

export function PasswordField(fieldProps: TextFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'form.hidePassword' : 'form.showPassword')}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
