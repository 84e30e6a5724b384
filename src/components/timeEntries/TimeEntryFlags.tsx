import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { TimeEntryFlag, TimeEntryRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import { Badge, type BadgeProps } from '../common/Badge';
import { Banner } from '../common/Banner';
import type { IconName } from '../common/Icon';

/** autoOpen also marks a shift that was closed after 23:59, which users know as overnight. */
type FlagName = TimeEntryFlag | 'overnight';

const FLAG_ICONS: Record<FlagName, IconName> = {
  offSite: 'map-marker-alert-outline',
  noLocation: 'map-marker-off-outline',
  autoOpen: 'clock-alert-outline',
  overnight: 'weather-night',
  overlap: 'vector-intersection',
  clockSkew: 'cellphone-cog',
};

interface FlagAppearance extends Omit<BadgeProps, 'label'> {
  name: FlagName;
}

function getFlagAppearance(entry: TimeEntryRead, flag: TimeEntryFlag): FlagAppearance {
  const name = flag === 'autoOpen' && entry.clockOut !== null ? 'overnight' : flag;
  const icon = FLAG_ICONS[name];
  if (name === 'autoOpen') return { name, icon, tone: 'danger' };
  return { name, icon, tone: entry.reviewedFlags.includes(flag) ? 'neutral' : 'warning' };
}

export function TimeEntryFlagBadges({ entry }: { entry: TimeEntryRead }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  return entry.flags.map((flag) => {
    const { name, ...appearance } = getFlagAppearance(entry, flag);
    const distanceM = flag === 'offSite' ? entry.boundaryDistanceM : null;
    const label = joinDetails(
      t(`timeEntries.flags.${name}`),
      distanceM !== null && formatDistance(distanceM),
    );
    return <Badge key={flag} label={label} {...appearance} />;
  });
}

export function TimeEntryFlagBanners({ entry }: { entry: TimeEntryRead }) {
  const { t } = useTranslation();
  return entry.flags.map((flag) => {
    const { name, ...appearance } = getFlagAppearance(entry, flag);
    return (
      <Banner
        key={flag}
        title={t(`timeEntries.flags.${name}`)}
        message={t(`timeEntries.flagExplanations.${name}`)}
        {...appearance}
      />
    );
  });
}
