import type { TaskTemplateRead } from '../types/api';

export const DEFAULT_TEMPLATE_FIELDS: Omit<TaskTemplateRead, 'id'> = {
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
