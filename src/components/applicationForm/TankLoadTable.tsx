import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { formatDose } from '../../utils/applications/amounts';
import {
  readAreaTreated,
  readTotal,
  readWater,
  type ApplicationContext,
  type ApplicationValues,
} from '../../utils/applications/formValues';
import { listTankLoads } from '../../utils/applications/tankLoads';
import { parseQuantity } from '../../utils/units';
import { AppText } from '../common/AppText';
import { FlexColumn, Row } from '../common/Row';

/** The amount of each product to measure into a full tank and into the part tank. */
export function TankLoadTable({ context }: { context: ApplicationContext }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { values } = useFormikContext<ApplicationValues>();
  const { format, products } = context;
  const areaM2 = readAreaTreated(values, context);
  const tankSizeL = parseQuantity(values.tankSize, format.getUnit('volume')) ?? 0;
  const loads = listTankLoads(readWater(values, context), tankSizeL);
  if (loads.length === 0)
    return <AppText variant="secondary">{t('applications.form.tankHint')}</AppText>;

  return loads.map(({ isFull, count, volumeL, share }) => (
    <View key={String(isFull)} style={[styles.load, { backgroundColor: colors.background }]}>
      <Row accessible gap={spacing.gap}>
        <TankGauge fraction={volumeL / tankSizeL} />
        <FlexColumn>
          <AppText variant="strong">
            {isFull ? t('applications.form.fullTanks', { count }) : t('applications.form.partTank')}
          </AppText>
          <AppText variant="secondary">
            {t('applications.form.fillTo', { volume: format.formatQuantity('volume', volumeL, 1) })}
          </AppText>
        </FlexColumn>
      </Row>
      {values.products.map((entry) => (
        <Row
          key={entry.productId}
          accessible
          style={[styles.product, { borderColor: colors.border }]}
        >
          <FlexColumn>
            <AppText>{products.get(entry.productId)?.name}</AppText>
          </FlexColumn>
          <AppText variant="strong">
            {formatDose(readTotal(entry, areaM2) * share, entry.rateUnit, format)}
          </AppText>
        </Row>
      ))}
    </View>
  ));
}

function TankGauge({ fraction }: { fraction: number }) {
  const { colors, tones } = useTheme();
  const color = tones.info.foreground;
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={[styles.lid, { backgroundColor: color }]} />
      <View style={[styles.tank, { borderColor: color, backgroundColor: colors.surface }]}>
        <View style={[styles.level, { height: `${fraction * 100}%`, backgroundColor: color }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  load: { gap: spacing.small, padding: spacing.gap, borderRadius: radii.input },
  product: { paddingTop: spacing.small, borderTopWidth: 1 },
  gauge: { alignItems: 'center' },
  lid: { width: 14, height: 4, borderTopLeftRadius: 2, borderTopRightRadius: 2 },
  tank: {
    width: 38,
    height: 32,
    justifyContent: 'flex-end',
    padding: 2,
    borderWidth: 2,
    borderRadius: 9,
  },
  level: { minHeight: 3, borderRadius: 5 },
});
