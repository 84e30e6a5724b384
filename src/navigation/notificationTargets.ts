import type { NotificationPayload } from '../utils/notifications';
import { navigationRef } from './navigationRef';

interface Recipient {
  isManager: boolean;
  /** The course's current date. */
  today: string;
}

function openDay(date: string, { isManager, today }: Recipient): void {
  if (date !== today) navigationRef.navigate('DayTasks', { date });
  else if (isManager) navigationRef.navigate('MyDay');
  else navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
}

export function openNotificationTarget(payload: NotificationPayload, recipient: Recipient): void {
  switch (payload.kind) {
    case 'planPublished':
    case 'planChanged':
      return openDay(payload.date, recipient);
    case 'areaRestricted':
      return openDay(recipient.today, recipient);
    case 'taskBlocked':
      return navigationRef.navigate('TaskDetail', { taskId: payload.taskId, date: payload.date });
    case 'issueReported':
      return navigationRef.navigate('IssueDetail', { issueId: payload.issueId });
    case 'riskAlert':
      // A former manager keeps the alerts, but not the weather screens.
      if (!recipient.isManager) return openDay(recipient.today, recipient);
      return payload.risk === 'frost'
        ? navigationRef.navigate('HourlyForecast', { date: payload.date })
        : navigationRef.navigate('TurfOutlook');
  }
}
