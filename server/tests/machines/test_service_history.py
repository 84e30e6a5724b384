import pytest

from tests.support.machine_logs import create_machine_log
from tests.support.machines import create_machine, get_machine


@pytest.fixture
def overdue_machine(admin):
    return create_machine(admin, hourMeter=320, lastServiceMeter=100, serviceIntervalHours=200)


def post_service(user, machine, **fields):
    body = {"date": "2026-05-10", "hourMeter": 320} | fields
    return user.post(f"/machines/{machine['id']}/services", json=body)


def test_interval_counts_from_the_meter_at_creation(admin):
    machine = create_machine(admin, hourMeter=1204.6, serviceIntervalHours=200)

    assert (machine["nextServiceMeter"], machine["serviceDue"]) == (1404.6, False)


def test_machine_without_an_interval_is_never_due(admin):
    machine = create_machine(admin, hourMeter=9000, lastServiceMeter=0)

    assert (machine["nextServiceMeter"], machine["serviceDue"]) == (None, False)


def test_service_is_due_when_a_log_reaches_the_interval_exactly(admin, crew):
    machine = create_machine(admin, hourMeter=0.1, serviceIntervalHours=0.2)

    create_machine_log(crew, machine, meterStart=0.1, meterEnd=0.3)

    assert get_machine(crew, machine)["serviceDue"] is True


def test_longer_interval_clears_the_due_state(admin, overdue_machine):
    response = admin.patch(f"/machines/{overdue_machine['id']}", json={"serviceIntervalHours": 250})

    assert response.json()["serviceDue"] is False


def test_service_restarts_the_interval(manager, overdue_machine):
    post_service(manager, overdue_machine)

    machine = get_machine(manager, overdue_machine)
    assert (machine["nextServiceMeter"], machine["serviceDue"]) == (520, False)


def test_backdated_service_does_not_replace_the_latest(manager, overdue_machine):
    post_service(manager, overdue_machine)

    post_service(manager, overdue_machine, date="2026-01-10", hourMeter=150)

    assert get_machine(manager, overdue_machine)["lastServiceMeter"] == 320


def test_history_is_newest_first(manager, overdue_machine):
    post_service(manager, overdue_machine, note="Oil")
    post_service(manager, overdue_machine, date="2026-06-10", note="Reels")

    services = manager.list_items(f"/machines/{overdue_machine['id']}/services")

    assert [service["note"] for service in services] == ["Reels", "Oil"]


def test_deleting_a_service_restores_the_due_state(manager, overdue_machine):
    service = post_service(manager, overdue_machine).json()

    manager.delete(f"/machines/{overdue_machine['id']}/services/{service['id']}")

    assert get_machine(manager, overdue_machine)["serviceDue"] is True


def test_service_of_another_course_cannot_be_deleted(manager, overdue_machine, other_course_admin):
    service = post_service(manager, overdue_machine).json()
    own_machine = create_machine(other_course_admin)

    response = other_course_admin.delete(f"/machines/{own_machine['id']}/services/{service['id']}")

    assert response.status_code == 404
