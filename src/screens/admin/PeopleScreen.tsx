import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { CountChips } from '../../components/common/CountChips';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchInput } from '../../components/common/SearchInput';
import { ListScreen } from '../../components/layout/ListScreen';
import { AddOrImportButtons } from '../../components/spreadsheets/AddOrImportButtons';
import { UserRow } from '../../components/users/UserRow';
import { useIsAdmin } from '../../context/AccountContext';
import { useUsers } from '../../hooks/users/useUsers';
import type { StackScreenProps } from '../../navigation/routes';
import { filterUsers, getUserStatus, type UserStatus } from '../../utils/users/users';

const STATUSES: UserStatus[] = ['active', 'invited', 'deactivated'];

/** Managers can read it. Only administrators get its actions. */
export function PeopleScreen({ navigation }: StackScreenProps<'People'>) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const query = useUsers();
  const [selectedStatus, setSelectedStatus] = useState<UserStatus | null>(null);
  const [searchText, setSearchText] = useState('');

  const users = query.data;
  const teamSize = users.filter(({ active }) => active).length;
  const statusOptions = STATUSES.map((status) => ({
    value: status,
    label: t(`people.filters.${status}`),
    count: users.filter((user) => getUserStatus(user) === status).length,
  }));
  const inviteAction = {
    label: t('people.invite'),
    onPress: () => navigation.navigate('PersonForm'),
  };

  return (
    <ListScreen
      title={t('people.title')}
      subtitle={query.status === 'ready' ? t('people.count', { count: teamSize }) : undefined}
      actions={isAdmin && <AddOrImportButtons resource="users" addAction={inviteAction} />}
      query={query}
      items={filterUsers(users, selectedStatus, searchText)}
      getSectionTitle={({ active, role }) =>
        t(active ? `people.sections.${role}` : 'people.filters.deactivated')
      }
      renderRow={(user) => (
        <UserRow
          user={user}
          onPress={() => navigation.navigate('PersonDetail', { userId: user.id })}
        />
      )}
      controls={
        <>
          {users.length === 1 && (
            <Banner
              tone="success"
              icon="account-group-outline"
              title={t('people.firstInviteTitle')}
              message={t('people.firstInviteMessage')}
            />
          )}
          {users.length > 1 && (
            <>
              <SearchInput
                value={searchText}
                placeholder={t('people.search')}
                onChange={setSearchText}
              />
              <CountChips
                options={statusOptions}
                value={selectedStatus}
                onChange={setSelectedStatus}
              />
            </>
          )}
        </>
      }
      emptyState={<EmptyState icon="magnify" tone="neutral" title={t('states.noMatches')} />}
    />
  );
}
