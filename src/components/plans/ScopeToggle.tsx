import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, touchTargets } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import type { PlanScope } from '../../types/api';
import { PLAN_SCOPES } from '../../utils/plans/planIds';

const { fontFamily, fontSize } = typography.label;

interface ScopeToggleProps {
  scope: PlanScope;
  onChange: (scope: PlanScope) => void;
}

export function ScopeToggle({ scope, onChange }: ScopeToggleProps) {
  const { t } = useTranslation();
  const { colors, tones, isDark } = useTheme();
  const labels = PLAN_SCOPES.map((value) => t(`plans.scopes.${value}`));
  // On Android a segment's accessibility label is its test id, which defaults to its index.
  const androidLabelProps = { testIDS: labels, accessibilityHintSeperator: '/' };
  return (
    <SegmentedControl
      {...androidLabelProps}
      aria-label={t('plans.scope')}
      values={labels}
      selectedIndex={PLAN_SCOPES.indexOf(scope)}
      onChange={({ nativeEvent }) =>
        onChange(PLAN_SCOPES[nativeEvent.selectedSegmentIndex] ?? scope)
      }
      backgroundColor={tones.neutral.background}
      tintColor={isDark ? colors.background : colors.surface}
      fontStyle={{ fontFamily, fontSize, fontWeight: 'normal', color: colors.textSecondary }}
      activeFontStyle={{ fontFamily, fontSize, fontWeight: 'normal', color: colors.text }}
      sliderStyle={styles.slider}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { width: 144, height: touchTargets.minimum, borderRadius: radii.input + 2 },
  slider: { borderRadius: radii.input },
});
