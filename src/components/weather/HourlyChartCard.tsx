import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/common/useFormat';
import { useWeatherText } from '../../hooks/weather/useWeatherText';
import { convertToDisplay } from '../../utils/units';
import { FROST_TEMPERATURE_C } from '../../utils/weather/turfOutlook';
import {
  GOOD_SPRAY_WIND_KPH,
  MAX_SPRAY_WIND_KPH,
  type LocalWeatherHour,
} from '../../utils/weather/weatherHours';
import { BarChart } from '../charts/BarChart';
import { LineChart } from '../charts/LineChart';
import { Card } from '../common/Card';
import { Segments } from '../common/Segments';

const SERIES_NAMES = ['temperature', 'wind', 'rain'] as const;
const SERIES = {
  temperature: { field: 'tempC', kind: 'temperature' },
  wind: { field: 'windKph', kind: 'speed' },
  rain: { field: 'precipMm', kind: 'rainfall' },
} as const;
/** Keeps a trace of rain from filling the chart. */
const MIN_RAIN_AXIS_MM = 2;

export function HourlyChartCard({ hours }: { hours: LocalWeatherHour[] }) {
  const { t } = useTranslation();
  const { formatQuantity, formatTime, getUnit } = useFormat();
  const { formatChartValue } = useWeatherText();
  const [seriesName, setSeriesName] = useState<keyof typeof SERIES>('temperature');
  const { field, kind } = SERIES[seriesName];
  const unit = getUnit(kind);
  const chartProps = {
    title: t(`weather.hourly.${seriesName}`),
    points: hours.map(({ time, [field]: value }) => ({
      label: formatTime(time),
      value: value === null ? null : convertToDisplay(value, unit),
    })),
    formatValue: (value: number) => formatChartValue(value, unit),
  };
  const frostThreshold = {
    value: convertToDisplay(FROST_TEMPERATURE_C, unit),
    label: t('turf.frost.title'),
  };

  return (
    <Card>
      <Segments
        options={SERIES_NAMES.map((name) => ({ value: name, label: t(`weather.hourly.${name}`) }))}
        value={seriesName}
        onChange={setSeriesName}
      />
      {seriesName === 'temperature' && (
        <LineChart
          {...chartProps}
          tone="success"
          threshold={hours.some((hour) => hour.frostAlert) ? frostThreshold : undefined}
        />
      )}
      {seriesName === 'wind' && (
        <LineChart
          {...chartProps}
          tone="info"
          threshold={{
            value: convertToDisplay(MAX_SPRAY_WIND_KPH, unit),
            label: t('weather.hourly.windLimit', {
              speed: formatQuantity('speed', MAX_SPRAY_WIND_KPH),
            }),
          }}
          targetBand={{
            minimum: 0,
            maximum: convertToDisplay(GOOD_SPRAY_WIND_KPH, unit),
            label: t('weather.hourly.calmBand'),
          }}
        />
      )}
      {seriesName === 'rain' && (
        <BarChart
          {...chartProps}
          tone="info"
          axisValues={[convertToDisplay(MIN_RAIN_AXIS_MM, unit)]}
        />
      )}
    </Card>
  );
}
