import { array, mixed, object, string, type Schema } from 'yup';

import { i18n } from '../../i18n';
import type { IssueCategory, IssueCreate, IssuePriority, IssueRead } from '../../types/api';
import { buildReasonSchema } from '../corrections';
import { MAX_LENGTHS } from '../validation';
import type { IssuePin } from './issuePin';

export interface IssueFormValues {
  photoKeys: string[];
  pin: IssuePin | null;
  category: IssueCategory | null;
  priority: IssuePriority;
  description: string;
  machineId: string | null;
  reason: string;
}

export function buildNewIssueValues(machineId: string | undefined): IssueFormValues {
  return {
    photoKeys: [],
    pin: null,
    category: machineId ? 'equipment' : null,
    priority: 'med',
    description: '',
    machineId: machineId ?? null,
    reason: '',
  };
}

export function buildIssueValues(issue: IssueRead): IssueFormValues {
  const { photoKeys, lat, lon, category, priority, description, machineId } = issue;
  const pin = { lat, lon, accuracyM: null, isManual: true };
  return { photoKeys, pin, category, priority, description, machineId, reason: '' };
}

export function buildIssueSchema(isReasonRequired: boolean): Schema {
  return object({
    photoKeys: array().min(1, i18n.t('issues.form.photoRequired')),
    pin: mixed().required(i18n.t('issues.form.pinRequired')),
    category: string().required(i18n.t('issues.form.categoryRequired')),
    description: string().trim().max(MAX_LENGTHS.longText),
    reason: buildReasonSchema(isReasonRequired).max(MAX_LENGTHS.shortText),
  });
}

export function buildIssueFields(values: IssueFormValues): IssueCreate {
  const { photoKeys, pin, category, priority, description, machineId } = values;
  if (!pin || !category) throw new Error('pin and category must be set in validated values');
  return {
    photoKeys,
    lat: pin.lat,
    lon: pin.lon,
    category,
    priority,
    description: description.trim(),
    machineId: category === 'equipment' ? machineId : null,
  };
}
