import { string, type StringSchema } from 'yup';

import type { UserRead } from '../types/api';
import { MAX_LENGTHS } from './validation';

export interface UserRecord {
  id: string;
  userId: string;
  correctedAt: string | null;
}

/** A change to another user's record is a correction, which needs a reason. */
export function isCorrection(user: UserRead, record: UserRecord | undefined): boolean {
  return record !== undefined && record.userId !== user.id;
}

/** Crew may change their own records until a manager corrects them. */
export function canChangeRecord(user: UserRead, record: UserRecord): boolean {
  return user.role !== 'crew' || (record.userId === user.id && record.correctedAt === null);
}

export function buildReasonSchema(isRequired: boolean): StringSchema {
  const schema = string().trim().max(MAX_LENGTHS.longText);
  return isRequired ? schema.required() : schema;
}
