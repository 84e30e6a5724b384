"""Groups hourly samples into course-local days. Pure functions."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from math import fsum
from statistics import fmean, median_high
from zoneinfo import ZoneInfo

from dewline.turf_models.guidance import MORNING_END, has_frost_risk
from dewline.turf_models.pythium import AirSample, has_pythium_risk
from dewline.weather.codes import get_sky_condition
from dewline.weather.models import SkyCondition
from dewline.weather.provider import WeatherSample

MIN_VALUES_PER_DAY = 20
MIN_VALUES_PER_MORNING = 8
# From this total, a day's sky is its most severe hour's rather than its median hour's.
WET_DAY_PRECIP_MM = 0.5
# Moves each hour from noon onwards to the following date.
NOON_TO_NOON_OFFSET = timedelta(hours=12)


@dataclass(frozen=True)
class DayAggregate:
    """The computed columns of a WeatherDay."""

    date: date
    t_max: float | None
    t_min: float | None
    t_mean: float | None
    humidity: float | None
    precip_mm: float | None
    wind_kph: float | None
    evapotranspiration_mm: float | None
    sky: SkyCondition | None
    morning_min_c: float | None
    frost_end: time | None
    pythium_alert: bool | None


def aggregate_values(
    aggregate: Callable[[list[float]], float],
    values: Iterable[float | None],
    min_count: int = MIN_VALUES_PER_DAY,
) -> float | None:
    present_values = [value for value in values if value is not None]
    return aggregate(present_values) if len(present_values) >= min_count else None


def group_hours_by_date(
    hours: Sequence[WeatherSample], zone: ZoneInfo, offset: timedelta = timedelta()
) -> defaultdict[date, list[WeatherSample]]:
    hours_by_date = defaultdict(list)
    for hour in hours:
        hours_by_date[(hour.time.astimezone(zone) + offset).date()].append(hour)
    return hours_by_date


def summarize_sky(hours: Sequence[WeatherSample], precip_mm: float | None) -> SkyCondition | None:
    codes = [hour.weather_code for hour in hours if hour.weather_code is not None]
    if len(codes) < MIN_VALUES_PER_DAY:
        return None
    is_wet = precip_mm is not None and precip_mm >= WET_DAY_PRECIP_MM
    return get_sky_condition(max(codes) if is_wet else median_high(codes))


def find_frost_end(hours: Sequence[WeatherSample], zone: ZoneInfo) -> time | None:
    """Return the first local time without frost risk after the morning's last hour with it."""
    risks = [
        (hour.time.astimezone(zone).time(), has_frost_risk(hour.temp_c))
        for hour in hours
        if hour.temp_c is not None
    ]
    frost_times = [start for start, has_risk in risks if has_risk and start < MORNING_END]
    if not frost_times:
        return None
    return next(
        (start for start, has_risk in risks if start > frost_times[-1] and not has_risk), None
    )


def evaluate_pythium(hours: Sequence[WeatherSample]) -> bool | None:
    samples = [
        AirSample(hour.temp_c, hour.humidity)
        for hour in hours
        if hour.temp_c is not None and hour.humidity is not None
    ]
    return has_pythium_risk(samples) if len(samples) >= MIN_VALUES_PER_DAY else None


def aggregate_day(
    local_date: date,
    hours: Sequence[WeatherSample],
    noon_to_noon_hours: Sequence[WeatherSample],
    zone: ZoneInfo,
) -> DayAggregate:
    temperatures = [hour.temp_c for hour in hours]
    morning_temperatures = [
        hour.temp_c for hour in hours if hour.time.astimezone(zone).time() < MORNING_END
    ]
    precip_mm = aggregate_values(fsum, (hour.precip_mm for hour in hours))
    return DayAggregate(
        date=local_date,
        t_max=aggregate_values(max, temperatures),
        t_min=aggregate_values(min, temperatures),
        t_mean=aggregate_values(fmean, temperatures),
        humidity=aggregate_values(fmean, (hour.humidity for hour in hours)),
        precip_mm=precip_mm,
        wind_kph=aggregate_values(max, (hour.wind_kph for hour in hours)),
        evapotranspiration_mm=aggregate_values(
            fsum, (hour.evapotranspiration_mm for hour in hours)
        ),
        sky=summarize_sky(hours, precip_mm),
        morning_min_c=aggregate_values(min, morning_temperatures, MIN_VALUES_PER_MORNING),
        frost_end=find_frost_end(hours, zone),
        pythium_alert=evaluate_pythium(noon_to_noon_hours),
    )


def aggregate_days(hours: Sequence[WeatherSample], timezone: str) -> list[DayAggregate]:
    """Return one aggregate per local date in hours, which are in time order."""
    zone = ZoneInfo(timezone)
    noon_to_noon_hours = group_hours_by_date(hours, zone, NOON_TO_NOON_OFFSET)
    return [
        aggregate_day(local_date, day_hours, noon_to_noon_hours[local_date], zone)
        for local_date, day_hours in group_hours_by_date(hours, zone).items()
    ]
