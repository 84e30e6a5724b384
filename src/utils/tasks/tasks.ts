import type { IconName } from '../../components/common/Icon';
import { i18n } from '../../i18n';
import en from '../../i18n/en.json';
import type { Tone } from '../../theme/colors';
import type { MachineRead, TaskIcon, TaskRead, TaskTemplateRead } from '../../types/api';
import { sortByName } from '../search';

/** The opposite end of a line of cut is this many hours further round the clock face. */
export const CUT_DIRECTION_COUNT = 6;

interface TaskAppearance {
  icon: IconName;
  tone: Tone;
}

export const TASK_APPEARANCES: Record<TaskIcon, TaskAppearance> = {
  mower: { icon: 'mower', tone: 'success' },
  roller: { icon: 'format-paint', tone: 'success' },
  flag: { icon: 'golf', tone: 'success' },
  tee: { icon: 'golf-tee', tone: 'success' },
  rake: { icon: 'rake', tone: 'warning' },
  water: { icon: 'sprinkler-variant', tone: 'info' },
  spray: { icon: 'spray', tone: 'info' },
  seed: { icon: 'seed-outline', tone: 'warning' },
  leaf: { icon: 'leaf', tone: 'warning' },
  shovel: { icon: 'shovel', tone: 'warning' },
  shears: { icon: 'content-cut', tone: 'success' },
  tree: { icon: 'tree-outline', tone: 'success' },
  magnifier: { icon: 'magnify', tone: 'info' },
  ruler: { icon: 'ruler', tone: 'info' },
  wrench: { icon: 'wrench-outline', tone: 'neutral' },
  clipboard: { icon: 'clipboard-text-outline', tone: 'neutral' },
};

function isStarterName(type: string): type is keyof typeof en.starterTaskTypes {
  return Object.hasOwn(en.starterTaskTypes, type);
}

/** Returns a starter template's name in the user's language, and any other type as it was typed. */
export function getTaskTypeLabel(type: string): string {
  return isStarterName(type) ? i18n.t(`starterTaskTypes.${type}`) : type;
}

type Job = Pick<TaskRead, 'type' | 'areaId'>;

export function isSameJob(first: Job, second: Job): boolean {
  return first.type === second.type && first.areaId === second.areaId;
}

export function findTaskTemplate(
  type: string,
  templates: TaskTemplateRead[],
): TaskTemplateRead | undefined {
  return templates.find((template) => template.name === type);
}

/** Returns a copy sorted by the names that the user reads. */
export function sortTemplates(templates: TaskTemplateRead[]): TaskTemplateRead[] {
  const entries = templates.map((template) => ({
    template,
    name: getTaskTypeLabel(template.name),
  }));
  return sortByName(entries).map(({ template }) => template);
}

export function getTaskAppearance(type: string, templates: TaskTemplateRead[]): TaskAppearance {
  return TASK_APPEARANCES[findTaskTemplate(type, templates)?.icon ?? 'clipboard'];
}

/** Returns "2 to 8 o’clock" for 2. */
export function formatCutDirection(direction: number): string {
  return i18n.t('mowing.clockHours', { from: direction, to: direction + CUT_DIRECTION_COUNT });
}

export function isSprayingTask(
  template: TaskTemplateRead | undefined,
  machine: MachineRead | undefined,
): boolean {
  return template ? template.requiresCertificate : machine?.category === 'sprayer';
}
