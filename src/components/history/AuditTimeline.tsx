import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { Tone } from '../../theme/colors';
import type { AuditAction, AuditDescription } from '../../utils/history/auditEntries';
import { joinDetails } from '../../utils/lists';
import type { IconName } from '../common/Icon';
import { NoteBox } from '../common/NoteBox';
import { Timeline, type TimelineEvent } from '../common/Timeline';
import { ChangeList } from '../corrections/ChangeList';

const ACTION_APPEARANCES: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  created: { icon: 'plus', tone: 'success' },
  updated: { icon: 'pencil-outline', tone: 'info' },
  approved: { icon: 'check', tone: 'success' },
  amended: { icon: 'file-edit-outline', tone: 'info' },
  voided: { icon: 'cancel', tone: 'danger' },
  restored: { icon: 'restore', tone: 'success' },
  deleted: { icon: 'trash-can-outline', tone: 'danger' },
};

interface AuditTimelineProps {
  entries: AuditDescription[];
  /** For a list of many records' changes, under date headings. */
  isRecordShown?: boolean;
}

export function AuditTimeline({ entries, isRecordShown }: AuditTimelineProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatTime } = useFormat();

  function buildEvent({
    id,
    action,
    userName,
    at,
    recordTitle,
    changes,
    reason,
  }: AuditDescription): TimelineEvent {
    const actionText = t(`history.actions.${action}`, { name: userName });
    return {
      id,
      ...ACTION_APPEARANCES[action],
      title: isRecordShown ? recordTitle : actionText,
      subtitle: isRecordShown ? joinDetails(actionText, formatTime(at)) : formatDateTime(at),
      content: (
        <>
          <ChangeList changes={changes} />
          {reason ? <NoteBox text={t('history.reason', { reason })} /> : null}
        </>
      ),
    };
  }

  return <Timeline events={entries.map(buildEvent)} />;
}
