import { createContext, useLayoutEffect, useMemo, type PropsWithChildren } from 'react';

import { useSyncedQuery } from '../hooks/sync/useSyncedQuery';
import { i18n } from '../i18n';
import { fetchCourse, fetchCurrentUser } from '../services/account';
import type { Account } from '../sync/storedSession';
import type { QueuedWrite } from '../sync/writes';
import type { CourseRead, UserRead } from '../types/api';
import { getMediaPath } from '../utils/media';
import { useSession } from './SessionContext';
import { useRequiredContext } from './useRequiredContext';

export const CURRENT_USER_KEY = ['me'];
export const COURSE_KEY = ['course'];

const AccountContext = createContext<Account | null>(null);

function applyProfileWrite(user: UserRead, write: QueuedWrite): UserRead {
  return write.route === 'PATCH /me' ? { ...user, ...write.body } : user;
}

function applyCourseWrite(course: CourseRead, write: QueuedWrite): CourseRead {
  if (write.route !== 'PATCH /course') return course;
  const { logoKey, ...changes } = write.body;
  const logoUrl = logoKey === undefined ? course.logoUrl : logoKey && getMediaPath(logoKey);
  return { ...course, ...changes, logoUrl };
}

/** Provides the signed-in user and their course, which are available offline from sign-in on. */
export function AccountProvider({ children }: PropsWithChildren) {
  const { api, account: initialAccount } = useSession();
  const { data: user } = useSyncedQuery({
    queryKey: CURRENT_USER_KEY,
    queryFn: () => fetchCurrentUser(api),
    fallbackData: initialAccount.user,
    applyWrite: applyProfileWrite,
  });
  const { data: course } = useSyncedQuery({
    queryKey: COURSE_KEY,
    queryFn: () => fetchCourse(api),
    fallbackData: initialAccount.course,
    applyWrite: applyCourseWrite,
  });
  const account = useMemo(() => ({ user, course }), [user, course]);

  useLayoutEffect(() => {
    if (i18n.language !== user.language) void i18n.changeLanguage(user.language);
  }, [user.language]);

  return <AccountContext value={account}>{children}</AccountContext>;
}

export function useCurrentUser(): UserRead {
  return useRequiredContext(AccountContext, 'AccountContext').user;
}

export function useCourse(): CourseRead {
  return useRequiredContext(AccountContext, 'AccountContext').course;
}

/** An administrator has every right of a manager. */
export function useIsManager(): boolean {
  return useCurrentUser().role !== 'crew';
}

export function useIsAdmin(): boolean {
  return useCurrentUser().role === 'admin';
}
