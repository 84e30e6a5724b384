import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { RecordDetailScreen } from '../../components/corrections/RecordDetailScreen';
import { RecordFigure } from '../../components/corrections/RecordFigure';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { RecentMeasurements } from '../../components/measurements/RecentMeasurements';
import { TargetGauge } from '../../components/measurements/TargetGauge';
import { useIsManager } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useMeasurementActions } from '../../hooks/measurements/useMeasurementActions';
import { useMeasurementFormat } from '../../hooks/measurements/useMeasurementFormat';
import { useMeasurement } from '../../hooks/measurements/useMeasurements';
import { useMeasurementTarget } from '../../hooks/measurements/useMeasurementTargets';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { StackScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/lists';
import { MEASUREMENT_ICONS } from '../../utils/measurements/measurements';

export function MeasurementDetailScreen({
  route,
  navigation,
}: StackScreenProps<'MeasurementDetail'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatMeasurement } = useMeasurementFormat();
  const { deleteMeasurement } = useMeasurementActions();
  const isManager = useIsManager();
  const { measurementId } = route.params;
  const unsentWrite = useUnsentWrite(measurementId);
  const query = useMeasurement(measurementId);
  const measurement = query.data;
  const target = useMeasurementTarget(measurement?.type);
  if (!measurement) return <MissingRecordScreen title={t('measurements.title')} query={query} />;

  function openForm(): void {
    if (unsentWrite?.rejection && unsentWrite.route === 'POST /measurement-batches') {
      navigation.navigate('MeasurementBatch', { writeId: unsentWrite.id });
    } else {
      navigation.navigate('MeasurementForm', { measurementId });
    }
  }

  const { type, value } = measurement;
  return (
    <RecordDetailScreen
      title={measurement.areaName}
      subtitle={joinDetails(formatDateTime(measurement.takenAt), measurement.userName)}
      query={query}
      record={measurement}
      deletionTexts={t('measurements.deletion', { returnObjects: true })}
      onEdit={openForm}
      onDelete={(reason) => deleteMeasurement(measurement, reason)}
    >
      <Card>
        <RecordFigure
          record={measurement}
          label={t(`measurements.types.${type}`)}
          valueText={formatMeasurement(type, value)}
          icon={MEASUREMENT_ICONS[type]}
        />
        {target && <TargetGauge value={value} target={target} />}
        {isManager && (
          <Button
            label={t(target ? 'measurementTargets.edit' : 'measurementTargets.set')}
            icon="target"
            variant="outline"
            isCompact
            onPress={() => navigation.navigate('MeasurementTargetForm', { type })}
          />
        )}
      </Card>
      <RecentMeasurements measurement={measurement} />
    </RecordDetailScreen>
  );
}
