import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Chip, ChipScroller } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { SearchInput } from '../../components/common/SearchInput';
import { ListScreen } from '../../components/layout/ListScreen';
import { UserRow } from '../../components/users/UserRow';
import { useCurrentUser } from '../../context/AccountContext';
import { useUsers } from '../../hooks/users/useUsers';
import type { StackScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/lists';
import { filterUsers, type UserFilter } from '../../utils/users';

const FILTERS: UserFilter[] = ['team', 'invited', 'deactivated'];

/** Managers can read it. Only administrators get its actions. */
export function PeopleScreen({ navigation }: StackScreenProps<'People'>) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const query = useUsers();
  const [selectedFilter, setSelectedFilter] = useState<UserFilter>('team');
  const [searchText, setSearchText] = useState('');
  const countUsers = (filter: UserFilter): number => filterUsers(query.data, filter).length;
  const importAction = {
    label: t('people.import'),
    onPress: () => navigation.navigate('SpreadsheetImport', { resource: 'users' }),
  };

  return (
    <ListScreen
      title={t('people.title')}
      subtitle={
        query.status === 'ready' ? t('people.count', { count: countUsers('team') }) : undefined
      }
      headerAction={
        isAdmin && <IconButton icon="table-arrow-up" variant="tinted" {...importAction} />
      }
      actions={
        isAdmin && (
          <Button
            label={t('people.invite')}
            icon="account-plus-outline"
            flex={1}
            onPress={() => navigation.navigate('PersonForm')}
          />
        )
      }
      query={query}
      items={filterUsers(query.data, selectedFilter, searchText)}
      getSectionTitle={(user) => t(`people.sections.${user.role}`)}
      renderRow={(user) => (
        <UserRow
          user={user}
          onPress={() => navigation.navigate('PersonDetail', { userId: user.id })}
        />
      )}
      controls={
        <>
          {query.data.length === 1 && (
            <Banner
              tone="success"
              icon="account-group-outline"
              title={t('people.firstInviteTitle')}
              message={t('people.firstInviteMessage')}
              action={importAction}
            />
          )}
          {query.data.length > 1 && (
            <>
              <SearchInput
                value={searchText}
                placeholder={t('people.search')}
                onChange={setSearchText}
              />
              <ChipScroller>
                {FILTERS.map((filter) => (
                  <Chip
                    key={filter}
                    role="radio"
                    label={joinDetails(t(`people.filters.${filter}`), String(countUsers(filter)))}
                    isSelected={filter === selectedFilter}
                    onPress={() => setSelectedFilter(filter)}
                  />
                ))}
              </ChipScroller>
            </>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="account-search-outline"
          tone="neutral"
          title={t(searchText ? 'states.noMatches' : `people.empty.${selectedFilter}`)}
        />
      }
    />
  );
}
