import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useFormat } from '../../hooks/common/useFormat';
import { useMachineServiceActions } from '../../hooks/machines/useMachineServices';
import { useUnsentWrite } from '../../hooks/sync/useQueuedWrites';
import type { SyncedQuery } from '../../hooks/sync/useSyncedQuery';
import type { MachineRead, MachineServiceRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { Card } from '../common/Card';
import { EmptySection } from '../common/EmptySection';
import { IconButton } from '../common/IconButton';
import { NoteBox } from '../common/NoteBox';
import { RejectionBanner } from '../common/RejectionBanner';
import { Row } from '../common/Row';
import { SectionHeader } from '../common/SectionHeader';
import { SyncBadge } from '../common/SyncBadge';
import { Timeline, type TimelineEvent } from '../common/Timeline';
import { DeleteRecordSheet } from '../corrections/DeleteRecordSheet';

const COLLAPSED_SERVICE_COUNT = 3;

function ServiceContent({ service }: { service: MachineServiceRead }) {
  const isUnsent = useUnsentWrite(service.id) !== undefined;
  return (
    <>
      {service.note ? <NoteBox text={service.note} /> : null}
      {isUnsent && (
        <Row>
          <SyncBadge recordId={service.id} />
        </Row>
      )}
      <RejectionBanner recordId={service.id} />
    </>
  );
}

function DeleteServiceButton({
  machine,
  service,
}: {
  machine: MachineRead;
  service: MachineServiceRead;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const showError = useErrorToast();
  const { deleteService } = useMachineServiceActions(machine);
  const [isOpen, setIsOpen] = useState(false);
  // A rejected write is resolved through its banner.
  if (useUnsentWrite(service.id)?.rejection) return null;
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('machineServices.delete', { date: formatDate(service.date) })}
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      <DeleteRecordSheet
        isOpen={isOpen}
        title={t('machineServices.deleteTitle')}
        message={t('machineServices.deleteMessage')}
        isReasonRequired={false}
        onDelete={() => deleteService(service.id).catch(showError)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

interface ServiceHistoryProps {
  machine: MachineRead;
  query: SyncedQuery<MachineServiceRead[]>;
}

export function ServiceHistory({ machine, query }: ServiceHistoryProps) {
  const { t } = useTranslation();
  const { formatQuantity, formatRelativeDate } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const services = isExpanded ? query.data : query.data.slice(0, COLLAPSED_SERVICE_COUNT);
  const expandAction = { label: t('machineServices.showAll'), onPress: () => setIsExpanded(true) };

  function buildEvent(service: MachineServiceRead): TimelineEvent {
    return {
      id: service.id,
      icon: 'wrench-outline',
      tone: 'success',
      title: t('machineServices.servicedAt', {
        hours: formatQuantity('meterHours', service.hourMeter),
      }),
      subtitle: joinDetails(formatRelativeDate(service.date), service.userName),
      content: <ServiceContent service={service} />,
      trailing: <DeleteServiceButton machine={machine} service={service} />,
    };
  }

  return (
    <>
      <SectionHeader
        title={t('machineServices.history')}
        action={services.length < query.data.length ? expandAction : undefined}
      />
      {services.length > 0 ? (
        <Card>
          <Timeline events={services.map(buildEvent)} />
        </Card>
      ) : (
        <EmptySection query={query} message={t('machineServices.empty')} />
      )}
    </>
  );
}
