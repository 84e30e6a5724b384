import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/metrics';
import { Row } from '../common/Row';

/** The height of the home bar, unless a tab bar already covers it. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}

/** The fixed row of main actions at the bottom of a screen. Give each Button a flex. */
export function ActionBar({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useBottomInset(), spacing.gap);
  return (
    <Row
      gap={spacing.gap}
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.margin, paddingTop: spacing.gap, borderTopWidth: 1 },
});
