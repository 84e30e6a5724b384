import { area as calculateSizeM2 } from '@turf/area';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import type { AreaRead } from '../../types/api';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { DetailRow } from '../common/DetailRow';
import { Row } from '../common/Row';
import { Divider } from '../common/RowGroup';
import { SyncBadge } from '../common/SyncBadge';
import { CourseOutline } from '../map/CourseOutline';

function getSizeLabelName(area: AreaRead): 'totalSize' | 'mapSize' | 'surveyedSize' {
  if (!area.polygon) return 'totalSize';
  return area.surveyedSizeM2 === null ? 'mapSize' : 'surveyedSize';
}

export function AreaSummaryCard({ area }: { area: AreaRead }) {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  return (
    <Card isFlush>
      {area.active && <CourseOutline areaId={area.id} height={220} />}
      <Row isSpread isWrapping style={styles.size}>
        <View accessible>
          <AppText variant="secondary">{t(`areas.${getSizeLabelName(area)}`)}</AppText>
          <AppText variant="title">{formatArea(area.sizeM2)}</AppText>
        </View>
        <Row isWrapping>
          {!area.active && (
            <Badge label={t('areas.inactive')} icon="eye-off-outline" tone="neutral" />
          )}
          <SyncBadge recordId={area.id} />
        </Row>
      </Row>
      {area.polygon && area.surveyedSizeM2 !== null && (
        <>
          <Divider />
          <DetailRow label={t('areas.mapSize')} value={formatArea(calculateSizeM2(area.polygon))} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  size: { padding: spacing.card },
});
