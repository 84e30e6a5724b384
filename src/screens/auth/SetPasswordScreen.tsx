import { useTranslation } from 'react-i18next';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { NewPasswordField } from '../../components/auth/CredentialFields';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/forms/TextField';
import { useToast } from '../../context/ToastContext';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthForm } from '../../hooks/auth/useAuthForm';
import type { AuthScreenProps } from '../../navigation/AuthNavigator';
import { formatToken, passwordSetSchema } from '../../utils/users/credentials';

const TOKEN_PLACEHOLDER = 'XXXX-XXXX-XXXX';
const MESSAGE_KEYS = {
  invitation: 'auth.invitationMessage',
  reset: 'auth.codeMessage',
  link: 'auth.linkMessage',
} as const;

/** Accepts an invitation or completes a password reset. */
export function SetPasswordScreen({ navigation, route }: AuthScreenProps<'SetPassword'>) {
  const { source, token = '', email = '' } = route.params;
  const { t } = useTranslation();
  const showToast = useToast();
  const { setPassword } = useAuthActions();
  const form = useAuthForm({
    initialValues: { oneTimeToken: formatToken(token), password: '' },
    schema: passwordSetSchema,
    async onSubmit(values) {
      const { isSignedIn } = await setPassword(values);
      if (isSignedIn) return;
      showToast({ tone: 'info', message: t('auth.passwordSaved') });
      navigation.popTo('SignIn');
    },
  });

  return (
    <AuthLayout
      form={form}
      title={t(source === 'invitation' ? 'auth.invitationTitle' : 'auth.chooseTitle')}
      message={email ? t('auth.codeSentMessage', { email }) : t(MESSAGE_KEYS[source])}
      submitLabel={t('auth.savePassword')}
      links={
        <Button
          label={t('auth.requestNewCode')}
          variant="text"
          onPress={() => navigation.popTo('PasswordReset', { email })}
        />
      }
    >
      <TextField
        name="oneTimeToken"
        label={t('auth.code')}
        placeholder={TOKEN_PLACEHOLDER}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
      />
      <NewPasswordField name="password" onSubmitEditing={form.submitForm} />
    </AuthLayout>
  );
}
