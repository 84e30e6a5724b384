"""The event stream and the LISTEN/NOTIFY sender, across two production server processes."""

from contextlib import ExitStack

import httpx2
import pytest
from sqlalchemy import text

from benchmarks.server import run_server
from dewline.database import POOL_SIZE
from tests.support.plans import create_published_task
from tests.support.users import patch_user, post_password_change

REQUEST_TIMEOUT_SECONDS = 30


def create_http_client(base_url):
    return httpx2.Client(base_url=base_url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)


@pytest.fixture(scope="module")
def process_clients(settings):
    with (
        run_server(settings) as first_url,
        run_server(settings) as second_url,
        create_http_client(first_url) as first_client,
        create_http_client(second_url) as second_client,
    ):
        yield first_client, second_client


@pytest.fixture
def open_stream(process_clients):
    """A function that opens a user's stream on the first process and returns its later lines."""
    with ExitStack() as responses:

        def open_user_stream(user):
            request = process_clients[0].stream(
                "GET", "/notifications/stream", headers=user.headers
            )
            response = responses.enter_context(request)
            # Keep-alive comments are not skipped, so a missing event fails rather than hangs.
            lines = (line for line in response.iter_lines() if line.startswith(("event:", ":")))
            responses.callback(lines.close)
            assert next(lines) == "event: ready"
            return lines

        yield open_user_stream


@pytest.fixture
def remote_manager(manager, process_clients):
    """The manager, sending requests to the second process."""
    manager.client = process_clients[1]
    return manager


def test_publishing_signals_a_stream_in_another_process(open_stream, remote_manager, crew):
    stream = open_stream(crew)

    create_published_task(remote_manager, crew)

    assert next(stream) == "event: notification"


def test_every_device_of_the_recipient_is_signalled(open_stream, factory, remote_manager, crew):
    streams = [open_stream(crew), open_stream(factory.create_session(crew.user))]

    create_published_task(remote_manager, crew)

    assert [next(stream) for stream in streams] == ["event: notification"] * 2


def test_other_users_are_not_signalled(open_stream, remote_manager, crew, other_crew):
    recipient_stream, other_stream = open_stream(crew), open_stream(other_crew)

    create_published_task(remote_manager, crew)
    next(recipient_stream)
    other_crew.post("/auth/logout")

    assert next(other_stream, None) is None


def test_logout_closes_the_stream(open_stream, crew):
    stream = open_stream(crew)

    crew.post("/auth/logout")

    assert next(stream, None) is None


def test_deactivation_closes_the_stream(open_stream, admin, crew):
    stream = open_stream(crew)

    patch_user(admin, crew.id, active=False)

    assert next(stream, None) is None


def test_password_change_closes_the_stream_of_another_device(open_stream, factory, crew):
    stream = open_stream(factory.create_session(crew.user))

    post_password_change(crew)

    assert next(stream, None) is None


def test_open_streams_hold_no_pooled_connection(open_stream, process_clients, crew):
    for _ in range(POOL_SIZE + 1):
        open_stream(crew)

    assert process_clients[0].get("/health").status_code == 200


def test_stream_requires_a_session(process_clients):
    assert process_clients[0].get("/notifications/stream").status_code == 401


def test_lost_listen_connection_closes_the_stream(open_stream, database, crew):
    stream = open_stream(crew)

    database.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND query = 'LISTEN dewline_streams'"
        )
    )

    assert next(stream, None) is None
