import { object, string, type Schema } from 'yup';

import { i18n } from '../../i18n';
import type { IssueRead, IssueTaskCreate } from '../../types/api';
import { getLocalDate, getLocalTime, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../dates';
import { MAX_LENGTHS } from '../validation';

const START_STEP_MS = 15 * MS_PER_MINUTE;

interface IssueTaskValues {
  type: string;
  notes: string;
  assigneeId: string | null;
  date: string;
  start: string;
  durationMin: number;
}

/** Returns the values of rejectedTask, or of a new task at the next quarter of an hour. */
export function buildIssueTaskValues(
  issue: IssueRead,
  timezone: string,
  rejectedTask: IssueTaskCreate = {},
): IssueTaskValues {
  const startMs = Math.ceil(Date.now() / START_STEP_MS) * START_STEP_MS;
  return {
    type: rejectedTask.type ?? i18n.t(`issues.task.defaultTypes.${issue.category}`),
    notes: rejectedTask.notes ?? issue.description,
    assigneeId: rejectedTask.assigneeId ?? null,
    date: rejectedTask.date ?? getLocalDate(startMs, timezone),
    start: rejectedTask.start ?? getLocalTime(startMs, timezone),
    durationMin: rejectedTask.durationMin ?? MINUTES_PER_HOUR,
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
  });
}

export function buildIssueTaskFields(values: IssueTaskValues, issue: IssueRead): IssueTaskCreate {
  return {
    ...values,
    type: values.type.trim(),
    notes: values.notes.trim(),
    areaId: issue.areaId,
  };
}
