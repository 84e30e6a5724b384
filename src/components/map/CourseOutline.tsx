import { memo, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '../../adapters/location';
import type { MapMarker } from '../../adapters/mapView';
import { useArea } from '../../hooks/areas/useAreas';
import { useCourseMap } from '../../hooks/map/useCourseMap';
import { useMapFrame } from '../../hooks/map/useMapFrame';
import { spacing, touchTargets } from '../../theme/metrics';
import { listMemberIds } from '../../utils/areas/areas';
import { setPolygonVariant } from '../../utils/map/coursePolygons';
import {
  expandBounds,
  getBoundsAround,
  getGeometryBounds,
  mergeBounds,
} from '../../utils/map/geometry';
import { createProjection } from '../../utils/map/mapProjection';
import { getMarkerPlacement, MarkerSymbol } from './MarkerSymbol';
import { OutlineShapes } from './OutlineShapes';

const SURROUNDINGS_M = 55;
/** Keeps a pin at the edge of the bounds inside the frame. */
const PIN_MARGIN = touchTargets.minimum;

interface CourseOutlineProps {
  /** The area or group to highlight. */
  areaId?: string | null;
  pin?: (Coordinates & Pick<MapMarker, 'tone' | 'icon'>) | null;
  /** Shows the whole course together with pin, however far away that is. */
  isWholeCourse?: boolean;
  height?: number;
}

/**
 * A still drawing of the course, centred on the pin or else on the highlighted area.
 * It works offline, and renders nothing for a course without shapes.
 */
export const CourseOutline = memo(function CourseOutline({
  areaId,
  pin,
  isWholeCourse,
  height = 200,
}: CourseOutlineProps) {
  const { t } = useTranslation();
  const courseMap = useCourseMap();
  const area = useArea(areaId);
  const { frame, onLayout } = useMapFrame();

  const { polygons, shapeBounds } = useMemo(() => {
    const areaIds = area ? listMemberIds(area) : [];
    const areaPolygons = courseMap.polygons.filter(({ id }) => areaIds.includes(id));
    const areaBounds = getGeometryBounds(areaPolygons.map(({ geometry }) => geometry));
    return {
      polygons: setPolygonVariant(courseMap.polygons, areaIds, 'highlighted'),
      shapeBounds: areaBounds ? expandBounds(areaBounds, SURROUNDINGS_M) : courseMap.bounds,
    };
  }, [area, courseMap]);
  // A course has hundreds of shapes, so the screen appears first and they follow.
  const drawnPolygons = useDeferredValue(polygons, []);
  if (!shapeBounds || polygons.length === 0) return null;

  const bounds = pin ? getBoundsAround(pin, SURROUNDINGS_M) : shapeBounds;
  const projection = isWholeCourse
    ? createProjection(mergeBounds(bounds, courseMap.bounds ?? bounds), {
        x: PIN_MARGIN,
        y: PIN_MARGIN,
        width: frame.width - 2 * PIN_MARGIN,
        height: height - PIN_MARGIN - spacing.gap,
      })
    : createProjection(bounds, { ...frame, height });
  return (
    <View
      accessible
      role="img"
      aria-label={area ? t('map.outlineOfArea', { area: area.name }) : t('map.outline')}
      onLayout={onLayout}
      style={[styles.outline, { height }]}
    >
      <OutlineShapes polygons={drawnPolygons} projection={projection} />
      {pin && (
        <View style={getMarkerPlacement('pin', projection.convertToPixels(pin))}>
          <MarkerSymbol shape="pin" tone={pin.tone} icon={pin.icon} isSelected />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  outline: { overflow: 'hidden' },
});
