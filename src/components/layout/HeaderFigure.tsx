import { StyleSheet, View } from 'react-native';

import { AppText } from '../common/AppText';

/** A labelled number for a HeaderPanel. */
export function HeaderFigure({
  label,
  value,
  unit,
}: {
  label: string;
  value: string;
  unit: string;
}) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="secondary" color="onHeaderSecondary">
        {label}
      </AppText>
      <AppText variant="title" color="onHeader">
        {value}
        <AppText
          variant="strong"
          color="onHeaderSecondary"
          style={styles.unit}
        >{` ${unit}`}</AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1 },
  // A nested text's line height would replace that of the number.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});
