import { useDeferredValue } from 'react';

import { RestrictionBanner } from '../../components/applications/RestrictionBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ReportIssueButton } from '../../components/issues/ReportIssueButton';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { MissingApplicationBanners } from '../../components/tasks/MissingApplicationBanners';
import { ClockBanners } from '../../components/today/ClockBanners';
import { ClockPanel } from '../../components/today/ClockPanel';
import { DayNotice } from '../../components/today/DayNotice';
import { QuickActions } from '../../components/today/QuickActions';
import { TaskList } from '../../components/today/TaskList';
import { UpcomingDays } from '../../components/today/UpcomingDays';
import { CurrentConditions } from '../../components/weather/CurrentConditions';
import { useFormat } from '../../hooks/common/useFormat';
import { useGreeting } from '../../hooks/common/useGreeting';
import { useToday } from '../../hooks/common/useNow';
import { useSevenDayPlans } from '../../hooks/plans/useSevenDayPlans';
import { useRefetchActiveQueries } from '../../hooks/sync/useRefetchActiveQueries';
import { useOwnDay } from '../../hooks/tasks/useOwnDay';
import { addLocalDays } from '../../utils/dates';

/** The crew's first tab, and a manager's MyDay. */
export function TodayScreen() {
  const { formatDate } = useFormat();
  const greeting = useGreeting();
  const today = useToday();
  const day = useOwnDay(today);
  const upcomingPlans = useSevenDayPlans(addLocalDays(today, 1)).data;
  const refetch = useRefetchActiveQueries();
  const content = (
    <GradientScreen
      overline={formatDate(today, 'long')}
      title={greeting}
      headerAction={<NotificationBell />}
      headerContent={
        <>
          <CurrentConditions />
          <ClockPanel />
        </>
      }
      floatingAction={<ReportIssueButton variant="floating" />}
      query={{ ...day, refetch }}
    >
      <RestrictionBanner />
      <MissingApplicationBanners tasks={day.tasks} date={today} />
      <ClockBanners />
      <DayNotice notice={day.notice} />
      <QueryBoundary query={day}>
        <TaskList day={day} />
      </QueryBoundary>
      <QuickActions />
      <UpcomingDays plans={upcomingPlans} />
    </GradientScreen>
  );
  // Updates have low priority, so that Task Detail renders a changed task before this screen does.
  return useDeferredValue(content);
}
