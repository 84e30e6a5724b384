import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../utils/users/credentials';
import { PasswordField, TextField } from '../forms/TextField';

type CredentialFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function EmailField(fieldProps: CredentialFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function NewPasswordField(fieldProps: CredentialFieldProps) {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
