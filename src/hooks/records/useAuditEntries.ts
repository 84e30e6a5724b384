import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useApi } from '../../context/SessionContext';
import { fetchAuditEntries } from '../../services/auditEntries';
import { describeAuditEntry, type AuditDescription } from '../../utils/history/auditEntries';
import { useAreas } from '../areas/useAreas';
import { useFormat } from '../common/useFormat';
import { useMachines } from '../machines/useMachines';
import { useMeasurementFormat } from '../measurements/useMeasurementFormat';
import { useSyncedPages, type SyncedPages } from '../sync/useSyncedPages';

/** Returns the changes of one record, or without recordId of the whole course, newest first. */
export function useAuditEntries(recordId: string | undefined): SyncedPages<AuditDescription> {
  const api = useApi();
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const format = useFormat();
  const { formatMeasurement } = useMeasurementFormat();
  const areas = useAreas().data;
  const machines = useMachines().data;
  const pages = useSyncedPages({
    queryKey: ['audit-entries', 'list', { recordId }],
    fetchPage: (cursor) => fetchAuditEntries(api, { recordId, cursor }),
  });

  const context = { t, timezone, format, formatMeasurement, areas, machines };
  return { ...pages, data: pages.data.map((entry) => describeAuditEntry(entry, context)) };
}
