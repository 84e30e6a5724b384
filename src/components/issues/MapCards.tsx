import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { SyncedQuery } from '../../hooks/sync/useSyncedQuery';
import { describeError } from '../../i18n/errorMessages';
import type { AreaRead, IssueRead } from '../../types/api';
import { RestrictionBadge } from '../applications/RestrictionBadge';
import { getAreaAppearance } from '../areas/areaAppearance';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Skeleton } from '../common/Skeleton';
import { TextLink } from '../common/TextLink';
import { IssueRow } from './IssueRow';

export function MapAreaCard({ area, onClose }: { area: AreaRead; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  return (
    <Card isFlush>
      <ListRow
        {...getAreaAppearance(area)}
        title={area.name}
        subtitle={formatQuantity('area', area.sizeM2)}
        badges={<RestrictionBadge areaId={area.id} />}
        trailing={
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.close')}
            onPress={onClose}
          />
        }
      />
    </Card>
  );
}

interface MapIssueCardProps {
  issue: IssueRead | undefined;
  query: SyncedQuery<IssueRead[]>;
  onClearFilter: () => void;
}

function NoIssueRow({ query, onClearFilter }: Omit<MapIssueCardProps, 'issue'>) {
  const { t } = useTranslation();
  if (query.error) {
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="danger"
        title={t('map.loadFailed')}
        subtitle={describeError(query.error)}
        trailing={
          <IconButton
            icon="refresh"
            variant="tinted"
            label={t('common.retry')}
            onPress={query.refetch}
          />
        }
      />
    );
  }
  if (query.data.length > 0) {
    return (
      <ListRow
        icon="filter-remove-outline"
        tone="neutral"
        title={t('issues.noMatches')}
        trailing={<TextLink label={t('common.clear')} onPress={onClearFilter} />}
      />
    );
  }
  return (
    <ListRow
      icon="map-marker-check-outline"
      title={t('issues.emptyTitle')}
      subtitle={t('issues.emptyMessage')}
    />
  );
}

/** Shows the selected issue, or why the map has no pins. */
export function MapIssueCard({ issue, ...rowProps }: MapIssueCardProps) {
  if (!issue && rowProps.query.status === 'loading') return <Skeleton cardCount={1} />;
  return <Card isFlush>{issue ? <IssueRow issue={issue} /> : <NoIssueRow {...rowProps} />}</Card>;
}
