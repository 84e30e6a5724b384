import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { spacing } from '../../theme/metrics';
import type { RegulatorStatusRead } from '../../types/api';
import { countDaysBetween, getLocalDate } from '../../utils/dates';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { NoteBox } from '../common/NoteBox';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';

/** A due date within this many days is highlighted. */
const DUE_SOON_DAYS = 2;

function calculateProgress({ degreeDays, targetDegreeDays }: RegulatorStatusRead): number {
  return degreeDays / targetDegreeDays;
}

export function RegulatorProgressCard({ regulators }: { regulators: RegulatorStatusRead[] }) {
  const { t } = useTranslation();
  const sortedRegulators = [...regulators].sort(
    (first, second) => calculateProgress(second) - calculateProgress(first),
  );
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {t('treatments.regulatorTitle')}
      </AppText>
      <View style={styles.list}>
        {regulators.length === 0 && <NoteBox text={t('treatments.noRegulator')} />}
        {sortedRegulators.map((regulator) => (
          <RegulatorProgress
            key={`${regulator.tankMixId} ${regulator.productNames}`}
            regulator={regulator}
          />
        ))}
      </View>
    </Card>
  );
}

function DueBadge({ dueDate }: { dueDate: string | null }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  if (dueDate === null) return <Badge label={t('treatments.notDue')} icon="check" tone="success" />;
  if (dueDate <= today) return <Badge label={t('treatments.dueNow')} icon="alert" tone="danger" />;
  const label = t('treatments.dueOn', { date: formatDate(dueDate) });
  const tone = countDaysBetween(today, dueDate) <= DUE_SOON_DAYS ? 'warning' : 'neutral';
  return <Badge label={label} icon="clock-outline" tone={tone} />;
}

function RegulatorProgress({ regulator }: { regulator: RegulatorStatusRead }) {
  const { t } = useTranslation();
  const { timezone } = useCourse();
  const { formatDate, formatNumber, formatQuantity, getUnit } = useFormat();
  // A sum of temperature differences converts by the unit's size alone, without its offset.
  const degreeSize = getUnit('temperature').size;
  const progressText = t('treatments.degreeDays', {
    value: formatNumber(regulator.degreeDays / degreeSize, 0),
    target: formatNumber(regulator.targetDegreeDays / degreeSize, 0),
  });
  const fraction = calculateProgress(regulator);
  return (
    <View style={styles.item}>
      <Row isSpread isWrapping>
        <AppText variant="strong">{regulator.areaNames.join(', ')}</AppText>
        <DueBadge dueDate={regulator.dueDate} />
      </Row>
      <ProgressBar
        fraction={fraction}
        label={progressText}
        color={fraction < 1 ? 'primary' : 'danger'}
      />
      <View>
        <AppText variant="label">{progressText}</AppText>
        <AppText variant="secondary">
          {t('treatments.regulatorDetail', {
            product: regulator.productNames.join(', '),
            date: formatDate(getLocalDate(regulator.appliedAt, timezone), 'short'),
            base: formatQuantity('temperature', regulator.baseC),
          })}
        </AppText>
      </View>
      {regulator.missingDayCount > 0 && (
        <NoteBox
          tone="warning"
          text={t('treatments.missingWeather', { count: regulator.missingDayCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.margin },
  item: { gap: spacing.small },
});
