import type { Write } from '../sync/writes';
import type {
  AmendmentCreate,
  ApplicationRecordRead,
  ApplicationRecordUpdate,
  CertificateHolderRead,
  RestrictionRead,
  TankMixCreate,
  TankMixRead,
  TreatmentStatusRead,
} from '../types/api';
import type { QueryParams, ResponseBody } from '../types/apiRoutes';
import { deriveRecordId } from '../utils/applications/rules';
import { joinDetails } from '../utils/lists';
import type { ApiClient } from './apiClient';

export function fetchApplicationRecords(
  api: ApiClient,
  query: QueryParams<'GET /application-records'>,
): Promise<ResponseBody<'GET /application-records'>> {
  return api.sendRequest('GET /application-records', { query });
}

export function fetchApplicationRecord(api: ApiClient, id: string): Promise<ApplicationRecordRead> {
  return api.sendRequest('GET /application-records/{id}', { id });
}

export async function fetchRecentTankMixes(api: ApiClient): Promise<TankMixRead[]> {
  return (await api.sendRequest('GET /tank-mixes')).items;
}

export function fetchTankMix(api: ApiClient, id: string): Promise<TankMixRead> {
  return api.sendRequest('GET /tank-mixes/{id}', { id });
}

export async function fetchRestrictions(api: ApiClient): Promise<RestrictionRead[]> {
  return (await api.sendRequest('GET /restrictions')).items;
}

export function fetchTreatmentStatus(api: ApiClient): Promise<TreatmentStatusRead> {
  return api.sendRequest('GET /treatment-status');
}

export async function fetchCertificateHolders(api: ApiClient): Promise<CertificateHolderRead[]> {
  return (await api.sendRequest('GET /certificate-holders')).items;
}

export function buildTankMixCreation(id: string, tank: TankMixCreate, summary: string): Write {
  return {
    route: 'POST /tank-mixes',
    recordId: id,
    includedIds: tank.products.flatMap(({ productId }) =>
      tank.areaIds.map((areaId) => deriveRecordId(id, productId, areaId)),
    ),
    body: { ...tank, id },
    summary,
  };
}

function identifyRecord(record: ApplicationRecordRead): Pick<Write, 'recordId' | 'summary'> {
  return { recordId: record.id, summary: joinDetails(record.productName, record.areaName) };
}

export function buildApplicationUpdate(
  record: ApplicationRecordRead,
  changes: ApplicationRecordUpdate,
): Write {
  return { ...identifyRecord(record), route: 'PATCH /application-records/{id}', body: changes };
}

export function buildApplicationDeletion(
  record: ApplicationRecordRead,
  reason: string | undefined,
): Write {
  return {
    ...identifyRecord(record),
    route: 'DELETE /application-records/{id}',
    query: { reason },
  };
}

export function buildApplicationAmendment(
  record: ApplicationRecordRead,
  amendmentId: string,
  changes: AmendmentCreate,
): Write {
  return {
    ...identifyRecord(record),
    route: 'POST /application-records/{id}/amendments',
    includedIds: [amendmentId],
    body: { ...changes, id: amendmentId },
  };
}
