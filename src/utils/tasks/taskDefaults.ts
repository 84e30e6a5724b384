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

/** Each task without an entry in keptMachineIds gets a free machine of the template's category. */
function selectMachines(
  values: TaskFormValues,
  keptMachineIds: (string | null | undefined)[],
  context: TaskFormContext,
): TaskFormValues {
  const { plan, data } = context;
  const category = findSelectedTemplate(values, context)?.machineCategory;
  const initialMachineIds = Array.from(
    { length: Math.max(values.assigneeIds.length, 1) },
    (_, index) => keptMachineIds[index] ?? null,
  );
  const tasks = buildFormTasks({ ...values, machineIds: initialMachineIds }, context);
  const day = { date: plan.date, tasks: [...removeRecord(plan.tasks, context.task.id), ...tasks] };
  const machineIds = tasks.map((task, index) => {
    if (keptMachineIds[index] !== undefined || !category) return task.machineId;
    const machineId = findFreeMachineId(category, task, day, data);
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
  return selectMachines(applyLastCut(templateValues, context), [], context);
}

/** A person who stays keeps their machine, and a new one takes that of a person who left. */
function listKeptMachineIds(
  values: TaskFormValues,
  assigneeIds: string[],
): (string | null | undefined)[] {
  if (assigneeIds.length === 0) return values.machineIds;
  const releasedIds = values.machineIds.filter(
    (_, index) => !assigneeIds.some((id) => id === values.assigneeIds[index]),
  );
  return assigneeIds.map((id) => {
    const index = values.assigneeIds.indexOf(id);
    return index >= 0 ? values.machineIds[index] : releasedIds.shift();
  });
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

  const hasDefaultStart =
    !task.type && values.start === findNextStart(values.assigneeIds[0], plan, data);
  const start = hasDefaultStart ? findNextStart(assigneeIds[0], plan, data) : values.start;
  // A machine that the user chose stays; a default one may not be free at the new start.
  const hasDefaultMachines = selectMachines(values, [], context).machineIds.every(
    (id, index) => id === values.machineIds[index],
  );
  const keptMachineIds =
    start !== values.start && hasDefaultMachines ? [] : listKeptMachineIds(values, assigneeIds);
  return selectMachines({ ...values, assigneeIds, start }, keptMachineIds, context);
}
