import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useProductFormat } from '../../hooks/products/useProductFormat';
import type { RowPreview } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { MACHINE_ICONS } from '../../utils/machines/machines';
import { PRODUCT_STYLES } from '../../utils/products/products';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

/** A row of the file, as the server has understood it. */
export function PreviewRow({ row: { record, exists } }: { row: RowPreview }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { formatLimits } = useProductFormat();
  const rowProps = {
    title: record.name,
    badges: exists && <Badge label={t('spreadsheets.exists')} icon="check-all" tone="neutral" />,
  };
  switch (record.kind) {
    case 'users':
      return (
        <ListRow
          {...rowProps}
          subtitle={joinDetails(t(`roles.${record.role}`), record.email)}
          leading={<Avatar name={record.name} />}
        />
      );
    case 'machines':
      return (
        <ListRow
          {...rowProps}
          subtitle={joinDetails(
            formatQuantity('meterHours', record.hourMeter),
            t(`machines.categories.${record.category}`),
          )}
          icon={MACHINE_ICONS[record.category]}
        />
      );
    case 'products':
      return (
        <ListRow
          {...rowProps}
          subtitle={formatLimits(record)}
          {...PRODUCT_STYLES[record.category]}
        />
      );
  }
}
