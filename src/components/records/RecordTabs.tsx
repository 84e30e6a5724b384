import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Segments } from '../common/Segments';

export type RecordKind = 'hours' | 'machines' | 'sprays' | 'turf' | 'issues';

interface RecordTabsProps<Kind> {
  kinds: readonly Kind[];
  value: Kind;
  onChange: (kind: Kind) => void;
}

/** Stays above the list. It scrolls sideways when its labels are wider than the screen. */
export function RecordTabs<Kind extends RecordKind>({
  kinds,
  ...segmentProps
}: RecordTabsProps<Kind>) {
  const { t } = useTranslation();
  const getLabel = (kind: RecordKind): string => t(`records.tabs.${kind}`);
  const options = kinds.map((kind) => ({ value: kind, label: getLabel(kind) }));

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View style={styles.tabs}>
        <Segments {...segmentProps} options={options} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.card,
    paddingBottom: spacing.small,
  },
  tabs: { flexGrow: 1 },
});
