import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useMeasurementFormat } from '../../hooks/measurements/useMeasurementFormat';
import type { MeasurementRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { RecordRow } from '../corrections/RecordRow';

interface MeasurementRowProps {
  measurement: MeasurementRead;
  /** Names the type instead of the person, for a list of one person's measurements. */
  isTypeShown?: boolean;
}

/** Shows the time but not the date: list it under a date heading. */
export function MeasurementRow({ measurement, isTypeShown }: MeasurementRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormat();
  const { formatMeasurement } = useMeasurementFormat();
  const { id, type, value, areaName, userName, takenAt } = measurement;
  return (
    <RecordRow
      record={measurement}
      title={areaName}
      subtitle={joinDetails(
        isTypeShown ? t(`measurements.types.${type}`) : userName,
        formatTime(takenAt),
      )}
      valueText={formatMeasurement(type, value)}
      onPress={() => navigation.navigate('MeasurementDetail', { measurementId: id })}
    />
  );
}
