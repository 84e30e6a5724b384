from datetime import date

import pytest
from pydantic.alias_generators import to_snake

from dewline.plans.warnings import DayConditions, ScheduledTask, Worker, list_task_warnings
from tests.support.rule_cases import load_rule_cases

RULE_CASES = load_rule_cases("plan-warnings")


def convert_keys(fields):
    return {to_snake(name): value for name, value in fields.items()}


def build_conditions(case):
    worker_fields = convert_keys(RULE_CASES["defaultWorker"] | case.get("worker", {}))
    if expiry := worker_fields["certificate_expiry"]:
        worker_fields["certificate_expiry"] = date.fromisoformat(expiry)
    return DayConditions(
        date=date.fromisoformat(RULE_CASES["date"]),
        workers_by_id=dict.fromkeys(RULE_CASES["workerIds"], Worker(**worker_fields)),
        unavailable_machine_ids=set(case.get("unavailableMachineIds", [])),
        restriction_end_minute_by_area_id=case.get("restrictionEndMinuteByAreaId", {}),
        wind_kph_by_hour={int(hour): kph for hour, kph in case.get("windKphByHour", {}).items()},
    )


@pytest.mark.parametrize("case", RULE_CASES["cases"], ids=lambda case: case["name"])
def test_warnings_match_the_shared_case(case):
    tasks = [
        ScheduledTask(id=index, **convert_keys(task)) for index, task in enumerate(case["tasks"])
    ]

    warnings = [list_task_warnings(task, tasks, build_conditions(case)) for task in tasks]

    assert warnings == case["expected"]
