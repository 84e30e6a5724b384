import { act, screen } from '@testing-library/react-native';

import type { Coordinates } from '../../src/adapters/location';
import type { MapViewProps } from '../../src/adapters/mapView';
import type { Bounds } from '../../src/utils/map/geometry';
import { MAP_TEST_ID } from '../fakes/FakeMapView';

/** Returns the props of the map on screen, and the bounds that it shows. */
export function getMapState(): Omit<MapViewProps, 'initialBounds'> & { bounds: Bounds } {
  return screen.getByTestId(MAP_TEST_ID).props.mapState;
}

export async function pressMap(position: Coordinates) {
  await act(async () => getMapState().onPress?.(position));
}

export async function dragMarker(label: string, position: Coordinates) {
  const { markers, onMarkerDragEnd } = getMapState();
  const marker = markers?.find((candidate) => candidate.label === label);
  if (!marker?.isDraggable) throw new Error(`map has no draggable marker with label "${label}"`);
  await act(async () => onMarkerDragEnd?.(marker.id, position));
}
