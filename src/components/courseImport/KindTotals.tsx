import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import type { AreaKindTotal } from '../../types/api';
import { AREA_KIND_APPEARANCES } from '../areas/areaAppearance';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { FlexColumn, Row } from '../common/Row';

export function KindTotals({ totals }: { totals: AreaKindTotal[] }) {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  return (
    <View style={styles.grid}>
      {totals.map(({ kind, count, sizeM2 }) => (
        <Row key={kind} accessible gap={spacing.gap} style={styles.cell}>
          <IconTile {...AREA_KIND_APPEARANCES[kind]} />
          <FlexColumn>
            <AppText variant="strong">{t(`courseImport.kindCounts.${kind}`, { count })}</AppText>
            <AppText variant="secondary">{formatArea(sizeM2)}</AppText>
          </FlexColumn>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.card, rowGap: spacing.gap },
  cell: { flexGrow: 1, minWidth: 150, width: '50%' },
});
