import type { ScreenGroups } from '../stack';

export interface ApplicationFormParams {
  taskId?: string;
  areaId?: string;
  machineId?: string;
  /** When the task was started. */
  startedAt?: string | null;
  /** An earlier tank mix to start from. */
  repeatedTankMixId?: string;
  /** A queued tank mix that the server rejected, to correct and send again. */
  rejectedTankMixId?: string;
}

export type SpraysRoutes = {
  ApplicationForm: ApplicationFormParams | undefined;
  ApplicationDetail: { recordId: string };
  ApplicationEdit: { recordId: string };
};

export const spraysScreens: ScreenGroups = {};
