import type { WeatherHourRead, WeatherRead } from '../types/api';
import type { DateRange } from '../utils/periods';
import type { ApiClient } from './apiClient';

export function fetchWeather(api: ApiClient, range: DateRange): Promise<WeatherRead> {
  return api.sendRequest('GET /weather', { query: range });
}

export async function fetchWeatherHours(
  api: ApiClient,
  range: DateRange,
): Promise<WeatherHourRead[]> {
  return (await api.sendRequest('GET /weather/hours', { query: range })).items;
}
