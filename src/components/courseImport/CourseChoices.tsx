import { useTranslation } from 'react-i18next';

import type { CourseImportResult } from '../../types/api';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

interface CourseChoicesProps {
  preview: CourseImportResult;
  onChoose: (courseIndex: number) => void;
}

export function CourseChoices({ preview: { courses, courseIndex }, onChoose }: CourseChoicesProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('courseImport.chooseCourse')} />
      <RowGroup>
        {courses.map(({ name, areaCount }, index) => (
          <ListRow
            key={index}
            icon="golf"
            title={name || t('courseImport.unnamedCourse', { number: index + 1 })}
            subtitle={t('areas.count', { count: areaCount })}
            trailing={
              index === courseIndex ? (
                <Badge label={t('courseImport.chosen')} icon="check" tone="success" />
              ) : undefined
            }
            onPress={() => onChoose(index)}
          />
        ))}
      </RowGroup>
    </>
  );
}
