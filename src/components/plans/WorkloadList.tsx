import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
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
import { WorkloadCard } from './WorkloadCard';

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
      renderItem={({ item }) =>
        day && (
          <View style={styles.section}>
            <WorkloadCard
              workload={item}
              warningsByTaskId={day.warningsByTaskId}
              plan={plan}
              data={data}
            />
          </View>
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
