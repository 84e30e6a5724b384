import { randomUUID } from 'expo-crypto';
import { array, object, string, type Schema } from 'yup';

import { i18n } from '../../i18n';
import type { CleanupPass, PlanStatus, PlanUpdate, TaskTemplateRead } from '../../types/api';
import { indexWarnings, type DayTasks, type PlanningData } from '../plans/daySchedule';
import { applyPlanUpdate, buildTask, buildTaskUpsert, type NewTask } from '../plans/planUpdates';
import type { PlanWarning } from '../plans/planWarnings';
import type { EditablePlan } from '../plans/stagedUpdates';
import type { QuantityFormatter } from '../quantityFormatter';
import { pickChangedFields } from '../records';
import { MAX_LENGTHS } from '../validation';
import { buildCutHeightSchema, formatCutHeightInput } from './mowing';
import { findTaskTemplate } from './tasks';

/** The templateId of a task whose type is free text. */
export const CUSTOM_TEMPLATE_ID = 'custom';

export interface TaskFormValues {
  templateId: string | null;
  customType: string;
  areaId: string | null;
  assigneeIds: string[];
  /** One for each of assigneeIds, or a single one while there is no assignee. */
  machineIds: (string | null)[];
  start: string;
  durationMin: number;
  notes: string;
  cutDirection: number | null;
  cutHeight: string;
  cleanupPass: CleanupPass | null;
}

export interface TaskFormContext {
  plan: EditablePlan;
  /** The task as it was when the form opened. A blank one has an empty type. */
  task: NewTask;
  earlierDays: DayTasks[];
  data: PlanningData;
  format: QuantityFormatter;
}

export function buildTaskSchema(planStatus: PlanStatus, format: QuantityFormatter): Schema {
  return object({
    templateId: string().required(),
    customType: string()
      .trim()
      .when('templateId', { is: CUSTOM_TEMPLATE_ID, then: (schema) => schema.required() }),
    assigneeIds: array().min(planStatus === 'published' ? 1 : 0, () =>
      i18n.t('taskForm.assigneeRequired'),
    ),
    notes: string().max(MAX_LENGTHS.longText),
    cutHeight: buildCutHeightSchema(format),
  });
}

export function buildTaskFormValues({ task, data, format }: TaskFormContext): TaskFormValues {
  const template = findTaskTemplate(task.type, data.templates);
  return {
    templateId: template?.id ?? (task.type ? CUSTOM_TEMPLATE_ID : null),
    customType: template ? '' : task.type,
    areaId: task.areaId,
    assigneeIds: task.assigneeId ? [task.assigneeId] : [],
    machineIds: [task.machineId],
    start: task.start,
    durationMin: task.durationMin,
    notes: task.notes,
    cutDirection: task.cutDirection,
    cutHeight: formatCutHeightInput(task.cutHeightMm, format),
    cleanupPass: task.cleanupPass,
  };
}

export function findSelectedTemplate(
  values: TaskFormValues,
  { data }: TaskFormContext,
): TaskTemplateRead | undefined {
  return data.templates.find(({ id }) => id === values.templateId);
}

/** Returns one task for each assignee. The first is context.task, and the others are new. */
export function buildFormTasks(values: TaskFormValues, context: TaskFormContext): NewTask[] {
  return values.machineIds.map((machineId, index) => {
    const fields = {
      type: findSelectedTemplate(values, context)?.name ?? values.customType.trim(),
      areaId: values.areaId,
      assigneeId: values.assigneeIds[index] ?? null,
      machineId,
      start: values.start,
      durationMin: values.durationMin,
      notes: values.notes.trim(),
      cutDirection: values.cutDirection,
      cutHeightMm: context.format.parseQuantityInput('height', values.cutHeight),
      cleanupPass: values.cleanupPass,
    };
    if (index === 0) return { ...context.task, ...fields };
    return buildTask(context.plan.id, { ...fields, id: randomUUID() });
  });
}

/** For a task already in the plan, the update has only the fields that the user changed. */
export function buildTaskFormUpdate(values: TaskFormValues, context: TaskFormContext): PlanUpdate {
  const [initialTask = {}] = buildFormTasks(buildTaskFormValues(context), context);
  const upsertTasks = buildFormTasks(values, context).map((task) =>
    context.plan.tasks.some(({ id }) => id === task.id)
      ? { ...pickChangedFields(initialTask, buildTaskUpsert(task)), id: task.id }
      : buildTaskUpsert(task),
  );
  return { upsertTasks };
}

export function listFormWarnings(values: TaskFormValues, context: TaskFormContext): PlanWarning[] {
  const tasks = buildFormTasks(values, context);
  const plan = applyPlanUpdate(context.plan, { upsertTasks: tasks.map(buildTaskUpsert) });
  const warningsByTaskId = indexWarnings(plan, context.data);
  return [...new Set(tasks.flatMap(({ id }) => warningsByTaskId.get(id) ?? []))];
}
