from uuid import uuid4

import pytest
import time_machine

from tests.support.areas import create_area, create_area_group
from tests.support.audit import get_audit_entry
from tests.support.machine_logs import create_machine_log, post_machine_log
from tests.support.machines import create_machine


@pytest.fixture
def log(crew, machine):
    return create_machine_log(crew, machine, date="2026-05-10", minutes=60)


@pytest.fixture
def log_url(log):
    return f"/machine-logs/{log['id']}"


def list_log_ids(user, **params):
    return [log["id"] for log in user.list_items("/machine-logs", **params)]


def test_date_defaults_to_the_course_date(crew, machine):
    with time_machine.travel("2026-05-11T02:00:00Z"):
        log = create_machine_log(crew, machine)

    assert log["date"] == "2026-05-10"


def test_log_for_an_inactive_machine_is_accepted(admin, crew):
    machine = create_machine(admin, active=False)

    assert post_machine_log(crew, machine, minutes=30).status_code == 201


def test_machine_of_another_course_is_not_found(other_course_admin, machine):
    assert post_machine_log(other_course_admin, machine, minutes=30).status_code == 404


def test_unknown_task_is_not_found(crew, machine):
    assert post_machine_log(crew, machine, minutes=30, taskId=str(uuid4())).status_code == 404


def test_repeated_id_returns_the_stored_log(crew, machine, log):
    assert create_machine_log(crew, machine, id=log["id"], minutes=5) == log


def test_id_of_another_user_is_a_conflict(other_crew, machine, log):
    assert post_machine_log(other_crew, machine, id=log["id"], minutes=5).status_code == 409


def test_crew_cannot_list_logs_of_another_user(other_crew, log):
    assert list_log_ids(other_crew, userId=log["userId"]) == []


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
@pytest.mark.parametrize("role", ["other_crew", "other_course_admin"])
def test_log_is_hidden_from_unrelated_users(request, log_url, role, method):
    assert request.getfixturevalue(role).request(method, log_url, json={}).status_code == 404


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_manager_needs_a_reason_to_change_a_crew_log(manager, log_url, method):
    assert manager.request(method, log_url, json={"minutes": 5}).json()["code"] == "reason_required"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_crew_cannot_overwrite_a_correction(crew, manager, log_url, method):
    manager.patch(log_url, json={"minutes": 45, "reason": "Typo"})

    assert crew.request(method, log_url, json={"minutes": 5}).json()["code"] == "record_corrected"


def test_own_edit_is_not_marked_as_a_correction(crew, log, log_url):
    assert crew.patch(log_url, json={"minutes": 45}).json() == log | {"minutes": 45}


def test_correction_is_audited(database, manager, log, log_url):
    manager.patch(log_url, json={"minutes": 45, "reason": "Typo"})

    entry = get_audit_entry(database, log)
    assert (entry.before["minutes"], entry.after["minutes"], entry.reason) == (60, 45, "Typo")


def test_deletion_is_audited(database, crew, log, log_url):
    crew.delete(log_url)

    entry = get_audit_entry(database, log)
    assert (entry.before, entry.after) == (log, None)


def test_date_range_includes_both_ends(crew, machine):
    for day in ["09", "10", "11", "12"]:
        create_machine_log(crew, machine, date=f"2026-05-{day}")

    logs = crew.list_items("/machine-logs", **{"from": "2026-05-10", "to": "2026-05-11"})

    assert [log["date"] for log in logs] == ["2026-05-11", "2026-05-10"]


def test_list_filters_by_machine(admin, crew, log):
    create_machine_log(crew, create_machine(admin, name="Triplex 2"))

    assert list_log_ids(admin, machineId=log["machineId"]) == [log["id"]]


def test_area_filter_matches_a_task_on_the_enclosing_group(factory, course, manager, machine):
    green = create_area(factory, course)
    group = create_area_group(factory, course, [green])
    plan = manager.post("/plans", json={"date": "2026-05-10"}).json()
    task = {
        "id": str(uuid4()),
        "type": "Mow",
        "areaId": str(group.id),
        "start": "06:00",
        "durationMin": 60,
    }
    manager.patch(f"/plans/{plan['id']}", json={"upsertTasks": [task]}).raise_for_status()
    create_machine_log(manager, machine)

    task_log = create_machine_log(manager, machine, taskId=task["id"])

    assert list_log_ids(manager, areaId=str(green.id)) == [task_log["id"]]


def test_cursor_continues_within_one_date(crew, machine):
    for _ in range(3):
        create_machine_log(crew, machine)

    cursor = crew.get("/machine-logs?limit=2").json()["nextCursor"]

    assert list_log_ids(crew, cursor=cursor) == [list_log_ids(crew)[2]]
