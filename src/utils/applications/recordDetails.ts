import type { TFunction } from 'i18next';

import type { ApplicationRecordRead } from '../../types/api';
import type { DateFormatter } from '../dateFormatter';
import type { FieldText } from '../history/fieldChanges';
import { joinDetails } from '../lists';
import type { QuantityFormatter } from '../quantityFormatter';
import { formatAmount, formatRate } from './amounts';
import { formatWindDirection } from './labels';

/** Each name is also the key of its label under applications.fields. */
const DETAIL_NAMES = [
  'product',
  'rate',
  'total',
  'areaTreated',
  'area',
  'time',
  'reEntry',
  'target',
  'method',
  'machine',
  'water',
  'wind',
  'temperature',
  'operator',
  'certNo',
  'supervisor',
  'regNumber',
  'activeIngredient',
  'resistanceGroups',
  'siteType',
  'note',
] as const;

export type DetailName = (typeof DETAIL_NAMES)[number];

/** Returns each of the record's details as the user reads it. A missing one is empty. */
export function formatRecordDetails(
  record: ApplicationRecordRead,
  t: TFunction,
  format: DateFormatter & QuantityFormatter,
): Record<DetailName, string> {
  return {
    product: record.productName,
    rate: formatRate(record.rate, record.rateUnit, format),
    total: formatAmount(record.totalQty, record.rateUnit, format),
    areaTreated: format.formatQuantity('area', record.areaTreatedM2),
    area: record.areaName,
    time: `${format.formatDateTime(record.startAt)} – ${format.formatTime(record.endAt)}`,
    reEntry: record.reEntryHours > 0 ? format.formatDateTime(record.restrictedUntil) : '',
    target: record.target,
    method: t(`applications.methods.${record.method}`),
    machine: record.machineName ?? '',
    water: record.waterL > 0 ? format.formatQuantity('volume', record.waterL, 1) : '',
    wind: joinDetails(
      format.formatQuantity('speed', record.windKph, 1),
      record.windDir && formatWindDirection(record.windDir, t),
    ),
    temperature: format.formatQuantity('temperature', record.tempC, 1),
    operator: record.userName,
    certNo: record.certNo,
    supervisor: joinDetails(record.supervisorName, record.supervisorCertNo),
    regNumber: record.regNumber,
    activeIngredient: record.activeIngredient,
    resistanceGroups: record.resistanceGroups.join(', '),
    siteType: joinDetails(t(`applications.siteTypes.${record.siteType}`), record.eppoCode),
    note: record.note,
  };
}

export function listRecordDetails(
  record: ApplicationRecordRead,
  t: TFunction,
  format: DateFormatter & QuantityFormatter,
): FieldText[] {
  const details = formatRecordDetails(record, t, format);
  return DETAIL_NAMES.map((name) => ({
    label: t(`applications.fields.${name}`),
    value: details[name],
  }));
}
