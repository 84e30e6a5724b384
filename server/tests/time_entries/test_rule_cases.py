"""The rules that the app repeats offline. Its tests read the same cases."""

import pytest
import time_machine

from tests.support.rule_cases import load_rule_cases
from tests.support.time_entries import create_shift

GEOFENCE = load_rule_cases("geofence")


@pytest.fixture
def crew_with_boundary(database, course, crew):
    course.boundary = GEOFENCE["boundary"]
    database.commit()
    return crew


@pytest.mark.parametrize("case", GEOFENCE["cases"], ids=lambda case: case["name"])
def test_geofence(crew_with_boundary, case):
    position = {name: case[name] for name in ("lat", "lon", "accuracyM")}

    assert create_shift(crew_with_boundary, **position)["flags"] == case["expectedFlags"]


def test_entry_stores_its_distance_from_the_boundary(crew_with_boundary):
    entry = create_shift(crew_with_boundary, lat=41.348)

    assert entry["boundaryDistanceM"] == pytest.approx(2000, abs=5)


def test_course_without_a_boundary_flags_nobody_off_site(crew):
    assert create_shift(crew, lat=0, lon=0)["flags"] == []


@pytest.mark.parametrize("case", load_rule_cases("shifts"), ids=lambda case: case["name"])
def test_shift_state(database, course, crew, case):
    course.timezone = case["timezone"]
    database.commit()

    with time_machine.travel(case["currentTime"], tick=False):
        entry = crew.post("/time-entries", json={"clockIn": case["clockIn"]}).json()
        if case["clockOut"]:
            url = f"/time-entries/{entry['id']}/clock-out"
            entry = crew.post(url, json={"clockOut": case["clockOut"]}).json()
        current_entries = crew.list_items("/time-entries", clockedIn=True)

    assert {
        "workDate": entry["workDate"],
        "minutes": entry["minutes"],
        "isAutoOpen": "autoOpen" in entry["flags"],
        "isClockedIn": current_entries == [entry],
    } == case["expected"]
