import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'success',
  size = 40,
}: IconTileProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.56)} color={tone} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
