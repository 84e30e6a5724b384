import { onlineManager } from '@tanstack/react-query';

import { useSession } from '../../context/SessionContext';
import {
  buildUserCreation,
  buildUserUpdate,
  createResetToken,
  createUser,
  renewInvitation,
} from '../../services/users';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { UserCreate, UserRead, UserUpdate } from '../../types/api';
import { pickChangedFields } from '../../utils/records';

/** A token that lets its user set a password, for an administrator to hand over. */
export interface OneTimeToken extends Pick<UserRead, 'name' | 'email' | 'language'> {
  purpose: 'invitation' | 'passwordReset';
  token: string;
}

interface UserActions {
  /** Resolves to null when the token is only mailed: for a queued or a repeated request. */
  inviteUser: (id: string, fields: UserCreate) => Promise<OneTimeToken | null>;
  /** Replaces the user's earlier tokens. */
  issueToken: (user: UserRead, purpose: OneTimeToken['purpose']) => Promise<OneTimeToken | null>;
  updateUser: (user: UserRead, fields: UserUpdate) => Promise<void>;
}

function buildOneTimeToken(
  { name, email, language }: UserRead,
  purpose: OneTimeToken['purpose'],
  token: string | null,
): OneTimeToken | null {
  return token ? { name, email, language, purpose, token } : null;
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
      return buildOneTimeToken(user, 'invitation', user.invitationToken);
    },
    async issueToken(user, purpose) {
      const token =
        purpose === 'invitation'
          ? (await renewInvitation(api, user.id)).invitationToken
          : await createResetToken(api, user.id);
      return buildOneTimeToken(user, purpose, token);
    },
    updateUser: (user, fields) =>
      saveRecordEdit(queue, buildUserUpdate(user, pickChangedFields(user, fields))),
  };
}
