import { useTranslation } from 'react-i18next';

import { useRestrictions } from '../../hooks/applications/useRestrictions';
import { useFormat } from '../../hooks/common/useFormat';
import { listActiveRestrictions, type Restriction } from '../../utils/applications/restrictions';
import type { Instant } from '../../utils/dates';
import { groupItems } from '../../utils/lists';
import { matchesFilterValue } from '../../utils/recordFilters';
import { Banner } from '../common/Banner';

interface RestrictionBannerProps {
  /** Without it, every restriction of the course is shown. */
  areaId?: string | null;
  /** The start of the work. A restriction that ends by then is not shown. */
  at?: Instant;
  /** Shows only the restriction that this tank mix causes. */
  tankMixId?: string;
}

/** Shows one banner per tank mix whose areas are still closed. */
export function RestrictionBanner({ areaId, at = 0, tankMixId }: RestrictionBannerProps) {
  const restrictions = listActiveRestrictions(useRestrictions().data, at)
    .filter((item) => matchesFilterValue(item.tankMixId, tankMixId))
    .filter(
      ({ restrictedAreaIds }) =>
        areaId === undefined || restrictedAreaIds.some((id) => id === areaId),
    );
  const groups = groupItems(restrictions, (item) => `${item.tankMixId} ${item.restrictedUntil}`);
  return [...groups].map(([key, group]) => <TankBanner key={key} restrictions={group} />);
}

function TankBanner({ restrictions }: { restrictions: Restriction[] }) {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormat();
  const [restriction] = restrictions;
  if (!restriction) return null;

  const title = t('restrictions.title', {
    areas: restrictions.map(({ areaName }) => areaName).join(', '),
    time: formatShortDateTime(restriction.restrictedUntil),
  });
  if (restrictions.some(({ isUnsent }) => isUnsent)) {
    return (
      <Banner tone="danger" icon="bullhorn" title={title} message={t('restrictions.unsent')} />
    );
  }
  const message = t('restrictions.products', { products: restriction.productNames.join(', ') });
  return <Banner tone="warning" icon="hand-back-right" title={title} message={message} />;
}
