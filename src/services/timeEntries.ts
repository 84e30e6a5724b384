import type { DevicePosition } from '../adapters/location';
import type { Write } from '../sync/writes';
import type { TimeEntryCreate, TimeEntryRead, TimeEntryUpdate } from '../types/api';
import type { QueryParams, ResponseBody } from '../types/apiRoutes';
import type { ApiClient } from './apiClient';

/** A clock-in must not overtake the previous shift's clock-out, or the server would reject it. */
const CLOCK_ORDER_KEY = 'clock';

export type TimeEntryFilters = Omit<NonNullable<QueryParams<'GET /time-entries'>>, 'cursor'>;

export function fetchTimeEntries(
  api: ApiClient,
  filters: TimeEntryFilters,
  cursor?: string,
): Promise<ResponseBody<'GET /time-entries'>> {
  return api.sendRequest('GET /time-entries', { query: { ...filters, cursor } });
}

export function fetchTimeEntry(api: ApiClient, id: string): Promise<TimeEntryRead> {
  return api.sendRequest('GET /time-entries/{id}', { id });
}

export function buildClockIn(
  fields: { id: string; clockIn: string } & Partial<DevicePosition>,
  summary: string,
): Write {
  return {
    route: 'POST /time-entries',
    recordId: fields.id,
    body: fields,
    orderKey: CLOCK_ORDER_KEY,
    summary,
  };
}

export function buildClockOut(id: string, clockOut: string, summary: string): Write {
  return {
    route: 'POST /time-entries/{id}/clock-out',
    recordId: id,
    body: { clockOut },
    orderKey: CLOCK_ORDER_KEY,
    summary,
  };
}

export function buildTimeEntryCreation(
  id: string,
  fields: TimeEntryCreate,
  summary: string,
): Write {
  return { route: 'POST /time-entries', recordId: id, body: { ...fields, id }, summary };
}

export function buildTimeEntryUpdate(id: string, changes: TimeEntryUpdate, summary: string): Write {
  return { route: 'PATCH /time-entries/{id}', recordId: id, body: changes, summary };
}

export function buildTimeEntryReview({ id, flags }: TimeEntryRead, summary: string): Write {
  return { route: 'POST /time-entries/{id}/review', recordId: id, body: { flags }, summary };
}

export function buildTimeEntryDeletion(
  id: string,
  reason: string | undefined,
  summary: string,
): Write {
  return { route: 'DELETE /time-entries/{id}', recordId: id, query: { reason }, summary };
}
