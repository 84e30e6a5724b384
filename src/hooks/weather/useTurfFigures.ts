import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '../../components/common/Badge';
import type { WeatherDayRead } from '../../types/api';
import {
  convertToPercent,
  DOLLAR_SPOT_ALERT_PERCENT,
  getGrowthLevel,
  roundRiskPercent,
  type GrowthLevel,
} from '../../utils/weather/turfOutlook';
import { useWeatherText } from './useWeatherText';

const GROWTH_BADGES: Record<GrowthLevel, Omit<BadgeProps, 'label'>> = {
  peak: { icon: 'grass', tone: 'success' },
  strong: { icon: 'grass', tone: 'success' },
  slow: { icon: 'sprout-outline', tone: 'warning' },
  minimal: { icon: 'sleep', tone: 'neutral' },
};

export interface TurfFigure {
  value: string;
  badge: BadgeProps;
}

interface TurfFigures {
  growthPotential: TurfFigure;
  dollarSpot: TurfFigure;
}

/** Returns day's two headline figures, as the Dashboard and Turf outlook both show them. */
export function useTurfFigures(day: WeatherDayRead | undefined): TurfFigures {
  const { t } = useTranslation();
  const { formatPercent } = useWeatherText();
  const unavailableFigure: TurfFigure = {
    value: t('weather.missingValue'),
    badge: { label: t('weather.unavailable'), icon: 'cloud-off-outline', tone: 'neutral' },
  };

  function buildGrowthFigure(): TurfFigure {
    const percent = convertToPercent(day?.growthPotential);
    if (percent === null) return unavailableFigure;
    const level = getGrowthLevel(percent);
    return {
      value: formatPercent(percent),
      badge: { ...GROWTH_BADGES[level], label: t(`turf.growth.levels.${level}`) },
    };
  }

  function buildDollarSpotFigure(): TurfFigure {
    if (!day) return unavailableFigure;
    const percent = convertToPercent(day.dollarSpotRisk);
    if (percent === null) {
      return {
        value: t('turf.notApplicable'),
        badge: { label: t('turf.noResult'), icon: 'minus', tone: 'neutral' },
      };
    }
    const limit = formatPercent(DOLLAR_SPOT_ALERT_PERCENT);
    return {
      value: formatPercent(roundRiskPercent(percent), 1),
      badge: day.dollarSpotAlert
        ? { label: t('turf.dollarSpot.above', { limit }), icon: 'alert', tone: 'danger' }
        : { label: t('turf.dollarSpot.below', { limit }), icon: 'check', tone: 'success' },
    };
  }

  return { growthPotential: buildGrowthFigure(), dollarSpot: buildDollarSpotFigure() };
}
