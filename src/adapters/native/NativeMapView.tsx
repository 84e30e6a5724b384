import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { MARKER_ANCHORS, MarkerSymbol } from '../../components/map/MarkerSymbol';
import { polygonStyles } from '../../theme/mapColors';
import {
  convertToCoordinates,
  getBoundsCenter,
  listPolygons,
  type Bounds,
} from '../../utils/map/geometry';
import type { Coordinates } from '../location';
import type { MapMarker, MapPolygon, MapViewProps } from '../mapView';

const CAMERA_DURATION_MS = 350;
const MARKER_DRAWING_TIME_MS = 500;

function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

function convertToRegion(bounds: Bounds): Region {
  return {
    ...convertToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

const NativePolygon = memo(function NativePolygon({ geometry, variant }: MapPolygon) {
  const { overlayFill, stroke, strokeWidth, zIndex } = polygonStyles[variant];
  return listPolygons(geometry).map((rings, index) => {
    const [outerRing = [], ...holes] = rings.map((ring) =>
      ring.map((position) => convertToLatLng(convertToCoordinates(position))),
    );
    return (
      <Polygon
        key={index}
        coordinates={outerRing}
        holes={holes}
        fillColor={overlayFill}
        strokeColor={stroke}
        strokeWidth={strokeWidth}
        zIndex={zIndex}
        tappable={false}
      />
    );
  });
});

interface NativeMarkerProps extends Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDragEnd'> {
  marker: MapMarker;
}

function NativeMarker({ marker, onMarkerPress, onMarkerDragEnd }: NativeMarkerProps) {
  // A marker that tracks its view is rasterised on every frame, so tracking ends once it is drawn.
  const appearance = [marker.shape, marker.tone, marker.icon, marker.isSelected].join();
  const [drawnAppearance, setDrawnAppearance] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnAppearance(appearance), MARKER_DRAWING_TIME_MS);
    return () => {
      clearTimeout(timer);
      setDrawnAppearance(null);
    };
  }, [appearance]);

  return (
    <Marker
      identifier={marker.id}
      accessibilityLabel={marker.label}
      coordinate={convertToLatLng(marker.position)}
      anchor={MARKER_ANCHORS[marker.shape]}
      draggable={marker.isDraggable}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={drawnAppearance !== appearance}
      stopPropagation
      onPress={() => onMarkerPress?.(marker.id)}
      onDragEnd={({ nativeEvent }) =>
        onMarkerDragEnd?.(marker.id, convertFromLatLng(nativeEvent.coordinate))
      }
    >
      <MarkerSymbol {...marker} />
    </Marker>
  );
}

export function NativeMapView({
  ref,
  label,
  initialBounds,
  insets,
  polygons,
  polylines,
  markers,
  userPosition,
  onPress,
  ...markerHandlers
}: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const [initialRegion] = useState(() => convertToRegion(initialBounds));
  const [requestedRegion, setRequestedRegion] = useState(initialRegion);
  const isAnimated = !useReducedMotion() && requestedRegion !== initialRegion;

  useImperativeHandle(
    ref,
    () => ({ showBounds: (bounds) => setRequestedRegion(convertToRegion(bounds)) }),
    [],
  );
  // Google Maps ignores a camera move before it is ready, and on Android throws without a size.
  useEffect(() => {
    if (isReady && hasSize) {
      mapRef.current?.animateToRegion(requestedRegion, isAnimated ? CAMERA_DURATION_MS : 0);
    }
  }, [isReady, hasSize, requestedRegion, isAnimated]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      initialRegion={initialRegion}
      mapPadding={insets && { ...insets, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        // A marker's press event bubbles up to the map.
        if (nativeEvent.action === 'marker-press') return;
        onPress?.(convertFromLatLng(nativeEvent.coordinate));
      }}
      style={styles.map}
    >
      {polygons?.map((polygon) => (
        <NativePolygon key={polygon.id} {...polygon} />
      ))}
      {polylines?.map(({ id, points, variant }) => (
        <Polyline
          key={id}
          coordinates={points.map(convertToLatLng)}
          strokeColor={polygonStyles[variant].stroke}
          strokeWidth={polygonStyles[variant].strokeWidth}
          zIndex={polygonStyles[variant].zIndex}
        />
      ))}
      {markers?.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} {...markerHandlers} />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
