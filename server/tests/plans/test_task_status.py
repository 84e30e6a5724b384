from tests.support.notifications import list_payloads
from tests.support.plans import PLAN_DATE, add_task, patch_plan


def patch_status(user, task, status, *, utc_time="10:00", **fields):
    body = {"status": status, "occurredAt": f"2026-06-14T{utc_time}:00Z"} | fields
    return user.patch(f"/tasks/{task['id']}", json=body)


def test_start_and_done_record_the_time_of_each_tap(crew, published_task):
    patch_status(crew, published_task, "inProgress", utc_time="10:05")

    task = patch_status(crew, published_task, "done", utc_time="11:20").json()

    assert task["startedAt"] == "2026-06-14T10:05:00Z"
    assert task["finishedAt"] == "2026-06-14T11:20:00Z"


def test_undoing_done_keeps_the_start_time(crew, published_task):
    patch_status(crew, published_task, "inProgress", utc_time="10:05")
    patch_status(crew, published_task, "done", utc_time="10:06")

    task = patch_status(crew, published_task, "inProgress", utc_time="10:07").json()

    assert (task["startedAt"], task["finishedAt"]) == ("2026-06-14T10:05:00Z", None)


def test_undoing_start_clears_the_start_time(crew, published_task):
    patch_status(crew, published_task, "inProgress")

    assert patch_status(crew, published_task, "todo").json()["startedAt"] is None


def test_blocked_requires_a_reason(crew, published_task):
    assert patch_status(crew, published_task, "blocked", blockedReason=" ").status_code == 422


def test_blocked_notifies_the_managers(manager, crew, published_task):
    patch_status(crew, published_task, "blocked", blockedReason="Too wet")

    assert list_payloads(manager, "taskBlocked") == [
        {
            "kind": "taskBlocked",
            "date": PLAN_DATE,
            "taskId": published_task["id"],
            "taskType": "Mow greens",
            "userName": "Maria Garcia",
            "blockedReason": "Too wet",
        }
    ]


def test_resuming_clears_the_blocked_reason(crew, published_task):
    patch_status(crew, published_task, "blocked", blockedReason="Too wet")

    assert patch_status(crew, published_task, "inProgress").json()["blockedReason"] is None


def test_crew_cannot_update_another_persons_task(other_crew, published_task):
    assert patch_status(other_crew, published_task, "done").status_code == 403


def test_crew_cannot_update_a_draft_task(manager, crew, plan):
    task = add_task(manager, plan, assigneeId=crew.id)

    assert patch_status(crew, task, "done").status_code == 404


def test_done_is_accepted_after_reassignment(manager, crew, other_crew, plan, published_task):
    patch_plan(manager, plan, upsertTasks=[published_task | {"assigneeId": other_crew.id}])

    assert patch_status(crew, published_task, "done").json()["status"] == "done"


def test_done_is_accepted_after_removal(manager, crew, plan, published_task):
    patch_plan(manager, plan, removeTaskIds=[published_task["id"]])

    assert patch_status(crew, published_task, "done").json()["status"] == "done"


def test_earlier_crew_write_does_not_overwrite_a_correction(manager, crew, published_task):
    patch_status(manager, published_task, "done", utc_time="12:00")

    response = patch_status(crew, published_task, "inProgress", utc_time="10:00")

    assert response.json()["status"] == "done"
