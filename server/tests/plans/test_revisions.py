import pytest

from tests.support.notifications import list_payloads
from tests.support.plans import add_task, build_task, get_plan, patch_plan, publish_plan


@pytest.fixture
def tasks(manager, crew, other_crew, plan):
    """Two published tasks of crew, then one of other_crew."""
    tasks = [add_task(manager, plan, assigneeId=user.id) for user in (crew, crew, other_crew)]
    publish_plan(manager, plan)
    return tasks


def list_notified_task_counts(user):
    return [payload["taskCount"] for payload in list_payloads(user, "planChanged")]


def test_editing_a_draft_notifies_nobody(manager, crew, plan):
    add_task(manager, plan, assigneeId=crew.id)

    assert crew.list_items("/notifications") == []


def test_several_changes_make_one_revision(manager, plan, tasks):
    response = patch_plan(manager, plan, upsertTasks=[task | {"start": "07:30"} for task in tasks])

    assert response.json()["revision"] == 2


def test_several_changes_notify_a_person_once(manager, crew, plan, tasks):
    patch_plan(manager, plan, upsertTasks=[task | {"start": "07:30"} for task in tasks])

    assert list_notified_task_counts(crew) == [2]


def test_unaffected_crew_are_not_notified(manager, other_crew, plan, tasks):
    patch_plan(manager, plan, upsertTasks=[tasks[0] | {"start": "07:30"}, tasks[2]])

    assert list_notified_task_counts(other_crew) == []


def test_reassignment_notifies_both_assignees(manager, crew, other_crew, plan, tasks):
    patch_plan(manager, plan, upsertTasks=[tasks[2] | {"assigneeId": crew.id}])

    assert [list_notified_task_counts(user) for user in (crew, other_crew)] == [[3], [0]]


def test_removal_notifies_the_assignee(manager, other_crew, plan, tasks):
    patch_plan(manager, plan, removeTaskIds=[tasks[2]["id"]])

    assert list_notified_task_counts(other_crew) == [0]


def test_new_notice_notifies_every_assignee(manager, crew, other_crew, plan, tasks):
    patch_plan(manager, plan, notice="Shotgun start at 8")

    assert [list_notified_task_counts(user) for user in (crew, other_crew)] == [[2], [1]]


def test_crew_without_a_task_see_the_notice(manager, crew, plan):
    publish_plan(manager, plan)

    patch_plan(manager, plan, notice="Course closed")

    assert get_plan(crew)["notice"] == "Course closed"


def test_new_notice_makes_a_revision_of_a_plan_without_tasks(manager, plan):
    publish_plan(manager, plan)

    assert patch_plan(manager, plan, notice="Course closed").json()["revision"] == 2


def test_edit_that_changes_no_value_makes_no_revision(manager, plan, tasks):
    assert patch_plan(manager, plan, upsertTasks=tasks).json()["revision"] == 1


def test_resent_edit_makes_no_second_revision(manager, plan, tasks):
    def send_first_edit():
        body = {"upsertTasks": [{"id": tasks[0]["id"], "start": "07:30"}]}
        manager.patch(f"/plans/{plan['id']}", json=body, headers={"Idempotency-Key": "edit-1"})

    send_first_edit()
    patch_plan(manager, plan, upsertTasks=[{"id": tasks[0]["id"], "start": "08:00"}])

    send_first_edit()

    assert get_plan(manager)["revision"] == 3


def test_unassigned_task_cannot_be_added_to_a_published_plan(manager, plan, tasks):
    assert patch_plan(manager, plan, upsertTasks=[build_task()]).json()["code"] == "task_unassigned"


def test_rejected_edit_applies_none_of_its_changes(manager, plan, tasks):
    expected_plan = get_plan(manager)

    patch_plan(manager, plan, upsertTasks=[build_task()], removeTaskIds=[tasks[0]["id"]])

    assert get_plan(manager) == expected_plan
