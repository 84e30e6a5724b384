import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';

/** A tinted paragraph inside a card. */
export function NoteBox({ text, tone }: { text: string; tone?: Tone }) {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].background : colors.background;
  return (
    <View style={[styles.box, { backgroundColor }]}>
      <AppText variant="secondary" color={tone ?? 'text'}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.gap, paddingVertical: 9, borderRadius: radii.input },
});
