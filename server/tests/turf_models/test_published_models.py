import pytest
from hypothesis import given
from hypothesis import strategies as st

from dewline.turf_models.brown_patch import calculate_brown_patch_index
from dewline.turf_models.dollar_spot import COEFFICIENTS, calculate_dollar_spot_risk
from dewline.turf_models.growth_potential import (
    COOL_SEASON_CURVE,
    WARM_SEASON_CURVE,
    calculate_growth_potential,
)
from dewline.turf_models.pythium import AirSample, has_pythium_risk


@pytest.mark.parametrize(
    ("temperature_c", "expected"), [(12, 0.35), (15, 0.66), (16.9, 0.85), (20, 1)]
)
def test_cool_season_growth_potential(temperature_c, expected):
    assert round(calculate_growth_potential(temperature_c, COOL_SEASON_CURVE), 2) == expected


@pytest.mark.parametrize(("temperature_c", "expected"), [(24, 0.61), (31, 1)])
def test_warm_season_growth_potential(temperature_c, expected):
    assert round(calculate_growth_potential(temperature_c, WARM_SEASON_CURVE), 2) == expected


@given(st.floats(-100, 70))
def test_growth_potential_is_a_fraction(temperature_c):
    assert 0 <= calculate_growth_potential(temperature_c, COOL_SEASON_CURVE) <= 1


@pytest.mark.parametrize(
    ("coefficients", "temperature_c", "humidity", "expected"),
    [
        ("published", 22, 80, 0.4996),
        ("published", 25, 75, 0.5327),
        ("published", 20, 60, 0.1019),
        ("transposed", 22, 80, 0.9976),
    ],
)
def test_dollar_spot_risk(coefficients, temperature_c, humidity, expected):
    risk = calculate_dollar_spot_risk(temperature_c, humidity, COEFFICIENTS[coefficients])

    assert round(risk, 4) == expected


@pytest.mark.parametrize(
    ("temperature_c", "is_in_range"), [(9.99, False), (10, True), (35, True), (35.01, False)]
)
def test_dollar_spot_applies_from_10_to_35_degrees(temperature_c, is_in_range):
    risk = calculate_dollar_spot_risk(temperature_c, 80, COEFFICIENTS["published"])

    assert (risk is not None) is is_in_range


@given(st.floats(10, 35), st.floats(0, 99))
def test_dollar_spot_risk_rises_with_humidity(temperature_c, humidity):
    coefficients = COEFFICIENTS["published"]

    lower_risk = calculate_dollar_spot_risk(temperature_c, humidity, coefficients)

    assert lower_risk < calculate_dollar_spot_risk(temperature_c, humidity + 1, coefficients)


def test_brown_patch_index():
    assert round(calculate_brown_patch_index(18.6, 86.3), 2) == 6.07


def build_noon_to_noon(max_c=30.1, min_c=20.1, humidity=90.1, humid_hour_count=14):
    return [
        AirSample(max_c, 60),
        *[AirSample(25, 70)] * (23 - humid_hour_count),
        *[AirSample(min_c, humidity)] * humid_hour_count,
    ]


def test_pythium_risk_just_past_every_threshold():
    assert has_pythium_risk(build_noon_to_noon())


@pytest.mark.parametrize(
    "boundary", [{"max_c": 30}, {"min_c": 20}, {"humidity": 90}, {"humid_hour_count": 13}], ids=str
)
def test_no_pythium_risk_at_a_boundary(boundary):
    assert not has_pythium_risk(build_noon_to_noon(**boundary))


def test_pythium_ignores_humid_hours_before_the_maximum_temperature():
    assert not has_pythium_risk(build_noon_to_noon()[::-1])
