from datetime import time, timedelta

import pytest
import time_machine

from dev.weather_scenarios import DayConditions
from dewline.clock import combine_local_time, get_current_date
from tests.support.application_records import amend_application_record, create_application_record
from tests.support.areas import create_area, create_area_group
from tests.support.products import create_product
from tests.support.weather import store_weather

DAY_AT_22_C = DayConditions(t_min=22, t_max=22)


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel("2026-06-15T16:00:00Z"):
        yield


@pytest.fixture
def apply_product(course, operator):
    def create_past_record(product, area, *, days_ago):
        application_date = get_current_date(course.timezone) - timedelta(days=days_ago)
        start_at = combine_local_time(application_date, time(6), course.timezone).isoformat()
        return create_application_record(operator, product, area, startAt=start_at, endAt=start_at)

    return create_past_record


def create_regulator(admin, *, base_c=0, target=200):
    return create_product(
        admin,
        name="Evenkeel ME",
        category="growthRegulator",
        regulatorBaseC=base_c,
        regulatorTargetDegreeDays=target,
    )


def get_status(user):
    return user.get("/treatment-status").raise_for_status().json()


def test_each_area_counts_days_from_its_own_last_fungicide(
    factory, course, crew, product, area, apply_product
):
    group = create_area_group(factory, course, [area, create_area(factory, course)], name="Hole 7")
    apply_product(product, group, days_ago=30)
    apply_product(product, group, days_ago=16)
    apply_product(product, area, days_ago=3)

    fungicides = get_status(crew)["fungicides"]

    assert [(status["areaNames"], status["elapsedDays"]) for status in fungicides] == [
        (["Fairway 7"], 3),
        (["Hole 7"], 16),
    ]


def test_voided_fungicide_is_not_counted(operator, product, area, apply_product):
    amend_application_record(operator, apply_product(product, area, days_ago=3), voided=True)

    assert get_status(operator)["fungicides"] == []


@pytest.mark.parametrize(("base_c", "expected"), [(0, 110), (10, 60), (25, 0)])
def test_degree_days_sum_the_elapsed_days_above_the_base(
    factory, course, admin, area, apply_product, base_c, expected
):
    store_weather(factory, course, DAY_AT_22_C)
    apply_product(create_regulator(admin, base_c=base_c), area, days_ago=5)

    [status] = get_status(admin)["regulators"]

    assert status["degreeDays"] == pytest.approx(expected)


def test_due_date_is_the_forecast_day_that_reaches_the_target(
    factory, course, admin, area, apply_product
):
    store_weather(factory, course, DAY_AT_22_C)
    apply_product(create_regulator(admin), area, days_ago=5)

    [status] = get_status(admin)["regulators"]

    assert status["dueDate"] == str(get_current_date(course.timezone) + timedelta(days=4))


def test_due_date_beyond_the_forecast_is_null(factory, course, admin, area, apply_product):
    store_weather(factory, course, DAY_AT_22_C)
    apply_product(create_regulator(admin, target=1000), area, days_ago=5)

    assert get_status(admin)["regulators"][0]["dueDate"] is None


def test_days_without_weather_are_counted(admin, area, apply_product):
    apply_product(create_regulator(admin), area, days_ago=5)

    assert get_status(admin)["regulators"][0]["missingDayCount"] == 5


def test_regulator_without_a_target_is_not_tracked(admin, area, apply_product):
    apply_product(create_regulator(admin, base_c=None, target=None), area, days_ago=5)

    assert get_status(admin)["regulators"] == []
