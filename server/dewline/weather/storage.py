"""Writes a fetched forecast as hours and days."""

import asyncio
from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_time, get_day_end, get_day_start, get_local_date
from dewline.weather.aggregation import aggregate_days
from dewline.weather.models import WeatherDay, WeatherHour
from dewline.weather.provider import Forecast, ForecastRequest
from dewline.weather.queries import list_stored_hours
from dewline.weather.schedule import record_fetch_success


def build_hour_upsert() -> Insert:
    """Return an upsert in which a null keeps the stored value."""
    statement = insert(WeatherHour).execution_options(render_nulls=True)
    return statement.on_conflict_do_update(
        index_elements=[WeatherHour.course_id, WeatherHour.time],
        set_={
            column.name: func.coalesce(statement.excluded[column.name], column)
            for column in WeatherHour.__table__.columns
            if not column.primary_key
        },
    )


def build_day_upsert() -> Insert:
    statement = insert(WeatherDay).execution_options(render_nulls=True)
    return statement.on_conflict_do_update(
        index_elements=[WeatherDay.course_id, WeatherDay.date], set_=statement.excluded
    )


async def store_forecast(
    session: AsyncSession, *, request: ForecastRequest, forecast: Forecast
) -> None:
    """Merge forecast into the stored hours, then rebuild each day that it overlaps from those."""
    course_id, timezone = request.course_id, request.timezone
    fetched_at = get_current_time()
    await record_fetch_success(
        session, request=request, fetched_at=fetched_at, current_sample=forecast.current
    )
    await session.execute(
        build_hour_upsert(),
        [hour.model_dump() | {"course_id": course_id} for hour in forecast.hours],
    )
    first_date = get_local_date(forecast.hours[0].time, timezone)
    hours = await list_stored_hours(
        session,
        course_id=course_id,
        # first_date's Pythium period starts on the day before.
        start=get_day_start(first_date - timedelta(days=1), timezone),
        end=get_day_end(get_local_date(forecast.hours[-1].time, timezone), timezone),
    )
    days = await asyncio.to_thread(aggregate_days, hours, timezone)
    await session.execute(
        build_day_upsert(),
        [
            asdict(day) | {"course_id": course_id, "fetched_at": fetched_at}
            for day in days
            if day.date >= first_date
        ],
    )
