import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTurfFigures, type TurfFigure } from '../../hooks/weather/useTurfFigures';
import { spacing } from '../../theme/metrics';
import type { WeatherDayRead } from '../../types/api';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

/** With larger text, the cards stack. */
const MIN_CARD_WIDTH = 130;
/** On a narrower screen, a badge needs part of its card's padding. */
const NARROW_SCREEN_WIDTH = 360;

function TurfFigureCard({ title, value, badge }: TurfFigure & { title: string }) {
  const navigation = useNavigation();
  const { fontScale, width } = useWindowDimensions();
  return (
    <Card
      accessibilityLabel={`${title}: ${value}, ${badge.label}`}
      onPress={() => navigation.navigate('TurfOutlook')}
      style={[
        styles.card,
        width < NARROW_SCREEN_WIDTH && styles.narrowCard,
        { flexBasis: MIN_CARD_WIDTH * fontScale },
      ]}
    >
      <AppText variant="secondary" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="title">{value}</AppText>
      <Row>
        <Badge {...badge} />
      </Row>
    </Card>
  );
}

export function TurfFigureCards({ day }: { day: WeatherDayRead | undefined }) {
  const { t } = useTranslation();
  const { growthPotential, dollarSpot } = useTurfFigures(day);
  return (
    <Row isWrapping gap={spacing.gap} style={styles.row}>
      <TurfFigureCard title={t('turf.growth.title')} {...growthPotential} />
      <TurfFigureCard title={t('turf.dollarSpot.title')} {...dollarSpot} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  card: { flexGrow: 1, flexShrink: 1, gap: 2 },
  narrowCard: { paddingLeft: spacing.gap, paddingRight: spacing.small },
  title: { flexGrow: 1 },
});
