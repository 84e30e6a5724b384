import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Action } from './TextLink';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={84} />
      <AppText variant="cardTitle" isCentered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} variant="outline" isCompact style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.section,
  },
  title: { marginTop: spacing.gap },
  button: { marginTop: spacing.gap, paddingHorizontal: spacing.section },
});
