import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';

import { fetchCourse, revokeSession } from '../services/account';
import { ApiClient } from '../services/apiClient';
import { openSession, type Session } from '../sync/session';
import { loadSession, saveSession, type StoredSession } from '../sync/storedSession';
import type { LoginResponse } from '../types/api';
import type { ApiError } from '../utils/apiError';
import { logError } from '../utils/logError';
import { useAdapters } from './AdaptersContext';
import { useRequiredContext } from './useRequiredContext';

interface SessionState {
  session: Session | null;
  /** Why the server ended the last session, if it did. */
  sessionEndError: ApiError | null;
}

interface Authentication extends SessionState {
  startSession: (login: LoginResponse) => Promise<void>;
  signOut: () => Promise<void>;
}

const SIGNED_OUT: SessionState = { session: null, sessionEndError: null };

const SessionContext = createContext<Authentication | null>(null);

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren) {
  const adapters = useAdapters();
  const [state, setState] = useState<SessionState | null>(null);
  const openSessionRef = useRef<Session | null>(null);

  const endSession = useCallback(async (session: Session, sessionEndError: ApiError | null) => {
    // A late response to an earlier session must not end the current one.
    if (openSessionRef.current !== session) return;
    openSessionRef.current = null;
    session.closeSession();
    setState({ session: null, sessionEndError });
    await session.deleteSessionData().catch(logError);
  }, []);

  const activateSession = useCallback(
    async (storedSession: StoredSession) => {
      openSessionRef.current?.closeSession();
      openSessionRef.current = await openSession(adapters, storedSession, endSession);
      setState({ session: openSessionRef.current, sessionEndError: null });
    },
    [adapters, endSession],
  );

  useEffect(() => {
    loadSession(adapters.secureStorage)
      .then((storedSession) =>
        storedSession ? activateSession(storedSession) : setState(SIGNED_OUT),
      )
      .catch((error: unknown) => {
        logError(error);
        setState(SIGNED_OUT);
      });
    return () => openSessionRef.current?.closeSession();
  }, [adapters, activateSession]);

  const authentication = useMemo(
    (): Authentication | null =>
      state && {
        ...state,
        async startSession({ sessionToken, user }) {
          const api = new ApiClient(adapters.apiConnection, { sessionToken });
          const storedSession = { sessionToken, account: { user, course: await fetchCourse(api) } };
          await saveSession(adapters.secureStorage, storedSession);
          await activateSession(storedSession);
        },
        async signOut() {
          if (!state.session) return;
          // Signing out works offline too: the token is deleted here and expires on the server.
          revokeSession(state.session.api).catch(logError);
          await endSession(state.session, null);
        },
      },
    [state, adapters, activateSession, endSession],
  );

  return state && <SessionContext value={authentication}>{children}</SessionContext>;
}

export function useAuthentication(): Authentication {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSession(): Session {
  const { session } = useAuthentication();
  if (!session) throw new Error('useSession was called while no user is signed in');
  return session;
}

export function useApi(): ApiClient {
  return useSession().api;
}
