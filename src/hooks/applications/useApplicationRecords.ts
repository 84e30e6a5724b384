import { useCallback, useMemo } from 'react';

import { useCourse } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import type { ApiClient } from '../../services/apiClient';
import { fetchApplicationRecord, fetchApplicationRecords } from '../../services/applications';
import type { QueuedWrite } from '../../sync/writes';
import type { ApplicationRecordRead } from '../../types/api';
import type { QueryParams } from '../../types/apiRoutes';
import { hasSharedMember } from '../../utils/areas/areas';
import { getLocalDate } from '../../utils/dates';
import { matchesRecordFilter } from '../../utils/recordFilters';
import { useArea } from '../areas/useAreas';
import { useQueuedWrites } from '../sync/useQueuedWrites';
import { useSyncedPages, type PagesDefinition, type SyncedPages } from '../sync/useSyncedPages';
import {
  NO_ITEMS,
  useDataWithWrites,
  type ApplyWrite,
  type SyncedQuery,
} from '../sync/useSyncedQuery';
import { useSyncedRecord } from '../sync/useSyncedRecord';
import { applyApplicationWrite } from './applyApplicationWrite';
import { useApplicationReferences } from './useApplicationReferences';

type ApplicationFilters = Omit<NonNullable<QueryParams<'GET /application-records'>>, 'cursor'>;

type RecordQuery = SyncedQuery<ApplicationRecordRead | undefined>;

function useApplyWrite(): ApplyWrite<ApplicationRecordRead[]> {
  const references = useApplicationReferences();
  return useCallback(
    (records, write) => applyApplicationWrite(records, write, references),
    [references],
  );
}

export function buildApplicationRecordsQuery(
  api: ApiClient,
  filters: ApplicationFilters,
): PagesDefinition<ApplicationRecordRead> {
  return {
    queryKey: ['application-records', 'list', filters],
    fetchPage: (cursor) => fetchApplicationRecords(api, { ...filters, cursor }),
  };
}

/** Returns the latest copy of each matching record, newest first. Crew get only their own. */
export function useApplicationRecords(
  filters: ApplicationFilters = {},
): SyncedPages<ApplicationRecordRead> {
  const api = useApi();
  const { timezone } = useCourse();
  const pages = useSyncedPages({
    ...buildApplicationRecordsQuery(api, filters),
    applyWrite: useApplyWrite(),
  });

  // Queued writes reach every list, so the server's filter and order are repeated here.
  const { from, to, userId, areaId } = filters;
  const area = useArea(areaId);
  const data = useMemo(() => {
    function isListed(record: ApplicationRecordRead): boolean {
      const localDate = getLocalDate(record.startAt, timezone);
      return (
        record.amendedById === null &&
        matchesRecordFilter({ localDate, userId: record.userId }, { from, to, userId }) &&
        (!area || record.areaId === area.id || hasSharedMember(area, record.memberAreaIds))
      );
    }
    return pages.data
      .filter(isListed)
      .sort((first, second) => Date.parse(second.startAt) - Date.parse(first.startAt));
  }, [pages.data, timezone, from, to, userId, area]);
  return { ...pages, data };
}

function useStoredRecord(recordId: string | undefined): RecordQuery {
  const api = useApi();
  return useSyncedRecord({
    resourceName: 'application-records',
    recordId,
    fetchRecord: (id) => fetchApplicationRecord(api, id),
    applyWrite: useApplyWrite(),
  });
}

/** Returns the record from which queued amendments lead to amendmentId. */
function findAmendedRecordId(writes: QueuedWrite[], amendmentId: string): string | undefined {
  const write = writes.find(
    ({ route, body }) =>
      route === 'POST /application-records/{id}/amendments' && body.id === amendmentId,
  );
  return write && (findAmendedRecordId(writes, write.recordId) ?? write.recordId);
}

export function useApplicationRecord(recordId: string): RecordQuery {
  const query = useStoredRecord(recordId);

  // A queued amendment holds only its changes, so it is built from the record that it amends.
  const original = useStoredRecord(findAmendedRecordId(useQueuedWrites(), recordId)).data;
  const originals = useMemo(() => (original ? [original] : NO_ITEMS), [original]);
  const amendment = useDataWithWrites(originals, 0, useApplyWrite()).find(
    ({ id }) => id === recordId,
  );
  if (query.data || !original || !amendment) return query;
  return { ...query, status: 'ready', error: null, data: amendment };
}
