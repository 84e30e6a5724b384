"""Daily conditions for the fake weather provider."""

from collections.abc import Callable
from dataclasses import dataclass
from math import sin
from random import Random


@dataclass(frozen=True)
class DayConditions:
    """The day's mean temperature is midway between t_min and t_max."""

    t_min: float
    t_max: float
    humidity: float = 60  # mean
    precip_mm: float = 0
    wind_kph: float = 10  # maximum


# Returns the conditions of the day at an offset, in days, from the course's current date.
WeatherScenario = Callable[[int], DayConditions]

DRY_DAY = DayConditions(t_min=15, t_max=29, humidity=45)
WET_DAY = DayConditions(t_min=14, t_max=19, humidity=90, precip_mm=18, wind_kph=24)
FROSTY_DAY = DayConditions(t_min=-2, t_max=10, humidity=75, wind_kph=6)

# A dry week turns humid, which raises dollar spot past its threshold, and then a front passes.
DAYS_BY_OFFSET = {
    -10: DayConditions(11, 22, humidity=63, wind_kph=12),
    -9: DayConditions(12, 19, humidity=78, precip_mm=8, wind_kph=19),
    -8: DayConditions(10, 20, humidity=62, wind_kph=16),
    -7: DayConditions(10, 22, humidity=58, wind_kph=11),
    -6: DayConditions(11, 23, humidity=59, wind_kph=9),
    -5: DayConditions(12, 24, humidity=63, wind_kph=10),
    -4: DayConditions(14, 22, humidity=76, precip_mm=3, wind_kph=15),
    -3: DayConditions(14, 25, humidity=74, wind_kph=11),
    -2: DayConditions(15, 26, humidity=76, wind_kph=9),
    -1: DayConditions(15, 26, humidity=78, wind_kph=10),
    0: DayConditions(14, 24, humidity=77, wind_kph=14),
    1: DayConditions(15, 27, humidity=76, wind_kph=22),
    2: DayConditions(17, 22, humidity=85, precip_mm=9, wind_kph=23),
    3: DayConditions(15, 19, humidity=89, precip_mm=14, wind_kph=27),
    4: DayConditions(13, 21, humidity=73, precip_mm=1, wind_kph=18),
    5: DayConditions(12, 24, humidity=62, wind_kph=12),
    6: DayConditions(14, 26, humidity=60, wind_kph=9),
    7: DayConditions(14, 25, humidity=63, wind_kph=11),
}
WARMING_C_PER_DAY = 0.08
RAIN_PROBABILITY = 0.25


def get_growing_season_day(day_offset: int) -> DayConditions:
    """The default scenario: early summer on the current date, after three months of spring."""
    if day_offset in DAYS_BY_OFFSET:
        return DAYS_BY_OFFSET[day_offset]
    random = Random(f"weather {day_offset}")
    is_wet = random.random() < RAIN_PROBABILITY
    mean_c = 18 + WARMING_C_PER_DAY * day_offset + 2.5 * sin(day_offset / 2) + random.uniform(-1, 1)
    amplitude_c = 3 if is_wet else random.uniform(4.5, 6.5)
    return DayConditions(
        t_min=mean_c - amplitude_c,
        t_max=mean_c + amplitude_c,
        humidity=random.randint(78, 90) if is_wet else random.randint(55, 72),
        precip_mm=random.randint(2, 16) if is_wet else 0,
        wind_kph=random.randint(14, 26) if is_wet else random.randint(7, 17),
    )
