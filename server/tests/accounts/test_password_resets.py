from datetime import timedelta
from uuid import uuid4

import time_machine

from dewline.clock import get_current_time
from tests.support.users import (
    NEW_PASSWORD,
    get_error,
    get_mailed_token,
    invite_user,
    patch_user,
    post_login,
    post_password,
)


def post_reset_token(admin, user_id, headers=None):
    return admin.post(f"/users/{user_id}/reset-token", headers=headers)


def create_reset_token(admin, user_id, headers=None):
    return post_reset_token(admin, user_id, headers).raise_for_status().json()["resetToken"]


def test_token_sets_the_new_password(client, admin, crew):
    post_password(client, create_reset_token(admin, crew.id))

    assert post_login(client, crew.user.email, NEW_PASSWORD).status_code == 200


def test_token_is_also_mailed(admin, crew, fakes):
    token = create_reset_token(admin, crew.id)

    assert get_mailed_token(fakes, crew.user.email) == token


def test_token_expires_after_one_hour(client, admin, crew):
    token = create_reset_token(admin, crew.id)

    with time_machine.travel(get_current_time() + timedelta(minutes=61)):
        assert get_error(post_password(client, token)) == (422, "invalid_token")


def test_new_token_invalidates_the_previous_one(client, admin, crew):
    previous_token = create_reset_token(admin, crew.id)

    create_reset_token(admin, crew.id)

    assert get_error(post_password(client, previous_token)) == (422, "invalid_token")


def test_unused_token_revokes_no_session(admin, crew):
    create_reset_token(admin, crew.id)

    assert crew.get("/me").status_code == 200


def test_repeated_request_omits_the_token(admin, crew):
    headers = {"Idempotency-Key": str(uuid4())}
    create_reset_token(admin, crew.id, headers)

    assert create_reset_token(admin, crew.id, headers) is None


def test_admin_cannot_create_their_own_token(admin):
    assert get_error(post_reset_token(admin, admin.id)) == (403, "forbidden")


def test_invited_user_gets_no_token(admin):
    response = post_reset_token(admin, invite_user(admin)["id"])

    assert get_error(response) == (409, "password_not_resettable")


def test_deactivated_user_gets_no_token(admin, crew):
    patch_user(admin, crew.id, active=False)

    assert get_error(post_reset_token(admin, crew.id)) == (409, "password_not_resettable")
