"""Reads a course's stored weather, with the outputs of the turf models."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import (
    get_current_date,
    get_current_time,
    get_day_end,
    get_day_start,
    validate_range_length,
)
from dewline.courses.models import Course
from dewline.settings import Settings
from dewline.turf_models.dollar_spot import COEFFICIENTS
from dewline.turf_models.guidance import DRYING_HOUR_COUNT
from dewline.weather import model_outputs
from dewline.weather.models import WeatherDay, WeatherFetchState, WeatherHour
from dewline.weather.provider import WeatherSample
from dewline.weather.schemas import (
    ConditionsRead,
    WeatherDayRead,
    WeatherHourRead,
    WeatherQuery,
    WeatherRead,
)

STALE_AGE = timedelta(hours=12)
DEFAULT_RANGE = timedelta(days=7)
MAX_DAILY_RANGE_DAYS = 366

# Built once, because every phone runs them each morning.
SELECT_DAYS = (
    select(WeatherDay)
    .where(
        WeatherDay.course_id == bindparam("course_id"),
        WeatherDay.date.between(bindparam("from_date"), bindparam("to_date")),
    )
    .order_by(WeatherDay.date)
)
SELECT_STATE_AND_HOUR = (
    select(WeatherFetchState, WeatherHour)
    .outerjoin(
        WeatherHour,
        and_(
            WeatherHour.course_id == WeatherFetchState.course_id,
            WeatherHour.time == bindparam("hour_start"),
            WeatherHour.temp_c.is_not(None),
        ),
    )
    .where(WeatherFetchState.course_id == bindparam("course_id"))
)


async def list_stored_days(
    session: AsyncSession, *, course_id: UUID, from_date: date, to_date: date
) -> Sequence[WeatherDay]:
    """Return the rows from from_date to to_date inclusive, in date order."""
    parameters = {"course_id": course_id, "from_date": from_date, "to_date": to_date}
    return (await session.scalars(SELECT_DAYS, parameters)).all()


async def list_stored_hours(
    session: AsyncSession, *, course_id: UUID, start: datetime, end: datetime
) -> list[WeatherSample]:
    """Return the samples from start up to, and not including, end, in time order."""
    rows = await session.execute(
        select(WeatherHour.__table__)
        .where(
            WeatherHour.course_id == course_id, WeatherHour.time >= start, WeatherHour.time < end
        )
        .order_by(WeatherHour.time)
    )
    return [WeatherSample.model_validate(row) for row in rows]


async def read_days(
    session: AsyncSession, *, course: Course, from_date: date, to_date: date, settings: Settings
) -> list[WeatherDayRead]:
    stored_days = await list_stored_days(
        session, course_id=course.id, from_date=from_date - model_outputs.LOOKBACK, to_date=to_date
    )
    days = [WeatherDayRead.model_validate(day) for day in stored_days]
    coefficients = COEFFICIENTS[settings.dollar_spot_coefficients]
    model_outputs.apply_day_models(days, course.grass_type, coefficients)
    return [day for day in days if day.date >= from_date]


async def read_hours(
    session: AsyncSession, *, course: Course, from_date: date, to_date: date
) -> list[WeatherHourRead]:
    end = get_day_end(to_date, course.timezone)
    hours = await list_stored_hours(
        session,
        course_id=course.id,
        start=get_day_start(from_date, course.timezone),
        end=end + timedelta(hours=DRYING_HOUR_COUNT),
    )
    return [hour for hour in model_outputs.build_hour_reads(hours) if hour.time < end]


def select_current_conditions(
    state: WeatherFetchState, current_hour: WeatherHour | None
) -> ConditionsRead | None:
    """Return the conditions at the last fetch, or current_hour's forecast once that is later."""
    samples = [
        WeatherSample.model_validate(source)
        for source in (state.current_sample, current_hour)
        if source is not None
    ]
    if not samples:
        return None
    return model_outputs.build_conditions(max(samples, key=lambda sample: sample.time))


async def read_weather(
    session: AsyncSession, *, course: Course, from_date: date, to_date: date, settings: Settings
) -> WeatherRead:
    current_time = get_current_time()
    hour_start = current_time.replace(minute=0, second=0, microsecond=0)
    result = await session.execute(
        SELECT_STATE_AND_HOUR, {"course_id": course.id, "hour_start": hour_start}
    )
    state, current_hour = result.one_or_none() or (None, None)
    if state is None or state.fetched_at is None:
        return WeatherRead(current_conditions=None, days=[], fetched_at=None, is_stale=False)
    return WeatherRead(
        current_conditions=select_current_conditions(state, current_hour),
        days=await read_days(
            session, course=course, from_date=from_date, to_date=to_date, settings=settings
        ),
        fetched_at=state.fetched_at,
        is_stale=current_time - state.fetched_at > STALE_AGE,
    )


async def read_requested_weather(
    session: AsyncSession, *, course: Course, query: WeatherQuery, settings: Settings
) -> WeatherRead:
    """Apply the defaults and the length limit to query's range."""
    from_date = query.from_date or get_current_date(course.timezone)
    to_date = query.to_date or from_date + DEFAULT_RANGE
    validate_range_length(from_date, to_date, MAX_DAILY_RANGE_DAYS)
    return await read_weather(
        session, course=course, from_date=from_date, to_date=to_date, settings=settings
    )
