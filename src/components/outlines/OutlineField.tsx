import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MapMarker, MapPolygon } from '../../adapters/mapView';
import { useLocationPermission } from '../../hooks/common/useLocationPermission';
import { useCourseMap } from '../../hooks/map/useCourseMap';
import { useDevicePosition } from '../../hooks/map/useDevicePosition';
import { useOutlineEditor } from '../../hooks/outlines/useOutlineEditor';
import type { Geometry } from '../../utils/map/geometry';
import { getFramingBounds } from '../../utils/map/outlineFraming';
import { EmptyState } from '../common/EmptyState';
import { OutlineControls } from './OutlineControls';
import { SetupMap } from './SetupMap';

export interface OutlineFieldProps {
  name: string;
  savedGeometry: Geometry | null;
  /** The id of savedGeometry among the course's polygons. The draft is drawn instead of it. */
  polygonId: string | undefined;
}

/** A map to draw on, with its controls. It fills the screen. */
export function OutlineField({ name, savedGeometry, polygonId }: OutlineFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const courseMap = useCourseMap();
  const userPosition = useDevicePosition(useLocationPermission().status === 'granted');
  const editor = useOutlineEditor(name, savedGeometry);
  const { draft, geometry, errorCode } = editor;

  const initialBounds = geometry ? getFramingBounds([geometry]) : courseMap.bounds;
  if (!initialBounds) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title={t('outline.noLocationTitle')}
        message={t('outline.noLocationMessage')}
        action={{
          label: t('outline.setLocation'),
          onPress: () => navigation.navigate('CourseLocation'),
        }}
      />
    );
  }

  const draftPolygons: MapPolygon[] = geometry
    ? [{ id: 'draft', geometry, variant: errorCode ? 'invalid' : 'draft' }]
    : [];
  const markers = (editor.isEditable ? draft.vertices : []).map(
    ({ lat, lon }, index): MapMarker => ({
      id: String(index),
      position: { lat, lon },
      label: t('outline.vertex', { number: index + 1 }),
      shape: 'vertex',
      isSelected: index === editor.selectedIndex,
      isDraggable: true,
    }),
  );
  return (
    <>
      <SetupMap
        label={t('outline.map')}
        initialBounds={initialBounds}
        polygons={[...courseMap.polygons.filter(({ id }) => id !== polygonId), ...draftPolygons]}
        polylines={
          draft.vertices.length === 2
            ? [{ id: 'edge', points: draft.vertices, variant: 'draft' }]
            : []
        }
        markers={markers}
        userPosition={userPosition}
        onPress={editor.addVertex}
        onMarkerPress={(markerId) => editor.toggleSelection(Number(markerId))}
        onMarkerDragEnd={(markerId, position) => editor.moveVertex(Number(markerId), position)}
      />
      <OutlineControls editor={editor} />
    </>
  );
}
