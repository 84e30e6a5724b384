import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useIssueEvents } from '../../hooks/issues/useIssueEvents';
import type { IssueEventKind, IssueRead } from '../../types/api';
import { STATUS_APPEARANCES } from '../../utils/issues/issues';
import { joinDetails } from '../../utils/lists';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { NoteBox } from '../common/NoteBox';
import { SectionHeader } from '../common/SectionHeader';
import { Timeline, type TimelineEvent } from '../common/Timeline';

const EVENT_APPEARANCES: Record<IssueEventKind, Pick<TimelineEvent, 'icon' | 'tone'>> = {
  edited: { icon: 'pencil-outline', tone: 'neutral' },
  taskCreated: { icon: 'clipboard-plus-outline', tone: 'info' },
  taskBlocked: { icon: 'cancel', tone: 'danger' },
  taskRemoved: { icon: 'clipboard-remove-outline', tone: 'neutral' },
  started: STATUS_APPEARANCES.inProgress,
  resolved: STATUS_APPEARANCES.resolved,
  reopened: STATUS_APPEARANCES.open,
};

export function IssueActivity({ issue }: { issue: IssueRead }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { data: events, status } = useIssueEvents(issue.id);
  const report: TimelineEvent = {
    id: issue.id,
    icon: 'camera-outline',
    tone: 'danger',
    title: t('issues.events.reported'),
    subtitle: joinDetails(issue.reporterName, formatDateTime(issue.createdAt)),
  };
  const laterEvents = events.map(({ id, kind, userName, note, at }) => ({
    id,
    ...EVENT_APPEARANCES[kind],
    title: t(`issues.events.${kind}`),
    subtitle: joinDetails(userName, formatDateTime(at)),
    content: note ? <NoteBox text={note} /> : null,
  }));
  return (
    <>
      <SectionHeader title={t('issues.detail.activity')} />
      <Card>
        <Timeline events={[report, ...laterEvents]} />
        {(status === 'offline' || status === 'error') && (
          <AppText variant="secondary">{t('issues.detail.activityUnavailable')}</AppText>
        )}
      </Card>
    </>
  );
}
