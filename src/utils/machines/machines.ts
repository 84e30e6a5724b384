import type { TFunction } from 'i18next';

import type { IconName } from '../../components/common/Icon';
import type { Option } from '../../components/common/OptionList';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme/colors';
import type { MachineCategory, MachineRead } from '../../types/api';
import { formatInputNumber, removeFloatError } from '../numbers';
import type { QuantityFormatter } from '../quantityFormatter';

/** A service is announced once this fraction of its interval remains. */
const SERVICE_NOTICE_FRACTION = 0.1;

const METER_FRACTION_DIGITS = 2;

export const MAX_METER_HOURS = 100_000;

const MACHINE_CATEGORIES: MachineCategory[] = [
  'greensMower',
  'teeMower',
  'fairwayMower',
  'roughMower',
  'roller',
  'bunkerRake',
  'sprayer',
  'spreader',
  'aerator',
  'blower',
  'utilityVehicle',
  'tractor',
  'other',
];

export const MACHINE_ICONS: Record<MachineCategory, IconName> = {
  greensMower: 'mower',
  teeMower: 'mower-bag',
  fairwayMower: 'mower-on',
  roughMower: 'tractor-variant',
  roller: 'cylinder',
  bunkerRake: 'rake',
  sprayer: 'spray',
  spreader: 'grain',
  aerator: 'dots-grid',
  blower: 'weather-windy',
  utilityVehicle: 'golf-cart',
  tractor: 'tractor',
  other: 'engine-outline',
};

export function buildMachineCategoryOptions(): Option<MachineCategory>[] {
  return MACHINE_CATEGORIES.map((category) => ({
    value: category,
    label: i18n.t(`machines.categories.${category}`),
    icon: MACHINE_ICONS[category],
  }));
}

export type MachineStatus = 'inactive' | 'outOfService' | 'serviceDue' | 'serviceSoon' | 'ready';

export const MACHINE_STATUS_STYLES: Record<MachineStatus, { icon: IconName; tone: Tone }> = {
  inactive: { icon: 'archive-outline', tone: 'neutral' },
  outOfService: { icon: 'engine-off-outline', tone: 'danger' },
  serviceDue: { icon: 'wrench-outline', tone: 'warning' },
  serviceSoon: { icon: 'wrench-clock-outline', tone: 'info' },
  ready: { icon: 'check', tone: 'success' },
};

/** Negative once the service is overdue, and null without a service interval. */
export function calculateHoursToService({
  nextServiceMeter,
  hourMeter,
}: MachineRead): number | null {
  return nextServiceMeter === null ? null : removeFloatError(nextServiceMeter - hourMeter);
}

export function describeNextService(
  machine: MachineRead,
  t: TFunction,
  format: QuantityFormatter,
): string {
  const remainingHours = calculateHoursToService(machine);
  if (remainingHours === null) return t('machines.noInterval');
  const hours = format.formatQuantity('meterHours', Math.abs(remainingHours));
  return t(remainingHours < 0 ? 'machines.serviceOverdue' : 'machines.serviceIn', { hours });
}

/** Returns the status that most limits the machine's use. */
export function getMachineStatus(machine: MachineRead): MachineStatus {
  if (!machine.active) return 'inactive';
  if (machine.outOfService) return 'outOfService';
  if (machine.serviceDue) return 'serviceDue';
  const remainingHours = calculateHoursToService(machine);
  const noticeHours = (machine.serviceIntervalHours ?? 0) * SERVICE_NOTICE_FRACTION;
  return remainingHours !== null && remainingHours <= noticeHours ? 'serviceSoon' : 'ready';
}

/** Recalculates the fields that the server derives, for a machine with unsynced changes. */
export function deriveServiceState(machine: MachineRead): MachineRead {
  const { hourMeter, lastServiceMeter, serviceIntervalHours } = machine;
  if (serviceIntervalHours === null)
    return { ...machine, nextServiceMeter: null, serviceDue: false };
  const nextServiceMeter = removeFloatError(lastServiceMeter + serviceIntervalHours);
  return { ...machine, nextServiceMeter, serviceDue: hourMeter >= nextServiceMeter };
}

/** Logged minutes give the hour meter more decimals than a real meter shows. */
export function formatMeterInput(machine: MachineRead | undefined): string {
  return formatInputNumber(machine?.hourMeter, METER_FRACTION_DIGITS);
}
