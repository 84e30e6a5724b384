from uuid import uuid4

import pytest

from tests.support.issues import create_issue, get_issue, patch_issue
from tests.support.plans import add_task, build_task, create_plan, patch_plan


@pytest.fixture
def issue(crew):
    return create_issue(crew)


def test_task_with_an_issue_id_is_linked_to_the_issue(manager, issue):
    task = add_task(manager, create_plan(manager), issueId=issue["id"])

    assert get_issue(manager, issue)["taskId"] == task["id"]


def test_issue_keeps_its_first_task(manager, issue):
    first_task = add_task(manager, create_plan(manager), issueId=issue["id"])

    add_task(manager, create_plan(manager), issueId=issue["id"])

    assert get_issue(manager, issue)["taskId"] == first_task["id"]


def test_task_of_a_resolved_issue_is_saved_without_a_link(manager, issue):
    patch_issue(manager, issue, status="resolved")

    add_task(manager, create_plan(manager), issueId=issue["id"])

    assert get_issue(manager, issue)["taskId"] is None


def test_unknown_issue_id_is_not_found(manager):
    upsert = build_task(issueId=str(uuid4()))

    assert patch_plan(manager, create_plan(manager), upsertTasks=[upsert]).status_code == 404
