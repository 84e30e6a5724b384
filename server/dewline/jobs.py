"""The server's periodic jobs."""

from datetime import timedelta
from functools import partial

from dewline.auth.cleanup import delete_expired_credentials
from dewline.database import SessionFactory
from dewline.notifications.dispatcher import RETRY_INTERVAL, dispatch_due_notifications
from dewline.notifications.push_sender import PushSender
from dewline.scheduler import ScheduledJob


def list_jobs(session_factory: SessionFactory, *, push_sender: PushSender) -> list[ScheduledJob]:
    return [
        ScheduledJob(
            "retry_notifications",
            RETRY_INTERVAL,
            partial(dispatch_due_notifications, session_factory, push_sender),
        ),
        ScheduledJob(
            "delete_expired_credentials",
            timedelta(hours=1),
            partial(delete_expired_credentials, session_factory),
        ),
    ]
