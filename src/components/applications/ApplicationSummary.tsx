import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useIsRecordLocked } from '../../hooks/applications/useIsRecordLocked';
import { useFormat } from '../../hooks/common/useFormat';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import { radii, spacing } from '../../theme/metrics';
import type { ApplicationRecordRead } from '../../types/api';
import { formatRecordDetails } from '../../utils/applications/recordDetails';
import { joinDetails } from '../../utils/lists';
import { PRODUCT_STYLES } from '../../utils/products/products';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { FlexColumn, Row } from '../common/Row';
import { SyncBadge } from '../common/SyncBadge';
import { CorrectedBadge } from '../corrections/CorrectedBadge';
import { AmendmentBadge } from './AmendmentBadge';

const FIGURE_NAMES = ['rate', 'total'] as const;

/** The product, its rate and total, and the record's state. */
export function ApplicationSummary({ record }: { record: ApplicationRecordRead }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const details = formatRecordDetails(record, t, useFormat());
  return (
    <Card>
      <Row gap={spacing.gap}>
        <IconTile {...PRODUCT_STYLES[record.productCategory]} size={48} />
        <FlexColumn>
          <AppText role="heading" variant="cardTitle">
            {record.productName}
          </AppText>
          <AppText variant="secondary">
            {joinDetails(t(`products.categories.${record.productCategory}`), record.manufacturer)}
          </AppText>
        </FlexColumn>
      </Row>
      <Row isWrapping>
        {FIGURE_NAMES.map((name) => (
          <View
            key={name}
            accessible
            style={[styles.figure, { backgroundColor: colors.background }]}
          >
            <AppText variant="secondary">{t(`applications.fields.${name}`)}</AppText>
            <AppText variant="header" style={record.voided && styles.voided}>
              {details[name]}
            </AppText>
          </View>
        ))}
      </Row>
      <Row gap={spacing.tight} isWrapping>
        <LockBadge record={record} />
        {record.amendsId ? (
          <AmendmentBadge isVoided={record.voided} />
        ) : (
          <CorrectedBadge correctedAt={record.correctedAt} />
        )}
        <SyncBadge recordId={record.id} />
      </Row>
    </Card>
  );
}

function LockBadge({ record }: { record: ApplicationRecordRead }) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const isLocked = useIsRecordLocked(record);
  // The 24 hours start when the server receives the write that creates the record.
  const isUnsent = useUnsentWrite(record.id)?.includedIds?.includes(record.id);
  if (isLocked) return <Badge label={t('applications.detail.locked')} icon="lock" tone="neutral" />;
  const label = isUnsent
    ? t('applications.detail.editable')
    : t('applications.detail.editableUntil', { time: formatShortDateTime(record.locksAt) });
  return <Badge label={label} icon="lock-open-variant-outline" tone="success" />;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '45%', padding: spacing.gap, borderRadius: radii.input },
  voided: { textDecorationLine: 'line-through' },
});
