from uuid import uuid4

import pytest

from tests.support.areas import create_area
from tests.support.issues import create_issue, get_issue, list_issue_events, patch_issue

TASK_FIELDS = {"type": "Irrigation repair", "start": "08:00", "durationMin": 60}


def post_task(manager, issue, **fields):
    body = TASK_FIELDS | {"date": "2026-06-15"} | fields
    return manager.post(f"/issues/{issue['id']}/task", json=body)


def set_task_status(user, task, status, **fields):
    user.patch(f"/tasks/{task['id']}", json={"status": status} | fields).raise_for_status()


@pytest.fixture
def issue(crew):
    return create_issue(crew)


@pytest.fixture
def published_task(crew, manager, issue):
    task = post_task(manager, issue, assigneeId=crew.id).raise_for_status().json()
    manager.post(f"/plans/{task['planId']}/publish").raise_for_status()
    return task


def test_task_takes_the_area_and_description_of_its_issue(factory, course, crew, manager):
    area = create_area(factory, course)

    post_task(manager, create_issue(crew, description="Leaking head"))

    [task] = manager.list_items("/plans", date="2026-06-15")[0]["tasks"]
    assert (task["areaId"], task["notes"]) == (str(area.id), "Leaking head")


def test_converted_issue_keeps_its_photos_and_pin(crew, issue, published_task):
    assert get_issue(crew, issue) == issue | {"taskId": published_task["id"]}


def test_issue_converts_only_once(manager, issue):
    post_task(manager, issue)

    assert post_task(manager, issue).json()["code"] == "issue_has_task"


def test_repeated_task_id_returns_the_same_task(manager, issue):
    task = post_task(manager, issue).json()

    assert post_task(manager, issue, id=task["id"]).json() == task


def test_resolved_issue_cannot_be_converted(manager, issue):
    patch_issue(manager, issue, status="resolved")

    assert post_task(manager, issue).json()["code"] == "issue_resolved"


def test_conversion_into_a_published_plan_notifies_the_assignee(
    other_crew, manager, published_task
):
    issue = create_issue(manager)

    post_task(manager, issue, planId=published_task["planId"], assigneeId=other_crew.id)

    [notification] = other_crew.list_items("/notifications")
    assert notification["payload"]["kind"] == "planChanged"


@pytest.mark.parametrize(
    ("task_statuses", "expected_status"),
    [
        (["inProgress"], "inProgress"),
        (["inProgress", "done"], "resolved"),
        (["inProgress", "blocked"], "open"),
        (["inProgress", "todo"], "open"),
        (["done", "inProgress"], "inProgress"),
    ],
)
def test_status_follows_the_task(crew, issue, published_task, task_statuses, expected_status):
    for status in task_statuses:
        set_task_status(crew, published_task, status, blockedReason="No parts")

    assert get_issue(crew, issue)["status"] == expected_status


def test_history_follows_the_task(crew, issue, published_task):
    set_task_status(crew, published_task, "blocked", blockedReason="No parts")
    set_task_status(crew, published_task, "done")

    events = [(event["kind"], event["note"]) for event in list_issue_events(crew, issue)]

    assert events == [("taskCreated", None), ("taskBlocked", "No parts"), ("resolved", None)]


def test_finishing_a_carried_over_copy_resolves_the_issue(manager, issue, published_task):
    plan = manager.post("/plans", json={"date": "2026-06-16"}).json()
    task_copy = TASK_FIELDS | {"id": str(uuid4()), "originalTaskId": published_task["id"]}
    manager.patch(f"/plans/{plan['id']}", json={"upsertTasks": [task_copy]})

    set_task_status(manager, task_copy, "done")

    assert get_issue(manager, issue)["status"] == "resolved"


def test_removing_the_task_reopens_the_issue(crew, manager, issue, published_task):
    set_task_status(crew, published_task, "inProgress")

    changes = {"removeTaskIds": [published_task["id"]]}
    manager.patch(f"/plans/{published_task['planId']}", json=changes)

    assert get_issue(crew, issue) == issue


def test_issue_reopened_after_its_task_is_done_converts_again(crew, manager, issue, published_task):
    set_task_status(crew, published_task, "done")

    patch_issue(manager, issue, status="open")

    assert post_task(manager, issue, date="2026-06-16").status_code == 201


def test_crew_see_who_has_a_published_task(other_crew, issue, published_task):
    assert other_crew.get(f"/issues/{issue['id']}/task").json()["assigneeName"] == "Maria Garcia"


def test_crew_do_not_see_a_draft_task(crew, manager, issue):
    post_task(manager, issue, assigneeId=crew.id)

    assert crew.get(f"/issues/{issue['id']}/task").status_code == 404
