"""Morning measurements on a few greens, drifting in and out of their target bands."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta
from math import sin, tau
from random import Random
from typing import NamedTuple

from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import DEV_ACCOUNTS
from dev.demo.timeline import list_working_users
from dewline.areas.models import Area, AreaKind
from dewline.areas.service import list_areas
from dewline.clock import combine_local_time, get_current_date, get_current_time
from dewline.courses.models import Course
from dewline.measurements.models import Measurement, MeasurementTarget, MeasurementType
from dewline.users.models import Role, User
from dewline.users.service import list_users

HISTORY_DAYS = 90
DRIFT_PERIOD_DAYS = 37
START_TIME = time(6, 50)
TIME_PER_GREEN = timedelta(minutes=10)
SAMPLED_GREEN_STEP = 6
USER_NAMES = {DEV_ACCOUNTS[Role.MANAGER].name, "Priya Nair"}


class Series(NamedTuple):
    type: MeasurementType
    target_minimum: float
    target_maximum: float
    steps_per_unit: int  # the instrument's resolution
    interval_days: int


SERIES = [
    Series(MeasurementType.GREEN_SPEED_FT, 9.5, 11, 12, 1),
    Series(MeasurementType.MOISTURE_PERCENT, 16, 22, 10, 1),
    Series(MeasurementType.FIRMNESS, 85, 100, 1, 3),
    Series(MeasurementType.CLIP_HEIGHT_MM, 3, 3.6, 10, 7),
    Series(MeasurementType.CLIPPING_VOLUME_L, 5, 11, 2, 2),
    Series(MeasurementType.SOIL_TEMPERATURE_C, 10, 18, 10, 2),
]


def generate_measurements(
    series: Series, *, course: Course, greens: list[Area], users: list[User], after: datetime
) -> Iterator[dict[str, object]]:
    random = Random(series.type)
    now, today = get_current_time(), get_current_date(course.timezone)
    midpoint = (series.target_minimum + series.target_maximum) / 2
    half_width = series.target_maximum - midpoint
    for days_ago in range(
        today.toordinal() % series.interval_days, HISTORY_DAYS, series.interval_days
    ):
        local_date = today - timedelta(days_ago)
        start = combine_local_time(local_date, START_TIME, course.timezone)
        working_users = list_working_users(users, local_date)
        if not working_users:
            continue
        user_id = random.choice(working_users).id
        drift = 0.9 * sin(tau * local_date.toordinal() / DRIFT_PERIOD_DAYS)
        for index, green in enumerate(greens):
            value = midpoint + half_width * (drift + random.uniform(-0.45, 0.45))
            taken_at = start + index * TIME_PER_GREEN
            if after < taken_at <= now:
                yield {
                    "course_id": course.id,
                    "area_id": green.id,
                    "user_id": user_id,
                    "type": series.type,
                    "value": round(value * series.steps_per_unit) / series.steps_per_unit,
                    "taken_at": taken_at,
                }


async def seed_measurements(session: AsyncSession, *, course: Course) -> None:
    """Add the measurements since the latest stored one."""
    areas = await list_areas(session, course_id=course.id)
    all_greens = [area for area in areas if area.kind == AreaKind.GREEN and not area.member_ids]
    greens = all_greens[::SAMPLED_GREEN_STEP]
    users = await list_users(session, course_id=course.id)
    users = [user for user in users if user.name in USER_NAMES]
    last_taken_at = await session.scalar(
        select(func.max(Measurement.taken_at)).where(Measurement.course_id == course.id)
    )
    after = last_taken_at or get_current_time() - timedelta(HISTORY_DAYS)
    rows: list[dict[str, object]] = []
    for series in SERIES:
        rows += generate_measurements(
            series, course=course, greens=greens, users=users, after=after
        )
    if rows:
        await session.execute(insert(Measurement), rows)


def seed_measurement_targets(session: AsyncSession, *, course: Course) -> None:
    for series in SERIES:
        session.add(
            MeasurementTarget(
                course_id=course.id,
                type=series.type,
                minimum=series.target_minimum,
                maximum=series.target_maximum,
            )
        )
