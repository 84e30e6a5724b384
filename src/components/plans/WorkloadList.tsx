import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayWorkloads } from '../../hooks/plans/useDayWorkloads';
import type { QueryState } from '../../hooks/sync/queryState';
import { NO_ITEMS } from '../../hooks/sync/useSyncedQuery';
import { spacing } from '../../theme/metrics';
import type { PlanningData } from '../../utils/plans/daySchedule';
import type { EditablePlan } from '../../utils/plans/stagedUpdates';
import type { Workload } from '../../utils/plans/workload';
import { PullToRefresh } from '../layout/PullToRefresh';
import { CrewWithoutTasks } from './CrewWithoutTasks';
import { WorkloadCard, type WorkloadCardProps } from './WorkloadCard';

/** A day is chosen in the list's header, under which about this many cards fit. */
const IMMEDIATE_CARD_COUNT = 2;

/** When the day changes, the first cards update with the header and the others follow. */
function WorkloadItem({ index, ...cardProps }: WorkloadCardProps & { index: number }) {
  const deferredCardProps = useDeferredValue(cardProps);
  // Only a new date is deferred: an item that scrolling recycles must update at once.
  const isDeferred =
    index >= IMMEDIATE_CARD_COUNT && deferredCardProps.plan.date !== cardProps.plan.date;
  return (
    <View style={styles.section}>
      <WorkloadCard {...(isDeferred ? deferredCardProps : cardProps)} />
    </View>
  );
}

interface WorkloadListProps {
  ref: Ref<FlashListRef<Workload>>;
  query: QueryState;
  header: ReactNode;
  /** Null shows only the header. */
  day: DayWorkloads | null;
  plan: EditablePlan;
  data: PlanningData;
}

/** The Plan Editor's scrolling content. Only the people who are in view are rendered. */
export function WorkloadList({ ref, query, header, day, plan, data }: WorkloadListProps) {
  return (
    <FlashList
      ref={ref}
      data={day?.visibleWorkloads ?? NO_ITEMS}
      keyExtractor={({ user }) => user.id}
      renderItem={({ item, index }) =>
        day && (
          <WorkloadItem
            index={index}
            workload={item}
            warningsByTaskId={day.warningsByTaskId}
            plan={plan}
            data={data}
          />
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh query={query} />}
      ListHeaderComponent={<View style={[styles.section, styles.header]}>{header}</View>}
      ListFooterComponent={
        <View style={styles.section}>
          {day && <CrewWithoutTasks date={plan.date} workloads={day.workloads} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gap, paddingHorizontal: spacing.margin, paddingBottom: spacing.gap },
  header: { paddingTop: spacing.card },
});
