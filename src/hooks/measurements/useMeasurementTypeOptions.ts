import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/common/OptionList';
import type { MeasurementType } from '../../types/api';
import { MEASUREMENT_ICONS, MEASUREMENT_TYPES } from '../../utils/measurements/measurements';

export function useMeasurementTypeOptions(): Option<MeasurementType>[] {
  const { t } = useTranslation();
  return MEASUREMENT_TYPES.map((type) => ({
    value: type,
    label: t(`measurements.types.${type}`),
    icon: MEASUREMENT_ICONS[type],
  }));
}
