import asyncio
from datetime import timedelta

import pytest
import time_machine

from dewline.clock import get_current_time
from dewline.notifications.dispatcher import dispatch_due_notifications
from dewline.notifications.models import Notification
from tests.support.plans import create_published_task, get_plan

SIGNAL_TIMEOUT_SECONDS = 30


@pytest.fixture
def signals(fakes, crew):
    """The queue that the fake sender delivers crew's signals to."""
    push_token = crew.post("/push-tokens").json()["pushToken"]
    with fakes.push_sender.streams.subscribe(push_token) as queue:
        yield queue


@pytest.fixture
def failing_sender(fakes, monkeypatch):
    monkeypatch.setattr(fakes.push_sender, "is_failing", True)
    return fakes.push_sender


@pytest.fixture
def notification(factory, crew):
    """A notification that no dispatcher has seen, as after a crash between commit and push."""
    return factory.insert_record(
        Notification(course_id=crew.user.course_id, user_id=crew.user.id, payload={})
    )


@pytest.fixture
def run_retry_job(client, fakes, session_factory):
    def run_job(job_time=None):
        with time_machine.travel(job_time or get_current_time(), tick=False):
            client.portal.call(dispatch_due_notifications, session_factory, fakes.push_sender)

    return run_job


def test_notification_is_pushed_after_commit(client, manager, crew, signals):
    create_published_task(manager, crew)

    signal = client.portal.call(asyncio.wait_for, signals.get(), SIGNAL_TIMEOUT_SECONDS)

    assert signal == "notification"


@pytest.mark.usefixtures("failing_sender")
def test_task_is_visible_when_the_sender_fails(manager, crew):
    create_published_task(manager, crew)

    assert [task["type"] for task in get_plan(crew)["tasks"]] == ["Mow greens"]


@pytest.mark.usefixtures("notification")
def test_failed_push_is_retried(signals, failing_sender, run_retry_job):
    run_retry_job()
    failing_sender.is_failing = False

    run_retry_job(get_current_time() + timedelta(seconds=2))

    assert signals.qsize() == 1


@pytest.mark.usefixtures("notification")
def test_delivered_notification_is_not_pushed_again(signals, run_retry_job):
    run_retry_job()

    run_retry_job(get_current_time() + timedelta(minutes=1))

    assert signals.qsize() == 1


@pytest.mark.usefixtures("failing_sender")
def test_retry_delay_doubles_up_to_32_seconds(database, notification, run_retry_job):
    delay_seconds = []

    for minute in range(7):
        job_time = notification.created_at + timedelta(minutes=minute + 1)
        run_retry_job(job_time)
        database.refresh(notification)
        delay_seconds.append(round((notification.next_attempt_at - job_time).total_seconds()))

    assert delay_seconds == [1, 2, 4, 8, 16, 32, 32]


@pytest.mark.usefixtures("notification")
def test_device_gets_no_push_after_logout(crew, signals, run_retry_job):
    crew.post("/auth/logout")

    run_retry_job()

    assert "notification" not in [signals.get_nowait() for _ in range(signals.qsize())]


def test_push_token_is_registered_once_per_session(database, crew):
    push_token = crew.post("/push-tokens").json()["pushToken"]

    crew.post("/push-tokens")

    database.refresh(crew.user)
    assert crew.user.push_tokens == [push_token]
