import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Polyline } from 'react-native-svg';

import type { Coordinates } from '../../adapters/location';
import type { MapPolygon, MapViewProps } from '../../adapters/mapView';
import { mapColors, polygonStyles } from '../../theme/mapColors';
import { convertToCoordinates, listPolygons, type Geometry } from '../../utils/map/geometry';
import { measureOffsetM, type Projection } from '../../utils/map/mapProjection';

/** Returns SVG path data in metres from origin. */
function buildPathData(geometry: Geometry, origin: Coordinates): string {
  const ringPaths = listPolygons(geometry)
    .flat()
    .map((ring) => {
      const points = ring.map((position) => measureOffsetM(origin, convertToCoordinates(position)));
      return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`;
    });
  return ringPaths.join('');
}

const PolygonPath = memo(function PolygonPath({
  geometry,
  variant,
  ...origin
}: Omit<MapPolygon, 'id'> & Coordinates) {
  const { fill, stroke, strokeWidth } = polygonStyles[variant];
  return (
    <Path
      d={buildPathData(geometry, origin)}
      fill={fill}
      fillRule="evenodd"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
      vectorEffect="non-scaling-stroke"
    />
  );
});

/** The paths are in metres, so a pan or zoom changes one transform and rebuilds none of them. */
function PolygonLayer({
  polygons,
  projection,
}: {
  polygons: MapPolygon[];
  projection: Projection;
}) {
  const firstPosition = polygons[0] && listPolygons(polygons[0].geometry)[0]?.[0]?.[0];
  const [lon, lat] = firstPosition ?? [0, 0];
  const paths = useMemo(
    () =>
      [...polygons]
        .sort(
          (first, second) =>
            polygonStyles[first.variant].zIndex - polygonStyles[second.variant].zIndex,
        )
        .map(({ id, ...polygon }) => <PolygonPath key={id} {...polygon} lat={lat} lon={lon} />),
    [polygons, lat, lon],
  );
  const { x, y } = projection.convertToPixels({ lat, lon });
  return <G transform={`translate(${x} ${y}) scale(${projection.pixelsPerMeter})`}>{paths}</G>;
}

interface OutlineShapesProps extends Pick<MapViewProps, 'polygons' | 'polylines' | 'userPosition'> {
  projection: Projection;
}

export function OutlineShapes({
  polygons,
  polylines,
  userPosition,
  projection,
}: OutlineShapesProps) {
  const userPoint = userPosition && projection.convertToPixels(userPosition);
  return (
    <Svg aria-hidden width="100%" height="100%" style={styles.canvas}>
      {polygons && <PolygonLayer polygons={polygons} projection={projection} />}
      {polylines?.map(({ id, points, variant }) => (
        <Polyline
          key={id}
          points={points
            .map(projection.convertToPixels)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={polygonStyles[variant].stroke}
          strokeWidth={polygonStyles[variant].strokeWidth}
        />
      ))}
      {userPoint && (
        <>
          <Circle cx={userPoint.x} cy={userPoint.y} r={16} fill={mapColors.userPositionHalo} />
          <Circle
            cx={userPoint.x}
            cy={userPoint.y}
            r={7}
            fill={mapColors.userPosition}
            stroke={mapColors.markerOutline}
            strokeWidth={2.5}
          />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none', backgroundColor: mapColors.ground },
});
