import type { Language, Role, UserRead } from '../../types/api';
import type { DateFormatter } from '../dateFormatter';
import { countDaysBetween, getMinuteOfDay } from '../dates';
import { matchesSearch, sortByName } from '../search';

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

export function formatWorkingHours(user: UserRead, { formatLocalTime }: DateFormatter): string {
  return `${formatLocalTime(user.shiftStart)} – ${formatLocalTime(user.shiftEnd)}`;
}

export function getShiftMinutes({ shiftStart, shiftEnd }: UserRead): number {
  return getMinuteOfDay(shiftEnd) - getMinuteOfDay(shiftStart);
}

/** Orders the matches by descending role and then by name, with deactivated users last. */
export function filterUsers(
  users: UserRead[],
  status: UserStatus | null,
  searchText: string,
): UserRead[] {
  const getRank = ({ active, role }: UserRead): number => (active ? ROLES.indexOf(role) : -1);
  return sortByName(users)
    .filter((user) => status === null || getUserStatus(user) === status)
    .filter((user) => matchesSearch(`${user.name} ${user.email}`, searchText))
    .sort((first, second) => getRank(second) - getRank(first));
}

export function isRenewalDue(status: CertificateStatus): status is 'expiring' | 'expired' {
  return status === 'expiring' || status === 'expired';
}
