from datetime import timedelta

import pytest
import time_machine

from dewline.clock import get_current_time
from tests.support.users import (
    NEW_PASSWORD,
    generate_email,
    get_error,
    get_mailed_token,
    list_messages,
    patch_user,
    post_login,
    post_password,
    post_password_change,
    post_reset,
)


@pytest.fixture
def reset_token(client, fakes, crew):
    post_reset(client, crew.user.email)
    return get_mailed_token(fakes, crew.user.email)


def test_reset_sets_the_new_password(client, crew, reset_token):
    post_password(client, reset_token)

    assert post_login(client, crew.user.email, NEW_PASSWORD).status_code == 200


def test_reset_invalidates_the_old_password(client, crew, reset_token):
    post_password(client, reset_token)

    assert post_login(client, crew.user.email).status_code == 401


def test_reset_revokes_existing_sessions(client, crew, reset_token):
    post_password(client, reset_token)

    assert crew.get("/me").status_code == 401


def test_requesting_a_reset_keeps_the_password(client, crew):
    post_reset(client, crew.user.email)

    assert post_login(client, crew.user.email).status_code == 200


@pytest.mark.parametrize(("elapsed_minutes", "expected_status"), [(59, 200), (61, 422)])
def test_reset_token_expires_after_one_hour(client, reset_token, elapsed_minutes, expected_status):
    with time_machine.travel(get_current_time() + timedelta(minutes=elapsed_minutes)):
        assert post_password(client, reset_token).status_code == expected_status


def test_second_request_keeps_the_first_token_valid(client, crew, reset_token):
    post_reset(client, crew.user.email)

    assert post_password(client, reset_token).status_code == 200


def test_using_one_token_invalidates_the_others(client, fakes, crew, reset_token):
    post_reset(client, crew.user.email)

    post_password(client, get_mailed_token(fakes, crew.user.email))

    assert get_error(post_password(client, reset_token)) == (422, "invalid_token")


def test_password_change_invalidates_a_reset_token(client, crew, reset_token):
    post_password_change(crew)

    assert get_error(post_password(client, reset_token)) == (422, "invalid_token")


def test_response_does_not_disclose_whether_the_email_exists(client, crew):
    responses = [post_reset(client, email) for email in (crew.user.email, generate_email())]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_unknown_email_gets_no_mail(client, fakes):
    email = generate_email()

    post_reset(client, email)

    assert list_messages(fakes, email) == []


def test_deactivated_user_gets_no_mail(client, fakes, admin, crew):
    patch_user(admin, crew.id, active=False)

    post_reset(client, crew.user.email)

    assert list_messages(fakes, crew.user.email) == []


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "Reset your Dewline password"), ("es", "Restablece tu contraseña de Dewline")],
)
def test_mail_is_in_the_language_of_its_recipient(client, fakes, crew, language, expected_subject):
    crew.patch("/me", json={"language": language})

    post_reset(client, crew.user.email)

    assert list_messages(fakes, crew.user.email)[0].subject == expected_subject


def test_mail_links_to_the_link_page(fakes, crew, reset_token):
    expected_url = f"https://dewline.example.com/auth/link?language=en#token={reset_token}"

    assert expected_url in list_messages(fakes, crew.user.email)[0].body.splitlines()


def test_link_page_opens_the_app_in_the_requested_language(client):
    response = client.get("/auth/link?language=es")

    assert '<a href="dewline://password">Abrir Dewline</a>' in response.text
