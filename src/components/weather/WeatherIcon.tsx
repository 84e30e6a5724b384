import type { ColorName } from '../../theme/colors';
import type { SkyCondition } from '../../types/api';
import { Icon, type IconName } from '../common/Icon';

const DAY_ICONS: Record<SkyCondition, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-pouring',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning-rainy',
};
const NIGHT_ICONS: Record<SkyCondition, IconName> = {
  ...DAY_ICONS,
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
};

interface WeatherIconProps {
  sky: SkyCondition | null;
  isNight?: boolean;
  size?: number;
  color?: ColorName;
}

export function WeatherIcon({ sky, isNight, size, color }: WeatherIconProps) {
  const icons = isNight ? NIGHT_ICONS : DAY_ICONS;
  return <Icon name={sky ? icons[sky] : 'thermometer'} size={size} color={color} />;
}
