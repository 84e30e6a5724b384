import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import type { QueryState } from '../../hooks/sync/queryState';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { CachedDataBanner } from '../common/CachedDataBanner';
import { FlexColumn, Row } from '../common/Row';
import { useBottomInset } from './ActionBar';
import { BackButton } from './BackButton';
import { BrandBackground } from './BrandBackground';
import { LightStatusBar } from './LightStatusBar';
import { PullToRefresh } from './PullToRefresh';
import { ScreenContent } from './ScreenContent';

interface GradientScreenProps extends PropsWithChildren {
  title: string;
  /** The line above the title. */
  overline: string;
  headerAction?: ReactNode;
  /** Shown on the gradient, under the title. */
  headerContent?: ReactNode;
  /** A Button that stays in the bottom corner while the content scrolls. */
  floatingAction?: ReactNode;
  /** Adds pull to refresh and the offline banner. Put a QueryBoundary around what needs its data. */
  query?: QueryState;
}

/** A home screen, whose gradient header scrolls with the content. */
export function GradientScreen({
  title,
  overline,
  headerAction,
  headerContent,
  floatingAction,
  query,
  children,
}: GradientScreenProps) {
  const { headerGradient } = useTheme();
  const titleVariant = useIsNarrowScreen() ? 'header' : 'title';
  const bottom = useBottomInset() + spacing.gap;
  const statusBarStyle = { height: useSafeAreaInsets().top, backgroundColor: headerGradient[0] };
  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <View style={statusBarStyle} />
      <ScrollView
        // Taps in a sheet also pass through this view, which would spend the first on the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        refreshControl={query && <PullToRefresh query={query} />}
      >
        <View style={styles.header}>
          <BrandBackground />
          <Row>
            <BackButton color="onHeader" />
            <FlexColumn>
              <AppText variant="secondary" color="onHeaderSecondary">
                {overline}
              </AppText>
              <AppText role="heading" variant={titleVariant} color="onHeader" numberOfLines={3}>
                {title}
              </AppText>
            </FlexColumn>
            {headerAction}
          </Row>
          {headerContent}
        </View>
        <ScreenContent>
          {query && <CachedDataBanner query={query} />}
          {children}
          {floatingAction ? <View style={styles.floatingActionSpacer} /> : null}
        </ScreenContent>
      </ScrollView>
      {floatingAction ? (
        <View style={[styles.floatingAction, { bottom }]}>{floatingAction}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  floatingAction: { position: 'absolute', right: spacing.card },
  floatingActionSpacer: { height: touchTargets.minimum },
  header: {
    gap: spacing.card,
    padding: spacing.margin,
    paddingTop: spacing.card,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
});
