import { useTranslation } from 'react-i18next';

import { NewPasswordField } from '../../components/auth/CredentialFields';
import { Banner } from '../../components/common/Banner';
import { Card } from '../../components/common/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { PasswordField } from '../../components/forms/TextField';
import { useCurrentUser } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useForm } from '../../hooks/forms/useForm';
import { passwordChangeSchema } from '../../utils/users/credentials';

export function PasswordChangeScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { email } = useCurrentUser();
  const { changePassword } = useAccountActions();
  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    fieldNamesByErrorCode: { incorrect_password: 'currentPassword' },
    async onSubmit(passwords) {
      await changePassword(passwords);
      showToast({ message: t('account.passwordChanged') });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('account.changePassword')}
      subtitle={email}
      isSubmitDisabled={!isOnline}
    >
      {!isOnline && <Banner tone="neutral" icon="cloud-off-outline" title={t('errors.offline')} />}
      <Card>
        <PasswordField
          name="currentPassword"
          label={t('account.currentPassword')}
          autoComplete="current-password"
        />
        <NewPasswordField name="newPassword" />
      </Card>
      <Banner
        tone="info"
        icon="cellphone-lock"
        title={t('account.passwordNoticeTitle')}
        message={t('account.passwordNoticeMessage')}
      />
    </FormScreen>
  );
}
