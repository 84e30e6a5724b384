from datetime import UTC, date, datetime, time, timedelta

import pytest

from dewline.weather.aggregation import aggregate_days
from dewline.weather.codes import get_compass_point
from dewline.weather.provider import WeatherSample

MIDNIGHT = datetime(2021, 6, 15, tzinfo=UTC)


def build_hours(start=MIDNIGHT, **columns):
    return [
        WeatherSample(time=start + timedelta(hours=index), **dict(zip(columns, row, strict=True)))
        for index, row in enumerate(zip(*columns.values(), strict=True))
    ]


def aggregate_single_day(**columns):
    [day] = aggregate_days(build_hours(**columns), "UTC")
    return day


@pytest.mark.parametrize(
    ("day_start", "expected_date", "hour_count"),
    [
        (datetime(2020, 3, 28, 23, tzinfo=UTC), date(2020, 3, 29), 23),
        (datetime(2020, 10, 24, 22, tzinfo=UTC), date(2020, 10, 25), 25),
    ],
)
def test_day_of_a_clock_change_has_exactly_its_own_hours(day_start, expected_date, hour_count):
    hours = build_hours(
        day_start - timedelta(hours=1),
        temp_c=[40, *[10] * hour_count, 40],
        precip_mm=[1] * (hour_count + 2),
    )

    day = aggregate_days(hours, "Europe/Berlin")[1]

    assert (day.date, day.t_mean, day.precip_mm) == (expected_date, 10, hour_count)


@pytest.mark.parametrize(("value_count", "expected"), [(19, None), (20, 15)])
def test_mean_needs_20_hourly_values(value_count, expected):
    day = aggregate_single_day(temp_c=[15] * value_count + [None] * (24 - value_count))

    assert day.t_mean == expected


def test_missing_rain_is_not_zero():
    assert aggregate_single_day(temp_c=[15] * 24).precip_mm is None


def test_wet_day_shows_its_most_severe_hour():
    day = aggregate_single_day(weather_code=[0] * 23 + [95], precip_mm=[0] * 23 + [6])

    assert day.sky == "thunderstorm"


def test_dry_day_shows_its_median_hour():
    day = aggregate_single_day(weather_code=[45] * 3 + [0] * 21, precip_mm=[0] * 24)

    assert day.sky == "clear"


def test_frost_ends_after_its_last_morning_hour():
    day = aggregate_single_day(temp_c=[2, 4, 4, 2, 1, 1, 2, 3, *[8] * 15, 1])

    assert day.frost_end == time(8)


def test_frost_that_lasts_all_day_has_no_end():
    assert aggregate_single_day(temp_c=[-4] * 24).frost_end is None


def test_cold_evening_does_not_lower_the_morning_minimum():
    assert aggregate_single_day(temp_c=[9] * 20 + [1] * 4).morning_min_c == 9


def test_pythium_alert_falls_on_the_morning_after_the_hot_day():
    hours = build_hours(
        temp_c=[24] * 15 + [32] + [24] * 56, humidity=[60] * 19 + [95] * 14 + [60] * 39
    )

    assert [day.pythium_alert for day in aggregate_days(hours, "UTC")] == [None, True, False]


@pytest.mark.parametrize(
    ("direction_deg", "expected"), [(0, "N"), (22, "N"), (23, "NE"), (270, "W"), (338, "N")]
)
def test_bearing_maps_to_the_nearest_compass_point(direction_deg, expected):
    assert get_compass_point(direction_deg) == expected
