import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CourseImportResult } from '../../types/api';
import { buildCoursePolygons } from '../../utils/map/coursePolygons';
import { getFramingBounds } from '../../utils/map/outlineFraming';
import { SetupMap } from '../outlines/SetupMap';

export function ImportMap({ preview: { boundary, areas } }: { preview: CourseImportResult }) {
  const { t } = useTranslation();
  const polygons = useMemo(
    () =>
      buildCoursePolygons(
        boundary,
        areas.map((area, index) => ({ ...area, id: String(index) })),
      ),
    [boundary, areas],
  );
  const bounds = getFramingBounds(polygons.map(({ geometry }) => geometry));
  if (!bounds) return null;
  return (
    <View style={styles.map}>
      <SetupMap label={t('courseImport.map')} initialBounds={bounds} polygons={polygons} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: '40%' },
});
