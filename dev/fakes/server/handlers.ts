import type { UserRead } from '../../../src/types/api';
import type { ApiRoute, QueryParams, RequestBody, ResponseBody } from '../../../src/types/apiRoutes';
import { ApiError } from '../../../src/utils/apiError';

export interface FakeRequest<Route extends ApiRoute> {
  /** The value of the route's last path parameter. */
  id: string;
  query: QueryParams<Route> extends undefined ? object : NonNullable<QueryParams<Route>>;
  body: RequestBody<Route>;
  formData: FormData | undefined;
  /** Throws the API's 401 or 403 unless the request has an active session. */
  getUser: () => UserRead;
}

/** A route without a JSON response returns nothing, or the bytes of a file. */
type FakeResponse<Route extends ApiRoute> =
  ResponseBody<Route> extends undefined ? void | Uint8Array : ResponseBody<Route>;

export type RouteHandlers = {
  [Route in ApiRoute]?: (request: FakeRequest<Route>) => FakeResponse<Route>;
};

export function buildApiError(status: number, code: string, fieldErrors = {}): ApiError {
  return new ApiError(status, { code, message: `${status} ${code}`, fieldErrors });
}

export function buildPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

export function getRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find((item) => item.id === id);
  if (!record) throw buildApiError(404, 'not_found');
  return record;
}

export function deleteRecord(records: { id: string }[], id: string): void {
  records.splice(records.indexOf(getRecord(records, id)), 1);
}
