import re
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
import time_machine
from sqlalchemy import select

from dewline.auth.models import OneTimeToken
from dewline.clock import get_current_time
from tests.support.users import (
    generate_email,
    get_error,
    get_mailed_token,
    invite_user,
    list_messages,
    patch_user,
    post_login,
    post_password,
    post_user,
)


@pytest.fixture
def invitee(admin):
    return invite_user(admin)


def resend_invitation(admin, user_id):
    return admin.post(f"/users/{user_id}/invitation")


def test_invited_user_is_pending(invitee):
    assert invitee["invitationPending"] is True


def test_token_is_12_base32_characters(invitee):
    assert re.fullmatch("[A-Z2-7]{12}", invitee["invitationToken"])


def test_token_is_not_stored(database, invitee):
    assert invitee["invitationToken"] not in database.scalars(select(OneTimeToken.token_hash)).all()


def test_mail_carries_the_token(fakes, invitee):
    assert get_mailed_token(fakes, invitee["email"]) == invitee["invitationToken"]


def test_mail_is_in_the_language_of_the_invitee(admin, fakes):
    email = invite_user(admin, language="es")["email"]

    assert list_messages(fakes, email)[0].subject == "Únete a Test Golf Club en Dewline"


def test_braces_in_a_name_stay_text_in_the_mail(admin, fakes):
    email = invite_user(admin, name="{token}")["email"]

    assert list_messages(fakes, email)[0].body.startswith("Hello {token},")


def test_invitation_is_valid_when_its_mail_fails(client, admin, fakes, monkeypatch):
    monkeypatch.setattr(fakes.mail_sender, "send", AsyncMock(side_effect=ConnectionRefusedError))

    token = invite_user(admin)["invitationToken"]

    assert post_password(client, token).status_code == 200


def test_accepting_signs_the_invitee_in(client, invitee):
    user = post_password(client, invitee["invitationToken"]).json()["user"]

    assert (user["id"], user["invitationPending"]) == (invitee["id"], False)


def test_token_is_accepted_in_lower_case_with_separators(client, invitee):
    token = invitee["invitationToken"].lower()

    assert post_password(client, f" {token[:4]}-{token[4:8]} {token[8:]}\n").status_code == 200


def test_token_is_single_use(client, invitee):
    post_password(client, invitee["invitationToken"])

    assert get_error(post_password(client, invitee["invitationToken"])) == (422, "invalid_token")


def test_concurrent_requests_use_a_token_once(client, invitee):
    with ThreadPoolExecutor(4) as executor:
        responses = executor.map(post_password, [client] * 4, [invitee["invitationToken"]] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(167, 200), (169, 422)])
def test_token_expires_after_seven_days(client, invitee, elapsed_hours, expected_status):
    with time_machine.travel(get_current_time() + timedelta(hours=elapsed_hours)):
        assert post_password(client, invitee["invitationToken"]).status_code == expected_status


def test_password_under_eight_characters_is_rejected(client, invitee):
    response = post_password(client, invitee["invitationToken"], "1234567")

    assert response.json()["fieldErrors"] == {"password": "string_too_short"}


def test_password_matches_in_either_unicode_normal_form(client, invitee):
    post_password(client, invitee["invitationToken"], "contrase\u00f1a")

    assert post_login(client, invitee["email"], "contrasen\u0303a").status_code == 200


def test_deactivated_invitee_cannot_accept(client, admin, invitee):
    patch_user(admin, invitee["id"], active=False)

    assert get_error(post_password(client, invitee["invitationToken"])) == (403, "account_disabled")


def test_email_change_invalidates_the_token(client, admin, invitee):
    patch_user(admin, invitee["id"], email=generate_email())

    assert get_error(post_password(client, invitee["invitationToken"])) == (422, "invalid_token")


def test_repeated_request_does_not_return_the_token(admin):
    options = {"email": generate_email(), "headers": {"Idempotency-Key": "key-1"}}
    invite_user(admin, **options)

    assert invite_user(admin, **options)["invitationToken"] is None


def test_taken_email_is_rejected_in_any_case(admin, crew):
    response = post_user(admin, email=f" {crew.user.email.upper()}")

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize("email", ["lena", "lena@club", "a@example.com\nBcc: b@example.com"])
def test_malformed_email_is_rejected(admin, email):
    assert post_user(admin, email=email).json()["fieldErrors"] == {"email": "value_error"}


def test_resending_mails_a_valid_token(client, admin, fakes, invitee):
    resend_invitation(admin, invitee["id"]).raise_for_status()

    assert post_password(client, get_mailed_token(fakes, invitee["email"])).status_code == 200


def test_resending_invalidates_the_previous_token(client, admin, invitee):
    resend_invitation(admin, invitee["id"])

    assert get_error(post_password(client, invitee["invitationToken"])) == (422, "invalid_token")


def test_accepted_invitation_cannot_be_resent(admin, crew):
    assert get_error(resend_invitation(admin, crew.id)) == (409, "invitation_not_pending")
