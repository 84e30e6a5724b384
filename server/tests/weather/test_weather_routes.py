from datetime import date, timedelta

import pytest
from sqlalchemy import delete

from dev.weather_scenarios import DRY_DAY, FROSTY_DAY, WET_DAY, DayConditions
from dewline.courses.models import GrassType
from dewline.weather.models import WeatherDay
from tests.support.weather import store_weather

HUMID_DAY = DayConditions(t_min=18, t_max=26, humidity=80)


def get_day(user, day="2021-06-15"):
    return user.get("/weather", params={"from": day, "to": day}).json()["days"][0]


def test_course_without_weather_has_no_days(crew):
    assert crew.get("/weather").json() == {
        "currentConditions": None,
        "days": [],
        "fetchedAt": None,
        "isStale": False,
    }


def test_default_range_is_today_and_seven_days_ahead(factory, course, crew):
    store_weather(factory, course, DRY_DAY)

    days = crew.get("/weather").json()["days"]

    assert (days[0]["date"], days[-1]["date"], len(days)) == ("2021-06-15", "2021-06-22", 8)


def test_day_has_the_aggregates_of_its_hours(factory, course, crew):
    store_weather(factory, course, WET_DAY)
    expected = {"tMax": 19, "tMin": 14, "tMean": 16.5, "humidity": 90, "precipMm": 18}

    day = get_day(crew)

    assert {field: day[field] for field in expected} == pytest.approx(expected)


@pytest.mark.parametrize("timezone", ["Pacific/Kiritimati", "Pacific/Pago_Pago", "Asia/Kolkata"])
def test_seven_full_days_remain_until_the_next_refresh(factory, course, crew, clock, timezone):
    course.timezone = timezone
    clock.shift(timedelta(hours=14, minutes=59))
    store_weather(factory, course, DRY_DAY)
    clock.shift(timedelta(hours=3))

    days = crew.get("/weather").json()["days"]

    assert [day["tMean"] for day in days] == pytest.approx([22] * 8)


def test_cool_season_growth_peaks_at_20_degrees(factory, course, crew):
    store_weather(factory, course, DayConditions(t_min=15, t_max=25))

    assert get_day(crew)["growthPotential"] == pytest.approx(1)


def test_growth_follows_a_change_of_grass_type_without_a_fetch(factory, course, crew):
    store_weather(factory, course, DayConditions(t_min=15, t_max=25))
    course.grass_type = GrassType.WARM
    factory.insert_record(course)

    assert get_day(crew)["growthPotential"] == pytest.approx(0.291, abs=0.001)


@pytest.mark.parametrize(
    ("coefficients", "expected_risk"), [("published", 0.4996), ("transposed", 0.9976)]
)
def test_dollar_spot_uses_the_configured_coefficients(
    factory, course, crew, settings, monkeypatch, coefficients, expected_risk
):
    monkeypatch.setattr(settings, "dollar_spot_coefficients", coefficients)
    store_weather(factory, course, HUMID_DAY)

    day = get_day(crew)

    assert day["dollarSpotRisk"] == pytest.approx(expected_risk, abs=0.0001)
    assert day["dollarSpotAlert"] is True


def test_dollar_spot_averages_the_day_and_the_four_before_it(factory, course, crew):
    overrides = dict.fromkeys((-3, -2, -1), HUMID_DAY) | {
        -4: DayConditions(t_min=20, t_max=20, humidity=70),
        0: DayConditions(t_min=24, t_max=24, humidity=90),
    }
    store_weather(factory, course, FROSTY_DAY, overrides=overrides)

    assert get_day(crew)["dollarSpotRisk"] == pytest.approx(0.4996, abs=0.0001)


def test_dollar_spot_alert_uses_the_unrounded_risk(factory, course, crew):
    store_weather(factory, course, DayConditions(t_min=20, t_max=20, humidity=68.7))

    day = get_day(crew)

    assert (round(day["dollarSpotRisk"], 3), day["dollarSpotAlert"]) == (0.198, False)


def test_dollar_spot_is_null_with_a_day_missing(factory, course, crew, database):
    store_weather(factory, course, HUMID_DAY)
    database.execute(delete(WeatherDay).filter_by(course_id=course.id, date=date(2021, 6, 11)))
    database.commit()

    day = get_day(crew)

    assert (day["dollarSpotRisk"], day["dollarSpotAlert"]) == (None, False)


def test_warm_humid_night_raises_the_brown_patch_alert(factory, course, crew):
    store_weather(factory, course, DayConditions(t_min=18.6, t_max=26, humidity=86.3))

    day = get_day(crew)

    assert (round(day["brownPatchIndex"], 2), day["brownPatchAlert"]) == (6.07, True)


def test_frosty_morning_reports_when_the_frost_ends(factory, course, crew):
    store_weather(factory, course, FROSTY_DAY)

    day = get_day(crew)

    assert (day["frostAlert"], day["morningMinC"], day["frostEnd"]) == (True, -2, "10:00")


def test_water_balance_covers_seven_days(factory, course, crew):
    store_weather(factory, course, DRY_DAY, overrides={-7: WET_DAY, -6: WET_DAY})

    # One wet day gains 18 - 1.78 mm, and six dry days lose 6.80 mm each.
    assert get_day(crew)["waterBalanceMm"] == pytest.approx(-24.56, abs=0.01)


@pytest.mark.parametrize(("age_minutes", "expected"), [(719, False), (721, True)])
def test_weather_is_stale_after_12_hours(factory, course, crew, clock, age_minutes, expected):
    store_weather(factory, course, DRY_DAY)
    clock.shift(timedelta(minutes=age_minutes))

    assert crew.get("/weather").json()["isStale"] is expected


def test_current_conditions_advance_between_fetches(factory, course, crew, clock):
    store_weather(factory, course, DRY_DAY)
    clock.shift(timedelta(hours=2, minutes=30))

    assert crew.get("/weather").json()["currentConditions"] == {
        "time": "2021-06-15T11:00:00Z",
        "tempC": 17.05,
        "humidity": 59.85,
        "windKph": 4.0,
        "windDir": "SW",
        "sky": "clear",
    }


def test_hours_cover_the_local_day(factory, course, crew):
    store_weather(factory, course, DRY_DAY)

    hours = crew.list_items("/weather/hours")

    assert (hours[0]["time"], hours[-1]["time"]) == ("2021-06-15T04:00:00Z", "2021-06-16T03:00:00Z")


def test_spray_rating_falls_two_hours_before_rain(factory, course, crew):
    # The fake's rain starts at 10:00.
    store_weather(factory, course, DayConditions(t_min=14, t_max=20, precip_mm=8))

    ratings = [hour["sprayRating"] for hour in crew.list_items("/weather/hours")]

    assert ratings[7:11] == ["good", "marginal", "marginal", "unsuitable"]


def test_last_hour_of_the_range_is_rated_with_the_next_day(factory, course, crew):
    store_weather(factory, course, DRY_DAY)

    assert crew.list_items("/weather/hours")[-1]["sprayRating"] == "good"


def test_weather_of_another_course_is_not_visible(factory, course, other_course_admin):
    store_weather(factory, course, DRY_DAY)

    assert other_course_admin.get("/weather").json()["days"] == []
    assert other_course_admin.list_items("/weather/hours") == []


@pytest.mark.parametrize(
    "url",
    [
        "/weather?from=2021-06-15&to=2021-06-14",
        "/weather?from=2020-01-01&to=2021-06-14",
        "/weather/hours?from=2021-06-01&to=2021-06-17",
    ],
)
def test_reversed_or_overlong_range_is_rejected(crew, url):
    response = crew.get(url)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_date_range")
