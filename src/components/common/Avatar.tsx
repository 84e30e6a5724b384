import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { sumValues } from '../../utils/numbers';
import { AppText } from './AppText';

const AVATAR_TONES: Tone[] = ['success', 'info', 'warning', 'suggestion'];

function getInitials(name: string): string {
  const firstLetters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return firstLetters.slice(0, 2).join('').toUpperCase();
}

/** A name always gets the same tone. */
function selectTone(name: string): Tone {
  const checksum = sumValues(
    [...name].map((character, index) => character.charCodeAt(0) * (index + 1)),
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'neutral';
}

export const Avatar = memo(function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const tone = selectTone(name);
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="button"
        color={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
