import { useTranslation } from 'react-i18next';

import { useApplicationRecord } from '../../hooks/applications/useApplicationRecords';
import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import type { ApplicationRecordRead } from '../../types/api';
import { listRecordDetails } from '../../utils/applications/recordDetails';
import { listFieldChanges } from '../../utils/history/fieldChanges';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { NoteBox } from '../common/NoteBox';
import { FlexColumn, Row } from '../common/Row';
import { ChangeList } from '../corrections/ChangeList';

interface AmendmentCardProps {
  amendment: ApplicationRecordRead;
  originalId: string;
  onOpenOriginal: () => void;
}

/** Who amended a record, why, and what differs from the original. */
export function AmendmentCard({ amendment, originalId, onOpenOriginal }: AmendmentCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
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
          <AppText variant="secondary">{format.formatDateTime(amendment.createdAt)}</AppText>
        </FlexColumn>
      </Row>
      <NoteBox text={amendment.amendmentReason ?? ''} />
      {original && (
        <ChangeList
          changes={listFieldChanges(
            listRecordDetails(original, t, format),
            listRecordDetails(amendment, t, format),
          )}
        />
      )}
      <Button
        label={t('applications.detail.viewOriginal')}
        variant="outline"
        isCompact
        onPress={onOpenOriginal}
      />
    </Card>
  );
}
