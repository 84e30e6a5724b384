import { TurfOutlookScreen } from '../../screens/manager/TurfOutlookScreen';
import { HourlyForecastScreen } from '../../screens/shared/HourlyForecastScreen';
import { Stack, type ScreenGroups } from '../stack';

export type WeatherRoutes = {
  TurfOutlook: undefined;
  HourlyForecast: { date: string };
};

export const weatherScreens: ScreenGroups = {
  shared: <Stack.Screen name="HourlyForecast" component={HourlyForecastScreen} />,
  manager: <Stack.Screen name="TurfOutlook" component={TurfOutlookScreen} />,
};
