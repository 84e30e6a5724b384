import { object, string, type Schema } from 'yup';

import { i18n } from '../i18n';
import type { IssueRead, IssueTaskCreate } from '../types/api';
import { getLocalDate, getLocalTime, MINUTES_PER_HOUR, MS_PER_MINUTE } from './dates';
import { requireDecimal } from './numbers';
import { buildDecimalSchema, MAX_LENGTHS } from './validation';

const START_STEP_MS = 15 * MS_PER_MINUTE;
const MAX_DURATION_MIN = 24 * MINUTES_PER_HOUR;

interface IssueTaskValues {
  type: string;
  notes: string;
  assigneeId: string | null;
  date: string;
  start: string;
  durationMin: string;
}

/** The task starts at the next quarter of an hour. */
export function buildIssueTaskValues(issue: IssueRead, timezone: string): IssueTaskValues {
  const startMs = Math.ceil(Date.now() / START_STEP_MS) * START_STEP_MS;
  return {
    type: i18n.t(`issues.task.defaultTypes.${issue.category}`),
    notes: issue.description,
    assigneeId: null,
    date: getLocalDate(startMs, timezone),
    start: getLocalTime(startMs, timezone),
    durationMin: String(MINUTES_PER_HOUR),
  };
}

export function buildIssueTaskSchema(today: string, isPlanPublished: boolean): Schema {
  return object({
    type: string().trim().required().max(MAX_LENGTHS.name),
    notes: string().trim().max(MAX_LENGTHS.longText),
    assigneeId: isPlanPublished
      ? string().required(i18n.t('issues.task.assigneeRequired'))
      : string().nullable(),
    date: string()
      .required()
      .test('upcoming', i18n.t('issues.task.pastDate'), (date) => date >= today),
    durationMin: buildDecimalSchema({
      minimum: 1,
      maximum: MAX_DURATION_MIN,
      isInteger: true,
    }).required(),
  });
}

export function readIssueTaskFields(values: IssueTaskValues, issue: IssueRead): IssueTaskCreate {
  return {
    ...values,
    type: values.type.trim(),
    notes: values.notes.trim(),
    durationMin: requireDecimal(values.durationMin),
    areaId: issue.areaId,
  };
}
