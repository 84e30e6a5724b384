import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

const FILE_SOURCES = [
  { name: 'openStreetMap', icon: 'map-search-outline', tone: 'success' },
  { name: 'googleEarth', icon: 'earth', tone: 'info' },
  { name: 'survey', icon: 'ruler-square-compass', tone: 'warning' },
] as const;

export function ImportIntroduction() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="file-import-outline"
        title={t('courseImport.introTitle')}
        message={t('courseImport.introMessage')}
      />
      <SectionHeader title={t('courseImport.sourcesTitle')} />
      <RowGroup>
        {FILE_SOURCES.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`courseImport.sources.${name}.title`)}
            subtitle={t(`courseImport.sources.${name}.description`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
