import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import type { UserRecord } from '../../utils/corrections';
import { AppText } from '../common/AppText';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { FlexColumn, Row } from '../common/Row';
import { SyncBadge } from '../common/SyncBadge';
import { CorrectedBadge } from './CorrectedBadge';

interface RecordFigureProps {
  record: UserRecord;
  label: string;
  valueText: string;
  icon: IconName;
  tone?: Tone;
}

/** The main value of a record, at the top of its detail screen. */
export function RecordFigure({ record, label, valueText, icon, tone }: RecordFigureProps) {
  const isUnsent = useUnsentWrite(record.id) !== undefined;
  return (
    <>
      <Row accessible gap={spacing.gap}>
        <IconTile icon={icon} tone={tone} size={56} />
        <FlexColumn>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="title">{valueText}</AppText>
        </FlexColumn>
      </Row>
      {(isUnsent || record.correctedAt !== null) && (
        <Row isWrapping>
          <CorrectedBadge correctedAt={record.correctedAt} />
          <SyncBadge recordId={record.id} />
        </Row>
      )}
    </>
  );
}
