import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefetchActiveQueries } from '../../hooks/sync/useRefetchActiveQueries';
import type { SyncedPages } from '../../hooks/sync/useSyncedPages';
import { spacing } from '../../theme/metrics';
import { EmptyState } from '../common/EmptyState';
import type { IconName } from '../common/Icon';
import { RowList, type RowListProps } from '../layout/ListScreen';
import type { RecordKind } from './RecordTabs';

const EMPTY_ICONS: Record<RecordKind, IconName> = {
  hours: 'clock-outline',
  machines: 'engine-outline',
  sprays: 'spray',
  turf: 'chart-line',
  issues: 'camera-outline',
};

interface RecordListProps<Item>
  extends PropsWithChildren, Pick<RowListProps<Item>, 'renderRow' | 'getSectionTitle'> {
  kind: RecordKind;
  query: SyncedPages<Item>;
  emptyMessage: string;
  /** Left out when the user may not add this kind of record. */
  onAdd?: () => void;
}

/** The paged list of one tab. children scroll with it, above the rows. */
export function RecordList<Item extends { id: string }>({
  kind,
  query,
  emptyMessage,
  onAdd,
  children,
  ...listProps
}: RecordListProps<Item>) {
  const { t } = useTranslation();
  const refetch = useRefetchActiveQueries();
  const addAction = onAdd && { label: t(`records.add.${kind}`), onPress: onAdd };

  return (
    <RowList
      {...listProps}
      query={{ ...query, refetch }}
      items={query.data}
      summary={children}
      firstSectionAction={addAction}
      topPadding={spacing.tight}
      emptyState={
        <EmptyState
          icon={EMPTY_ICONS[kind]}
          title={t(`records.emptyTitles.${kind}`)}
          message={emptyMessage}
          action={addAction}
        />
      }
    />
  );
}
