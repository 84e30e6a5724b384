import { useTranslation } from 'react-i18next';

import { RestrictionBanner } from '../../components/applications/RestrictionBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { SectionHeader } from '../../components/common/SectionHeader';
import { SetupChecklistCard } from '../../components/course/SetupChecklistCard';
import { ActionItemList } from '../../components/dashboard/ActionItemList';
import { CrewProgressCard } from '../../components/dashboard/CrewProgressCard';
import { HeaderForecast } from '../../components/dashboard/HeaderForecast';
import { MyDayRow } from '../../components/dashboard/MyDayRow';
import { RiskBanners } from '../../components/dashboard/RiskBanners';
import { TurfFigureCards } from '../../components/dashboard/TurfFigureCards';
import { ReportIssueButton } from '../../components/issues/ReportIssueButton';
import { GradientScreen } from '../../components/layout/GradientScreen';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QuickActions } from '../../components/today/QuickActions';
import { StaleWeatherBanner } from '../../components/weather/StaleWeatherBanner';
import { useFormat } from '../../hooks/common/useFormat';
import { useToday } from '../../hooks/common/useNow';
import { useDashboard } from '../../hooks/dashboard/useDashboard';
import { useRefetchActiveQueries } from '../../hooks/sync/useRefetchActiveQueries';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import { joinDetails } from '../../utils/lists';
import { findWeatherDay } from '../../utils/weather/weather';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeUpdate } = useWeatherText();
  const today = useToday();
  const query = useDashboard();
  const dashboard = query.data;
  const refetch = useRefetchActiveQueries();

  return (
    <GradientScreen
      title={t('tabs.dashboard')}
      overline={joinDetails(
        formatDate(today, 'long'),
        dashboard && describeUpdate(dashboard.weather.fetchedAt),
      )}
      headerAction={<NotificationBell />}
      headerContent={dashboard && <HeaderForecast days={dashboard.weather.days} />}
      query={{ ...query, refetch }}
    >
      <RestrictionBanner />
      <SetupChecklistCard />
      <QueryBoundary query={query}>
        {dashboard && (
          <>
            <StaleWeatherBanner weather={dashboard.weather} />
            <RiskBanners days={dashboard.weather.days} />
            <TurfFigureCards day={findWeatherDay(dashboard.weather.days, today)} />
            <CrewProgressCard dashboard={dashboard} />
            <ActionItemList dashboard={dashboard} />
          </>
        )}
      </QueryBoundary>
      <SectionHeader title={t('dashboard.quickActions')} />
      <MyDayRow />
      <QuickActions />
      <ReportIssueButton variant="outline" />
    </GradientScreen>
  );
}
