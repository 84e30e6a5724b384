import { area as calculateSizeM2 } from '@turf/area';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import type { CourseImportResult } from '../../types/api';
import { ListRow } from '../common/ListRow';
import { NoteBox } from '../common/NoteBox';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { KindTotals } from './KindTotals';

export function ImportContents({ preview }: { preview: CourseImportResult }) {
  const { t } = useTranslation();
  const { formatArea } = useFormat();
  const { areas, boundary, kindTotals, newAreaCount, newGroupCount } = preview;
  const existingCount = areas.length - newAreaCount;
  return (
    <>
      <SectionHeader
        title={t('courseImport.found')}
        detail={t('areas.count', { count: areas.length })}
      />
      {existingCount > 0 && (
        <NoteBox tone="info" text={t('courseImport.existing', { count: existingCount })} />
      )}
      <RowGroup>
        {kindTotals.length > 0 && <KindTotals totals={kindTotals} />}
        <ListRow
          icon="vector-polygon"
          tone={boundary ? 'success' : 'neutral'}
          title={t('courseBoundary.title')}
          subtitle={boundary ? formatArea(calculateSizeM2(boundary)) : t('courseImport.noBoundary')}
        />
        {newGroupCount > 0 && (
          <ListRow
            icon="layers-triple-outline"
            title={t('courseImport.newGroups', { count: newGroupCount })}
            subtitle={t('courseImport.groupExample')}
          />
        )}
      </RowGroup>
    </>
  );
}
