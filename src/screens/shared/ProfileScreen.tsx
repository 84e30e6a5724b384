import { useTranslation } from 'react-i18next';

import { NoteBox } from '../../components/common/NoteBox';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { SectionHeader } from '../../components/common/SectionHeader';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { CertificateSection, NameField } from '../../components/users/UserFormFields';
import { WorkingWeekCard } from '../../components/users/WorkingWeekCard';
import { useCurrentUser } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useAccountActions } from '../../hooks/account/useAccountActions';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useForm } from '../../hooks/forms/useForm';
import { pickChangedFields } from '../../utils/records';
import { buildProfileValues, parseProfileValues, profileSchema } from '../../utils/users/userForm';

export function ProfileScreen() {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useCurrentUser();
  const { updateProfile } = useAccountActions();
  const originalUser = useInitialValue(user);
  const form = useForm({
    initialValues: buildProfileValues(originalUser),
    schema: profileSchema,
    async onSubmit(values) {
      await updateProfile(pickChangedFields(originalUser, parseProfileValues(values)));
      showToast({ message: t('common.saved') });
    },
  });

  return (
    <FormScreen form={form} title={t('account.profile')} subtitle={user.email}>
      <RejectionBanner recordId={user.id} />
      <FormSection title={t('people.details')}>
        <NameField />
        <NoteBox text={t('account.profileHint')} />
      </FormSection>
      <CertificateSection />
      <SectionHeader title={t('people.schedule')} />
      <WorkingWeekCard user={user} />
    </FormScreen>
  );
}
