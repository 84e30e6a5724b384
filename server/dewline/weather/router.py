from typing import Annotated

from fastapi import Query

from dewline.auth.dependencies import CurrentUser
from dewline.auth.routing import create_router
from dewline.clock import get_current_date, validate_range_length
from dewline.database import DatabaseSession
from dewline.pagination import Page
from dewline.settings import AppSettings
from dewline.weather import queries
from dewline.weather.schemas import WeatherHourRead, WeatherQuery, WeatherRead

MAX_HOURLY_RANGE_DAYS = 16

router = create_router("weather")


@router.get("/weather")
async def get_weather(
    session: DatabaseSession,
    user: CurrentUser,
    settings: AppSettings,
    query: Annotated[WeatherQuery, Query()],
) -> WeatherRead:
    """from defaults to the current date, and to defaults to 7 days after from."""
    return await queries.read_requested_weather(
        session, course=user.course, query=query, settings=settings
    )


@router.get("/weather/hours")
async def list_weather_hours(
    session: DatabaseSession, user: CurrentUser, query: Annotated[WeatherQuery, Query()]
) -> Page[WeatherHourRead]:
    """from defaults to the current date, and to defaults to from."""
    from_date = query.from_date or get_current_date(user.course.timezone)
    to_date = query.to_date or from_date
    validate_range_length(from_date, to_date, MAX_HOURLY_RANGE_DAYS)
    hours = await queries.read_hours(
        session, course=user.course, from_date=from_date, to_date=to_date
    )
    return Page(items=hours)
