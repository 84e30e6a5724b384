import type { AreaRead, TaskTemplateRead } from '../../types/api';
import { isGroup, sortAreas } from '../areas/areas';

export type TemplateFields = Omit<TaskTemplateRead, 'id'>;

export const DEFAULT_TEMPLATE_FIELDS: TemplateFields = {
  name: '',
  icon: 'clipboard',
  areaId: null,
  areaKind: null,
  durationMin: 60,
  crewSize: 1,
  machineCategory: null,
  requiresCertificate: false,
  isMowing: false,
  cutHeightMm: null,
  intervalDays: null,
  maxRainMm: null,
  maxWindKph: null,
  avoidFrost: false,
  beforePlay: false,
  active: true,
};

/** Returns the template's area if it is active, and otherwise the largest group of its areaKind. */
export function findDefaultAreaId(template: TemplateFields, areas: AreaRead[]): string | null {
  const activeAreas = areas.filter((area) => area.active);
  if (activeAreas.some(({ id }) => id === template.areaId)) return template.areaId;
  const groups = activeAreas.filter((area) => isGroup(area) && area.kind === template.areaKind);
  return sortAreas(groups)[0]?.id ?? null;
}
