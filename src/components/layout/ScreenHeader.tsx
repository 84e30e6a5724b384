import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { spacing, touchTargets } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { FlexColumn, Row } from '../common/Row';
import { BackButton } from './BackButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
}

export function ScreenHeader({ title, subtitle, headerAction }: ScreenHeaderProps) {
  const { colors } = useTheme();
  const titleVariant = useIsNarrowScreen() ? 'cardTitle' : 'header';
  const paddingTop = useSafeAreaInsets().top + spacing.gap;
  return (
    <Row
      style={[
        styles.header,
        { paddingTop, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <BackButton />
      <FlexColumn style={styles.titles}>
        <AppText role="heading" variant={titleVariant} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </FlexColumn>
      {headerAction}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.margin, paddingBottom: spacing.gap, borderBottomWidth: 1 },
  titles: { minHeight: touchTargets.minimum, justifyContent: 'center' },
});
