import type { ApiRoute, RequestBody } from '../types/apiRoutes';

export const WRITE_FORMAT_VERSION = 1;

export type WriteRoute = Exclude<ApiRoute, `GET ${string}`>;

type WriteRequest = {
  [Route in WriteRoute]: RequestBody<Route> extends undefined
    ? { route: Route; body?: undefined }
    : { route: Route; body: RequestBody<Route> };
}[WriteRoute];

/** An API request to send later. Checking route narrows the type of body. */
export type Write = WriteRequest & {
  /** The record that the request creates or changes. It fills the route's path parameter. */
  recordId: string;
  /** For a route with several path parameters: the values of the others. */
  pathParams?: Record<string, string>;
  /** Query parameters, such as the reason of a DELETE. */
  query?: { reason?: string };
  /** Further records that it creates or changes, such as the tasks of a plan. */
  includedIds?: string[];
  /** Writes with the same orderKey are sent in order, even for different records. */
  orderKey?: string;
  /** Client-generated keys of images to upload first, each stored at getQueuedFilePath(key). */
  mediaKeys?: string[];
  /** Names the record to the user in the list of unsent writes, such as "Triplex 1 · 90 min". */
  summary: string;
};

interface Rejection {
  code: string;
  fieldErrors: Record<string, string>;
}

export type QueuedWrite = Write & {
  formatVersion: typeof WRITE_FORMAT_VERSION;
  /** Also the request's Idempotency-Key. */
  id: string;
  sequenceNumber: number;
  createdAt: string;
  /** How many of mediaKeys have been uploaded. */
  uploadedCount: number;
  /** Set when the API has declined the write. */
  rejection: Rejection | null;
  /** Set, in epoch milliseconds, when the API has stored the write. */
  sentAtMs: number | null;
};

/** The path is relative to the documents directory. */
export function getQueuedFilePath(mediaKey: string): string {
  return `queued-media/${mediaKey}`;
}

export function isUnsent(write: QueuedWrite): boolean {
  return write.sentAtMs === null;
}

export function listChangedIds(write: Write): string[] {
  return [write.recordId, ...(write.includedIds ?? [])];
}

export function listCreatedIds(write: Write): string[] {
  // A week plan adopts its days, which may exist without it.
  if (write.route === 'POST /plans') return [write.recordId];
  return /^POST [^{]+$/.test(write.route) ? listChangedIds(write) : [];
}

/** Returns the first segment of the route's path: 'tasks' for 'PATCH /tasks/{id}'. */
export function getResourceName(route: ApiRoute): string {
  return route.split('/')[1] ?? '';
}

export function isDeletion(write: Write): boolean {
  return write.route.startsWith('DELETE');
}

/**
 * Returns the writes to apply to server data fetched at fetchedAtMs.
 * A rejected deletion is left out, because its record still exists and still counts.
 */
export function listWritesMissingFrom(writes: QueuedWrite[], fetchedAtMs: number): QueuedWrite[] {
  return writes
    .filter((write) => write.sentAtMs === null || write.sentAtMs >= fetchedAtMs)
    .filter((write) => !(write.rejection && isDeletion(write)));
}
