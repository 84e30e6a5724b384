import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, touchTargets } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import type { PlanScope } from '../../types/api';
import { PLAN_SCOPES } from '../../utils/plans/planIds';

const LABEL_FONT_SIZE = typography.label.fontSize;
/** The control cannot widen, so its text grows less than other text. */
const MAX_FONT_SCALE = 1.15;

interface ScopeToggleProps {
  scope: PlanScope;
  onChange: (scope: PlanScope) => void;
}

export const ScopeToggle = memo(function ScopeToggle({ scope, onChange }: ScopeToggleProps) {
  const { t } = useTranslation();
  const { colors, tones, isDark } = useTheme();
  const labels = PLAN_SCOPES.map((value) => t(`plans.scopes.${value}`));
  const { fontScale } = useWindowDimensions();
  // iOS looks a font up by its PostScript name, and drops the colour too when it finds none.
  const font =
    Platform.OS === 'ios'
      ? { fontSize: LABEL_FONT_SIZE }
      : {
          fontFamily: typography.label.fontFamily,
          fontSize: LABEL_FONT_SIZE * Math.min(MAX_FONT_SCALE / fontScale, 1),
        };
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
      fontStyle={{ ...font, fontWeight: 'normal', color: colors.textSecondary }}
      activeFontStyle={{ ...font, fontWeight: 'normal', color: colors.text }}
      sliderStyle={styles.slider}
      style={styles.control}
    />
  );
});

const styles = StyleSheet.create({
  control: { width: 144, height: touchTargets.minimum, borderRadius: radii.input + 2 },
  slider: { borderRadius: radii.input },
});
