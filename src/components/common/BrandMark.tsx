import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

/** A drop crossed by two mowing lines. assets/mark.svg has the same outline. */
const MARK_PATH =
  'M50 2C50 2 73 30 81 46Q46 50 16 67C15 52 24 36 50 2Z' +
  'M83 53Q85 58 84.5 64Q54 68 24 85Q20 80 18 74Q48 57 83 53Z' +
  'M83.5 71.5A34.3 34.3 0 0 1 30 90.5Q56 76 83.5 71.5Z';

export function BrandMark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={MARK_PATH} fill={useTheme().colors.accent} />
    </Svg>
  );
}
