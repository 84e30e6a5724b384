import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecentTankMixes } from '../../hooks/applications/useTankMixes';
import { useFormat } from '../../hooks/common/useFormat';
import type { ApplicationContext } from '../../utils/applications/formValues';
import type { RecentTank } from '../../utils/applications/initialValues';
import { joinAreaNames, joinProductNames } from '../../utils/applications/labels';
import { getLocalDate } from '../../utils/dates';
import { groupItems, joinDetails } from '../../utils/lists';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

const VISIBLE_TANK_COUNT = 3;

/** Keeps the latest of the tanks that put the same products on the same areas. */
function listDistinctTanks(tanks: RecentTank[]): RecentTank[] {
  const groups = groupItems(tanks, ({ areaIds, products }) =>
    [...areaIds, ...products.map(({ productId }) => productId)].sort().join(),
  );
  return [...groups.values()].flatMap((group) => group.slice(0, 1));
}

interface RecentTankMixesProps {
  context: ApplicationContext;
  onSelect: (tank: RecentTank) => void;
}

export function RecentTankMixes({ context, onSelect }: RecentTankMixesProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = listDistinctTanks(useRecentTankMixes().data).map((tank): SheetAction => ({
    label: joinProductNames(tank.products, context),
    description: joinDetails(
      joinAreaNames(tank.areaIds, context),
      formatRelativeDate(getLocalDate(tank.startAt, context.timezone)),
    ),
    icon: 'repeat',
    onPress: () => onSelect(tank),
  }));
  if (actions.length === 0) return null;

  const title = t('applications.form.repeatTitle');
  const sheetAction = {
    label: t('applications.form.repeatAll'),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <SectionHeader
        title={title}
        action={actions.length > VISIBLE_TANK_COUNT ? sheetAction : undefined}
      />
      <RowGroup>
        {actions.slice(0, VISIBLE_TANK_COUNT).map(({ label, description, icon, onPress }) => (
          <ListRow
            key={`${label} ${description}`}
            title={label}
            subtitle={description}
            icon={icon}
            onPress={onPress}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('applications.form.newMix')} />
      <ActionSheet
        isOpen={isSheetOpen}
        title={title}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
