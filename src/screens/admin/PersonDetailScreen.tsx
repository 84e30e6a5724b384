import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { SectionHeader } from '../../components/common/SectionHeader';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { ActivationButton } from '../../components/users/ActivationButton';
import { CertificateCard } from '../../components/users/CertificateCard';
import { OneTimeTokenCard } from '../../components/users/OneTimeTokenCard';
import { UserSummaryCard } from '../../components/users/UserSummaryCard';
import { WorkingWeekCard } from '../../components/users/WorkingWeekCard';
import { useCurrentUser, useIsAdmin } from '../../context/AccountContext';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import { useUsers } from '../../hooks/users/useUsers';
import type { StackScreenProps } from '../../navigation/routes';

export function PersonDetailScreen({ navigation, route }: StackScreenProps<'PersonDetail'>) {
  const { userId } = route.params;
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const isAdmin = useIsAdmin();
  const query = useUsers();
  const unsentWrite = useUnsentWrite(userId);
  const user = query.data.find(({ id }) => id === userId);
  if (!user) return <MissingRecordScreen title={t('people.person')} query={query} />;

  // An unsent write may create the user, or change the address that the mail would go to.
  const canIssueToken = isAdmin && user.active && userId !== currentUser.id && !unsentWrite;
  return (
    <ScrollScreen
      title={user.name}
      query={query}
      actions={
        isAdmin && (
          <>
            {userId !== currentUser.id && <ActivationButton user={user} />}
            <Button
              label={t('common.edit')}
              icon="pencil-outline"
              flex={1}
              onPress={() => navigation.navigate('PersonForm', { userId })}
            />
          </>
        )
      }
    >
      <RejectionBanner recordId={userId} />
      <UserSummaryCard user={user} />
      {canIssueToken && user.invitationPending && <OneTimeTokenCard user={user} />}
      <SectionHeader title={t('people.schedule')} />
      <WorkingWeekCard user={user} />
      <SectionHeader title={t('people.certificate.title')} />
      <CertificateCard user={user} />
      {canIssueToken && !user.invitationPending && (
        <>
          <SectionHeader title={t('auth.password')} />
          <OneTimeTokenCard user={user} />
        </>
      )}
    </ScrollScreen>
  );
}
