import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import type { MapMarker, MapViewProps } from '../../adapters/mapView';
import { offsetPosition, type Projection } from '../../utils/map/mapProjection';
import { Touchable } from '../common/Touchable';
import { getMarkerPlacement, MarkerSymbol } from './MarkerSymbol';

const NO_OFFSET = { x: 0, y: 0 };
/** Below the distance at which a scroll view takes over the touch. */
export const PAN_ACTIVATION_DISTANCE = 4;

interface OutlineMarkerProps extends Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDragEnd'> {
  marker: MapMarker;
  projection: Projection;
}

export function OutlineMarker({
  marker,
  projection,
  onMarkerPress,
  onMarkerDragEnd,
}: OutlineMarkerProps) {
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const dragGesture = usePanGesture({
    enabled: Boolean(marker.isDraggable),
    disableReanimated: true,
    minDistance: PAN_ACTIVATION_DISTANCE,
    onUpdate: ({ translationX, translationY }) =>
      setDragOffset({ x: translationX, y: translationY }),
    onDeactivate: ({ translationX, translationY }) => {
      const offset = { x: translationX, y: translationY };
      onMarkerDragEnd?.(marker.id, offsetPosition(projection, marker.position, offset));
      setDragOffset(NO_OFFSET);
    },
  });
  const { x, y } = projection.convertToPixels(marker.position);

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        collapsable={false}
        style={getMarkerPlacement(marker.shape, { x: x + dragOffset.x, y: y + dragOffset.y })}
      >
        <Touchable aria-label={marker.label} onPress={() => onMarkerPress?.(marker.id)}>
          <MarkerSymbol {...marker} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}
