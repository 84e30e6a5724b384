import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/common/useFormat';
import { spacing } from '../../theme/metrics';
import type { UnscheduledCause, UnscheduledRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { getTaskNames, type PlanningData } from '../../utils/plans/daySchedule';
import { getTaskTypeLabel } from '../../utils/tasks/tasks';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { TaskTile } from '../tasks/TaskTile';

const CAUSE_ICONS: Record<UnscheduledCause, IconName> = {
  rain: 'weather-pouring',
  frost: 'snowflake',
  wind: 'weather-windy',
  noSprayWindow: 'spray',
  areaRestricted: 'hand-back-right',
  noMachine: 'engine-off-outline',
  noCertificate: 'certificate-outline',
  noCrewTime: 'account-clock-outline',
};

/** The work that is due but that the draft could not fit, with the cause of each. */
export function UnscheduledWork({ items, data }: { items: UnscheduledRead[]; data: PlanningData }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  if (items.length === 0) return null;

  const title = t('drafting.unscheduledCount', { count: items.length });
  return (
    <>
      <Banner
        tone="suggestion"
        icon="calendar-alert-outline"
        title={title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={title}
        subtitle={t('drafting.unscheduledHint')}
        onClose={() => setIsOpen(false)}
      >
        <View style={styles.rows}>
          {items.map((item, index) => (
            <ListRow
              key={index}
              leading={<TaskTile task={item} templates={data.templates} />}
              title={getTaskTypeLabel(item.type)}
              subtitle={joinDetails(formatDate(item.date), getTaskNames(item, data).areaName)}
              badges={
                <Badge
                  icon={CAUSE_ICONS[item.cause]}
                  tone="warning"
                  label={t(`drafting.causes.${item.cause}`)}
                />
              }
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.card },
});
