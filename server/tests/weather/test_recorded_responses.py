"""Responses recorded from Open-Meteo by other projects."""

from datetime import UTC, date, datetime

import pytest

from dewline.weather.aggregation import aggregate_days
from dewline.weather.open_meteo_response import parse_forecast
from dewline.weather.provider import WeatherProviderError


@pytest.fixture
def parse_file(external_data_directory):
    return lambda name: parse_forecast((external_data_directory / "open-meteo" / name).read_bytes())


def test_gmt_hours_are_grouped_into_melbourne_days(parse_file):
    days = aggregate_days(parse_file("melbourne-7d.json").hours, "Australia/Melbourne")

    assert (days[1].date, days[1].t_min, days[1].t_max) == (date(2025, 5, 10), 7, 20.1)
    assert days[1].t_mean == pytest.approx(13.225, abs=0.001)


def test_partial_first_and_last_melbourne_days_have_no_mean(parse_file):
    days = aggregate_days(parse_file("melbourne-7d.json").hours, "Australia/Melbourne")

    assert [day.t_mean is not None for day in days] == [False, *[True] * 6, False]


def test_every_variable_is_read_from_a_response_with_a_utc_offset(parse_file):
    hour = parse_file("enschede-all-variables.json").hours[0]

    assert hour.model_dump() == {
        "time": datetime(2026, 10, 2, 22, tzinfo=UTC),
        "temp_c": 11.8,
        "humidity": 87,
        "precip_mm": 0,
        "wind_kph": 9,
        "wind_direction_deg": 142,
        "gust_kph": 14.0,
        "weather_code": 0,
        "dew_point_c": 9.7,
        "soil_temp_c": 12.6,
        "evapotranspiration_mm": 0.0,
    }


def test_current_conditions_are_read(parse_file):
    current = parse_file("enschede-all-variables.json").current

    assert (current.time, current.temp_c) == (datetime(2026, 10, 3, 10, 30, tzinfo=UTC), 17.7)


def test_us_units_are_rejected(parse_file):
    with pytest.raises(WeatherProviderError, match="temperature_2m has unit '°F', expected '°C'"):
        parse_file("toronto-across-dst.json")


def test_missing_variable_is_rejected(parse_file):
    with pytest.raises(WeatherProviderError, match="relative_humidity_2m is missing"):
        parse_file("enschede-day16-nulls.json")
