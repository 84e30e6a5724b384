import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../components/auth/CredentialFields';
import { NoteBox } from '../../components/common/NoteBox';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { SegmentField } from '../../components/forms/ChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import {
  buildLanguageOptions,
  CertificateSection,
  NameField,
  RoleField,
  WorkingWeekSection,
} from '../../components/users/UserFormFields';
import { useCurrentUser } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useInitialValue } from '../../hooks/common/useInitialValue';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useForm } from '../../hooks/forms/useForm';
import { useUserActions, type OneTimeToken } from '../../hooks/users/useUserActions';
import { useUsers } from '../../hooks/users/useUsers';
import type { StackScreenProps } from '../../navigation/routes';
import type { UserRead } from '../../types/api';
import { buildUserValues, parseUserValues, userSchema } from '../../utils/users/userForm';
import { DEFAULT_USER_FIELDS } from '../../utils/users/users';

interface PersonFormProps {
  /** Without a user, the form invites one. */
  user: UserRead | undefined;
  onSaved: (invitation: OneTimeToken | null) => void;
}

function PersonForm({ user, onSaved }: PersonFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const currentUser = useCurrentUser();
  const { inviteUser, updateUser } = useUserActions();
  // One id per form, so that a retry after a lost response invites nobody twice.
  const [newUserId] = useState(randomUUID);
  const originalUser = useInitialValue(user);
  const [invitation, setInvitation] = useState<OneTimeToken | null>(null);
  const form = useForm({
    initialValues: buildUserValues(
      user ?? { ...DEFAULT_USER_FIELDS, name: '', email: '', language: currentUser.language },
    ),
    schema: userSchema,
    draftName: user ? undefined : 'person',
    fieldNamesByErrorCode: { email_taken: 'email' },
    async onSubmit(values) {
      if (originalUser) {
        await updateUser(originalUser, parseUserValues(values));
        return showToast({ message: t('common.saved') });
      }
      const newInvitation = await inviteUser(newUserId, parseUserValues(values));
      if (newInvitation) return setInvitation(newInvitation);
      showToast({ message: t(isOnline ? 'people.invitationSent' : 'people.invitationQueued') });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(user ? 'people.editTitle' : 'people.invite')}
      subtitle={user?.name}
      submitLabel={user ? undefined : t('people.sendInvitation')}
      onSaved={() => onSaved(invitation)}
    >
      <RejectionBanner recordId={user?.id} />
      <FormSection title={t('people.details')}>
        <NameField />
        <EmailField
          name="email"
          hint={user ? undefined : t('people.emailHint')}
          autoComplete="off"
        />
        {user?.id === currentUser.id ? <NoteBox text={t('people.ownRoleHint')} /> : <RoleField />}
        <SegmentField
          name="language"
          label={t('account.language')}
          options={buildLanguageOptions()}
        />
      </FormSection>
      <WorkingWeekSection />
      <CertificateSection />
    </FormScreen>
  );
}

export function PersonFormScreen({ navigation, route }: StackScreenProps<'PersonForm'>) {
  const { t } = useTranslation();
  const query = useUsers();
  const user = query.data.find(({ id }) => id === route.params?.userId);
  if (route.params && !user)
    return <MissingRecordScreen title={t('people.person')} query={query} />;
  return (
    <PersonForm
      user={user}
      onSaved={(invitation) =>
        invitation ? navigation.replace('OneTimeToken', invitation) : navigation.goBack()
      }
    />
  );
}
