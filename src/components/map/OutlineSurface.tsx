import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { MapViewProps } from '../../adapters/mapView';
import type { OutlineViewport } from '../../hooks/map/useOutlineViewport';
import { OutlineMarker, PAN_ACTIVATION_DISTANCE } from './OutlineMarker';
import { OutlineShapes } from './OutlineShapes';

/** Draws a map's shapes and markers without imagery, and turns gestures into viewport changes. */
export function OutlineSurface({
  viewport: { projection, onLayout, panMap, zoomMap },
  label,
  polygons,
  polylines,
  markers,
  userPosition,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
}: MapViewProps & { viewport: OutlineViewport }) {
  const panGesture = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    minDistance: PAN_ACTIVATION_DISTANCE,
    onUpdate: ({ changeX, changeY }) => panMap({ x: changeX, y: changeY }),
  });
  const pinchGesture = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomMap(scaleChange, { x: focalX, y: focalY }),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    onActivate: (point) => onPress?.(projection.convertToPosition(point)),
  });
  const moveGesture = useSimultaneousGestures(panGesture, pinchGesture);
  const gesture = useCompetingGestures(moveGesture, tapGesture);

  return (
    <View onLayout={onLayout} style={styles.surface}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={styles.surface}>
          <OutlineShapes
            polygons={polygons}
            polylines={polylines}
            userPosition={userPosition}
            projection={projection}
          />
        </View>
      </GestureDetector>
      {markers?.map((marker) => (
        <OutlineMarker
          key={marker.id}
          marker={marker}
          projection={projection}
          onMarkerPress={onMarkerPress}
          onMarkerDragEnd={onMarkerDragEnd}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
});
