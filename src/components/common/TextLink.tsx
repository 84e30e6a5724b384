import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { touchTargets } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextLinkProps extends Action {
  color?: ColorName;
  isUnderlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({
  label,
  onPress,
  color = 'primary',
  isUnderlined,
  style,
}: TextLinkProps) {
  return (
    <Touchable onPress={() => onPress()} style={[styles.link, style]}>
      <AppText variant="label" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: touchTargets.minimum,
    minHeight: touchTargets.minimum,
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
