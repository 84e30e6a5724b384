from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from dewline.auth.cleanup import delete_expired_credentials
from dewline.auth.models import AuthSession
from dewline.clock import get_current_time
from tests.support.users import generate_email, get_error, invite_user, patch_user, post_login


def test_login_returns_a_session_token(client, crew):
    session_token = post_login(client, crew.user.email).json()["sessionToken"]

    response = client.get("/me", headers={"Authorization": f"Bearer {session_token}"})

    assert response.json()["name"] == "Maria Garcia"


def test_login_ignores_email_case_and_surrounding_spaces(client, crew):
    assert post_login(client, f"  {crew.user.email.upper()} ").status_code == 200


def test_wrong_password_is_rejected(client, crew):
    assert get_error(post_login(client, crew.user.email, "wrong")) == (401, "invalid_credentials")


def test_unknown_email_gets_the_response_of_a_wrong_password(client, crew):
    expected_body = post_login(client, crew.user.email, "wrong").json()

    assert post_login(client, generate_email(), "wrong").json() == expected_body


def test_invited_user_cannot_log_in_with_an_empty_password(client, admin):
    email = invite_user(admin)["email"]

    assert get_error(post_login(client, email, "")) == (401, "invalid_credentials")


def test_deactivated_user_gets_account_disabled(client, admin, crew):
    patch_user(admin, crew.id, active=False)

    assert get_error(post_login(client, crew.user.email)) == (403, "account_disabled")


def test_deactivation_is_not_disclosed_without_the_password(client, admin, crew):
    patch_user(admin, crew.id, active=False)

    assert get_error(post_login(client, crew.user.email, "wrong")) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    "body",
    [
        r'{"email": "a\u0000@example.com", "password": "password"}',
        r'{"email": "a@example.com", "password": "\ud800"}',
        '{"email": "a@example.com", "password": "' + "x" * 257 + '"}',
    ],
    ids=["NUL in email", "lone surrogate in password", "password over the limit"],
)
def test_malformed_credentials_are_rejected(client, body):
    response = client.post(
        "/auth/login", content=body, headers={"Content-Type": "application/json"}
    )

    assert get_error(response) == (422, "invalid_input")


def test_session_token_is_not_stored(client, crew, database):
    session_token = post_login(client, crew.user.email).json()["sessionToken"]

    assert session_token not in database.scalars(select(AuthSession.token_hash)).all()


def test_logout_revokes_the_session(crew):
    crew.post("/auth/logout")

    assert get_error(crew.get("/me")) == (401, "unauthenticated")


def test_logout_keeps_other_sessions(factory, crew):
    other_device = factory.create_session(crew.user)

    crew.post("/auth/logout")

    assert other_device.get("/me").status_code == 200


def test_session_expires_after_90_days_without_use(crew):
    with time_machine.travel(get_current_time() + timedelta(days=90, minutes=1)):
        assert crew.get("/me").status_code == 401


def test_use_extends_a_session(crew):
    with time_machine.travel(get_current_time() + timedelta(days=60)):
        crew.get("/me")

    with time_machine.travel(get_current_time() + timedelta(days=120)):
        assert crew.get("/me").status_code == 200


def test_cleanup_removes_the_push_token_of_an_expired_session(
    client, crew, database, session_factory
):
    crew.post("/push-tokens")
    auth_session = database.scalar(select(AuthSession).where(AuthSession.user_id == crew.user.id))
    auth_session.last_used_at -= timedelta(days=91)
    database.commit()

    client.portal.call(delete_expired_credentials, session_factory)

    database.refresh(crew.user)
    assert crew.user.push_tokens == []
