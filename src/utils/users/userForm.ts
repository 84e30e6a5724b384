import { object, string } from 'yup';

import { i18n } from '../../i18n';
import type { ProfileUpdate, UserCreate, UserRead } from '../../types/api';
import { MAX_LENGTHS } from '../validation';
import { emailSchema } from './credentials';

type ProfileFields = Pick<UserRead, 'name' | 'sprayCertNo' | 'sprayCertExpiry'>;
type UserFields = Omit<UserRead, 'id' | 'courseId' | 'active' | 'invitationPending'>;

type ProfileValues = ProfileFields & { sprayCertNo: string };
type UserValues = UserFields & ProfileValues;

export const profileSchema = object({
  name: string().trim().required().max(MAX_LENGTHS.name),
  sprayCertNo: string()
    .trim()
    .max(MAX_LENGTHS.shortText)
    .when('sprayCertExpiry', ([expiry], schema) => (expiry ? schema.required() : schema)),
});

export const userSchema = profileSchema.shape({
  email: emailSchema,
  shiftEnd: string()
    .required()
    .test(
      'after-start',
      () => i18n.t('people.shiftOrder'),
      (shiftEnd, { parent }) => shiftEnd > parent.shiftStart,
    ),
});

export function buildProfileValues({
  name,
  sprayCertNo,
  sprayCertExpiry,
}: ProfileFields): ProfileValues {
  return { name, sprayCertNo: sprayCertNo ?? '', sprayCertExpiry };
}

export function parseProfileValues({
  name,
  sprayCertNo,
  sprayCertExpiry,
}: ProfileValues): ProfileUpdate {
  return { name: name.trim(), sprayCertNo: sprayCertNo.trim() || null, sprayCertExpiry };
}

export function buildUserValues(user: UserFields): UserValues {
  const { email, role, language, workingDays, shiftStart, shiftEnd } = user;
  return { ...buildProfileValues(user), email, role, language, workingDays, shiftStart, shiftEnd };
}

export function parseUserValues(values: UserValues): UserCreate {
  return {
    ...values,
    ...parseProfileValues(values),
    email: values.email.trim().toLowerCase(),
    workingDays: [...values.workingDays].sort((first, second) => first - second),
  };
}
