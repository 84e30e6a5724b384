import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { MachineRead } from '../../types/api';
import {
  calculateHoursToService,
  describeNextService,
  getMachineStatus,
} from '../../utils/machines/machines';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { SyncBadge } from '../common/SyncBadge';
import { HeaderFigure } from '../layout/HeaderFigure';
import { HeaderPanel } from '../layout/HeaderPanel';
import { MachineStatusBadge } from './MachineStatusBadge';

function ServiceProgress({ machine }: { machine: MachineRead }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { serviceIntervalHours } = machine;
  const remainingHours = calculateHoursToService(machine);
  if (remainingHours === null || serviceIntervalHours === null) {
    return (
      <AppText variant="secondary" color="onHeaderSecondary">
        {t('machines.noInterval')}
      </AppText>
    );
  }

  const label = describeNextService(machine, t, format);
  return (
    <>
      <ProgressBar
        label={label}
        fraction={1 - remainingHours / serviceIntervalHours}
        color="accent"
      />
      <Row isSpread isWrapping gap={2}>
        <AppText variant="label" color="onHeader">
          {label}
        </AppText>
        <AppText variant="secondary" color="onHeaderSecondary">
          {t('machines.serviceEvery', {
            hours: format.formatQuantity('meterHours', serviceIntervalHours),
          })}
        </AppText>
      </Row>
    </>
  );
}

export function HourMeterPanel({ machine }: { machine: MachineRead }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <HeaderPanel>
      <Row isWrapping>
        <HeaderFigure
          label={t('machines.hourMeter')}
          value={formatNumber(machine.hourMeter)}
          unit="h"
        />
        <MachineStatusBadge status={getMachineStatus(machine)} />
        <SyncBadge recordId={machine.id} />
      </Row>
      <ServiceProgress machine={machine} />
    </HeaderPanel>
  );
}
