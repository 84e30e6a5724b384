import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { radii, spacing, touchTargets } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink, type Action } from './TextLink';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** A link under the text. Use onPress instead when the whole banner leads somewhere. */
  action?: Action;
  onPress?: () => void;
}

export function Banner({ tone, icon, title, message, action, onPress }: BannerProps) {
  const style = [styles.banner, { backgroundColor: useTheme().tones[tone].background }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        <AppText variant="label" color={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        ) : null}
        {action && <TextLink {...action} color={tone} isUnderlined style={styles.action} />}
      </View>
      {onPress && <Icon name="chevron-right" color={tone} />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: touchTargets.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: 14,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.small, marginBottom: -spacing.gap },
});
