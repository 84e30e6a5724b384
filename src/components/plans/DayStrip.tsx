import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { useToday } from '../../hooks/common/useNow';
import { radii, spacing } from '../../theme/metrics';
import { joinDetails } from '../../utils/lists';
import { getPlanState, type EditablePlan } from '../../utils/plans/stagedUpdates';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { PLAN_STATE_APPEARANCES } from './PlanStateBadge';

/** The space between two days belongs to their touch targets. */
const HALF_GAP = 2.5;
/** Seven columns cannot widen, so their text grows less than other text. */
const MAX_FONT_SCALE = 1.3;

interface DayCellProps {
  plan: EditablePlan;
  isLoaded: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

const DayCell = memo(function DayCell({ plan, isLoaded, isSelected, onSelect }: DayCellProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatRelativeDate } = useFormat();
  const today = useToday();
  const state = getPlanState(plan);
  const { icon, tone } = PLAN_STATE_APPEARANCES[state];
  const selectedColor = isSelected ? 'onPrimary' : undefined;
  const surfaceStyle = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected || plan.date === today ? colors.primary : colors.surface,
  };
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={joinDetails(
        formatRelativeDate(plan.date, 'long'),
        isLoaded && t(`plans.states.${state}`),
      )}
      onPress={() => onSelect(plan.date)}
      style={styles.target}
    >
      <View style={[styles.day, surfaceStyle]}>
        <AppText variant="caption" color={selectedColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(plan.date, 'shortWeekday')}
        </AppText>
        <AppText variant="cardTitle" color={selectedColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(plan.date, 'dayOfMonth')}
        </AppText>
        <Icon name={isLoaded ? icon : 'dots-horizontal'} size={14} color={selectedColor ?? tone} />
      </View>
    </Touchable>
  );
});

interface DayStripProps {
  plans: EditablePlan[];
  /** Until then, no day shows a state. */
  isLoaded: boolean;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayStrip({ plans, selectedDate, ...cellProps }: DayStripProps) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Row role="tablist" gap={0} style={[styles.strip, isNarrow && styles.fullWidthStrip]}>
      {plans.map((plan) => (
        <DayCell
          key={plan.date}
          {...cellProps}
          plan={plan}
          isSelected={plan.date === selectedDate}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -HALF_GAP },
  // At 320 points, seven targets of 44 need the screen's margins too.
  fullWidthStrip: { marginHorizontal: spacing.tight - spacing.margin },
  target: { flex: 1, paddingHorizontal: HALF_GAP },
  day: { alignItems: 'center', paddingVertical: 5, borderRadius: radii.input, borderWidth: 1.5 },
});
