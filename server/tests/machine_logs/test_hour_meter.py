from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.machine_logs import create_machine_log, post_machine_log
from tests.support.machines import create_machine, get_machine
from tests.support.rule_cases import load_rule_cases


def get_hour_meter(user, machine):
    return get_machine(user, machine)["hourMeter"]


@pytest.mark.parametrize("case", load_rule_cases("meter-minutes"))
def test_minutes_are_derived_from_both_readings(crew, machine, case):
    log = create_machine_log(
        crew, machine, meterStart=case["meterStart"], meterEnd=case["meterEnd"]
    )

    assert log["minutes"] == case["expectedMinutes"]


def test_end_below_start_is_rejected(crew, machine):
    response = post_machine_log(crew, machine, meterStart=100, meterEnd=99.9)

    assert response.json()["code"] == "invalid_meter_range"


def test_one_reading_without_minutes_is_rejected(crew, machine):
    assert post_machine_log(crew, machine, meterStart=100).json()["code"] == "usage_required"


def test_end_reading_becomes_the_hour_meter(crew, machine):
    create_machine_log(crew, machine, meterStart=100, meterEnd=101.5)

    assert get_hour_meter(crew, machine) == 101.5


def test_minutes_add_to_the_last_reading(crew, machine):
    create_machine_log(crew, machine, meterStart=100, meterEnd=102)
    create_machine_log(crew, machine, minutes=30)

    assert get_hour_meter(crew, machine) == 102.5


def test_reading_supersedes_earlier_minutes(crew, machine):
    create_machine_log(crew, machine, minutes=180)
    create_machine_log(crew, machine, meterStart=101, meterEnd=102)

    assert get_hour_meter(crew, machine) == 102


def test_minutes_dated_before_the_reading_are_not_added(crew, machine):
    create_machine_log(crew, machine, date="2026-05-10", meterStart=101, meterEnd=102)
    create_machine_log(crew, machine, date="2026-05-09", minutes=60)

    assert get_hour_meter(crew, machine) == 102


def test_lower_reading_that_syncs_late_does_not_lower_the_meter(crew, machine):
    create_machine_log(crew, machine, meterStart=102, meterEnd=105)
    create_machine_log(crew, machine, meterStart=100, meterEnd=102)

    assert get_hour_meter(crew, machine) == 105


def test_correcting_a_reading_corrects_the_machine(crew, manager, machine):
    log = create_machine_log(crew, machine, meterStart=1200, meterEnd=1250)

    manager.patch(f"/machine-logs/{log['id']}", json={"meterEnd": 1205, "reason": "Typo"})

    assert get_hour_meter(crew, machine) == 1205


def test_deleting_a_log_restores_the_meter(crew, machine):
    log = create_machine_log(crew, machine, meterStart=100, meterEnd=150)

    crew.delete(f"/machine-logs/{log['id']}")

    assert get_hour_meter(crew, machine) == 100


def test_moving_a_log_updates_both_machines(admin, crew, machine):
    other_machine = create_machine(admin, name="Triplex 2", hourMeter=50)
    log = create_machine_log(crew, machine, minutes=60)

    crew.patch(f"/machine-logs/{log['id']}", json={"machineId": other_machine["id"]})

    assert [item["hourMeter"] for item in crew.list_items("/machines")] == [100, 51]


def test_replaced_meter_ignores_earlier_logs(admin, crew, machine):
    create_machine_log(crew, machine, meterStart=100, meterEnd=110)
    admin.patch(f"/machines/{machine['id']}", json={"hourMeter": 0})

    create_machine_log(crew, machine, meterStart=0, meterEnd=2)

    assert get_hour_meter(crew, machine) == 2


def test_concurrent_logs_all_count(crew, machine):
    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda _: create_machine_log(crew, machine, minutes=60), range(6)))

    assert get_hour_meter(crew, machine) == 106
