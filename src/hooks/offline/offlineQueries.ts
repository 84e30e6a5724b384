import type { ApiClient } from '../../services/apiClient';
import type { Account } from '../../sync/storedSession';
import { addLocalDays, DAYS_PER_WEEK, getLocalDate, getWeekStart } from '../../utils/dates';
import { buildAbsencesQuery } from '../absences/useAbsences';
import { buildApplicationRecordsQuery } from '../applications/useApplicationRecords';
import { buildCertificateHoldersQuery } from '../applications/useApplicationReferences';
import { buildRestrictionsQuery } from '../applications/useRestrictions';
import { buildRecentTankMixesQuery } from '../applications/useTankMixes';
import { buildTreatmentStatusQuery } from '../applications/useTreatmentStatus';
import { buildAreasQuery } from '../areas/useAreas';
import { buildCurrentIssuesQuery, buildIssuesQuery } from '../issues/useIssues';
import { buildMachineLogsQuery } from '../machineLogs/useMachineLogs';
import { buildMachinesQuery } from '../machines/useMachines';
import { buildMeasurementsQuery } from '../measurements/useMeasurements';
import { buildMeasurementTargetsQuery } from '../measurements/useMeasurementTargets';
import { buildWeekPlanQuery } from '../plans/useWeekPlan';
import { buildProductsQuery } from '../products/useProducts';
import type { PagesDefinition } from '../sync/useSyncedPages';
import type { QueryDefinition } from '../sync/useSyncedQuery';
import { buildTaskTemplatesQuery } from '../taskTemplates/useTaskTemplates';
import { buildRecentEntryFilters } from '../timeEntries/useCurrentShift';
import { buildTimeEntriesQuery } from '../timeEntries/useTimeEntries';
import { buildUsersQuery } from '../users/useUsers';
import { buildWeatherHoursQuery, buildWeatherQuery } from '../weather/useWeather';

export type OfflineQuery = QueryDefinition<unknown> | PagesDefinition<unknown>;

/** Returns what the user must be able to read offline, most important first. */
export function listOfflineQueries(api: ApiClient, { user, course }: Account): OfflineQuery[] {
  const today = getLocalDate(Date.now(), course.timezone);
  const weekStart = getWeekStart(today, course.firstDayOfWeek);
  const ownRecordsFilter = { userId: user.id };
  const sharedQueries = [
    buildWeekPlanQuery(api, weekStart),
    buildWeekPlanQuery(api, addLocalDays(weekStart, DAYS_PER_WEEK)),
    buildTimeEntriesQuery(api, buildRecentEntryFilters(user.id)),
    buildRestrictionsQuery(api),
    buildAreasQuery(api),
    buildMachinesQuery(api),
    buildProductsQuery(api),
    buildTaskTemplatesQuery(api),
    buildMeasurementTargetsQuery(api),
    buildWeatherQuery(api, today),
    buildWeatherHoursQuery(api, today),
    buildCertificateHoldersQuery(api),
    buildTreatmentStatusQuery(api),
    buildRecentTankMixesQuery(api),
    buildCurrentIssuesQuery(api, today, course.timezone),
    buildTimeEntriesQuery(api, ownRecordsFilter),
    buildMachineLogsQuery(api, ownRecordsFilter),
    buildApplicationRecordsQuery(api, ownRecordsFilter),
    buildMeasurementsQuery(api, ownRecordsFilter),
    buildIssuesQuery(api, ownRecordsFilter),
  ];
  if (user.role === 'crew') return sharedQueries;
  return [...sharedQueries, buildUsersQuery(api), buildAbsencesQuery(api, today)];
}
