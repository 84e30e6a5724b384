import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { ActionBar, useBottomInset } from './ActionBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

export interface ScreenProps extends ScreenHeaderProps {
  /** The content of the ActionBar. */
  actions?: ReactNode;
}

/** A header, content that fills the rest, and actions that stay above the keyboard. */
export function Screen({ actions, children, ...headerProps }: PropsWithChildren<ScreenProps>) {
  // The keyboard covers the home bar, so it may also cover the padding that clears the home bar.
  const homeBarPadding = Math.max(useBottomInset() - spacing.gap, 0);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-homeBarPadding}
      style={styles.fill}
    >
      <ScreenHeader {...headerProps} />
      <View style={styles.fill}>{children}</View>
      {actions ? <ActionBar>{actions}</ActionBar> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
