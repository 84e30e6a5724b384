import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import type { MachineRead } from '../../types/api';
import { getMachineStatus, MACHINE_ICONS } from '../../utils/machines/machines';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { NoteBox } from '../common/NoteBox';
import { FlexColumn, Row } from '../common/Row';
import { MachineStatusBadge } from '../machines/MachineStatusBadge';

interface TaskInstructionsCardProps {
  machine: MachineRead | undefined;
  notes: string;
}

/** Renders nothing without a machine or notes. */
export function TaskInstructionsCard({ machine, notes }: TaskInstructionsCardProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  if (!machine && !notes) return null;
  return (
    <Card>
      {machine ? (
        <Row gap={spacing.gap}>
          <IconTile icon={MACHINE_ICONS[machine.category]} tone="info" />
          <FlexColumn>
            <AppText variant="strong">{machine.name}</AppText>
            <Row isWrapping>
              <AppText variant="secondary">
                {t('taskDetail.meter', {
                  reading: formatQuantity('meterHours', machine.hourMeter),
                })}
              </AppText>
              {getMachineStatus(machine) !== 'ready' && (
                <MachineStatusBadge status={getMachineStatus(machine)} />
              )}
            </Row>
          </FlexColumn>
        </Row>
      ) : (
        <AppText variant="strong">{t('common.notes')}</AppText>
      )}
      {notes ? <NoteBox text={notes} /> : null}
    </Card>
  );
}
