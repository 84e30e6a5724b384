import pytest

from tests.support.notifications import list_payloads
from tests.support.plans import create_published_task

DATES = ["2027-06-14", "2027-06-15", "2027-06-16"]


@pytest.fixture
def tasks(manager, crew):
    return [create_published_task(manager, crew, date=date) for date in DATES]


def reassign_tasks(manager, tasks, assignee_ids):
    updates = {
        task["planId"]: {"upsertTasks": [{"id": task["id"], "assigneeId": assignee_id}]}
        for task, assignee_id in zip(tasks, assignee_ids, strict=True)
    }
    return manager.patch("/plans", json={"updatesByPlanId": updates})


def list_revisions(manager):
    return [plan["revision"] for plan in manager.list_items("/plans", date=DATES[0], to=DATES[-1])]


def test_each_day_gets_one_revision(manager, other_crew, tasks):
    reassign_tasks(manager, tasks, [other_crew.id] * 3)

    assert list_revisions(manager) == [2, 2, 2]


def test_user_who_loses_three_days_is_notified_once(manager, crew, other_crew, tasks):
    reassign_tasks(manager, tasks, [other_crew.id] * 3)

    assert list_payloads(crew, "planChanged") == [
        {"kind": "planChanged", "date": "2027-06-14", "dayCount": 3, "taskCount": 0}
    ]


def test_notification_covers_only_the_days_of_its_recipient(manager, other_crew, tasks):
    reassign_tasks(manager, tasks, [manager.id, other_crew.id, other_crew.id])

    assert list_payloads(other_crew, "planChanged") == [
        {"kind": "planChanged", "date": "2027-06-15", "dayCount": 2, "taskCount": 2}
    ]


def test_one_invalid_update_rejects_the_batch(manager, other_crew, tasks):
    reassign_tasks(manager, tasks, [other_crew.id, other_crew.id, None])

    assert list_revisions(manager) == [1, 1, 1]
