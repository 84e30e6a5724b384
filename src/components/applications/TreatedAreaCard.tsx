import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { ApplicationRecordRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { CourseOutline } from '../map/CourseOutline';

export function TreatedAreaCard({ record }: { record: ApplicationRecordRead }) {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  const count = record.memberAreaIds.length;
  return (
    <Card isFlush>
      <CourseOutline areaId={record.areaId} height={150} />
      <ListRow
        title={record.areaName}
        subtitle={joinDetails(
          count > 1 && t('areas.count', { count }),
          t('applications.detail.treatedSize', { size: formatArea(record.areaTreatedM2) }),
        )}
      />
    </Card>
  );
}
