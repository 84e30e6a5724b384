import { useIsManager } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchUsers } from '../../services/users';
import type { QueuedWrite } from '../../sync/writes';
import type { UserCreate, UserRead } from '../../types/api';
import { insertRecord, updateRecord } from '../../utils/records';
import { DEFAULT_USER_FIELDS } from '../../utils/users/users';
import {
  NO_ITEMS,
  useSyncedQuery,
  type QueryDefinition,
  type SyncedQuery,
} from '../sync/useSyncedQuery';

function buildUnsyncedUser(id: string, fields: UserCreate): UserRead {
  return {
    ...DEFAULT_USER_FIELDS,
    ...fields,
    id,
    courseId: '',
    active: true,
    invitationPending: true,
  };
}

function applyUserWrite(users: UserRead[], write: QueuedWrite): UserRead[] {
  switch (write.route) {
    case 'POST /users':
      return insertRecord(users, buildUnsyncedUser(write.recordId, write.body));
    case 'PATCH /users/{id}':
    case 'PATCH /me':
      return updateRecord(users, write.recordId, write.body);
    default:
      return users;
  }
}

export function buildUsersQuery(api: ApiClient): QueryDefinition<UserRead[]> {
  return { queryKey: ['users'], queryFn: () => fetchUsers(api) };
}

/**
 * Returns every user of the course, deactivated ones included.
 * Only managers may list users, so crew get an empty list whose status is 'ready'.
 */
export function useUsers(): SyncedQuery<UserRead[]> {
  const api = useApi();
  const isManager = useIsManager();
  const query = useSyncedQuery({
    ...buildUsersQuery(api),
    enabled: isManager,
    fallbackData: NO_ITEMS,
    applyWrite: applyUserWrite,
  });
  return isManager ? query : { ...query, status: 'ready', data: NO_ITEMS };
}
