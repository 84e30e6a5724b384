import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCourse } from '../../context/AccountContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import type { MediaReference } from '../../hooks/media/useMediaSource';
import { radii, spacing } from '../../theme/metrics';
import { reportColors } from '../../theme/reportColors';
import { selectTextColor } from '../../utils/course/brandColor';
import { AppText } from '../common/AppText';
import { FlexColumn, Row } from '../common/Row';
import { MediaImage } from '../media/MediaImage';

const COLUMN_WIDTHS = [2, 4, 3, 2, 3];
const TABLE_HEADER_ALPHA = '1F';

function SampleTableRow({ color, backgroundColor }: { color: string; backgroundColor?: string }) {
  return (
    <Row gap={spacing.gap} style={[styles.tableRow, { backgroundColor }]}>
      {COLUMN_WIDTHS.map((flex, index) => (
        <View key={index} style={[styles.cell, { flex, backgroundColor: color }]} />
      ))}
    </Row>
  );
}

/** The top of a PDF report's first page. */
export function ReportPreview({ color, logo }: { color: string; logo: MediaReference | null }) {
  const { t } = useTranslation();
  const { name } = useCourse();
  const boxShadow = useTheme().shadows.floating;
  const month = useFormat().formatDate(useToday(), 'month');
  const textStyle = { color: selectTextColor(color) };
  return (
    <View accessible aria-label={t('branding.preview')} style={[styles.page, { boxShadow }]}>
      <Row gap={spacing.gap} style={[styles.header, { backgroundColor: color }]}>
        {logo && (
          <View style={styles.logoPlate}>
            <MediaImage {...logo} isThumbnail contentFit="contain" style={styles.logo} />
          </View>
        )}
        <View style={styles.titles}>
          <View style={styles.reportTitle}>
            <AppText variant="button" style={textStyle}>
              {t('branding.sampleTitle')}
            </AppText>
            <AppText variant="caption" style={textStyle}>
              {month}
            </AppText>
          </View>
          <FlexColumn>
            <AppText variant="badge" numberOfLines={3} style={[textStyle, styles.courseName]}>
              {name}
            </AppText>
          </FlexColumn>
        </View>
      </Row>
      <View style={styles.table}>
        <SampleTableRow color={color} backgroundColor={color + TABLE_HEADER_ALPHA} />
        <SampleTableRow color={reportColors.rule} />
        <SampleTableRow color={reportColors.rule} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    marginBottom: spacing.small,
    overflow: 'hidden',
    borderRadius: spacing.small,
    backgroundColor: reportColors.paper,
  },
  header: { paddingHorizontal: spacing.gap, paddingVertical: spacing.card },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  reportTitle: { maxWidth: '55%' },
  courseName: { textAlign: 'right' },
  logoPlate: {
    padding: spacing.tight,
    borderRadius: radii.input,
    backgroundColor: reportColors.paper,
  },
  logo: { width: 44, height: 44 },
  table: { padding: spacing.gap },
  tableRow: { padding: spacing.small, borderBottomWidth: 1, borderColor: reportColors.rule },
  cell: { height: 5, borderRadius: radii.pill },
});
