from datetime import timedelta

import pytest

from dev.fake_weather import FakeWeatherProvider
from dev.weather_scenarios import DRY_DAY, FROSTY_DAY, DayConditions
from tests.support.weather import set_location

DOLLAR_SPOT_DAY = DayConditions(t_min=16, t_max=26, humidity=78)
HOT_HUMID_DAY = DayConditions(t_min=22, t_max=32, humidity=96)


@pytest.fixture
def refresh_after(factory, course, manager, clock, run_refresh_job):
    """Returns a function that advances the clock, then fetches the given conditions."""
    set_location(factory, course)

    def refresh(conditions, *, hours=4):
        clock.shift(timedelta(hours=hours))
        provider = FakeWeatherProvider()
        provider.scenarios[course.id] = lambda _day_offset: conditions
        # A new location makes the fetch replace the past days as well.
        course.lat += 0.001
        factory.insert_record(course)
        run_refresh_job(provider)

    return refresh


def list_alerts(user):
    payloads = [item["payload"] for item in user.list_items("/notifications")]
    return sorted((payload["risk"], payload["date"]) for payload in payloads)


def test_low_risk_notifies_nobody(manager, refresh_after):
    refresh_after(DRY_DAY)

    assert list_alerts(manager) == []


def test_risk_notifies_managers_and_administrators_only(manager, admin, crew, refresh_after):
    refresh_after(DOLLAR_SPOT_DAY)

    assert list_alerts(manager) == list_alerts(admin) == [("dollarSpot", "2021-06-15")]
    assert list_alerts(crew) == []


def test_each_disease_has_its_own_notification(manager, refresh_after):
    refresh_after(HOT_HUMID_DAY)

    assert [risk for risk, _date in list_alerts(manager)] == ["brownPatch", "dollarSpot", "pythium"]


def test_continuing_risk_notifies_once(manager, refresh_after):
    for hours in (4, 24, 24):
        refresh_after(DOLLAR_SPOT_DAY, hours=hours)

    assert list_alerts(manager) == [("dollarSpot", "2021-06-15")]


def test_risk_that_oscillates_within_a_day_notifies_once(manager, refresh_after):
    for conditions in (DOLLAR_SPOT_DAY, DRY_DAY, DOLLAR_SPOT_DAY):
        refresh_after(conditions)

    assert list_alerts(manager) == [("dollarSpot", "2021-06-15")]


def test_risk_that_returns_after_a_day_below_threshold_notifies_again(manager, refresh_after):
    for conditions in (DOLLAR_SPOT_DAY, DRY_DAY, DOLLAR_SPOT_DAY):
        refresh_after(conditions, hours=24)

    assert list_alerts(manager) == [("dollarSpot", "2021-06-16"), ("dollarSpot", "2021-06-18")]


def test_frost_is_notified_on_the_day_before(manager, refresh_after):
    refresh_after(FROSTY_DAY, hours=7)

    assert list_alerts(manager) == [("frost", "2021-06-16")]
