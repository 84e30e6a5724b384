import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import type { SpreadsheetKind } from '../../types/api';
import { AppText } from '../common/AppText';

const COLUMN_KEYS = ['first', 'second', 'third'] as const;

/** The header and first row of a valid file. */
export function SampleSheet({ kind }: { kind: SpreadsheetKind }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  return (
    <View accessible style={[styles.sheet, { borderColor: colors.border }]}>
      {COLUMN_KEYS.map((key, index) => (
        <View
          key={key}
          style={[styles.column, { borderColor: colors.border }, index > 0 && styles.divided]}
        >
          <AppText
            variant="badge"
            color="success"
            numberOfLines={1}
            style={[styles.cell, { backgroundColor: tones.success.background }]}
          >
            {t(`spreadsheets.${kind}.sampleTitles.${key}`)}
          </AppText>
          <AppText variant="caption" color="text" numberOfLines={1} style={styles.cell}>
            {t(`spreadsheets.${kind}.sampleValues.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexDirection: 'row', overflow: 'hidden', borderWidth: 1, borderRadius: radii.input },
  column: { flexGrow: 1, flexShrink: 1 },
  divided: { borderLeftWidth: 1 },
  cell: { paddingHorizontal: 6, paddingVertical: spacing.small },
});
