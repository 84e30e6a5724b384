"""Frost, spray window and water balance heuristics. None of them is a published model."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from math import fsum

# Grass radiates heat at night, so it freezes while the air at 2 m is still above 0 °C.
FROST_THRESHOLD_C = 3
MORNING_END = time(10)

GOOD_MAX_WIND_KPH = 12
MARGINAL_MAX_WIND_KPH = 20
GOOD_MIN_TEMPERATURE_C = 5
GOOD_MAX_TEMPERATURE_C = 28
DRYING_HOUR_COUNT = 2

WATER_BALANCE_DAYS = 7


class SprayRating(StrEnum):
    GOOD = "good"
    MARGINAL = "marginal"
    UNSUITABLE = "unsuitable"


def has_frost_risk(temperature_c: float) -> bool:
    return temperature_c <= FROST_THRESHOLD_C


def get_next_morning_date(local_time: datetime) -> date:
    """Return local_time's date until MORNING_END, and the following date from then on."""
    if local_time.time() < MORNING_END:
        return local_time.date()
    return local_time.date() + timedelta(days=1)


def rate_spray_hour(
    *,
    temperature_c: float | None,
    wind_kph: float | None,
    precip_mm: float | None,
    following_precip_mm: Sequence[float | None],
) -> SprayRating | None:
    """Rate one hour. following_precip_mm has the DRYING_HOUR_COUNT hours after it.

    A missing value never counts as calm or dry: the result is then None or MARGINAL.
    """
    if precip_mm or (wind_kph is not None and wind_kph > MARGINAL_MAX_WIND_KPH):
        return SprayRating.UNSUITABLE
    if temperature_c is None or wind_kph is None or precip_mm is None:
        return None
    is_good = (
        wind_kph <= GOOD_MAX_WIND_KPH
        and GOOD_MIN_TEMPERATURE_C <= temperature_c <= GOOD_MAX_TEMPERATURE_C
        and all(amount == 0 for amount in following_precip_mm)
    )
    return SprayRating.GOOD if is_good else SprayRating.MARGINAL


def calculate_water_balance(
    precip_mm: Sequence[float], evapotranspiration_mm: Sequence[float]
) -> float:
    """Return rain minus reference evapotranspiration, in mm. A deficit is negative."""
    return fsum(precip_mm) - fsum(evapotranspiration_mm)
