import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { TimeEntryRead } from '../../types/api';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { CourseOutline } from '../map/CourseOutline';

/** Renders nothing for an entry without a position. */
export function ClockInPositionCard({ entry }: { entry: TimeEntryRead }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { lat, lon, accuracyM, boundaryDistanceM } = entry;
  if (lat === null || lon === null) return null;

  function describePosition(): string {
    if (boundaryDistanceM === null) return t('timeEntries.position.noBoundary');
    if (boundaryDistanceM === 0) return t('timeEntries.position.inside');
    return t('timeEntries.position.outside', { distance: formatDistance(boundaryDistanceM) });
  }

  const tone = entry.flags.includes('offSite') ? 'danger' : 'success';
  return (
    <>
      <SectionHeader title={t('timeEntries.position.title')} />
      <Card isFlush>
        <CourseOutline pin={{ lat, lon, tone, icon: 'account' }} isWholeCourse />
        <ListRow
          title={describePosition()}
          subtitle={
            accuracyM === null
              ? undefined
              : t('timeEntries.position.accuracy', { distance: formatDistance(accuracyM) })
          }
          icon="map-marker-outline"
          tone={tone}
        />
      </Card>
    </>
  );
}
