from datetime import UTC, datetime

import pytest

from tests.support.areas import create_area
from tests.support.issues import create_issue, patch_issue, post_issue
from tests.support.machines import create_machine
from tests.support.media import upload_image
from tests.support.notifications import list_payloads


def test_issue_starts_as_open(crew):
    assert create_issue(crew, status="resolved")["status"] == "open"


def test_photos_keep_their_order(crew):
    photo_keys = [upload_image(crew) for _ in range(5)]

    assert create_issue(crew, photoKeys=photo_keys)["photoKeys"] == photo_keys


@pytest.mark.parametrize("photo_count", [0, 6])
def test_issue_needs_one_to_five_photos(crew, photo_count):
    response = post_issue(crew, photoKeys=[upload_image(crew)] * photo_count)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["photoKeys"])


def test_photo_of_another_course_is_rejected(crew, other_course_admin):
    assert post_issue(crew, photoKeys=[upload_image(other_course_admin)]).status_code == 404


def test_equipment_issue_names_its_machine(crew, admin):
    machine = create_machine(admin)

    issue = create_issue(crew, category="equipment", machineId=machine["id"])

    assert issue["machineId"] == machine["id"]


def test_machine_of_another_course_is_rejected(crew, other_course_admin):
    assert post_issue(crew, machineId=create_machine(other_course_admin)["id"]).status_code == 404


def test_report_sent_late_keeps_its_time(crew):
    issue = create_issue(crew, createdAt="2026-05-04T10:15:00Z")

    assert issue["createdAt"] == "2026-05-04T10:15:00Z"


def test_report_is_never_dated_in_the_future(crew):
    issue = create_issue(crew, createdAt="2099-01-01T00:00:00Z")

    assert datetime.fromisoformat(issue["createdAt"]) <= datetime.now(UTC)


def test_repeated_id_stores_one_issue(crew):
    create_issue(crew, id=create_issue(crew)["id"])

    assert len(crew.list_items("/issues")) == 1


def test_id_of_another_users_issue_is_a_conflict(crew, other_course_admin):
    assert post_issue(other_course_admin, id=create_issue(crew)["id"]).status_code == 409


def test_hazard_notifies_the_managers(factory, course, crew, manager):
    create_area(factory, course, name="Green 7")

    issue = create_issue(crew, category="hazard", priority="low")

    assert list_payloads(manager) == [
        {
            "kind": "issueReported",
            "issueId": issue["id"],
            "isHazard": True,
            "userName": "Maria Garcia",
            "areaName": "Green 7",
        }
    ]


@pytest.mark.parametrize(("priority", "expected_count"), [("high", 1), ("med", 0), ("low", 0)])
def test_only_high_priority_notifies_the_managers(crew, manager, priority, expected_count):
    create_issue(crew, priority=priority)

    assert len(list_payloads(manager)) == expected_count


def test_hazard_notifies_neither_its_reporter_nor_the_crew(crew, manager):
    create_issue(manager, category="hazard")

    assert list_payloads(manager) + list_payloads(crew) == []


def test_raising_the_priority_to_high_notifies_the_managers(crew, manager):
    patch_issue(crew, create_issue(crew), priority="high")

    assert len(list_payloads(manager)) == 1
