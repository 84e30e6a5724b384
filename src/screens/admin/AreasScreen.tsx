import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaListControls } from '../../components/areas/AreaListControls';
import { AreaRow } from '../../components/areas/AreaRow';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListScreen } from '../../components/layout/ListScreen';
import { useAreas } from '../../hooks/areas/useAreas';
import { useFormat } from '../../hooks/common/useFormat';
import type { StackScreenProps } from '../../navigation/routes';
import type { AreaRead } from '../../types/api';
import { filterAreas, type AreaFilter } from '../../utils/areas/areaFilters';
import { sumSizesM2 } from '../../utils/areas/areas';
import { joinDetails } from '../../utils/lists';

export function AreasScreen({ navigation }: StackScreenProps<'Areas'>) {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  const areas = useAreas();
  const [filter, setFilter] = useState<AreaFilter>('all');
  const [searchText, setSearchText] = useState('');
  const listedAreas = filterAreas(areas.data, filter, searchText);
  const hasAreas = areas.data.length > 0;
  const isGroupList = filter === 'groups';

  function summarizeList(): string | undefined {
    const count = listedAreas.length;
    if (!hasAreas || filter === 'inactive') return undefined;
    if (isGroupList) return t('areas.groupCount', { count });
    return joinDetails(t('areas.count', { count }), formatArea(sumSizesM2(listedAreas)));
  }

  function getHoleTitle({ holeNumber }: AreaRead): string {
    return holeNumber === null ? t('areas.noHole') : t('areas.holeTitle', { number: holeNumber });
  }

  function clearFilters(): void {
    setFilter(isGroupList ? 'groups' : 'all');
    setSearchText('');
  }

  function renderEmptyState() {
    if (!hasAreas) {
      return (
        <EmptyState
          icon="vector-polygon"
          title={t('areas.emptyTitle')}
          message={t('areas.emptyMessage')}
        />
      );
    }
    if (isGroupList && searchText === '') {
      return (
        <EmptyState
          icon="layers-triple-outline"
          title={t('areas.noGroupsTitle')}
          message={t('areas.noGroupsMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('states.noMatches')}
        action={{ label: t('areas.showAll'), onPress: clearFilters }}
      />
    );
  }

  return (
    <ListScreen
      title={t('areas.title')}
      subtitle={summarizeList()}
      query={areas}
      items={listedAreas}
      renderRow={(area) => <AreaRow area={area} />}
      getSectionTitle={filter === 'all' ? getHoleTitle : undefined}
      emptyState={renderEmptyState()}
      controls={
        hasAreas && (
          <AreaListControls
            areas={areas.data}
            filter={filter}
            searchText={searchText}
            onFilterChange={setFilter}
            onSearchChange={setSearchText}
          />
        )
      }
      actions={
        <>
          <Button
            label={t('areas.import')}
            variant={hasAreas ? 'outline' : 'primary'}
            flex={2}
            onPress={() => navigation.navigate('CourseImport')}
          />
          <Button
            label={t(isGroupList ? 'areas.newGroup' : 'areas.newArea')}
            icon="plus"
            variant={hasAreas ? 'primary' : 'outline'}
            flex={3}
            onPress={() => navigation.navigate('AreaForm', { isGroup: isGroupList })}
          />
        </>
      }
    />
  );
}
