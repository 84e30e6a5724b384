import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CachedDataBanner } from '../../components/common/CachedDataBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Row } from '../../components/common/Row';
import { DraftReview } from '../../components/drafting/DraftReview';
import { Screen } from '../../components/layout/Screen';
import { CarryOverSheet } from '../../components/plans/CarryOverSheet';
import { CopySheet } from '../../components/plans/CopySheet';
import { DayOverview } from '../../components/plans/DayOverview';
import { DayStrip } from '../../components/plans/DayStrip';
import { DelaySheet } from '../../components/plans/DelaySheet';
import { PlanActionButtons } from '../../components/plans/PlanActionButtons';
import { PlanMenu, type PlanSheetName } from '../../components/plans/PlanMenu';
import { ScopeToggle } from '../../components/plans/ScopeToggle';
import { StagedChangesBanners } from '../../components/plans/StagedChangesBanners';
import { WeekNavigator } from '../../components/plans/WeekNavigator';
import { WeekPlanView } from '../../components/plans/WeekPlanView';
import { WorkloadList } from '../../components/plans/WorkloadList';
import { useCourse } from '../../context/AccountContext';
import { useIsNarrowScreen } from '../../hooks/common/useIsNarrowScreen';
import { useToday } from '../../hooks/common/useNow';
import { useDraft } from '../../hooks/drafting/useDraft';
import { useDayWorkloads } from '../../hooks/plans/useDayWorkloads';
import { useEditablePlan, useEditablePlans } from '../../hooks/plans/useEditablePlans';
import { usePlanningData } from '../../hooks/plans/usePlanningData';
import { usePlanSelection } from '../../hooks/plans/usePlanSelection';
import { combineQueryStates } from '../../hooks/sync/queryState';
import type { TabRoutes } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { getWeekStart } from '../../utils/dates';
import { joinDetails } from '../../utils/lists';
import type { PlanRange } from '../../utils/plans/stagedUpdates';
import type { Workload } from '../../utils/plans/workload';

/** How often today's task statuses are refreshed while the editor is focused. */
const STATUS_POLL_INTERVAL_MS = 15_000;

export function PlanEditorScreen({ route }: BottomTabScreenProps<TabRoutes, 'Plan'>) {
  const { t } = useTranslation();
  const today = useToday();
  const { date, scope, selectDate, selectScope } = usePlanSelection(route.params);
  const weekStart = getWeekStart(date, useCourse().firstDayOfWeek);
  const isNarrow = useIsNarrowScreen();
  const animated = !useReducedMotion();
  const listRef = useRef<FlashListRef<Workload>>(null);
  // Closing does not reset sheetName, so the sheet stays mounted for its closing animation.
  const [sheetName, setSheetName] = useState<PlanSheetName | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isPolling = useIsFocused() && date === today;
  const plan = useEditablePlan(date, {
    refetchInterval: isPolling && STATUS_POLL_INTERVAL_MS,
  }).data;
  const week = useEditablePlans(weekStart);
  const dataQuery = usePlanningData();
  const { data } = dataQuery;
  const query = { ...combineQueryStates(week, dataQuery), updatedAtMs: week.updatedAtMs };
  const isReady = query.status === 'ready';
  const range: PlanRange =
    scope === 'day'
      ? { scope, startDate: date, plans: [plan] }
      : { scope, startDate: weekStart, plans: week.data };
  const draft = useDraft(range);
  const day = useDayWorkloads(plan, data);

  const taskCount = range.plans.flatMap(({ tasks }) => tasks).length;
  const subtitle = joinDetails(
    scope === 'day' && !isNarrow && taskCount > 0 && t(`plans.states.${plan.status}`),
    t('plans.taskCount', { count: taskCount }),
  );
  const sheetProps = { isOpen: isSheetOpen, onClose: () => setIsSheetOpen(false) };
  const scrollToTop = (): void => listRef.current?.scrollToTop({ animated });

  function openSheet(name: PlanSheetName): void {
    setSheetName(name);
    setIsSheetOpen(true);
  }

  function openDay(selectedDate: string): void {
    selectDate(selectedDate);
    selectScope('day');
    scrollToTop();
  }

  const listHeader = (
    <>
      <WeekNavigator date={date} onChange={selectDate} />
      {scope === 'day' && (
        <DayStrip plans={week.data} isLoaded={isReady} selectedDate={date} onSelect={selectDate} />
      )}
      <CachedDataBanner query={query} />
      <QueryBoundary query={query}>
        <StagedChangesBanners openDate={scope === 'day' ? date : null} onOpenDay={openDay} />
        <DraftReview draft={draft} scope={scope} data={data} />
        {scope === 'day' ? (
          <DayOverview plan={plan} day={day} data={data} onOpenSheet={openSheet} />
        ) : (
          <WeekPlanView
            plans={week.data}
            data={data}
            onOpenDay={openDay}
            onCopy={() => openSheet('copy')}
          />
        )}
      </QueryBoundary>
    </>
  );

  return (
    <Screen
      title={t('tabs.plan')}
      subtitle={isReady ? subtitle : undefined}
      headerAction={
        <Row gap={0} style={styles.headerActions}>
          <ScopeToggle scope={scope} onChange={selectScope} />
          <PlanMenu scope={scope} date={date} isDisabled={!isReady} onOpenSheet={openSheet} />
        </Row>
      }
      actions={
        isReady && (
          <PlanActionButtons
            range={range}
            data={data}
            draft={draft}
            onDraftStart={scrollToTop}
            onOpenDay={openDay}
          />
        )
      }
    >
      <WorkloadList
        ref={listRef}
        query={query}
        header={listHeader}
        day={isReady && scope === 'day' ? day : null}
        plan={plan}
        data={data}
      />
      {sheetName === 'copy' && <CopySheet {...sheetProps} {...range} data={data} />}
      {sheetName === 'carryOver' && <CarryOverSheet {...sheetProps} plan={plan} data={data} />}
      {sheetName === 'delay' && <DelaySheet {...sheetProps} plan={plan} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerActions: { marginRight: -spacing.card },
});
