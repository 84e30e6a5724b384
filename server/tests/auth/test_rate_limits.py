from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import delete, func, select

from dev.app import FakeAdapters, create_dev_app
from dewline.auth.models import AttemptCounter
from dewline.auth.sessions import hash_token
from dewline.clock import get_current_time
from tests.support.users import (
    generate_email,
    get_error,
    invite_user,
    post_login,
    post_password,
    post_password_change,
    post_reset,
)


@pytest.fixture(autouse=True)
def empty_counters(database):
    """All tests share one client address, so its counters must not carry over."""
    database.execute(delete(AttemptCounter))
    yield
    database.execute(delete(AttemptCounter))


@pytest.fixture
def limited_email(client, crew):
    for _ in range(10):
        post_login(client, crew.user.email, "wrong")
    return crew.user.email


def create_second_app_client(settings, *, client_address):
    app = create_dev_app(settings, FakeAdapters(), run_jobs=False)
    return TestClient(app, client=(client_address, 50000))


def insert_counter(factory, *, key, attempt_count):
    expires_at = get_current_time() + timedelta(minutes=15)
    factory.insert_record(
        AttemptCounter(key_hash=hash_token(key), attempt_count=attempt_count, expires_at=expires_at)
    )


def test_login_is_limited_after_ten_failures(client, limited_email):
    assert get_error(post_login(client, limited_email)) == (429, "rate_limited")


def test_limited_response_has_retry_after(client, limited_email):
    assert 0 < int(post_login(client, limited_email).headers["Retry-After"]) <= 900


def test_limit_expires_after_15_minutes(client, limited_email):
    with time_machine.travel(get_current_time() + timedelta(minutes=15)):
        assert post_login(client, limited_email).status_code == 200


def test_limit_holds_in_another_app_instance(settings, limited_email):
    with create_second_app_client(settings, client_address="testclient") as second_client:
        assert post_login(second_client, limited_email).status_code == 429


def test_limited_user_can_log_in_from_another_address(settings, limited_email):
    with create_second_app_client(settings, client_address="other-client") as second_client:
        assert post_login(second_client, limited_email).status_code == 200


@pytest.mark.usefixtures("limited_email")
def test_other_user_at_the_same_address_can_log_in(client, other_crew):
    assert post_login(client, other_crew.user.email).status_code == 200


def test_limited_attempt_does_not_count_against_the_address(client, database, limited_email):
    post_login(client, limited_email, "wrong")

    assert database.scalar(select(func.max(AttemptCounter.attempt_count))) == 10


def test_email_is_limited_across_addresses(client, factory, crew):
    insert_counter(factory, key=f"login email {crew.user.email}", attempt_count=30)

    assert post_login(client, crew.user.email).status_code == 429


def test_address_is_limited_across_emails(client, factory):
    insert_counter(factory, key="login address testclient", attempt_count=500)

    assert post_login(client, generate_email()).status_code == 429


def test_successful_logins_are_not_limited(client, crew):
    assert {post_login(client, crew.user.email).status_code for _ in range(11)} == {200}


def test_concurrent_attempts_on_an_unknown_email_stop_at_the_limit(client):
    email = generate_email()

    with ThreadPoolExecutor(20) as executor:
        responses = list(executor.map(lambda _: post_login(client, email), range(20)))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 10}


def test_token_attempts_are_limited_after_50_failures(client, admin):
    token = invite_user(admin)["invitationToken"]
    for _ in range(50):
        post_password(client, "AAAAAAAAAAAA")

    assert get_error(post_password(client, token)) == (429, "rate_limited")


@pytest.mark.parametrize("has_account", [True, False])
def test_sixth_reset_request_is_limited(client, crew, has_account):
    email = crew.user.email if has_account else generate_email()

    status_codes = [post_reset(client, email).status_code for _ in range(6)]

    assert status_codes == [204, 204, 204, 204, 204, 429]


def test_password_change_is_limited_after_ten_failures(crew):
    for _ in range(10):
        post_password_change(crew, "wrong")

    assert get_error(post_password_change(crew)) == (429, "rate_limited")
