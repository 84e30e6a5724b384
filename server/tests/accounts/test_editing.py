from concurrent.futures import ThreadPoolExecutor

import pytest

from dewline.users.models import Role
from tests.support.users import get_error, invite_user, patch_user, post_login


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("role", "manager"),
        ("sprayCertNo", "C3-881204"),
        ("sprayCertExpiry", "2028-05-31"),
        ("workingDays", [2, 6]),
        ("shiftStart", "05:15"),
        ("shiftEnd", "12:45"),
    ],
)
def test_admin_updates_a_field(admin, crew, field, value):
    patch_user(admin, crew.id, **{field: value})

    assert crew.get("/me").json()[field] == value


def test_working_days_are_sorted_and_deduplicated(admin, crew):
    assert patch_user(admin, crew.id, workingDays=[7, 1, 1]).json()["workingDays"] == [1, 7]


def test_blank_certificate_number_is_null(admin, crew):
    assert patch_user(admin, crew.id, sprayCertNo="  ").json()["sprayCertNo"] is None


def test_shift_must_end_after_it_starts(admin, crew):
    assert get_error(patch_user(admin, crew.id, shiftEnd="06:00")) == (422, "invalid_time_range")


def test_null_role_is_rejected(admin, crew):
    assert get_error(patch_user(admin, crew.id, role=None)) == (422, "invalid_input")


def test_email_of_another_user_is_rejected(admin, crew):
    assert get_error(patch_user(admin, crew.id, email=admin.user.email)) == (409, "email_taken")


def test_next_request_of_a_deactivated_user_gets_account_disabled(admin, crew):
    patch_user(admin, crew.id, active=False)

    assert get_error(crew.get("/plans")) == (403, "account_disabled")


def test_records_of_a_deactivated_user_remain(admin, crew):
    crew.post("/time-entries", json={"clockIn": "2026-05-04T10:00:00Z"}).raise_for_status()

    patch_user(admin, crew.id, active=False)

    assert [entry["userName"] for entry in admin.list_items("/time-entries")] == ["Maria Garcia"]


def test_reactivated_user_can_log_in(client, admin, crew):
    patch_user(admin, crew.id, active=False)

    patch_user(admin, crew.id, active=True)

    assert post_login(client, crew.user.email).status_code == 200


def test_reactivation_does_not_restore_old_sessions(admin, crew):
    patch_user(admin, crew.id, active=False)

    patch_user(admin, crew.id, active=True)

    assert crew.get("/me").status_code == 401


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "manager"}])
def test_last_admin_cannot_be_deactivated_or_demoted(admin, changes):
    assert get_error(patch_user(admin, admin.id, **changes)) == (409, "last_admin")


def test_admin_can_be_demoted_when_another_remains(factory, course, admin):
    factory.create_user(course, role=Role.ADMIN)

    assert patch_user(admin, admin.id, role="crew").json()["role"] == "crew"


def test_deactivated_admin_does_not_count_as_remaining(factory, course, admin):
    factory.create_user(course, role=Role.ADMIN, active=False)

    assert get_error(patch_user(admin, admin.id, role="crew")) == (409, "last_admin")


def test_invited_admin_does_not_count_as_remaining(admin):
    invite_user(admin, role="admin")

    assert get_error(patch_user(admin, admin.id, role="crew")) == (409, "last_admin")


def test_concurrent_demotions_leave_one_admin(factory, course):
    admins = [factory.create_user(course, role=Role.ADMIN) for _ in range(4)]

    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(lambda admin: patch_user(admin, admin.id, role="crew"), admins)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 409]


@pytest.mark.usefixtures("crew", "other_course_admin")
def test_list_has_the_users_of_the_course_by_name(manager):
    names = [user["name"] for user in manager.list_items("/users")]

    assert names == ["Maria Garcia", "Sam Whitlock"]
