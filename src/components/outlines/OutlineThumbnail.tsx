import { StyleSheet, View } from 'react-native';

import type { MapPolygon } from '../../adapters/mapView';
import { radii } from '../../theme/metrics';
import { createProjection } from '../../utils/map/mapProjection';
import { getFramingBounds } from '../../utils/map/outlineFraming';
import { OutlineShapes } from '../map/OutlineShapes';

/** A square picture of one outline. */
export function OutlineThumbnail({ size, ...polygon }: Omit<MapPolygon, 'id'> & { size: number }) {
  const bounds = getFramingBounds([polygon.geometry]);
  return (
    <View style={[styles.thumbnail, { width: size, height: size }]}>
      {bounds && (
        <OutlineShapes
          polygons={[{ id: 'outline', ...polygon }]}
          projection={createProjection(bounds, { x: 0, y: 0, width: size, height: size })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.input, overflow: 'hidden' },
});
