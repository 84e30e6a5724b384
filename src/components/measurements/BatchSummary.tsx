import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMeasurementFormat } from '../../hooks/measurements/useMeasurementFormat';
import type { MeasurementTargetRead, MeasurementType } from '../../types/api';
import { sumValues } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { FlexColumn, Row } from '../common/Row';
import { TargetBadge } from './TargetBadge';

interface BatchSummaryProps {
  type: MeasurementType;
  values: number[];
  areaCount: number;
  target: MeasurementTargetRead | undefined;
}

export function BatchSummary({ type, values, areaCount, target }: BatchSummaryProps) {
  const { t } = useTranslation();
  const { formatAverage, formatTarget } = useMeasurementFormat();
  const average = values.length > 0 ? sumValues(values) / values.length : null;
  return (
    <>
      <View accessible>
        <Row>
          <FlexColumn>
            <AppText variant="secondary">{t('measurementBatches.average')}</AppText>
            <AppText variant="title" color={average === null ? 'textSecondary' : 'text'}>
              {average === null ? '–' : formatAverage(type, average)}
            </AppText>
          </FlexColumn>
          <TargetBadge value={average} target={target} isCompact />
        </Row>
        {target && (
          <AppText variant="secondary">
            {t('measurementTargets.band', { band: formatTarget(target) })}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={t('measurementBatches.progress', { done: values.length, total: areaCount })}
        fraction={values.length / areaCount}
      />
    </>
  );
}
