import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import type { ApplicationMethod } from '../../types/api';
import {
  readAreaTreated,
  readWater,
  type ApplicationContext,
  type ApplicationValues,
} from '../../utils/applications/formValues';
import { formatWaterRateInput } from '../../utils/applications/initialValues';
import { parseQuantity } from '../../utils/units';
import { FieldRow } from '../forms/FieldFrame';
import { FormSection } from '../forms/FormSection';
import { PickerField } from '../forms/PickerField';
import { NumberField } from '../forms/TextField';
import { MachineField } from '../machines/MachineField';
import { CalculatedField } from './CalculatedField';
import { TankLoadTable } from './TankLoadTable';

const METHODS: ApplicationMethod[] = [
  'boomSprayer',
  'knapsack',
  'spotTreatment',
  'spreader',
  'other',
];

export function SprayerSection({ context }: { context: ApplicationContext }) {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<ApplicationValues>();
  const isSpread = values.method === 'spreader';

  function matchMethodToMachine(machineId: string | null): void {
    const category = context.machines.get(machineId ?? '')?.category;
    if (category === 'spreader') void setFieldValue('method', 'spreader');
    if (category === 'sprayer' && isSpread) void setFieldValue('method', 'boomSprayer');
  }

  return (
    <FormSection
      title={t(isSpread ? 'applications.form.equipmentTitle' : 'applications.form.tankTitle')}
    >
      <FieldRow minFieldWidth={160}>
        <MachineField
          name="machineId"
          label={t('applications.fields.machine')}
          preferredCategory={isSpread ? 'spreader' : 'sprayer'}
          isOptional
          onChange={matchMethodToMachine}
        />
        <PickerField
          name="method"
          label={t('applications.fields.method')}
          options={METHODS.map((value) => ({ value, label: t(`applications.methods.${value}`) }))}
        />
      </FieldRow>
      {!isSpread && <WaterFields context={context} />}
    </FormSection>
  );
}

/** The water rate and the volume follow each other, so the user types whichever they know. */
function WaterFields({ context }: { context: ApplicationContext }) {
  const { t } = useTranslation();
  const { values, setValues, setFieldValue } = useFormikContext<ApplicationValues>();
  const { format, record } = context;
  const volumeUnit = format.getUnit('volume');

  function changeWater(water: string): void {
    const waterRate = formatWaterRateInput(
      parseQuantity(water, volumeUnit),
      readAreaTreated(values, context),
      format,
    );
    void setValues({ ...values, water, waterRate });
  }

  return (
    <>
      <FieldRow>
        <NumberField
          name="waterRate"
          label={t('applications.fields.waterRate')}
          unit={format.getUnit('waterRate').symbol}
          onChangeText={() => void setFieldValue('water', null)}
        />
        <CalculatedField
          name="water"
          label={t('applications.fields.water')}
          unit={volumeUnit.symbol}
          calculatedText={format.formatQuantityInput(
            'volume',
            readWater(values, context) || null,
            1,
          )}
          onChangeText={changeWater}
        />
      </FieldRow>
      {!record && (
        <>
          <NumberField
            name="tankSize"
            label={t('applications.fields.tankSize')}
            unit={volumeUnit.symbol}
            isOptional
          />
          <TankLoadTable context={context} />
        </>
      )}
    </>
  );
}
