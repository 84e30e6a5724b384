import { useTranslation } from 'react-i18next';

import { useFormField } from '../../hooks/forms/useFormField';
import { useMeasurementTypeOptions } from '../../hooks/measurements/useMeasurementTypeOptions';
import type { MeasurementType } from '../../types/api';
import { OptionTiles } from '../common/OptionTiles';

/** Holds the form's "type". */
export function MeasurementTypeTiles() {
  const { t } = useTranslation();
  const options = useMeasurementTypeOptions();
  const { value, setValue } = useFormField<MeasurementType>('type');
  return (
    <OptionTiles
      accessibilityLabel={t('measurements.type')}
      options={options}
      value={value}
      onChange={setValue}
    />
  );
}
