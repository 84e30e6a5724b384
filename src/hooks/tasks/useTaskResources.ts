import { useCourse } from '../../context/AccountContext';
import type { AreaRead, MachineRead, TaskRead } from '../../types/api';
import { combineLocalTime } from '../../utils/dates';
import { useArea } from '../areas/useAreas';
import { useToday } from '../common/useNow';
import { useMachines } from '../machines/useMachines';

interface TaskResources {
  area: AreaRead | undefined;
  machine: MachineRead | undefined;
  /** When to check the area's restriction. Undefined means now: today's task may start early. */
  restrictionTime: string | undefined;
}

export function useTaskResources(task: TaskRead, date: string): TaskResources {
  const { timezone } = useCourse();
  const isFuture = date > useToday();
  return {
    area: useArea(task.areaId),
    machine: useMachines().data.find(({ id }) => id === task.machineId),
    restrictionTime: isFuture ? combineLocalTime(date, task.start, timezone) : undefined,
  };
}
