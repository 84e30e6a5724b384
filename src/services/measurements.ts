import type { Write } from '../sync/writes';
import type {
  MeasurementCreate,
  MeasurementRead,
  MeasurementTargetRead,
  MeasurementType,
  MeasurementUpdate,
} from '../types/api';
import type { QueryParams, ResponseBody } from '../types/apiRoutes';
import type { ApiClient } from './apiClient';

type NewMeasurement = Required<MeasurementCreate>;

export function fetchMeasurements(
  api: ApiClient,
  query: QueryParams<'GET /measurements'>,
): Promise<ResponseBody<'GET /measurements'>> {
  return api.sendRequest('GET /measurements', { query });
}

export function fetchMeasurement(api: ApiClient, id: string): Promise<MeasurementRead> {
  return api.sendRequest('GET /measurements/{id}', { id });
}

export async function fetchMeasurementTargets(api: ApiClient): Promise<MeasurementTargetRead[]> {
  return (await api.sendRequest('GET /measurement-targets')).items;
}

export function buildMeasurementCreation(body: NewMeasurement, summary: string): Write {
  return { route: 'POST /measurements', recordId: body.id, body, summary };
}

/** batchId identifies the write on the phone only: the server stores just the items. */
export function buildMeasurementBatchCreation(
  batchId: string,
  items: NewMeasurement[],
  summary: string,
): Write {
  return {
    route: 'POST /measurement-batches',
    recordId: batchId,
    includedIds: items.map(({ id }) => id),
    body: { items },
    summary,
  };
}

export function buildMeasurementUpdate(
  id: string,
  changes: MeasurementUpdate,
  summary: string,
): Write {
  return { route: 'PATCH /measurements/{id}', recordId: id, body: changes, summary };
}

export function buildMeasurementDeletion(
  id: string,
  reason: string | undefined,
  summary: string,
): Write {
  return { route: 'DELETE /measurements/{id}', recordId: id, query: { reason }, summary };
}

export function buildTargetUpdate(
  { type, ...band }: MeasurementTargetRead,
  summary: string,
): Write {
  return { route: 'PUT /measurement-targets/{type}', recordId: type, body: band, summary };
}

export function buildTargetDeletion(type: MeasurementType, summary: string): Write {
  return { route: 'DELETE /measurement-targets/{type}', recordId: type, summary };
}
