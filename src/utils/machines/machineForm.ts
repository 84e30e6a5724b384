import { object, string, type Schema, type StringSchema } from 'yup';

import { i18n } from '../../i18n';
import type { MachineCategory, MachineCreate, MachineRead } from '../../types/api';
import { formatInputNumber, parseDecimal } from '../numbers';
import { buildDecimalSchema, MAX_LENGTHS } from '../validation';
import { formatMeterInput, MAX_METER_HOURS } from './machines';

interface MachineFormValues {
  name: string;
  category: MachineCategory | null;
  hourMeter: string;
  serviceIntervalHours: string;
  lastServiceMeter: string;
}

export const METER_SCHEMA = buildDecimalSchema({ maximum: MAX_METER_HOURS });

/** Passes while either reading is missing or malformed, which METER_SCHEMA reports. */
export function areReadingsInOrder(earlierText = '', laterText = ''): boolean {
  const earlierReading = parseDecimal(earlierText);
  const laterReading = parseDecimal(laterText);
  return earlierReading === null || laterReading === null || earlierReading <= laterReading;
}

export const MACHINE_SCHEMA = object({
  name: string().trim().required().max(MAX_LENGTHS.name),
  category: string().required(),
  hourMeter: METER_SCHEMA,
  serviceIntervalHours: buildDecimalSchema({ maximum: MAX_METER_HOURS, isPositive: true }),
  lastServiceMeter: METER_SCHEMA.test(
    'order',
    () => i18n.t('machines.form.serviceAboveMeter'),
    (text, { parent }) => areReadingsInOrder(text, parent.hourMeter ?? '0'),
  ),
});

export function buildPastDateSchema(today: string): StringSchema {
  return string()
    .required()
    .test(
      'past',
      () => i18n.t('machines.futureDate'),
      (date) => date <= today,
    );
}

export function buildServiceSchema(today: string): Schema {
  return object({
    date: buildPastDateSchema(today),
    hourMeter: METER_SCHEMA.required(),
    note: string().trim().max(MAX_LENGTHS.longText),
  });
}

export function buildMachineFormValues(machine: MachineRead | undefined): MachineFormValues {
  return {
    name: machine?.name ?? '',
    category: machine?.category ?? null,
    hourMeter: formatMeterInput(machine),
    serviceIntervalHours: formatInputNumber(machine?.serviceIntervalHours),
    lastServiceMeter: '',
  };
}

export function buildMachineFields(values: MachineFormValues): MachineCreate {
  return {
    name: values.name.trim(),
    category: values.category ?? 'other',
    hourMeter: parseDecimal(values.hourMeter) ?? 0,
    serviceIntervalHours: parseDecimal(values.serviceIntervalHours),
    lastServiceMeter: parseDecimal(values.lastServiceMeter),
  };
}
