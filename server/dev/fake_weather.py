"""A weather provider that expands a scenario's daily conditions into hours."""

from datetime import datetime, timedelta
from math import cos, pi
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.weather_scenarios import DayConditions, WeatherScenario, get_growing_season_day
from dewline.clock import get_current_time
from dewline.weather.provider import FORECAST_DAYS, Forecast, ForecastRequest, WeatherSample

WARMEST_HOUR = 16
RAIN_HOURS = range(10, 18)
DAYLIGHT_HOURS = range(7, 19)
WMO_CLEAR, WMO_PARTLY_CLOUDY, WMO_OVERCAST, WMO_DRIZZLE, WMO_RAIN = 0, 2, 3, 51, 63


def select_weather_code(day: DayConditions, hour_precip_mm: float) -> int:
    if hour_precip_mm:
        return WMO_RAIN if hour_precip_mm >= 1 else WMO_DRIZZLE
    if day.precip_mm:
        return WMO_OVERCAST
    return WMO_PARTLY_CLOUDY if day.humidity > 76 else WMO_CLEAR


def build_sample(time: datetime, local_hour: int, day: DayConditions) -> WeatherSample:
    # Runs from -1 before dawn to 1 at WARMEST_HOUR and sums to 0, so the day's means are exact.
    phase = cos((local_hour - WARMEST_HOUR) * pi / 12)
    mean_c, amplitude_c = (day.t_max + day.t_min) / 2, (day.t_max - day.t_min) / 2
    temp_c = mean_c + amplitude_c * phase
    humidity = day.humidity - min(3 * amplitude_c, day.humidity, 100 - day.humidity) * phase
    precip_mm = day.precip_mm / len(RAIN_HOURS) if local_hour in RAIN_HOURS else 0
    day_evapotranspiration_mm = max(0, day.t_max * (120 - day.humidity) / 320)
    return WeatherSample(
        time=time,
        temp_c=round(temp_c, 2),
        humidity=round(humidity, 2),
        precip_mm=precip_mm,
        wind_kph=round(day.wind_kph * (0.65 + 0.35 * phase), 1),
        wind_direction_deg=round(235 + 25 * phase),
        gust_kph=round(day.wind_kph * (1 + 0.6 * phase), 1),
        weather_code=select_weather_code(day, precip_mm),
        dew_point_c=round(temp_c - (100 - humidity) / 5, 1),
        soil_temp_c=round(mean_c + 0.4 * amplitude_c * phase, 1),
        evapotranspiration_mm=(
            day_evapotranspiration_mm / len(DAYLIGHT_HOURS) if local_hour in DAYLIGHT_HOURS else 0
        ),
    )


def build_forecast(request: ForecastRequest, scenario: WeatherScenario) -> Forecast:
    zone = ZoneInfo(request.timezone)
    current_hour = get_current_time().replace(minute=0, second=0, microsecond=0)
    current_date = current_hour.astimezone(zone).date()
    # Local dates extend up to two days beyond the requested UTC days.
    offsets = range(-request.past_days - 2, FORECAST_DAYS + 2)
    days_by_date = {current_date + timedelta(days=offset): scenario(offset) for offset in offsets}

    def build_sample_at(time: datetime) -> WeatherSample:
        local_time = time.astimezone(zone)
        return build_sample(time, local_time.hour, days_by_date[local_time.date()])

    midnight = current_hour.replace(hour=0)
    return Forecast(
        current=build_sample_at(current_hour),
        hours=[
            build_sample_at(midnight + timedelta(hours=offset))
            for offset in range(-24 * request.past_days, 24 * FORECAST_DAYS)
        ],
    )


class FakeWeatherProvider:
    """Gives each course the growing season, unless scenarios has an entry for its id."""

    def __init__(self) -> None:
        self.scenarios: dict[UUID, WeatherScenario] = {}

    async def fetch_forecast(self, request: ForecastRequest) -> Forecast:
        scenario = self.scenarios.get(request.course_id, get_growing_season_day)
        return build_forecast(request, scenario)

    def get_request_interval(self, request: ForecastRequest) -> timedelta:
        return timedelta()
