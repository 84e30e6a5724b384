import { StyleSheet } from 'react-native';

import { touchTargets } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import type { Action } from '../common/TextLink';
import { Touchable } from '../common/Touchable';

/** Three tools and the size share one row, at any font size. */
const MAX_CAPTION_SCALE = 1.2;

interface ToolButtonProps extends Action {
  icon: IconName;
  /** A shorter form of label, shown under the icon. */
  caption?: string;
  isDisabled: boolean;
}

export function ToolButton({ icon, label, caption = label, isDisabled, onPress }: ToolButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tool, isDisabled && styles.disabled]}
    >
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : 'success'} />
      <AppText variant="caption" color="text" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: { minWidth: touchTargets.primary, alignItems: 'center', gap: 2 },
  disabled: { opacity: 0.45 },
});
