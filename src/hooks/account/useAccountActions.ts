import { useCurrentUser } from '../../context/AccountContext';
import { useSession } from '../../context/SessionContext';
import { buildProfileUpdate } from '../../services/account';
import { changePassword } from '../../services/auth';
import { saveRecordEdit } from '../../sync/recordEdits';
import type { PasswordChangeRequest, ProfileUpdate } from '../../types/api';
import { pickChangedFields } from '../../utils/records';

interface AccountActions {
  updateProfile: (fields: ProfileUpdate) => Promise<void>;
  /** Not queued, because a password is never stored on the phone. */
  changePassword: (passwords: PasswordChangeRequest) => Promise<void>;
}

export function useAccountActions(): AccountActions {
  const { api, queue } = useSession();
  const user = useCurrentUser();
  return {
    updateProfile: (fields) =>
      saveRecordEdit(queue, buildProfileUpdate(user, pickChangedFields(user, fields))),
    changePassword: (passwords) => changePassword(api, passwords),
  };
}
