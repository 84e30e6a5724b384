import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useMeasurementFormat } from '../../hooks/measurements/useMeasurementFormat';
import { radii, spacing } from '../../theme/metrics';
import type { MeasurementTargetRead } from '../../types/api';
import { getTargetStatus } from '../../utils/measurements/measurements';
import { clampValue } from '../../utils/numbers';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { TargetBadge } from './TargetBadge';

const MARKER_SIZE = 22;
const BAND_START_PERCENT = 25;
const BAND_WIDTH_PERCENT = 50;
const EDGE_PERCENT = 3;

function calculateMarkerPercent(
  value: number,
  { minimum, maximum }: MeasurementTargetRead,
): number {
  const bandFraction = value === minimum ? 0 : (value - minimum) / (maximum - minimum);
  return clampValue(
    BAND_START_PERCENT + bandFraction * BAND_WIDTH_PERCENT,
    EDGE_PERCENT,
    100 - EDGE_PERCENT,
  );
}

/** A track whose middle half is the target band, with a marker at value. */
export function TargetGauge({
  value,
  target,
}: {
  value: number | null;
  target: MeasurementTargetRead;
}) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatMeasurement } = useMeasurementFormat();
  return (
    <View accessible style={styles.gauge}>
      <Row isSpread isWrapping style={styles.heading}>
        <AppText variant="label">{t('measurementTargets.target')}</AppText>
        <TargetBadge value={value} target={target} />
      </Row>
      <View style={[styles.track, { backgroundColor: tones.neutral.background }]}>
        <View style={[styles.track, styles.band, { backgroundColor: colors.primary }]} />
        {value !== null && (
          <View
            style={[
              styles.marker,
              {
                left: `${calculateMarkerPercent(value, target)}%`,
                borderColor: colors.surface,
                backgroundColor:
                  getTargetStatus(value, target) === 'within'
                    ? colors.primary
                    : tones.warning.foreground,
              },
            ]}
          />
        )}
      </View>
      <Row gap={0}>
        <AppText variant="secondary" isCentered style={styles.limit}>
          {formatMeasurement(target.type, target.minimum)}
        </AppText>
        <AppText variant="secondary" isCentered style={styles.limit}>
          {formatMeasurement(target.type, target.maximum)}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: spacing.small },
  heading: { minHeight: 28 },
  track: { height: 10, justifyContent: 'center', borderRadius: radii.pill },
  band: { left: `${BAND_START_PERCENT}%`, width: `${BAND_WIDTH_PERCENT}%`, opacity: 0.35 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
  },
  limit: { flex: 1 },
});
