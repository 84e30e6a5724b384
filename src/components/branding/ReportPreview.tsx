import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCourse } from '../../context/AccountContext';
import { useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import type { MediaReference } from '../../hooks/media/useMediaSource';
import { radii, spacing } from '../../theme/metrics';
import { reportColors } from '../../theme/reportColors';
import { selectTableHeaderColor, selectTextColor } from '../../utils/course/brandColor';
import { AppText } from '../common/AppText';
import { FlexColumn, Row } from '../common/Row';
import { MediaImage } from '../media/MediaImage';

const COLUMN_WIDTHS = [2, 4, 3, 2, 3];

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
  const { name, address } = useCourse();
  const boxShadow = useTheme().shadows.floating;
  const period = useFormat().formatDate(useToday(), 'withYear');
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
              {period}
            </AppText>
          </View>
          <FlexColumn>
            <AppText variant="badge" numberOfLines={3} style={[textStyle, styles.courseText]}>
              {name}
            </AppText>
            {address !== '' && (
              <AppText variant="caption" numberOfLines={3} style={[textStyle, styles.courseText]}>
                {address}
              </AppText>
            )}
          </FlexColumn>
        </View>
      </Row>
      <View style={styles.table}>
        <SampleTableRow color={reportColors.ink} backgroundColor={selectTableHeaderColor(color)} />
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
  courseText: { textAlign: 'right' },
  logoPlate: {
    padding: spacing.tight,
    borderRadius: spacing.small,
    backgroundColor: reportColors.paper,
  },
  logo: { width: 44, height: 44 },
  table: { padding: spacing.gap },
  tableRow: { padding: spacing.small, borderBottomWidth: 1, borderColor: reportColors.rule },
  cell: { height: 5, borderRadius: radii.pill },
});
