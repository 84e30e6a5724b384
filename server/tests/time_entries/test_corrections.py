import pytest
import time_machine

from tests.support.audit import get_audit_entry
from tests.support.time_entries import (
    NO_POSITION,
    build_timestamp,
    create_shift,
    get_time_entry,
    post_clock_in,
    post_clock_out,
)


def patch_times(manager, entry, **local_times):
    times = {name: build_timestamp(local_time) for name, local_time in local_times.items()}
    return manager.patch(f"/time-entries/{entry['id']}", json=times | {"reason": "Left early"})


def post_missed_shift(manager, user, clock_in="2026-06-15 05:30", clock_out="2026-06-15 13:30"):
    fields = {"userId": user.id, "clockOut": build_timestamp(clock_out), "reason": "No phone"}
    return post_clock_in(manager, clock_in, **NO_POSITION | fields)


def post_review(manager, entry, **body):
    return manager.post(f"/time-entries/{entry['id']}/review", json=body)


def list_review_ids(manager):
    return [entry["id"] for entry in manager.list_items("/time-entries", needsReview=True)]


def test_correction_is_audited_with_its_reason(database, manager, crew):
    entry = create_shift(crew, "2026-06-15 05:30", "2026-06-15 13:30")

    patch_times(manager, entry, clockOut="2026-06-15 12:00")

    audit_entry = get_audit_entry(database, entry)
    assert (audit_entry.before["minutes"], audit_entry.after["minutes"]) == (480, 390)
    assert (audit_entry.user_id, audit_entry.reason) == (manager.user.id, "Left early")


@pytest.mark.parametrize("body", [{}, {"reason": "  "}])
def test_correction_requires_a_reason(manager, crew, body):
    response = manager.patch(f"/time-entries/{create_shift(crew)['id']}", json=body)

    assert list(response.json()["fieldErrors"]) == ["reason"]


def test_correction_cannot_reverse_the_times(manager, crew):
    response = patch_times(manager, create_shift(crew), clockIn="2026-06-15 14:00")

    assert response.json()["code"] == "invalid_time_range"


def test_corrected_clock_in_moves_the_work_date(manager, crew):
    response = patch_times(manager, create_shift(crew), clockIn="2026-06-14 23:00")

    assert response.json()["workDate"] == "2026-06-14"


def test_late_clock_out_does_not_overwrite_a_correction(manager, crew):
    entry = post_clock_in(crew, "2026-06-15 05:30").json()
    patch_times(manager, entry, clockOut="2026-06-15 12:00")

    assert post_clock_out(crew, entry, "2026-06-15 15:00").json()["minutes"] == 390


def test_missed_shift_belongs_to_the_person_and_has_no_flags(manager, crew):
    post_missed_shift(manager, crew)

    [entry] = crew.list_items("/time-entries")
    assert (entry["minutes"], entry["flags"], entry["addedByManager"]) == (480, [], True)


def test_missed_shift_is_audited(database, manager, crew):
    audit_entry = get_audit_entry(database, post_missed_shift(manager, crew).json())

    assert (audit_entry.before, audit_entry.reason) == (None, "No phone")


def test_deletion_is_audited(database, manager, crew):
    entry = create_shift(crew)

    manager.delete(f"/time-entries/{entry['id']}", params={"reason": "Duplicate"})

    audit_entry = get_audit_entry(database, entry)
    assert (audit_entry.before, audit_entry.after, audit_entry.reason) == (entry, None, "Duplicate")


def test_deletion_of_another_users_entry_needs_a_reason(manager, crew):
    response = manager.delete(f"/time-entries/{create_shift(crew)['id']}")

    assert response.json()["code"] == "reason_required"


def test_reason_may_have_2000_characters(database, manager, crew):
    entry = create_shift(crew)

    manager.patch(f"/time-entries/{entry['id']}", json={"reason": "x" * 2000})

    assert len(get_audit_entry(database, entry).reason) == 2000


