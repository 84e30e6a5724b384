import type { IconName } from '../components/common/Icon';
import { i18n } from '../i18n';
import type { Tone } from '../theme/colors';
import type { NotificationRead } from '../types/api';
import type { DateFormatter } from './dateFormatter';
import { getLocalDate, MS_PER_HOUR } from './dates';
import { joinDetails } from './lists';
import { getBlockedReasonLabel } from './tasks/blockedReasons';
import { getTaskTypeLabel } from './tasks/tasks';

const MAX_ALERT_AGE_MS = 24 * MS_PER_HOUR;
const MAX_ALERT_COUNT = 5;
const MAX_AREA_NAME_COUNT = 2;

export type NotificationPayload = NotificationRead['payload'];

interface NotificationDescription {
  title: string;
  body: string;
  icon: IconName;
  tone: Tone;
}

/** Returns the notifications that are worth an interruption. The rest only appear in the inbox. */
export function selectAlerts(notifications: NotificationRead[]): NotificationRead[] {
  return notifications
    .filter(({ createdAt }) => Date.now() - Date.parse(createdAt) < MAX_ALERT_AGE_MS)
    .slice(0, MAX_ALERT_COUNT);
}

function formatAreaNames(areaNames: string[]): string {
  const areas = areaNames.slice(0, MAX_AREA_NAME_COUNT).join(', ');
  const remainingCount = areaNames.length - MAX_AREA_NAME_COUNT;
  return remainingCount > 0 ? i18n.t('notifications.moreAreas', { areas, remainingCount }) : areas;
}

function describePlanDays(
  { dayCount, taskCount }: { dayCount: number; taskCount: number },
  date: string,
): string {
  const { t } = i18n;
  return joinDetails(
    dayCount > 1 ? t('notifications.dayRange', { dayCount, date }) : date,
    taskCount > 0 ? t('notifications.taskCount', { count: taskCount }) : t('notifications.noTasks'),
  );
}

/** Dates are never relative, because the text can stay in the notification centre overnight. */
export function describeNotification(
  payload: NotificationPayload,
  { formatDate, formatTime }: DateFormatter,
  timezone: string,
): NotificationDescription {
  const { t } = i18n;
  switch (payload.kind) {
    case 'planPublished':
      return {
        title: t('notifications.planPublished'),
        body: describePlanDays(payload, formatDate(payload.date)),
        icon: 'clipboard-check-outline',
        tone: 'success',
      };
    case 'planChanged':
      return {
        title: t('notifications.planChanged'),
        body: describePlanDays(payload, formatDate(payload.date)),
        icon: 'calendar-edit',
        tone: 'info',
      };
    case 'taskBlocked':
      return {
        title: t('notifications.taskBlocked', { task: getTaskTypeLabel(payload.taskType) }),
        body: joinDetails(payload.userName, getBlockedReasonLabel(payload.blockedReason)),
        icon: 'cancel',
        tone: 'danger',
      };
    case 'riskAlert':
      return {
        title: t(`notifications.risks.${payload.risk}`),
        body: t('notifications.forecastFor', { date: formatDate(payload.date) }),
        icon: payload.risk === 'frost' ? 'snowflake' : 'virus-outline',
        tone: 'warning',
      };
    case 'issueReported':
      return {
        title: t(payload.isHazard ? 'notifications.hazardReported' : 'notifications.issueReported'),
        body: joinDetails(payload.areaName, payload.userName),
        icon: payload.isHazard ? 'alert-outline' : 'map-marker-alert-outline',
        tone: 'danger',
      };
    case 'areaRestricted':
      return {
        title: t('notifications.keepOff', { areas: formatAreaNames(payload.areaNames) }),
        body: t('notifications.reEntry', {
          date: formatDate(getLocalDate(payload.restrictedUntil, timezone)),
          time: formatTime(payload.restrictedUntil),
        }),
        icon: 'hand-back-right',
        tone: 'warning',
      };
  }
}
