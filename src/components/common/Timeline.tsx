import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { FlexColumn, Row } from './Row';

export interface TimelineEvent {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  content?: ReactNode;
  /** Shown beside the title, such as an IconButton. */
  trailing?: ReactNode;
}

export function Timeline({ events }: { events: TimelineEvent[] }) {
  const { colors } = useTheme();
  return (
    <View>
      {events.map((event, index) => {
        const hasNext = index < events.length - 1;
        return (
          <View key={event.id} style={styles.event}>
            <View style={styles.rail}>
              <IconTile icon={event.icon} tone={event.tone} size={34} />
              {hasNext && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            </View>
            <FlexColumn style={[styles.body, hasNext && styles.spaced]}>
              <Row gap={0}>
                <FlexColumn>
                  <AppText variant="strong">{event.title}</AppText>
                  <AppText variant="secondary">{event.subtitle}</AppText>
                </FlexColumn>
                {event.trailing}
              </Row>
              {event.content}
            </FlexColumn>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.gap },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: spacing.tight },
  body: { gap: spacing.small },
  spaced: { paddingBottom: spacing.card },
});