def test_overlapping_entries_both_need_review(manager, crew):
    create_shift(crew, "2026-06-15 05:30", "2026-06-15 13:30")

    post_missed_shift(manager, crew, "2026-06-15 12:00", "2026-06-15 15:00")

    entries = manager.list_items("/time-entries", needsReview=True)
    assert [entry["flags"] for entry in entries] == [["overlap"], ["overlap"]]


def test_clock_in_during_another_shift_overlaps_it(manager, crew):
    entry = post_missed_shift(manager, crew, "2026-06-15 05:30", "2026-06-15 13:30").json()

    post_clock_in(crew, "2026-06-15 05:40")

    assert get_time_entry(crew, entry)["flags"] == ["overlap"]


def test_adjacent_entries_do_not_overlap(crew):
    create_shift(crew, "2026-06-15 05:30", "2026-06-15 09:00")

    assert create_shift(crew, "2026-06-15 09:00", "2026-06-15 13:30")["flags"] == []


def test_entries_of_two_people_do_not_overlap(crew, other_crew):
    create_shift(crew)

    assert create_shift(other_crew)["flags"] == []


def test_moving_an_entry_to_another_week_clears_the_overlap(manager, crew):
    entry, duplicate = create_shift(crew), create_shift(crew)

    patch_times(manager, duplicate, clockIn="2026-06-08 05:30", clockOut="2026-06-08 13:30")

    assert [get_time_entry(crew, item)["flags"] for item in (entry, duplicate)] == [[], []]


def test_deleting_a_duplicate_clears_the_overlap(manager, crew):
    entry, duplicate = create_shift(crew), create_shift(crew)

    manager.delete(f"/time-entries/{duplicate['id']}", params={"reason": "Duplicate"})

    assert crew.list_items("/time-entries") == [entry]


def test_review_list_holds_exactly_the_entries_that_need_review(manager, crew):
    create_shift(crew, "2026-06-15 05:30", "2026-06-15 13:30")
    flagged_entries = [
        post_clock_in(crew, "2026-06-14 05:30").json(),
        create_shift(crew, "2026-06-12 22:00", "2026-06-13 02:00"),
        create_shift(crew, "2026-06-11 05:30", "2026-06-11 13:30", **NO_POSITION),
    ]

    assert manager.list_items("/time-entries", needsReview=True) == flagged_entries
    assert all(entry["needsReview"] for entry in flagged_entries)


def test_reviewed_entry_leaves_the_list_and_keeps_its_flags(manager, crew):
    entry = create_shift(crew, "2026-06-12 22:00", "2026-06-13 02:00", **NO_POSITION)

    response = post_review(manager, entry)

    assert (list_review_ids(manager), response.json()["flags"]) == ([], ["noLocation", "autoOpen"])


def test_repeated_review_is_audited_once(database, manager, crew):
    entry = create_shift(crew, **NO_POSITION)

    post_review(manager, entry)
    post_review(manager, entry)

    assert get_audit_entry(database, entry).after["reviewedFlags"] == ["noLocation"]


def test_review_covers_only_the_flags_that_the_manager_saw(manager, crew):
    entry = create_shift(crew, **NO_POSITION)
    create_shift(crew)

    assert post_review(manager, entry, flags=["noLocation"]).json()["needsReview"] is True


def test_flag_raised_after_a_review_needs_another_review(manager, crew):
    with time_machine.travel(build_timestamp("2026-06-15 06:00")):
        entry = post_clock_in(crew, "2026-06-15 05:30", **NO_POSITION).json()
        post_review(manager, entry)

    assert list_review_ids(manager) == [entry["id"]]


def test_review_does_not_dismiss_a_forgotten_clock_out(manager, crew):
    entry = post_clock_in(crew).json()

    assert post_review(manager, entry).json()["needsReview"] is True


def test_setting_a_forgotten_clock_out_completes_the_review(manager, crew):
    entry = post_clock_in(crew, "2026-06-15 05:30", **NO_POSITION).json()

    response = patch_times(manager, entry, clockOut="2026-06-15 13:30")

    assert (list_review_ids(manager), response.json()["flags"]) == ([], ["noLocation"])
