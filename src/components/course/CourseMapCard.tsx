import { useNavigation } from '@react-navigation/native';
import { area as calculateSizeM2 } from '@turf/area';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { getCourseLocation } from '../../utils/course/courseForms';
import { formatCoordinates } from '../../utils/map/coordinateText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Divider } from '../common/RowGroup';
import { CourseOutline } from '../map/CourseOutline';

/** Leads to the location and the boundary, each of which is saved on its own screen. */
export function CourseMapCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatArea } = useFormat();
  const course = useCourse();
  const { boundary } = course;
  const location = getCourseLocation(course);
  return (
    <Card isFlush>
      <CourseOutline height={180} />
      <ListRow
        icon="map-marker-outline"
        tone={location ? 'success' : 'warning'}
        title={t('courseLocation.title')}
        subtitle={location ? formatCoordinates(location) : t('courseLocation.notSet')}
        onPress={() => navigation.navigate('CourseLocation')}
      />
      <Divider />
      <ListRow
        icon="vector-polygon"
        tone={boundary ? 'success' : 'warning'}
        title={t('courseBoundary.title')}
        subtitle={boundary ? formatArea(calculateSizeM2(boundary)) : t('courseBoundary.notSet')}
        onPress={() => navigation.navigate('CourseBoundary')}
      />
      {!location && (
        <>
          <Divider />
          <ListRow
            icon="file-import-outline"
            tone="info"
            title={t('courseImport.start')}
            subtitle={t('courseImport.shortcut')}
            onPress={() => navigation.navigate('CourseImport')}
          />
        </>
      )}
    </Card>
  );
}
