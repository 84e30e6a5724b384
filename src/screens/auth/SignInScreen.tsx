import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance } from 'react-native';

import { AuthLayout } from '../../components/auth/AuthLayout';
import { EmailField } from '../../components/auth/CredentialFields';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Touchable } from '../../components/common/Touchable';
import { PasswordField } from '../../components/forms/TextField';
import { useAuthentication } from '../../context/SessionContext';
import { useAuthActions } from '../../hooks/auth/useAuthActions';
import { useAuthForm } from '../../hooks/auth/useAuthForm';
import { useStoredWriteCount } from '../../hooks/auth/useStoredWriteCount';
import type { AuthScreenProps } from '../../navigation/AuthNavigator';
import { spacing, touchTargets } from '../../theme/metrics';
import { signInSchema } from '../../utils/users/credentials';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { signIn } = useAuthActions();
  const { sessionEndError } = useAuthentication();
  const unsentCount = useStoredWriteCount();
  const passwordRef = useRef<TextInputInstance>(null);
  const form = useAuthForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    initialError: sessionEndError,
    onSubmit: signIn,
  });

  return (
    <AuthLayout
      form={form}
      title={t('auth.signIn')}
      submitLabel={t('auth.signIn')}
      links={
        <>
          <Button
            label={t('auth.forgotPassword')}
            variant="text"
            style={styles.resetLink}
            onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
          />
          <Touchable
            aria-label={t('auth.enterInvitation')}
            style={styles.invitationLink}
            onPress={() => navigation.navigate('SetPassword', { source: 'invitation' })}
          >
            <AppText variant="secondary" isCentered>
              {t('auth.newHere')}{' '}
              <AppText variant="label" color="primary">
                {t('auth.enterInvitation')}
              </AppText>
            </AppText>
          </Touchable>
        </>
      }
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-clock-outline"
          title={t('auth.unsentTitle', { count: unsentCount })}
          message={t('auth.unsentMessage', { count: unsentCount })}
        />
      )}
      <EmailField
        name="email"
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { marginTop: spacing.tight },
  invitationLink: { minHeight: touchTargets.minimum, paddingTop: spacing.tight },
});
