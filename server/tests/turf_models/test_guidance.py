from datetime import UTC, date, datetime

import pytest

from dewline.turf_models.guidance import (
    calculate_water_balance,
    get_next_morning_date,
    has_frost_risk,
    rate_spray_hour,
)

GOOD_HOUR = {"temperature_c": 18, "wind_kph": 6, "precip_mm": 0, "following_precip_mm": [0, 0]}


@pytest.mark.parametrize(("temperature_c", "expected"), [(3, True), (3.1, False)])
def test_frost_risk_starts_at_3_degrees(temperature_c, expected):
    assert has_frost_risk(temperature_c) is expected


@pytest.mark.parametrize(("hour", "expected_day"), [(0, 15), (9, 15), (10, 16), (23, 16)])
def test_next_morning_is_today_until_10_o_clock(hour, expected_day):
    local_time = datetime(2021, 6, 15, hour, tzinfo=UTC)

    assert get_next_morning_date(local_time) == date(2021, 6, expected_day)


@pytest.mark.parametrize(
    ("change", "expected"),
    [
        ({"wind_kph": 12}, "good"),
        ({"wind_kph": 12.1}, "marginal"),
        ({"wind_kph": 20}, "marginal"),
        ({"wind_kph": 20.1}, "unsuitable"),
        ({"temperature_c": 4.9}, "marginal"),
        ({"temperature_c": 5}, "good"),
        ({"temperature_c": 28}, "good"),
        ({"temperature_c": 28.1}, "marginal"),
        ({"precip_mm": 0.1}, "unsuitable"),
        ({"following_precip_mm": [0, 0.1]}, "marginal"),
    ],
    ids=str,
)
def test_spray_rating(change, expected):
    assert rate_spray_hour(**GOOD_HOUR | change) == expected


@pytest.mark.parametrize("field", ["temperature_c", "wind_kph", "precip_mm"])
def test_hour_with_a_missing_value_has_no_spray_rating(field):
    assert rate_spray_hour(**GOOD_HOUR | {field: None}) is None


def test_unknown_rain_after_an_hour_does_not_count_as_dry():
    assert rate_spray_hour(**GOOD_HOUR | {"following_precip_mm": [0, None]}) == "marginal"


def test_water_deficit_is_negative():
    assert calculate_water_balance([0, 5, 0], [4, 2, 4]) == -5
