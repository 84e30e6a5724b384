"""The server's periodic jobs."""

from datetime import timedelta
from functools import partial

from dewline.auth.cleanup import delete_expired_credentials
from dewline.database import SessionFactory
from dewline.notifications.dispatcher import RETRY_INTERVAL, dispatch_due_notifications
from dewline.push.sender import PushSender
from dewline.scheduler import ScheduledJob
from dewline.settings import Settings
from dewline.weather.provider import WeatherProvider
from dewline.weather.refresh import POLL_INTERVAL, refresh_due_courses


def list_jobs(
    session_factory: SessionFactory,
    settings: Settings,
    *,
    push_sender: PushSender,
    weather_provider: WeatherProvider,
) -> list[ScheduledJob]:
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
        ScheduledJob(
            "refresh_weather",
            POLL_INTERVAL,
            partial(refresh_due_courses, session_factory, weather_provider, settings),
        ),
    ]
