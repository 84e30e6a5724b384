import type { Ref } from 'react';

import type { IconName } from '../components/common/Icon';
import type { PinTone, PolygonVariant } from '../theme/mapColors';
import type { Bounds, Geometry } from '../utils/map/geometry';
import type { Coordinates } from './location';

export interface MapPolygon {
  id: string;
  geometry: Geometry;
  /** Selects the colours and the drawing order. */
  variant: PolygonVariant;
}

export interface MapPolyline {
  id: string;
  points: Coordinates[];
  variant: PolygonVariant;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** Read by screen readers. */
  label: string;
  /** A pin points at position. A vertex is a handle centred on it. */
  shape: 'pin' | 'vertex';
  tone?: PinTone;
  icon?: IconName;
  isSelected?: boolean;
  /** Google Maps starts a drag after a long press. */
  isDraggable?: boolean;
}

export interface MapHandle {
  showBounds(bounds: Bounds): void;
}

/** The map fills its parent. It redraws a polygon only when its geometry or variant changes. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  label: string;
  /** Read on mount only. */
  initialBounds: Bounds;
  /** The heights that the screen's own controls cover. */
  insets?: { top: number; bottom: number };
  polygons?: MapPolygon[];
  polylines?: MapPolyline[];
  markers?: MapMarker[];
  userPosition?: Coordinates | null;
  onPress?: (position: Coordinates) => void;
  onMarkerPress?: (markerId: string) => void;
  onMarkerDragEnd?: (markerId: string, position: Coordinates) => void;
}
