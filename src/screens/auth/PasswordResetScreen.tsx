import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/CredentialFields';
import { Button } from '../../components/common/Button';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthForm } from '../../hooks/auth/useAuthForm';
import type { AuthScreenProps } from '../../navigation/AuthNavigator';
import { passwordResetSchema } from '../../utils/users/credentials';

export function PasswordResetScreen({ navigation, route }: AuthScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const { requestPasswordReset } = useAuthActions();
  const form = useAuthForm({
    initialValues: { email: route.params.email },
    schema: passwordResetSchema,
    async onSubmit({ email }) {
      await requestPasswordReset(email);
      navigation.navigate('SetPassword', { source: 'reset', email: email.trim() });
    },
  });

  return (
    <AuthLayout
      form={form}
      title={t('auth.resetTitle')}
      message={t('auth.resetMessage')}
      submitLabel={t('auth.sendCode')}
      links={
        <Button
          label={t('auth.haveCode')}
          variant="text"
          onPress={() => navigation.navigate('SetPassword', { source: 'reset' })}
        />
      }
    >
      <EmailField
        name="email"
        hint={t('auth.noMailboxHint')}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </AuthLayout>
  );
}
