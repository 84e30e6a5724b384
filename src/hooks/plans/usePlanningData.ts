import { useMemo } from 'react';

import { useCourse } from '../../context/AccountContext';
import type { PlanningData } from '../../utils/plans/daySchedule';
import { useAbsences } from '../absences/useAbsences';
import { useRestrictions } from '../applications/useRestrictions';
import { useAreas } from '../areas/useAreas';
import { useToday } from '../common/useNow';
import { useMachines } from '../machines/useMachines';
import { combineQueryStates } from '../sync/queryState';
import type { SyncedQuery } from '../sync/useSyncedQuery';
import { useTaskTemplates } from '../taskTemplates/useTaskTemplates';
import { useUsers } from '../users/useUsers';
import { useWeatherHours } from '../weather/useWeather';

/** Absences, restrictions and the forecast only add warnings, so status does not wait for them. */
export function usePlanningData(): SyncedQuery<PlanningData> {
  const { timezone } = useCourse();
  const today = useToday();
  const users = useUsers();
  const areas = useAreas();
  const machines = useMachines();
  const templates = useTaskTemplates();
  const absences = useAbsences().data;
  const restrictions = useRestrictions().data;
  const weatherHours = useWeatherHours().data;
  const data = useMemo(
    () => ({
      timezone,
      today,
      users: users.data,
      areas: areas.data,
      machines: machines.data,
      templates: templates.data,
      absences,
      restrictions,
      weatherHours,
    }),
    [
      timezone,
      today,
      users.data,
      areas.data,
      machines.data,
      templates.data,
      absences,
      restrictions,
      weatherHours,
    ],
  );
  return { ...combineQueryStates(users, areas, machines, templates), data };
}
