"""Applies the turf models to stored days and hours. Pure functions."""

from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from statistics import fmean

from dewline.courses.models import GrassType
from dewline.turf_models import brown_patch, dollar_spot, growth_potential, guidance
from dewline.turf_models.dollar_spot import DollarSpotCoefficients
from dewline.weather.codes import get_compass_point, get_sky_condition
from dewline.weather.provider import WeatherSample
from dewline.weather.schemas import ConditionsRead, WeatherDayRead, WeatherHourRead

GROWTH_CURVES = {
    GrassType.COOL: growth_potential.COOL_SEASON_CURVE,
    GrassType.WARM: growth_potential.WARM_SEASON_CURVE,
}
# How far before a date the models read.
LOOKBACK = timedelta(days=max(dollar_spot.WINDOW_DAYS, guidance.WATER_BALANCE_DAYS) - 1)


def get_window(
    values_by_date: Mapping[date, float | None], last_date: date, day_count: int
) -> list[float] | None:
    """Return the values of the day_count days that end on last_date, or None if one is missing."""
    values = (values_by_date.get(last_date - timedelta(offset)) for offset in range(day_count))
    present_values = [value for value in values if value is not None]
    return present_values if len(present_values) == day_count else None


def apply_single_day_models(day: WeatherDayRead, grass_type: GrassType) -> None:
    if day.t_mean is not None:
        day.growth_potential = growth_potential.calculate_growth_potential(
            day.t_mean, GROWTH_CURVES[grass_type]
        )
    if day.t_min is not None and day.humidity is not None:
        day.brown_patch_index = brown_patch.calculate_brown_patch_index(day.t_min, day.humidity)
        day.brown_patch_alert = day.brown_patch_index >= brown_patch.ALERT_THRESHOLD
    if day.morning_min_c is not None:
        day.frost_alert = guidance.has_frost_risk(day.morning_min_c)


def apply_dollar_spot_model(
    days: Sequence[WeatherDayRead], coefficients: DollarSpotCoefficients
) -> None:
    temperature_by_date = {day.date: day.t_mean for day in days}
    humidity_by_date = {day.date: day.humidity for day in days}
    for day in days:
        temperatures = get_window(temperature_by_date, day.date, dollar_spot.WINDOW_DAYS)
        humidities = get_window(humidity_by_date, day.date, dollar_spot.WINDOW_DAYS)
        if temperatures and humidities:
            risk = dollar_spot.calculate_dollar_spot_risk(
                fmean(temperatures), fmean(humidities), coefficients
            )
            day.dollar_spot_risk = risk
            day.dollar_spot_alert = risk is not None and risk >= dollar_spot.ALERT_THRESHOLD


def apply_water_balance(days: Sequence[WeatherDayRead]) -> None:
    precip_by_date = {day.date: day.precip_mm for day in days}
    evapotranspiration_by_date = {day.date: day.evapotranspiration_mm for day in days}
    for day in days:
        precip = get_window(precip_by_date, day.date, guidance.WATER_BALANCE_DAYS)
        evapotranspiration = get_window(
            evapotranspiration_by_date, day.date, guidance.WATER_BALANCE_DAYS
        )
        if precip and evapotranspiration:
            day.water_balance_mm = guidance.calculate_water_balance(precip, evapotranspiration)


def apply_day_models(
    days: Sequence[WeatherDayRead], grass_type: GrassType, coefficients: DollarSpotCoefficients
) -> None:
    """Set the model outputs on each of days."""
    for day in days:
        apply_single_day_models(day, grass_type)
    apply_dollar_spot_model(days, coefficients)
    apply_water_balance(days)


def build_conditions(sample: WeatherSample) -> ConditionsRead:
    return ConditionsRead(
        time=sample.time,
        temp_c=sample.temp_c,
        humidity=sample.humidity,
        wind_kph=sample.wind_kph,
        wind_dir=get_compass_point(sample.wind_direction_deg),
        sky=get_sky_condition(sample.weather_code),
    )


def build_hour_reads(hours: Sequence[WeatherSample]) -> list[WeatherHourRead]:
    precip_by_time = {hour.time: hour.precip_mm for hour in hours}
    drying_offsets = [timedelta(hours=index + 1) for index in range(guidance.DRYING_HOUR_COUNT)]
    return [
        WeatherHourRead(
            **dict(build_conditions(hour)),
            precip_mm=hour.precip_mm,
            gust_kph=hour.gust_kph,
            dew_point_c=hour.dew_point_c,
            soil_temp_c=hour.soil_temp_c,
            frost_alert=hour.temp_c is not None and guidance.has_frost_risk(hour.temp_c),
            spray_rating=guidance.rate_spray_hour(
                temperature_c=hour.temp_c,
                wind_kph=hour.wind_kph,
                precip_mm=hour.precip_mm,
                following_precip_mm=[
                    precip_by_time.get(hour.time + offset) for offset in drying_offsets
                ],
            ),
        )
        for hour in hours
    ]
