import { useTranslation } from 'react-i18next';

import type { ConditionsRead, WeatherDayRead } from '../../types/api';
import { joinDetails } from '../../utils/lists';
import type { DisplayUnit } from '../../utils/units';
import { useFormat } from '../common/useFormat';

/** Less rain than this rounds to zero in inches. */
const MIN_RAIN_MM = 0.15;

/** Null stands for a missing or negligible value, and joinDetails omits it. */
interface WeatherText {
  /** For a chart, whose values are already in unit and whose ticks can be fractions. */
  formatChartValue: (displayValue: number, unit: DisplayUnit) => string;
  formatPercent: (percent: number, maxFractionDigits?: number) => string;
  formatTemperature: (temperatureC: number | null) => string;
  formatRain: (precipMm: number | null) => string | null;
  formatWind: (conditions: ConditionsRead) => string | null;
  describeFrost: (day: WeatherDayRead) => string;
  describeUpdate: (fetchedAt: string | null) => string | null;
}

export function useWeatherText(): WeatherText {
  const { t } = useTranslation();
  const {
    formatDegrees,
    formatLocalTime,
    formatNumber,
    formatQuantity,
    formatShortDateTime,
    getUnit,
  } = useFormat();
  const formatTemperature = (temperatureC: number | null): string =>
    temperatureC === null ? t('weather.missingValue') : formatDegrees(temperatureC);

  return {
    formatTemperature,
    formatChartValue: (displayValue, unit) =>
      `${formatNumber(displayValue, Math.max(unit.fractionDigits, 1))} ${unit.symbol}`,
    formatPercent: (percent, maxFractionDigits = 0) =>
      t('weather.percent', { value: formatNumber(percent, maxFractionDigits) }),
    formatRain(precipMm) {
      if (precipMm === null || precipMm < MIN_RAIN_MM) return null;
      const fractionDigits = Math.max(getUnit('rainfall').fractionDigits, precipMm < 1 ? 1 : 0);
      return formatQuantity('rainfall', precipMm, fractionDigits);
    },
    formatWind({ windKph, windDir }) {
      if (windKph === null) return null;
      const speed = formatQuantity('speed', windKph);
      return windDir ? `${speed} ${t(`weather.compass.${windDir}`)}` : speed;
    },
    describeFrost: ({ morningMinC, frostAlert, frostEnd }) =>
      joinDetails(
        t('turf.frost.low', { temperature: formatTemperature(morningMinC) }),
        frostAlert &&
          (frostEnd
            ? t('turf.frost.until', { time: formatLocalTime(frostEnd) })
            : t('turf.frost.allDay')),
      ),
    describeUpdate: (fetchedAt) =>
      fetchedAt && t('weather.updated', { time: formatShortDateTime(fetchedAt) }),
  };
}
