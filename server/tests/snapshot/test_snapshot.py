import pytest

from dev.weather_scenarios import DayConditions
from dewline.clock import get_current_date
from tests.support.application_records import create_application_record
from tests.support.areas import build_square, create_area
from tests.support.machines import create_machine
from tests.support.plans import add_task, create_plan, create_published_task
from tests.support.products import create_product
from tests.support.time_entries import create_shift
from tests.support.weather import store_weather

TWO_WEEKS = {"plansFrom": "2027-06-14", "plansTo": "2027-06-27"}


def get_snapshot(user, **query):
    return user.get("/snapshot", params=query).raise_for_status().json()


def test_has_the_caller(crew):
    assert get_snapshot(crew)["user"] == crew.get("/me").json()


def test_has_the_course_with_its_boundary(admin, crew):
    course = admin.patch("/course", json={"boundary": build_square(900)}).json()

    assert get_snapshot(crew)["course"] == course


def test_has_the_machines(admin, crew):
    machine = create_machine(admin)

    assert get_snapshot(crew)["machines"] == [machine]


def test_has_the_restrictions(factory, course, admin, crew):
    area = create_area(factory, course)
    create_application_record(
        admin, create_product(admin), area, acknowledgedWarnings=["missingCertificate"]
    )
    [restriction] = crew.list_items("/restrictions")

    assert get_snapshot(crew)["restrictions"] == [restriction]


def test_has_the_weather_of_the_requested_dates(factory, course, crew):
    store_weather(factory, course, DayConditions(t_min=12, t_max=24))
    today = get_current_date(course.timezone).isoformat()

    weather = get_snapshot(crew, weatherFrom=today, weatherTo=today)["weather"]

    assert [day["date"] for day in weather["days"]] == [today]


def test_has_only_the_callers_notifications(manager, crew, other_crew):
    create_published_task(manager, crew, date="2027-06-14")
    create_published_task(manager, other_crew, date="2027-06-15")

    items = get_snapshot(crew)["notifications"]["items"]

    assert [item["payload"]["date"] for item in items] == ["2027-06-14"]


def test_has_only_a_managers_own_shifts(manager, crew):
    shift = create_shift(manager)
    create_shift(crew)

    assert get_snapshot(manager)["timeEntries"]["items"] == [shift]


def test_limits_the_shifts_to_the_latest(crew):
    create_shift(crew, "2026-06-15 05:30", "2026-06-15 13:30")
    latest_shift = create_shift(crew, "2026-06-16 05:30", "2026-06-16 13:30")

    assert get_snapshot(crew, timeEntryLimit=1)["timeEntries"]["items"] == [latest_shift]


def test_gives_crew_only_their_own_tasks(manager, crew, other_crew):
    create_published_task(manager, crew, date="2027-06-27", type="Roll greens")
    create_published_task(manager, other_crew, date="2027-06-27", type="Rake bunkers")

    [plan] = get_snapshot(crew, **TWO_WEEKS)["plans"]

    assert [task["type"] for task in plan["tasks"]] == ["Roll greens"]


def test_gives_crew_no_draft_plan(manager, crew):
    add_task(manager, create_plan(manager, date="2027-06-14"), assigneeId=crew.id)

    assert get_snapshot(crew, **TWO_WEEKS)["plans"] == []


def test_has_no_plans_without_plans_from(course, manager):
    create_plan(manager, date=get_current_date(course.timezone).isoformat())

    assert get_snapshot(manager)["plans"] == []


@pytest.mark.parametrize("part", ["plans", "weather"])
def test_refuses_a_range_over_the_limit(crew, part):
    query = {f"{part}From": "2025-01-01", f"{part}To": "2027-01-01"}

    assert crew.get("/snapshot", params=query).json()["code"] == "invalid_date_range"
