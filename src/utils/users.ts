import type { UserRead } from '../types/api';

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
