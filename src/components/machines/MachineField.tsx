import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useFormField } from '../../hooks/forms/useFormField';
import { useMachines } from '../../hooks/machines/useMachines';
import type { MachineCategory, MachineRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import {
  getMachineStatus,
  MACHINE_ICONS,
  MACHINE_STATUS_STYLES,
} from '../../utils/machines/machines';
import { sortByName } from '../../utils/search';
import type { Option } from '../common/OptionList';
import { PickerField, type PickerFieldProps } from '../forms/PickerField';

interface MachineFieldProps extends Omit<PickerFieldProps<string>, 'options'> {
  /** Machines of this category are listed first. */
  preferredCategory?: MachineCategory;
}

/** Holds a machine's id, or null. An inactive machine is listed only while it is the value. */
export function MachineField({ preferredCategory, ...fieldProps }: MachineFieldProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { value } = useFormField<string | null>(fieldProps.name);
  const machines = sortByName(
    useMachines().data.filter(({ id, active }) => active || id === value),
  );
  const preferredMachines = machines.filter(({ category }) => category === preferredCategory);
  const otherMachines = machines.filter(({ category }) => category !== preferredCategory);

  function buildOption(machine: MachineRead): Option<string> {
    const status = getMachineStatus(machine);
    return {
      value: machine.id,
      label: machine.name,
      description: joinDetails(
        t(`machines.categories.${machine.category}`),
        status === 'ready'
          ? formatQuantity('meterHours', machine.hourMeter)
          : t(`machines.statuses.${status}`),
      ),
      icon: MACHINE_ICONS[machine.category],
      tone: MACHINE_STATUS_STYLES[status].tone,
    };
  }

  return (
    <PickerField
      recentName={preferredCategory ?? 'machine'}
      emptyMessage={t('machines.noOptions')}
      {...fieldProps}
      options={[...preferredMachines, ...otherMachines].map(buildOption)}
    />
  );
}
