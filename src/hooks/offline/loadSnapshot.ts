import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { COURSE_KEY, CURRENT_USER_KEY } from '../../context/AccountContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchSnapshot } from '../../services/snapshot';
import { isPaged } from '../../sync/queryCache';
import {
  getSnapshotSummary,
  SETUP_RESOURCES,
  type SnapshotSummary,
} from '../../sync/snapshotState';
import type { Account } from '../../sync/storedSession';
import type { SnapshotRead } from '../../types/api';
import {
  addLocalDays,
  DAYS_PER_WEEK,
  getLocalDate,
  getWeekEnd,
  getWeekStart,
  isInWeek,
} from '../../utils/dates';
import { buildRestrictionsQuery } from '../applications/useRestrictions';
import { buildMachinesQuery } from '../machines/useMachines';
import { buildNotificationsQuery } from '../notifications/useNotifications';
import { buildWeekPlanQuery } from '../plans/useWeekPlan';
import { buildFirstPageData, type Page, type PagesDefinition } from '../sync/useSyncedPages';
import type { QueryDefinition } from '../sync/useSyncedQuery';
import { buildRecentEntryFilters, RECENT_ENTRY_COUNT } from '../timeEntries/useCurrentShift';
import { buildTimeEntriesQuery } from '../timeEntries/useTimeEntries';
import { buildWeatherQuery, getWeatherRange } from '../weather/useWeather';

interface CacheEntry {
  queryKey: QueryKey;
  data: unknown;
}

function buildEntry<Data>({ queryKey }: QueryDefinition<Data>, data: Data): CacheEntry {
  return { queryKey, data };
}

function buildPageEntry<Item>({ queryKey }: PagesDefinition<Item>, page: Page<Item>): CacheEntry {
  return { queryKey, data: buildFirstPageData(page) };
}

function listEntries(
  api: ApiClient,
  snapshot: SnapshotRead,
  today: string,
  weekStarts: string[],
): CacheEntry[] {
  const recentEntryFilters = buildRecentEntryFilters(snapshot.user.id);
  return [
    { queryKey: CURRENT_USER_KEY, data: snapshot.user },
    { queryKey: COURSE_KEY, data: snapshot.course },
    buildPageEntry(buildNotificationsQuery(api), snapshot.notifications),
    buildPageEntry(buildTimeEntriesQuery(api, recentEntryFilters), snapshot.timeEntries),
    buildEntry(buildRestrictionsQuery(api), snapshot.restrictions),
    buildEntry(buildMachinesQuery(api), snapshot.machines),
    buildEntry(buildWeatherQuery(api, today), snapshot.weather),
    ...weekStarts.map((weekStart) => {
      const plans = snapshot.plans.filter(({ date }) => isInWeek(date, weekStart));
      return buildEntry(buildWeekPlanQuery(api, weekStart), plans);
    }),
  ];
}

/** Refetches the lists if setupVersion has changed, and otherwise records that they are current. */
function applySetupVersion(
  queryClient: QueryClient,
  setupVersion: string,
  updatedAt: number,
): void {
  const hasChanged = setupVersion !== getSnapshotSummary(queryClient)?.setupVersion;
  for (const resourceName of SETUP_RESOURCES) {
    const queryKey = [resourceName];
    if (hasChanged) {
      void queryClient.invalidateQueries({ queryKey });
    } else if (!queryClient.getQueryState(queryKey)?.isInvalidated) {
      queryClient.setQueryData(queryKey, queryClient.getQueryData(queryKey), { updatedAt });
    }
  }
}

/** Fetches a snapshot, and stores each part as the data of the query that it replaces. */
export async function loadSnapshot(
  queryClient: QueryClient,
  api: ApiClient,
  { user, course }: Account,
): Promise<SnapshotSummary> {
  const requestedAtMs = Date.now();
  const today = getLocalDate(requestedAtMs, course.timezone);
  const weekStart = getWeekStart(today, course.firstDayOfWeek);
  const nextWeekStart = addLocalDays(weekStart, DAYS_PER_WEEK);
  // A manager's plans hold everyone's tasks, and the Dashboard shows none of them.
  const includesPlans = user.role === 'crew';
  const weatherRange = getWeatherRange(today);
  const queries = queryClient.getQueryCache().getAll();
  const initialStates = new Map(queries.map(({ queryHash, state }) => [queryHash, state]));

  const snapshot = await fetchSnapshot(api, {
    ...(includesPlans && { plansFrom: weekStart, plansTo: getWeekEnd(nextWeekStart) }),
    weatherFrom: weatherRange.from,
    weatherTo: weatherRange.to,
    timeEntryLimit: RECENT_ENTRY_COUNT,
  });

  const weekStarts = includesPlans ? [weekStart, nextWeekStart] : [];
  for (const { queryKey, data } of listEntries(api, snapshot, today, weekStarts)) {
    const state = queryClient.getQueryState(queryKey);
    // The snapshot may predate whatever fetched or invalidated the query during the request.
    if (state !== initialStates.get(hashKey(queryKey))) continue;
    // A first page cannot replace a list that the user has scrolled further.
    if (isPaged(state?.data) && state.data.pages.length > 1) continue;
    // Writes sent since requestedAtMs stay applied on top of data.
    queryClient.setQueryData(queryKey, data, { updatedAt: requestedAtMs });
  }
  const { setupVersion, notifications } = snapshot;
  applySetupVersion(queryClient, setupVersion, requestedAtMs);
  return { requestedAtMs, setupVersion, notificationIds: notifications.items.map(({ id }) => id) };
}
