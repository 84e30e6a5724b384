/** Applies a choice to the task form's values, and fills in the fields that depend on it. */

import { randomUUID } from 'expo-crypto';

import type { PlanRead, TaskRead } from '../../types/api';
import { addMinutesWithinDay } from '../dates';
import { findFreeMachineId } from '../plans/assignments';
import type { PlanningData } from '../plans/daySchedule';
import { buildTask } from '../plans/planUpdates';
import { removeRecord } from '../records';
import { DEFAULT_USER_FIELDS } from '../users/users';
import { findLastCut, formatCutHeightInput, rotateCutPattern } from './mowing';
import {
  buildFormTasks,
  findSelectedTemplate,
  type TaskFormContext,
  type TaskFormValues,
} from './taskForm';
import { DEFAULT_TEMPLATE_FIELDS, findDefaultAreaId } from './taskTemplates';

/** Returns the end of the assignee's last task, or the start of their shift. */
function findNextStart(assigneeId: string | undefined, plan: PlanRead, data: PlanningData): string {
  const lastTask = plan.tasks.findLast((task) => task.assigneeId === assigneeId);
  if (lastTask) return addMinutesWithinDay(lastTask.start, lastTask.durationMin);
  return (data.users.find(({ id }) => id === assigneeId) ?? DEFAULT_USER_FIELDS).shiftStart;
}

export function buildBlankTask(
  assigneeId: string | undefined,
  plan: PlanRead,
  data: PlanningData,
): TaskRead {
  return buildTask(plan.id, {
    id: randomUUID(),
    type: '',
    assigneeId: assigneeId ?? null,
    start: findNextStart(assigneeId, plan, data),
    durationMin: DEFAULT_TEMPLATE_FIELDS.durationMin,
  });
}

/** Gives each assignee from firstIndex on a free machine of the template's category. */
function selectMachines(
  values: TaskFormValues,
  firstIndex: number,
  context: TaskFormContext,
): TaskFormValues {
  const { plan, data } = context;
  const category = findSelectedTemplate(values, context)?.machineCategory;
  const day = { date: plan.date, tasks: [...removeRecord(plan.tasks, context.task.id)] };
  const machineIds = buildFormTasks(values, context).map((task, index) => {
    const freeMachineId = category ? findFreeMachineId(category, task, day, data) : null;
    const machineId = index < firstIndex ? task.machineId : freeMachineId;
    day.tasks.push({ ...task, machineId });
    return machineId;
  });
  return { ...values, machineIds };
}

export function findFormLastCut(
  values: TaskFormValues,
  context: TaskFormContext,
): TaskRead | undefined {
  const type = findSelectedTemplate(values, context)?.name ?? values.customType;
  return findLastCut({ type, areaId: values.areaId }, context.earlierDays);
}

function applyLastCut(values: TaskFormValues, context: TaskFormContext): TaskFormValues {
  if (!findSelectedTemplate(values, context)?.isMowing) return values;
  return { ...values, ...rotateCutPattern(findFormLastCut(values, context)) };
}

/** A direction that the user chose stays; a default one follows the new area's last cut. */
export function applyArea(
  values: TaskFormValues,
  areaId: string | null,
  context: TaskFormContext,
): TaskFormValues {
  const hasDefaultDirection = values.cutDirection === applyLastCut(values, context).cutDirection;
  return hasDefaultDirection ? applyLastCut({ ...values, areaId }, context) : { ...values, areaId };
}

export function applyTemplate(
  values: TaskFormValues,
  templateId: string | null,
  context: TaskFormContext,
): TaskFormValues {
  if (templateId === values.templateId) return values;
  const clearedValues = {
    ...values,
    templateId,
    cutDirection: null,
    cutHeight: '',
    cleanupPass: null,
  };
  const template = findSelectedTemplate(clearedValues, context);
  if (!template) return clearedValues;
  const templateValues = {
    ...clearedValues,
    areaId: findDefaultAreaId(template, context.data.areas),
    durationMin: template.durationMin,
    cutHeight: formatCutHeightInput(template.cutHeightMm, context.format),
  };
  return selectMachines(applyLastCut(templateValues, context), 0, context);
}

export function applyAssignees(
  values: TaskFormValues,
  selectedIds: string[],
  context: TaskFormContext,
): TaskFormValues {
  const { task, plan, data } = context;
  // The task, with its progress, stays with its current assignee for as long as they are selected.
  const currentIds = selectedIds.filter((id) => id === task.assigneeId);
  const assigneeIds = [...new Set([...currentIds, ...selectedIds])];
  const machineIds = Array.from(
    { length: Math.max(assigneeIds.length, 1) },
    (_, index) => values.machineIds[index] ?? null,
  );
  const hasDefaultStart =
    !task.type && values.start === findNextStart(values.assigneeIds[0], plan, data);
  const start = hasDefaultStart ? findNextStart(assigneeIds[0], plan, data) : values.start;
  const firstIndex = start === values.start ? values.machineIds.length : 0;
  return selectMachines({ ...values, assigneeIds, machineIds, start }, firstIndex, context);
}
