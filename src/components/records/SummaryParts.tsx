import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { SyncedQuery } from '../../hooks/sync/useSyncedQuery';
import { spacing } from '../../theme/metrics';
import type { FieldText } from '../../utils/history/fieldChanges';
import { AppText } from '../common/AppText';
import { EmptySection } from '../common/EmptySection';
import { Row } from '../common/Row';

/** The main figure of a summary card. children are its badge. */
export function SummaryFigure({
  label,
  valueText,
  children,
}: PropsWithChildren<{ label: string; valueText: string }>) {
  return (
    <Row isSpread isWrapping>
      <View accessible style={styles.figure}>
        <AppText variant="secondary">{label}</AppText>
        <AppText variant="title">{valueText}</AppText>
      </View>
      {children}
    </Row>
  );
}

/** Lesser figures, side by side at the bottom of a summary card. */
export function SummaryStatistics({ statistics }: { statistics: FieldText[] }) {
  const borderColor = useTheme().colors.border;
  return (
    <Row isSpread isWrapping style={[styles.statistics, { borderColor }]}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible>
          <AppText variant="caption">{label}</AppText>
          <AppText variant="label">{value}</AppText>
        </View>
      ))}
    </Row>
  );
}

interface SummaryBoundaryProps<Summary> {
  query: SyncedQuery<Summary | null>;
  /** The number of rows in the list. Without any, the list shows the state of the whole tab. */
  rowCount: number;
  renderSummary: (summary: Summary) => ReactNode;
}

export function SummaryBoundary<Summary>({
  query,
  rowCount,
  renderSummary,
}: SummaryBoundaryProps<Summary>) {
  const { t } = useTranslation();
  if (rowCount === 0) return null;
  if (query.data === null)
    return <EmptySection query={query} message={t('records.emptyMessage')} />;
  return renderSummary(query.data);
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  statistics: { borderTopWidth: 1, paddingTop: spacing.gap },
});
