import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing, touchTargets } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { FlexColumn, Row } from './Row';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** Shown at the end of the title's line, which leaves the full width to the badges. */
  titleDetail?: ReactNode;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of an icon, such as an Avatar. */
  leading?: ReactNode;
  /** Shown under the subtitle. */
  badges?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleDetail,
  subtitle,
  icon,
  tone,
  leading,
  badges,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <FlexColumn style={styles.text}>
        <Row isSpread>
          <AppText variant="strong">{title}</AppText>
          {titleDetail ? <View>{titleDetail}</View> : null}
        </Row>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        {badges ? (
          <Row gap={spacing.tight} isWrapping>
            {badges}
          </Row>
        ) : null}
      </FlexColumn>
      {trailing ?? (onPress && <Icon name="chevron-right" color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTargets.primary,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.gap,
  },
  text: { gap: 2 },
});
