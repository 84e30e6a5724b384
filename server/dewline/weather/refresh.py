"""The periodic job that fetches every due course's forecast."""

import asyncio
import logging
from datetime import timedelta

from dewline.courses.models import Course
from dewline.database import SessionFactory
from dewline.settings import Settings
from dewline.weather.alerts import notify_new_risks
from dewline.weather.provider import ForecastRequest, WeatherProvider, WeatherProviderError
from dewline.weather.schedule import claim_due_request, is_request_superseded, postpone_fetch
from dewline.weather.storage import store_forecast

logger = logging.getLogger(__name__)

# Short, because this poll is also what fetches a location as soon as it is set or changed.
POLL_INTERVAL = timedelta(seconds=2)


async def refresh_course(
    session_factory: SessionFactory,
    provider: WeatherProvider,
    settings: Settings,
    request: ForecastRequest,
) -> None:
    """Fetch and store one forecast. No database connection is held during the fetch."""
    try:
        forecast = await provider.fetch_forecast(request)
    except WeatherProviderError as error:
        logger.warning("weather fetch for course %s failed: %s", request.course_id, error)
        if error.retry_after:
            async with session_factory.begin() as session:
                await postpone_fetch(session, course_id=request.course_id, delay=error.retry_after)
        return
    async with session_factory.begin() as session:
        if await is_request_superseded(session, request=request):
            return
        await store_forecast(session, request=request, forecast=forecast)
        course = await session.get_one(Course, request.course_id)
        await notify_new_risks(session, course=course, settings=settings)


async def refresh_due_courses(
    session_factory: SessionFactory, provider: WeatherProvider, settings: Settings
) -> None:
    """Start one refresh per due course, at the provider's rate. They run concurrently."""

    async def refresh_in_isolation(request: ForecastRequest) -> None:
        try:
            await refresh_course(session_factory, provider, settings, request)
        except Exception:
            # An exception would cancel the task group, and with it the other courses.
            logger.exception("weather refresh for course %s failed", request.course_id)

    async with asyncio.TaskGroup() as task_group:
        while True:
            async with session_factory.begin() as session:
                request = await claim_due_request(session)
            if request is None:
                return
            task_group.create_task(refresh_in_isolation(request))
            await asyncio.sleep(provider.get_request_interval(request).total_seconds())
