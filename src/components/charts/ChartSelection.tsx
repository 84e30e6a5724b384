import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { clampValue } from '../../utils/numbers';
import { AppText } from '../common/AppText';

interface ChartSelectionProps {
  /** One per point. */
  descriptions: string[];
  columnWidth: number;
}

/** Covers a plot, and shows the description of the column that was last touched. */
export function ChartSelection({ descriptions, columnWidth }: ChartSelectionProps) {
  const backgroundColor = useTheme().colors.text;
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const description = descriptions[selectedIndex];
  const left = (selectedIndex + 0.5) * columnWidth;
  const right = descriptions.length * columnWidth - left;

  function selectColumn(locationX: number): void {
    const index = clampValue(Math.floor(locationX / columnWidth), 0, descriptions.length - 1);
    setSelectedIndex(index === selectedIndex ? -1 : index);
  }

  return (
    <View
      testID="chart-selection"
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => selectColumn(event.nativeEvent.locationX)}
      style={StyleSheet.absoluteFill}
    >
      {description ? (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={[styles.cursor, { left, backgroundColor }]} />
          <View style={{ flexGrow: left }} />
          <View style={[styles.tooltip, { backgroundColor }]}>
            <AppText variant="badge" color="surface">
              {description}
            </AppText>
          </View>
          <View style={{ flexGrow: right }} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'none' },
  cursor: { position: 'absolute', top: spacing.gap, bottom: 0, width: 1 },
  tooltip: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.input },
});
