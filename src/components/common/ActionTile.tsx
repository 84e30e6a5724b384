import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import type { Action } from './TextLink';
import { Touchable } from './Touchable';

/** Three tiles share a row, and larger text would break inside a word. */
const MAX_FONT_SCALE = 1.3;

interface ActionTileProps extends Action {
  icon: IconName;
  tone: Tone;
}

/** A pastel tile. The tiles of a Row share its width. */
export function ActionTile({ label, icon, tone, onPress }: ActionTileProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { backgroundColor }]}
    >
      <Icon name={icon} size={26} color={tone} />
      <AppText variant="badge" color={tone} isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.tight,
    paddingVertical: spacing.gap,
    borderRadius: radii.tile,
  },
});
