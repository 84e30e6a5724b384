import type { Language, Role, UserRead } from '../types/api';
import { countDaysBetween, getMinuteOfDay } from './dates';
import { matchesSearch, sortByName } from './search';

/** The Dashboard warns of an expiry from the same day. */
const CERTIFICATE_WARNING_DAYS = 60;

/** In ascending order of rights. */
export const ROLES: Role[] = ['crew', 'manager', 'admin'];
export const LANGUAGES: Language[] = ['en', 'es'];

/** The server's defaults for a new user. */
export const DEFAULT_USER_FIELDS = {
  role: 'crew',
  language: 'en',
  sprayCertNo: null,
  sprayCertExpiry: null,
  workingDays: [1, 2, 3, 4, 5],
  shiftStart: '06:00',
  shiftEnd: '14:00',
} satisfies Partial<UserRead>;

export type UserStatus = 'active' | 'invited' | 'deactivated';
export type CertificateStatus = 'missing' | 'valid' | 'expiring' | 'expired';
/** 'team' is everyone who is not deactivated. */
export type UserFilter = 'team' | 'invited' | 'deactivated';

export function getUserStatus({ active, invitationPending }: UserRead): UserStatus {
  if (!active) return 'deactivated';
  return invitationPending ? 'invited' : 'active';
}

/** A certificate is still valid on its expiry date. */
export function getCertificateStatus(user: UserRead, today: string): CertificateStatus {
  if (!user.sprayCertNo) return 'missing';
  if (!user.sprayCertExpiry) return 'valid';
  const remainingDays = countDaysBetween(today, user.sprayCertExpiry);
  if (remainingDays < 0) return 'expired';
  return remainingDays <= CERTIFICATE_WARNING_DAYS ? 'expiring' : 'valid';
}

export function calculateWeeklyMinutes({ workingDays, shiftStart, shiftEnd }: UserRead): number {
  return workingDays.length * (getMinuteOfDay(shiftEnd) - getMinuteOfDay(shiftStart));
}

/** Returns the matching users with administrators first, then managers, each by name. */
export function filterUsers(users: UserRead[], filter: UserFilter, searchText = ''): UserRead[] {
  return sortByName(users)
    .filter((user) => (filter === 'team' ? user.active : getUserStatus(user) === filter))
    .filter((user) => matchesSearch(`${user.name} ${user.email}`, searchText))
    .sort((first, second) => ROLES.indexOf(second.role) - ROLES.indexOf(first.role));
}

export function isRenewalDue(status: CertificateStatus): status is 'expiring' | 'expired' {
  return status === 'expiring' || status === 'expired';
}
