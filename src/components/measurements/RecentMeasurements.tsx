import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useMeasurementFormat } from '../../hooks/measurements/useMeasurementFormat';
import { useMeasurements } from '../../hooks/measurements/useMeasurements';
import type { MeasurementRead } from '../../types/api';
import { DetailRow } from '../common/DetailRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

const RECENT_MEASUREMENT_COUNT = 5;

/** The latest other measurements of the same type on the same area, if there are any. */
export function RecentMeasurements({ measurement }: { measurement: MeasurementRead }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { formatMeasurement } = useMeasurementFormat();
  const { type, areaId } = measurement;
  const otherMeasurements = useMeasurements({
    type,
    areaId,
    limit: RECENT_MEASUREMENT_COUNT,
  }).data.filter((other) => other.id !== measurement.id && other.areaId === areaId);
  if (otherMeasurements.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('measurements.recent')} />
      <RowGroup>
        {otherMeasurements.map(({ id, takenAt, value }) => (
          <DetailRow
            key={id}
            label={formatDateTime(takenAt)}
            value={formatMeasurement(type, value)}
          />
        ))}
      </RowGroup>
    </>
  );
}
