import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { MINUTES_PER_HOUR } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';

interface PlannedHoursBarProps {
  taskCount: number;
  plannedMinutes: number;
  availableMinutes: number;
}

export function PlannedHoursBar({
  taskCount,
  plannedMinutes,
  availableMinutes,
}: PlannedHoursBarProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isOverbooked = plannedMinutes > availableMinutes;
  const label = t('plans.plannedHours', {
    planned: formatNumber(plannedMinutes / MINUTES_PER_HOUR, 1),
    available: formatNumber(availableMinutes / MINUTES_PER_HOUR, 1),
  });
  return (
    <View style={styles.container}>
      <Row isSpread>
        <AppText variant="secondary" color={isOverbooked ? 'warning' : undefined}>
          {label}
        </AppText>
        <AppText variant="secondary">{t('plans.taskCount', { count: taskCount })}</AppText>
      </Row>
      <ProgressBar
        fraction={plannedMinutes / availableMinutes}
        label={label}
        color={isOverbooked ? 'warning' : 'primary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
});
