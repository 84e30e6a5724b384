import pytest

from tests.support.audit import get_audit_entry
from tests.support.issues import create_issue, get_issue, list_issue_events, patch_issue


@pytest.fixture
def issue(crew):
    return create_issue(crew)


def test_any_crew_member_can_resolve(other_crew, issue):
    assert patch_issue(other_crew, issue, status="resolved").json()["status"] == "resolved"


def test_history_names_who_resolved_and_how(crew, other_crew, issue):
    patch_issue(other_crew, issue, status="resolved", reason="New nozzle")

    [event] = list_issue_events(crew, issue)

    expected_values = ("resolved", "Tom Olsen", "New nozzle")
    assert (event["kind"], event["userName"], event["note"]) == expected_values


def test_resolving_twice_records_one_event(crew, other_crew, issue):
    patch_issue(crew, issue, status="resolved")
    patch_issue(other_crew, issue, status="resolved")

    assert len(list_issue_events(crew, issue)) == 1


def test_crew_cannot_reopen(crew, issue):
    patch_issue(crew, issue, status="resolved")

    assert patch_issue(crew, issue, status="open").status_code == 403


def test_manager_can_reopen(crew, manager, issue):
    patch_issue(crew, issue, status="resolved")

    reopened_issue = patch_issue(manager, issue, status="open").json()

    assert (reopened_issue["status"], reopened_issue["resolvedAt"]) == ("open", None)


def test_resolve_queued_before_a_reopening_does_not_undo_it(crew, other_crew, manager, issue):
    patch_issue(crew, issue, status="resolved", occurredAt="2026-06-01T10:00:00Z")
    patch_issue(manager, issue, status="open", occurredAt="2026-06-01T12:00:00Z")

    patch_issue(other_crew, issue, status="resolved", occurredAt="2026-06-01T11:00:00Z")

    assert get_issue(crew, issue)["status"] == "open"


def test_reporter_edit_changes_only_the_sent_fields(crew, issue):
    assert patch_issue(crew, issue, priority="low").json() == issue | {"priority": "low"}


def test_crew_cannot_edit_the_report_of_a_colleague(other_crew, issue):
    assert patch_issue(other_crew, issue, priority="low").status_code == 403


def test_correction_requires_a_reason(manager, issue):
    assert patch_issue(manager, issue, priority="low").json()["code"] == "reason_required"


def test_correction_writes_an_audit_entry(database, manager, issue):
    patch_issue(manager, issue, priority="low", reason="Only a drip")

    entry = get_audit_entry(database, issue)

    expected_values = ("med", "low", "Only a drip")
    assert (entry.before["priority"], entry.after["priority"], entry.reason) == expected_values


def test_crew_edit_does_not_overwrite_a_correction(crew, manager, issue):
    patch_issue(manager, issue, priority="low", reason="Only a drip")

    assert patch_issue(crew, issue, priority="high").json()["code"] == "record_corrected"


def test_crew_cannot_delete_their_own_issue(crew, issue):
    assert crew.delete(f"/issues/{issue['id']}").status_code == 403


def test_manager_can_delete_an_issue_that_has_a_history(manager, issue):
    patch_issue(manager, issue, status="resolved")

    manager.delete(f"/issues/{issue['id']}").raise_for_status()

    assert manager.list_items("/issues") == []


def test_deletion_writes_an_audit_entry(database, manager, issue):
    manager.delete(f"/issues/{issue['id']}")

    entry = get_audit_entry(database, issue)

    assert (entry.before, entry.after) == (issue, None)
