import { useTranslation } from 'react-i18next';

import { matchesAreaFilter } from '../../utils/areas/areaFilters';
import type { SetupStepName } from '../../utils/course/setupSteps';
import { joinDetails } from '../../utils/lists';
import { useAreas } from '../areas/useAreas';
import { useMachines } from '../machines/useMachines';
import { useProducts } from '../products/useProducts';
import { useUsers } from '../users/useUsers';

/** The details step shares the tile of the location step. */
export type SettingsTileName = Exclude<SetupStepName, 'details'>;

/** Returns one line about each section of the settings, such as "16 active · 2 invited". */
export function useSettingsSummaries(): Record<SettingsTileName, string> {
  const { t } = useTranslation();
  const areas = useAreas().data.filter((area) => matchesAreaFilter(area, 'all'));
  const users = useUsers().data.filter(({ active }) => active);
  const machines = useMachines().data.filter(({ active }) => active);
  const products = useProducts().data.filter(({ active }) => active);
  const holeCount = new Set(areas.flatMap(({ holeNumber }) => holeNumber ?? [])).size;
  const invitedCount = users.filter(({ invitationPending }) => invitationPending).length;
  const serviceDueCount = machines.filter(({ serviceDue }) => serviceDue).length;

  function describeTotal(total: number): string {
    return total === 0 ? t('settings.noneYet') : t('settings.inUse', { total });
  }

  return {
    people: joinDetails(
      t('settings.activeCount', { count: users.length - invitedCount }),
      invitedCount > 0 && t('settings.invitedCount', { count: invitedCount }),
    ),
    areas:
      holeCount > 0
        ? t('settings.areasOnHoles', { areaCount: areas.length, count: holeCount })
        : describeTotal(areas.length),
    machines:
      serviceDueCount > 0
        ? joinDetails(
            String(machines.length),
            t('settings.servicesDue', { count: serviceDueCount }),
          )
        : describeTotal(machines.length),
    products: describeTotal(products.length),
    location: t('settings.courseSummary'),
    branding: t('settings.brandingSummary'),
  };
}
