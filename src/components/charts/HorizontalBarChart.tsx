import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { FlexColumn, Row } from '../common/Row';
import { TextLink } from '../common/TextLink';
import { Touchable } from '../common/Touchable';

const COLLAPSED_BAR_COUNT = 4;

export interface HorizontalBar {
  id: string;
  label: string;
  value: number;
  valueText: string;
  /** Shown under the bar. */
  footer?: ReactNode;
  onPress?: () => void;
}

/** Compares named totals. A long list shows its first bars until it is expanded. */
export function HorizontalBarChart({ bars, tone }: { bars: HorizontalBar[]; tone: Tone }) {
  const { t } = useTranslation();
  const { foreground, background } = useTheme().tones[tone];
  const [isExpanded, setIsExpanded] = useState(false);
  const maximum = Math.max(...bars.map(({ value }) => value)) || 1;
  // The link takes as much room as one bar.
  const isCollapsible = bars.length > COLLAPSED_BAR_COUNT + 1;
  const visibleBars = isCollapsible && !isExpanded ? bars.slice(0, COLLAPSED_BAR_COUNT) : bars;

  function renderBar({ id, label, value, valueText, footer, onPress }: HorizontalBar) {
    const content = (
      <>
        <Row gap={spacing.gap}>
          <FlexColumn>
            <AppText>{label}</AppText>
          </FlexColumn>
          <AppText variant="strong">{valueText}</AppText>
        </Row>
        <View style={[styles.bar, { backgroundColor: background }]}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * value) / maximum}%`, backgroundColor: foreground },
            ]}
          />
        </View>
        {footer}
      </>
    );
    if (!onPress)
      return (
        <View key={id} accessible style={styles.item}>
          {content}
        </View>
      );
    return (
      <Touchable key={id} onPress={() => onPress()} style={styles.item}>
        {content}
      </Touchable>
    );
  }

  return (
    <View>
      {visibleBars.map(renderBar)}
      {isCollapsible && (
        <TextLink
          label={isExpanded ? t('records.showFewer') : t('records.showAll', { total: bars.length })}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 6, minHeight: touchTargets.minimum, paddingVertical: spacing.small },
  bar: { height: 8, borderRadius: radii.pill },
  link: { alignSelf: 'center', marginBottom: -spacing.gap },
});
