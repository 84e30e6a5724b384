import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useActionItemRows } from '../../hooks/dashboard/useActionItemRows';
import type { DashboardRead } from '../../types/api';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

export function ActionItemList({ dashboard }: { dashboard: DashboardRead }) {
  const { t } = useTranslation();
  const rows = useActionItemRows(dashboard.actionItems, dashboard.date);
  return (
    <>
      <SectionHeader title={t('dashboard.actionItems')} />
      <RowGroup>
        {rows.map((row) => (
          <Animated.View key={row.icon} entering={FadeIn}>
            <ListRow {...row} />
          </Animated.View>
        ))}
        {rows.length === 0 && (
          <ListRow
            icon="check-all"
            title={t('dashboard.noActionItems')}
            subtitle={t('dashboard.noActionItemsHint')}
          />
        )}
      </RowGroup>
    </>
  );
}
