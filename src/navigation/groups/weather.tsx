import type { ScreenGroups } from '../stack';

export type WeatherRoutes = {
  TurfOutlook: undefined;
  HourlyForecast: { date: string };
};

export const weatherScreens: ScreenGroups = {};
