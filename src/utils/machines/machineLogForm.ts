import { boolean, object, string, type Schema } from 'yup';

import { i18n } from '../../i18n';
import type { MachineLogRead, MachineRead } from '../../types/api';
import { buildReasonSchema } from '../corrections';
import { MINUTES_PER_HOUR } from '../dates';
import { formatInputNumber, parseDecimal, requireDecimal } from '../numbers';
import { buildDecimalSchema, MAX_LENGTHS } from '../validation';
import { areReadingsInOrder, buildPastDateSchema, METER_SCHEMA } from './machineForm';
import { calculateMeterMinutes, isImplausibleDuration } from './machineLogs';
import { formatMeterInput, MAX_METER_HOURS } from './machines';

export interface MachineLogFormValues {
  machineId: string;
  inputMode: 'meter' | 'minutes';
  meterStart: string;
  meterEnd: string;
  minutes: string;
  isDurationConfirmed: boolean;
  date: string;
  note: string;
  reason: string;
}

export type MachineLogFields = Pick<
  MachineLogRead,
  'machineId' | 'date' | 'minutes' | 'meterStart' | 'meterEnd' | 'note'
>;

const MINUTES_SCHEMA = buildDecimalSchema({
  maximum: MAX_METER_HOURS * MINUTES_PER_HOUR,
  isPositive: true,
  isInteger: true,
}).required();

const METER_END_SCHEMA = METER_SCHEMA.required().test(
  'order',
  () => i18n.t('errors.invalid_meter_range'),
  (text, { parent }) => areReadingsInOrder(parent.meterStart, text),
);

/** Returns null while the typed text does not yet give a duration. */
export function calculateTypedMinutes({
  inputMode,
  meterStart = '',
  meterEnd = '',
  minutes = '',
}: Partial<MachineLogFormValues>): number | null {
  if (inputMode === 'minutes') return parseDecimal(minutes);
  const start = parseDecimal(meterStart);
  const end = parseDecimal(meterEnd);
  return start === null || end === null || end < start ? null : calculateMeterMinutes(start, end);
}

export function buildMachineLogSchema(today: string, isReasonRequired: boolean): Schema {
  return object({
    machineId: string().required(),
    inputMode: string().required(),
    meterStart: string().when('inputMode', { is: 'meter', then: () => METER_SCHEMA.required() }),
    meterEnd: string().when('inputMode', { is: 'meter', then: () => METER_END_SCHEMA }),
    minutes: string().when('inputMode', { is: 'minutes', then: () => MINUTES_SCHEMA }),
    isDurationConfirmed: boolean().test(
      'confirmed',
      () => i18n.t('machineLogs.confirmationRequired'),
      (isConfirmed, { parent }) =>
        isConfirmed || !isImplausibleDuration(calculateTypedMinutes(parent) ?? 0),
    ),
    date: buildPastDateSchema(today),
    note: string().trim().max(MAX_LENGTHS.longText),
    reason: buildReasonSchema(isReasonRequired),
  });
}

export function buildMachineLogFormValues(
  log: MachineLogRead | undefined,
  defaults: { machine: MachineRead | undefined; date: string },
): MachineLogFormValues {
  return {
    machineId: log?.machineId ?? defaults.machine?.id ?? '',
    inputMode: log && (log.meterStart === null || log.meterEnd === null) ? 'minutes' : 'meter',
    meterStart: log ? formatInputNumber(log.meterStart) : formatMeterInput(defaults.machine),
    meterEnd: formatInputNumber(log?.meterEnd),
    minutes: formatInputNumber(log?.minutes),
    isDurationConfirmed: log !== undefined,
    date: log?.date ?? defaults.date,
    note: log?.note ?? '',
    reason: '',
  };
}

export function buildMachineLogFields(values: MachineLogFormValues): MachineLogFields {
  const fields = { machineId: values.machineId, date: values.date, note: values.note.trim() };
  if (values.inputMode === 'minutes') {
    return { ...fields, meterStart: null, meterEnd: null, minutes: requireDecimal(values.minutes) };
  }
  const meterStart = requireDecimal(values.meterStart);
  const meterEnd = requireDecimal(values.meterEnd);
  return { ...fields, meterStart, meterEnd, minutes: calculateMeterMinutes(meterStart, meterEnd) };
}
