import { useAdapters } from '../../context/AdaptersContext';
import { useAuthentication } from '../../context/SessionContext';
import { ApiClient } from '../../services/apiClient';
import { createSession, requestPasswordReset, setPassword } from '../../services/auth';
import type { LoginRequest, PasswordSetRequest } from '../../types/api';
import { normalizeToken } from '../../utils/users/credentials';

interface AuthActions {
  signIn: (credentials: LoginRequest) => Promise<void>;
  requestPasswordReset: (email: string) => Promise<void>;
  /** Accepts an invitation or completes a reset, and then signs in. */
  setPassword: (fields: PasswordSetRequest) => Promise<{ isSignedIn: boolean }>;
}

export function useAuthActions(): AuthActions {
  const api = new ApiClient(useAdapters().apiConnection);
  const { startSession } = useAuthentication();
  return {
    signIn: ({ email, password }) =>
      createSession(api, { email: email.trim(), password }).then(startSession),
    requestPasswordReset: (email) => requestPasswordReset(api, email.trim()),
    async setPassword({ oneTimeToken, password }) {
      const login = await setPassword(api, {
        oneTimeToken: normalizeToken(oneTimeToken),
        password,
      });
      // oneTimeToken is consumed, so a failure from here on must not prompt a retry with it.
      return startSession(login).then(
        () => ({ isSignedIn: true }),
        () => ({ isSignedIn: false }),
      );
    },
  };
}
