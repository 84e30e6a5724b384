import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApplicationRecord } from '../../hooks/applications/useApplicationRecords';
import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import type { ApplicationRecordRead } from '../../types/api';
import { DETAIL_NAMES, formatRecordDetails } from '../../utils/applications/recordDetails';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { NoteBox } from '../common/NoteBox';
import { FlexColumn, Row } from '../common/Row';

interface AmendmentCardProps {
  amendment: ApplicationRecordRead;
  originalId: string;
  onOpenOriginal: () => void;
}

/** Who amended a record, why, and what differs from the original. */
export function AmendmentCard({ amendment, originalId, onOpenOriginal }: AmendmentCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const original = useApplicationRecord(originalId).data;
  const { voided, amendmentAuthorName: name } = amendment;
  return (
    <Card>
      <Row gap={spacing.gap}>
        {voided ? (
          <IconTile icon="cancel" tone="danger" />
        ) : (
          <IconTile icon="file-edit-outline" tone="info" />
        )}
        <FlexColumn>
          <AppText variant="strong">
            {t(voided ? 'applications.detail.voidedBy' : 'applications.detail.amendedBy', { name })}
          </AppText>
          <AppText variant="secondary">{formatDateTime(amendment.createdAt)}</AppText>
        </FlexColumn>
      </Row>
      <NoteBox text={amendment.amendmentReason ?? ''} />
      {original && <ChangeList original={original} amendment={amendment} />}
      <Button
        label={t('applications.detail.viewOriginal')}
        variant="outline"
        isCompact
        onPress={onOpenOriginal}
      />
    </Card>
  );
}

function ChangeList({
  original,
  amendment,
}: Record<'original' | 'amendment', ApplicationRecordRead>) {
  const { t } = useTranslation();
  const format = useFormat();
  const previousDetails = formatRecordDetails(original, t, format);
  const currentDetails = formatRecordDetails(amendment, t, format);
  return DETAIL_NAMES.filter((name) => previousDetails[name] !== currentDetails[name]).map(
    (name) => {
      const label = t(`applications.fields.${name}`);
      const previous = previousDetails[name] || t('applications.detail.missing');
      const current = currentDetails[name] || t('applications.detail.missing');
      return (
        <Row
          key={name}
          accessible
          aria-label={t('applications.detail.change', { label, previous, current })}
          isSpread
          isWrapping
          style={styles.change}
        >
          <AppText variant="secondary">{label}</AppText>
          <Row gap={6} isWrapping style={styles.values}>
            <AppText color="textSecondary" style={styles.previous}>
              {previous}
            </AppText>
            <Icon name="arrow-right" size={16} color="textSecondary" />
            <AppText variant="strong">{current}</AppText>
          </Row>
        </Row>
      );
    },
  );
}

const styles = StyleSheet.create({
  change: { rowGap: 0 },
  values: { flexShrink: 1, rowGap: 0 },
  previous: { textDecorationLine: 'line-through' },
});
