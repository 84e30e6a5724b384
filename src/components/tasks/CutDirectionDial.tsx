import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/metrics';
import { formatCutDirection } from '../../utils/tasks/tasks';

export const DEGREES_PER_HOUR = 30;

// Both paths run from 12 to 6 o'clock in a 100 by 100 box.
const STRIPES_PATH = 'M10 0V100M50 0V100M90 0V100';
const ARROW_PATH = 'M50 16V84M37 29L50 16L63 29M37 71L50 84L63 71';

interface CutDirectionDialProps {
  /** The lower clock-face hour of the line of cut, from 1 to 6. */
  direction: number;
  size?: number;
}

export function CutDirectionDial({ direction, size = 40 }: CutDirectionDialProps) {
  const { colors } = useTheme();
  const dialStyle = {
    width: size,
    height: size,
    backgroundColor: colors.turf,
    transform: [{ rotate: `${direction * DEGREES_PER_HOUR}deg` }],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={formatCutDirection(direction)}
      style={[styles.dial, dialStyle]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
        <Path d={STRIPES_PATH} stroke={colors.turfStripe} strokeWidth={20} />
        <Path
          d={ARROW_PATH}
          stroke={colors.onHeader}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { overflow: 'hidden', borderRadius: radii.pill },
});
