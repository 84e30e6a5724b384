import pytest

from tests.support.time_entries import (
    build_timestamp,
    create_shift,
    get_time_entry,
    post_clock_in,
    post_clock_out,
)

MANAGER_OPERATIONS = [("PATCH", ""), ("DELETE", ""), ("POST", "/review")]
OWNER_OPERATIONS = [("GET", ""), ("POST", "/clock-out")]


def request_operation(user, entry, method, suffix):
    return user.request(method, f"/time-entries/{entry['id']}{suffix}", json={"reason": "Mistake"})


def test_crew_list_only_their_own_entries(crew, other_crew):
    own_entry = create_shift(crew)
    create_shift(other_crew)

    assert crew.list_items("/time-entries") == [own_entry]


def test_crew_cannot_list_another_person_by_user_id(crew, other_crew):
    create_shift(other_crew)

    assert crew.list_items("/time-entries", userId=other_crew.id) == []


def test_manager_filters_by_person(manager, crew, other_crew):
    create_shift(crew)
    create_shift(other_crew)

    entries = manager.list_items("/time-entries", userId=other_crew.id)

    assert [entry["userName"] for entry in entries] == ["Tom Olsen"]


def test_date_range_uses_the_local_date_of_the_clock_in(manager, crew):
    may_entry = create_shift(crew, "2026-05-31 22:00", "2026-06-01 02:00")
    create_shift(crew, "2026-06-01 10:00", "2026-06-01 12:00")

    entries = manager.list_items("/time-entries", **{"from": "2026-05-01", "to": "2026-05-31"})

    assert entries == [may_entry]


def test_another_course_lists_no_entries(crew, other_course_admin):
    create_shift(crew)

    assert other_course_admin.list_items("/time-entries", userId=crew.id) == []


@pytest.mark.parametrize(("method", "suffix"), OWNER_OPERATIONS)
def test_another_person_entry_is_not_found_for_crew(crew, other_crew, method, suffix):
    assert request_operation(crew, create_shift(other_crew), method, suffix).status_code == 404


@pytest.mark.parametrize(("method", "suffix"), MANAGER_OPERATIONS)
def test_crew_cannot_change_their_own_entry(crew, method, suffix):
    assert request_operation(crew, create_shift(crew), method, suffix).status_code == 403


@pytest.mark.parametrize(("method", "suffix"), OWNER_OPERATIONS + MANAGER_OPERATIONS)
def test_entry_is_not_found_from_another_course(crew, other_course_admin, method, suffix):
    response = request_operation(other_course_admin, create_shift(crew), method, suffix)

    assert response.status_code == 404


def test_crew_cannot_clock_in_another_person(crew, other_crew):
    assert post_clock_in(crew, userId=other_crew.id).status_code == 403


def test_crew_cannot_add_a_complete_shift(crew):
    assert post_clock_in(crew, clockOut=build_timestamp("2026-06-15 13:30")).status_code == 403


def test_manager_cannot_add_a_shift_for_another_course(crew, other_course_admin):
    assert post_clock_in(other_course_admin, userId=crew.id).status_code == 404


def test_manager_cannot_clock_out_another_person_without_a_correction(manager, crew):
    assert post_clock_out(manager, post_clock_in(crew).json()).status_code == 403


def test_id_of_another_person_entry_is_a_conflict_that_changes_nothing(crew, other_crew):
    entry = create_shift(other_crew)

    response = post_clock_in(crew, "2026-06-15 07:00", id=entry["id"])

    assert (response.status_code, get_time_entry(other_crew, entry)) == (409, entry)
