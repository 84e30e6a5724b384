import { onlineManager } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import {
  buildUserCreation,
  buildUserUpdate,
  createUser,
  renewInvitation,
} from '../../services/users';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { InvitedUserRead, UserCreate, UserRead, UserUpdate } from '../../types/api';
import { pickChangedFields } from '../../utils/records';

export type Invitation = Pick<UserRead, 'name' | 'email' | 'language'> & { token: string };

interface UserActions {
  /** Resolves to null when the token is only mailed: for a queued or a repeated request. */
  inviteUser: (id: string, fields: UserCreate) => Promise<Invitation | null>;
  resendInvitation: (user: UserRead) => Promise<Invitation | null>;
  updateUser: (user: UserRead, fields: UserUpdate) => Promise<void>;
}

function readInvitation({
  name,
  email,
  language,
  invitationToken,
}: InvitedUserRead): Invitation | null {
  return invitationToken ? { name, email, language, token: invitationToken } : null;
}

export function useUserActions(): UserActions {
  const { api, queue, queryClient } = useSession();
  return {
    async inviteUser(id, fields) {
      if (!onlineManager.isOnline()) {
        await queue.enqueueWrite(buildUserCreation(id, fields));
        return null;
      }
      const user = await createUser(api, id, fields);
      void queryClient.invalidateQueries();
      return readInvitation(user);
    },
    resendInvitation: (user) => renewInvitation(api, user.id).then(readInvitation),
    updateUser: (user, fields) =>
      saveRecordEdit(queue, buildUserUpdate(user, pickChangedFields(user, fields))),
  };
}
