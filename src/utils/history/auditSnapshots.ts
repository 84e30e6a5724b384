import type { TFunction } from 'i18next';

import type {
  ApplicationRecordRead,
  AreaRead,
  IssueRead,
  MachineLogRead,
  MachineRead,
  MachineServiceRead,
  MeasurementRead,
  MeasurementType,
  TimeEntryRead,
} from '../../types/api';
import { listRecordDetails } from '../applications/recordDetails';
import type { DateFormatter } from '../dateFormatter';
import { getLocalDate } from '../dates';
import { getIssueTitle } from '../issues/issues';
import { joinDetails } from '../lists';
import { formatCoordinates } from '../map/coordinateText';
import type { QuantityFormatter } from '../quantityFormatter';
import { getTaskTypeLabel } from '../tasks/tasks';
import type { FieldText } from './fieldChanges';

export interface SnapshotContext {
  t: TFunction;
  timezone: string;
  format: DateFormatter & QuantityFormatter;
  formatMeasurement: (type: MeasurementType, value: number) => string;
  areas: AreaRead[];
  machines: MachineRead[];
}

/** One version of an audited record, as the user reads it. */
export interface SnapshotText {
  title: string;
  fields: FieldText[];
}

export function describeTimeEntry(
  entry: TimeEntryRead,
  { t, timezone, format }: SnapshotContext,
): SnapshotText {
  const { workDate, clockIn, clockOut, minutes } = entry;
  const formatClockOut = (timestamp: string): string =>
    getLocalDate(timestamp, timezone) === workDate
      ? format.formatTime(timestamp)
      : format.formatDateTime(timestamp);
  return {
    title: joinDetails(
      t('history.tables.time_entries'),
      entry.userName,
      format.formatDate(workDate),
    ),
    fields: [
      { label: t('timeEntries.form.date'), value: format.formatDate(workDate) },
      { label: t('timeEntries.clockIn'), value: format.formatTime(clockIn) },
      {
        label: t('timeEntries.clockOut'),
        value: clockOut ? formatClockOut(clockOut) : '',
      },
      {
        label: t('timeEntries.worked'),
        value: minutes === null ? '' : format.formatDuration(minutes),
      },
    ],
  };
}

export function describeMachineLog(
  log: MachineLogRead,
  { t, format }: SnapshotContext,
): SnapshotText {
  const formatMeter = (hours: number | null): string =>
    hours === null ? '' : format.formatQuantity('meterHours', hours);
  return {
    title: joinDetails(t('history.tables.machine_logs'), log.machineName),
    fields: [
      { label: t('machines.machine'), value: log.machineName },
      { label: t('machineLogs.date'), value: format.formatDate(log.date) },
      { label: t('machineLogs.meterStart'), value: formatMeter(log.meterStart) },
      { label: t('machineLogs.meterEnd'), value: formatMeter(log.meterEnd) },
      { label: t('machineLogs.duration'), value: format.formatDuration(log.minutes) },
      { label: t('machineLogs.operator'), value: log.userName },
      { label: t('machineLogs.task'), value: log.taskType ? getTaskTypeLabel(log.taskType) : '' },
      { label: t('machineLogs.note'), value: log.note },
    ],
  };
}

export function describeMachineService(
  service: MachineServiceRead,
  { t, format, machines }: SnapshotContext,
): SnapshotText {
  return {
    title: joinDetails(t('history.tables.machine_services'), findName(machines, service.machineId)),
    fields: [
      { label: t('machineServices.date'), value: format.formatDate(service.date) },
      {
        label: t('machines.hourMeter'),
        value: format.formatQuantity('meterHours', service.hourMeter),
      },
      { label: t('machineServices.note'), value: service.note },
      { label: t('records.filters.person'), value: service.userName },
    ],
  };
}

export function describeMeasurement(
  measurement: MeasurementRead,
  { t, format, formatMeasurement }: SnapshotContext,
): SnapshotText {
  const { type, value, areaName, takenAt, userName } = measurement;
  return {
    title: joinDetails(t('history.tables.measurements'), areaName),
    fields: [
      { label: t(`measurements.types.${type}`), value: formatMeasurement(type, value) },
      { label: t('measurements.area'), value: areaName },
      { label: t('measurements.takenAt'), value: format.formatDateTime(takenAt) },
      { label: t('records.filters.person'), value: userName },
    ],
  };
}

export function describeApplication(
  record: ApplicationRecordRead,
  { t, format }: SnapshotContext,
): SnapshotText {
  return {
    title: joinDetails(
      t('history.tables.application_records'),
      record.productName,
      record.areaName,
    ),
    fields: listRecordDetails(record, t, format),
  };
}

export function describeIssue(
  issue: IssueRead,
  { t, areas, machines }: SnapshotContext,
): SnapshotText {
  return {
    title: joinDetails(t('history.tables.issues'), getIssueTitle(issue)),
    fields: [
      { label: t('issues.category'), value: t(`issues.categories.${issue.category}`) },
      { label: t('issues.form.priority'), value: t(`issues.priorities.${issue.priority}`) },
      { label: t('history.fields.status'), value: t(`issues.statuses.${issue.status}`) },
      { label: t('issues.form.description'), value: issue.description },
      { label: t('records.filters.area'), value: findName(areas, issue.areaId) },
      { label: t('history.fields.position'), value: formatCoordinates(issue) },
      { label: t('issues.form.machine'), value: findName(machines, issue.machineId) },
      { label: t('history.fields.photos'), value: String(issue.photoKeys.length) },
      { label: t('records.filters.person'), value: issue.reporterName },
    ],
  };
}

function findName(records: { id: string; name: string }[], recordId: string | null): string {
  return records.find(({ id }) => id === recordId)?.name ?? '';
}
