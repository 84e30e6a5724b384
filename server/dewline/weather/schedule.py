"""Decides which course is fetched next, and how far back."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_time
from dewline.courses.models import Course
from dewline.weather.models import WeatherFetchState
from dewline.weather.provider import ForecastRequest, WeatherSample

REFRESH_INTERVAL = timedelta(hours=3)
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 5, 15, 30, 60)]
BACKFILL_DAYS = 92
# The provider revises recent hours, so each fetch repeats this many days before the last one.
OVERLAP_DAYS = 2

# True also for a course that has no WeatherFetchState yet.
HAS_NEW_LOCATION = or_(
    WeatherFetchState.lat.is_distinct_from(Course.lat),
    WeatherFetchState.lon.is_distinct_from(Course.lon),
    WeatherFetchState.timezone.is_distinct_from(Course.timezone),
)
SELECT_DUE_COURSE = (
    select(Course)
    .outerjoin(WeatherFetchState)
    .where(
        Course.lat.is_not(None),
        Course.lon.is_not(None),
        or_(HAS_NEW_LOCATION, WeatherFetchState.next_fetch_at <= bindparam("current_time")),
    )
    .order_by(HAS_NEW_LOCATION.desc(), WeatherFetchState.next_fetch_at)
    .limit(1)
)


def has_same_location(state: WeatherFetchState, other: Course | ForecastRequest) -> bool:
    return (state.lat, state.lon, state.timezone) == (other.lat, other.lon, other.timezone)


def count_past_days(state: WeatherFetchState, current_time: datetime) -> int:
    if state.needs_backfill or state.fetched_at is None:
        return BACKFILL_DAYS
    return min((current_time - state.fetched_at).days + OVERLAP_DAYS, BACKFILL_DAYS)


async def record_fetch_attempt(session: AsyncSession, *, course: Course) -> ForecastRequest:
    """Return course's next request. Its retry is scheduled now, so that a crash is retried too."""
    if course.lat is None or course.lon is None:
        raise ValueError(f"course {course.id} has no lat and lon")
    state = await session.get(WeatherFetchState, course.id, with_for_update=True)
    if state is None:
        state = WeatherFetchState(course_id=course.id)
        session.add(state)
    if not has_same_location(state, course):
        state.lat, state.lon, state.timezone = course.lat, course.lon, course.timezone
        state.needs_backfill = True
        state.attempt_count = 0
    current_time = get_current_time()
    retry_delay = RETRY_DELAYS[min(state.attempt_count, len(RETRY_DELAYS) - 1)]
    state.next_fetch_at = current_time + retry_delay
    state.attempt_count += 1
    return ForecastRequest(
        course_id=course.id,
        lat=course.lat,
        lon=course.lon,
        timezone=course.timezone,
        past_days=count_past_days(state, current_time),
    )


async def claim_due_request(session: AsyncSession) -> ForecastRequest | None:
    """Return the request of the most urgent course: a new location, then the longest overdue."""
    course = await session.scalar(SELECT_DUE_COURSE, {"current_time": get_current_time()})
    return await record_fetch_attempt(session, course=course) if course else None


async def lock_fetch_state(session: AsyncSession, *, course_id: UUID) -> WeatherFetchState:
    return await session.get_one(WeatherFetchState, course_id, with_for_update=True)


async def is_request_superseded(session: AsyncSession, *, request: ForecastRequest) -> bool:
    """Return whether another location was requested while request was in flight."""
    state = await lock_fetch_state(session, course_id=request.course_id)
    return not has_same_location(state, request)


async def record_fetch_success(
    session: AsyncSession,
    *,
    request: ForecastRequest,
    fetched_at: datetime,
    current_sample: WeatherSample | None,
) -> None:
    state = await lock_fetch_state(session, course_id=request.course_id)
    state.fetched_at = fetched_at
    state.next_fetch_at = fetched_at + REFRESH_INTERVAL
    state.attempt_count = 0
    state.needs_backfill = False
    if current_sample:
        state.current_sample = current_sample.model_dump(mode="json", exclude_none=True)


async def postpone_fetch(session: AsyncSession, *, course_id: UUID, delay: timedelta) -> None:
    state = await lock_fetch_state(session, course_id=course_id)
    state.next_fetch_at = max(state.next_fetch_at, get_current_time() + delay)
