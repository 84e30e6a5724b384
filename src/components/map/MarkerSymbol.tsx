import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { MapMarker } from '../../adapters/mapView';
import { mapColors, pinColors } from '../../theme/mapColors';
import { touchTargets } from '../../theme/metrics';
import type { Point } from '../../utils/map/mapProjection';
import { Icon } from '../common/Icon';

const SIZE = touchTargets.minimum;
const PIN_PATH = 'M24 46C19 39 7.5 29 7.5 18a16.5 16.5 0 0 1 33 0C40.5 29 29 39 24 46Z';

/** The point of each symbol that lies on its position, as a fraction of the symbol's size. */
export const MARKER_ANCHORS: Record<MapMarker['shape'], Point> = {
  pin: { x: 0.5, y: 1 },
  vertex: { x: 0.5, y: 0.5 },
};

/** Returns the style that anchors a symbol at point in a drawn map. */
export function getMarkerPlacement(shape: MapMarker['shape'], point: Point) {
  const anchor = MARKER_ANCHORS[shape];
  return [styles.placed, { left: point.x - anchor.x * SIZE, top: point.y - anchor.y * SIZE }];
}

type MarkerSymbolProps = Pick<MapMarker, 'shape' | 'tone' | 'icon' | 'isSelected'>;

export function MarkerSymbol({ shape, tone = 'danger', icon, isSelected }: MarkerSymbolProps) {
  const outline = { stroke: mapColors.markerOutline, strokeWidth: 2.5 };
  if (shape === 'vertex') {
    return (
      <Svg width={SIZE} height={SIZE}>
        <Circle
          {...outline}
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={isSelected ? 11 : 8}
          fill={isSelected ? mapColors.selectedVertex : mapColors.vertex}
        />
      </Svg>
    );
  }
  return (
    <View style={styles.symbol}>
      <View style={!isSelected && styles.unselectedPin}>
        <Svg width={SIZE} height={SIZE}>
          <Path {...outline} d={PIN_PATH} strokeLinejoin="round" fill={pinColors[tone]} />
          {!icon && <Circle cx={SIZE / 2} cy={18} r={5.5} fill={mapColors.markerOutline} />}
        </Svg>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} color="onHeader" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  symbol: { width: SIZE, height: SIZE },
  unselectedPin: { transformOrigin: 'bottom', transform: [{ scale: 0.78 }] },
  icon: { position: 'absolute', top: 8, left: 0, right: 0, alignItems: 'center' },
});
