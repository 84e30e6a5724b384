"""Morning measurements on a few greens, drifting in and out of their target bands."""

from collections.abc import Iterator
from datetime import time, timedelta
from math import sin, tau
from random import Random
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import DEV_ACCOUNTS
from dewline.areas.models import Area, AreaKind
from dewline.areas.service import list_areas
from dewline.clock import combine_local_time, get_current_date, get_current_time
from dewline.courses.models import Course
from dewline.measurements.models import Measurement, MeasurementTarget, MeasurementType
from dewline.users.models import Role
from dewline.users.service import list_users

HISTORY_DAYS = 90
DRIFT_PERIOD_DAYS = 37
START_TIME = time(6, 20)
TIME_PER_GREEN = timedelta(minutes=10)
SAMPLED_GREEN_STEP = 6
USER_NAMES = {DEV_ACCOUNTS[Role.CREW].name, DEV_ACCOUNTS[Role.MANAGER].name, "Tom Olsen"}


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
    series: Series, *, course: Course, greens: list[Area], user_ids: list[UUID]
) -> Iterator[dict[str, object]]:
    random = Random(series.type)
    now, today = get_current_time(), get_current_date(course.timezone)
    midpoint = (series.target_minimum + series.target_maximum) / 2
    half_width = series.target_maximum - midpoint
    for days_ago in range(0, HISTORY_DAYS, series.interval_days):
        start = combine_local_time(today - timedelta(days_ago), START_TIME, course.timezone)
        user_id = random.choice(user_ids)
        drift = -0.9 * sin(tau * days_ago / DRIFT_PERIOD_DAYS)
        for index, green in enumerate(greens):
            value = midpoint + half_width * (drift + random.uniform(-0.45, 0.45))
            taken_at = start + index * TIME_PER_GREEN
            if taken_at <= now:
                yield {
                    "course_id": course.id,
                    "area_id": green.id,
                    "user_id": user_id,
                    "type": series.type,
                    "value": round(value * series.steps_per_unit) / series.steps_per_unit,
                    "taken_at": taken_at,
                }


async def seed_measurements(session: AsyncSession, *, course: Course) -> None:
    areas = await list_areas(session, course_id=course.id)
    all_greens = [area for area in areas if area.kind == AreaKind.GREEN and not area.member_ids]
    greens = all_greens[::SAMPLED_GREEN_STEP]
    users = await list_users(session, course_id=course.id)
    user_ids = [user.id for user in users if user.name in USER_NAMES]
    rows: list[dict[str, object]] = []
    for series in SERIES:
        rows += generate_measurements(series, course=course, greens=greens, user_ids=user_ids)
        session.add(
            MeasurementTarget(
                course_id=course.id,
                type=series.type,
                minimum=series.target_minimum,
                maximum=series.target_maximum,
            )
        )
    if rows:
        await session.execute(insert(Measurement), rows)
