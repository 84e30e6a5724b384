import type { ConditionsRead, WeatherDayRead, WeatherHourRead, WeatherRead } from '../../../src/types/api';
import { NOW, TODAY } from '../../testing/clock';
import { buildPage, type RouteHandlers } from './handlers';

const MILD_CONDITIONS: ConditionsRead = {
  time: NOW,
  tempC: 14,
  humidity: 70,
  windKph: 8,
  windDir: 'SW',
  sky: 'partlyCloudy',
};

/** Starts with no weather, like a course without a location. */
export class WeatherStore {
  readonly record: WeatherRead = { currentConditions: null, days: [], fetchedAt: null, isStale: false };
  readonly hours: WeatherHourRead[] = [];

  readonly handlers: RouteHandlers = {
    'GET /weather': () => this.record,
    'GET /weather/hours': () => buildPage(this.hours),
  };

  setCurrentConditions(fields: Partial<ConditionsRead> = {}): void {
    this.record.currentConditions = { ...MILD_CONDITIONS, ...fields };
    this.record.fetchedAt ??= NOW;
  }

  addDay(fields: Partial<WeatherDayRead> = {}): void {
    this.record.days.push({
      date: TODAY,
      tMax: 24,
      tMin: 14,
      tMean: 19,
      humidity: 62,
      precipMm: 0,
      windKph: 14,
      evapotranspirationMm: 4,
      sky: 'partlyCloudy',
      fetchedAt: NOW,
      morningMinC: 14,
      frostEnd: null,
      frostAlert: false,
      pythiumAlert: false,
      growthPotential: 0.98,
      dollarSpotRisk: 0.1,
      dollarSpotAlert: false,
      brownPatchIndex: 0.9,
      brownPatchAlert: false,
      waterBalanceMm: -12,
      ...fields,
    });
    this.record.fetchedAt ??= NOW;
  }

  addHour(fields: Partial<WeatherHourRead> = {}): void {
    this.hours.push({
      ...MILD_CONDITIONS,
      precipMm: 0,
      gustKph: 15,
      dewPointC: 9,
      soilTempC: 16,
      frostAlert: false,
      sprayRating: 'good',
      ...fields,
    });
  }
}
