import { useTranslation } from 'react-i18next';

import { AreaActivationButton } from '../../components/areas/AreaActivationButton';
import { AreaRow } from '../../components/areas/AreaRow';
import { AreaSummaryCard } from '../../components/areas/AreaSummaryCard';
import { Button } from '../../components/common/Button';
import { RejectionBanner } from '../../components/common/RejectionBanner';
import { ListScreen } from '../../components/layout/ListScreen';
import { MissingRecordScreen } from '../../components/layout/MissingRecordScreen';
import { useAreas } from '../../hooks/areas/useAreas';
import type { StackScreenProps } from '../../navigation/routes';
import { isGroup, listRelatedAreas } from '../../utils/areas/areas';
import { joinDetails } from '../../utils/lists';

export function AreaDetailScreen({ navigation, route }: StackScreenProps<'AreaDetail'>) {
  const { t } = useTranslation();
  const areas = useAreas();
  const area = areas.data.find(({ id }) => id === route.params.areaId);
  if (!area) return <MissingRecordScreen title={t('areas.title')} query={areas} />;

  const subtitle = isGroup(area)
    ? joinDetails(t('areas.group'), t('areas.count', { count: area.memberIds.length }))
    : joinDetails(
        t(`areas.kinds.${area.kind}`),
        area.holeNumber !== null && t('areas.holeTitle', { number: area.holeNumber }),
      );
  return (
    <ListScreen
      title={area.name}
      subtitle={subtitle}
      query={areas}
      controls={
        <>
          <RejectionBanner recordId={area.id} />
          <AreaSummaryCard area={area} />
        </>
      }
      items={listRelatedAreas(area, areas.data)}
      renderRow={(relatedArea) => <AreaRow area={relatedArea} />}
      getSectionTitle={() => t(isGroup(area) ? 'areas.members' : 'areas.memberOf')}
      emptyState={<></>}
      actions={
        <>
          <AreaActivationButton area={area} />
          <Button
            label={t('common.edit')}
            icon="pencil-outline"
            flex={1}
            onPress={() => navigation.navigate('AreaForm', { areaId: area.id })}
          />
        </>
      }
    />
  );
}
