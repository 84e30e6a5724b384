import pytest

from tests.support.application_records import create_application_record
from tests.support.areas import create_area
from tests.support.machine_logs import create_machine_log
from tests.support.machines import create_machine
from tests.support.measurements import create_measurement
from tests.support.plans import create_published_task
from tests.support.products import create_product
from tests.support.reports import build_spray_times, get_summary
from tests.support.time_entries import build_timestamp, create_shift


@pytest.mark.parametrize(("first_day", "expected_date"), [(1, "2026-05-04"), (7, "2026-05-10")])
def test_weeks_start_on_the_first_day_of_the_course(admin, crew, first_day, expected_date):
    admin.patch("/course", json={"firstDayOfWeek": first_day})
    create_shift(crew, "2026-05-10 06:00", "2026-05-10 07:00")

    assert get_summary(admin, "hours")["weeks"] == [{"startDate": expected_date, "minutes": 60}]


def test_crew_get_only_their_own_hours(crew, other_crew):
    for user in (crew, other_crew):
        create_shift(user, "2026-05-10 06:00", "2026-05-10 07:00")

    assert [person["userId"] for person in get_summary(crew, "hours")["people"]] == [crew.id]


@pytest.mark.parametrize(("done_time", "expected_minutes"), [("07:20", 80), ("06:01", 60)])
def test_task_time_is_the_worked_time_unless_implausible(
    manager, crew, done_time, expected_minutes
):
    task = create_published_task(manager, crew, date="2026-05-12", durationMin=60)
    for status, local_time in [("inProgress", "06:00"), ("done", done_time)]:
        body = {"status": status, "occurredAt": build_timestamp(f"2026-05-12 {local_time}")}
        crew.patch(f"/tasks/{task['id']}", json=body).raise_for_status()

    task_types = get_summary(manager, "hours")["taskTypes"]

    assert task_types == [{"type": "Mow greens", "minutes": expected_minutes}]


def test_machine_use_includes_the_service_state(admin):
    machine = create_machine(admin, serviceIntervalHours=1)
    create_machine_log(admin, machine, date="2026-05-12", meterStart=100, meterEnd=102)

    assert get_summary(admin, "machines")["machines"][0]["serviceDue"] is True


def test_sums_the_products_of_one_active_ingredient(factory, course, admin):
    area = create_area(factory, course, size_m2=10_000)
    fields = build_spray_times("2026-05-12") | {"acknowledgedWarnings": ["missingCertificate"]}
    for name in ("Azora", "Strobex"):
        create_application_record(admin, create_product(admin, name=name), area, **fields)

    (total,) = get_summary(admin, "applications")["activeIngredients"]

    assert (total["name"], total["totalQty"], total["unit"]) == ("Azoxystrobin", 4, "L")


def test_gives_clipping_volume_per_square_metre(factory, course, manager):
    area = create_area(factory, course, size_m2=500)
    taken_at = build_timestamp("2026-05-12 07:00")
    create_measurement(manager, area, type="clippingVolumeL", value=6, takenAt=taken_at)

    assert get_summary(manager, "measurements")["trends"][0]["mlPerM2"] == 12


def test_groups_measurements_by_local_date(factory, course, manager):
    taken_at = build_timestamp("2026-05-12 23:00")
    create_measurement(manager, create_area(factory, course), takenAt=taken_at)

    assert get_summary(manager, "measurements")["trends"][0]["days"][0]["date"] == "2026-05-12"
