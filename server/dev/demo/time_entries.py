"""Ninety days of shifts, the crew who are clocked in now, and a few entries to review."""

from datetime import date, datetime, timedelta
from random import Random
from typing import Any

from shapely.geometry import shape
from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import DEV_ACCOUNTS
from dewline.clock import combine_local_time, get_current_date, get_current_time, get_day_start
from dewline.courses.models import Course
from dewline.courses.service import load_boundary
from dewline.database import JsonObject
from dewline.projection import METERS_PER_DEGREE
from dewline.time_entries.geofence import calculate_boundary_distance_m
from dewline.time_entries.models import TimeEntry, TimeEntryFlag
from dewline.time_entries.rules import calculate_auto_open_time
from dewline.users.models import Role, User
from dewline.users.service import list_users

HISTORY_DAY_COUNT = 90
POSITION_JITTER_DEGREES = 0.0001
OFF_SITE_OFFSET_M = 350
# One past entry in this many had no position and has been reviewed.
REVIEWED_ENTRY_INTERVAL = 70

Row = dict[str, Any]


def build_shift_row(random: Random, *, user: User, work_date: date) -> Row:
    timezone = user.course.timezone
    shift_start = combine_local_time(work_date, user.shift_start, timezone)
    shift_end = combine_local_time(work_date, user.shift_end, timezone)
    if work_date.isoweekday() >= 6:
        shift_end -= timedelta(hours=3)
    return {
        "course_id": user.course_id,
        "user_id": user.id,
        "work_date": work_date,
        "auto_open_at": calculate_auto_open_time(work_date, timezone),
        "clock_in": shift_start + timedelta(minutes=random.randint(-12, 5)),
        "clock_out": shift_end + timedelta(minutes=round(random.triangular(-20, 75, 0))),
        "lat": None,
        "lon": None,
        "accuracy_m": None,
        "boundary_distance_m": None,
        "stored_flags": [],
        "reviewed_flags": [],
    }


def set_on_site_positions(random: Random, rows: list[Row], boundary: JsonObject) -> None:
    interior_point = shape(boundary).representative_point()
    for row in rows:
        row["lat"] = interior_point.y + random.uniform(-1, 1) * POSITION_JITTER_DEGREES
        row["lon"] = interior_point.x + random.uniform(-1, 1) * POSITION_JITTER_DEGREES
        row["accuracy_m"] = random.randint(4, 18)
        row["boundary_distance_m"] = 0


def set_off_site_position(row: Row, boundary: JsonObject) -> None:
    _, _, _, north = shape(boundary).bounds
    lat = north + OFF_SITE_OFFSET_M / METERS_PER_DEGREE
    distance_m = calculate_boundary_distance_m(boundary, lat=lat, lon=row["lon"])
    row.update(lat=lat, boundary_distance_m=distance_m, stored_flags=[TimeEntryFlag.OFF_SITE])


def clear_position(row: Row) -> None:
    row.update(lat=None, lon=None, accuracy_m=None, boundary_distance_m=None)
    row["stored_flags"] = [TimeEntryFlag.NO_LOCATION]


def reopen_shift(random: Random, row: Row, *, day_start: datetime) -> None:
    """Leave the shift in progress. Before its usual start, it began a short time ago."""
    recent_time = get_current_time() - timedelta(minutes=random.randint(20, 45))
    row.update(clock_in=max(day_start, min(row["clock_in"], recent_time)), clock_out=None)


async def seed_time_entries(session: AsyncSession, *, course: Course) -> None:
    random = Random(0)
    current_date = get_current_date(course.timezone)
    users = [
        user for user in await list_users(session, course_id=course.id) if user.role != Role.ADMIN
    ]
    past_dates = [current_date - timedelta(days=age) for age in range(HISTORY_DAY_COUNT, 0, -1)]
    past_rows = [
        build_shift_row(random, user=user, work_date=work_date)
        for work_date in past_dates
        for user in users
        if work_date.isoweekday() in user.working_days
    ]
    # The test logins start clocked out, so that their first tap is a clock-in.
    login_emails = {account.email for account in DEV_ACCOUNTS.values()}
    current_rows = [
        build_shift_row(random, user=user, work_date=current_date)
        for user in users
        if user.active
        and user.email not in login_emails
        and current_date.isoweekday() in user.working_days
    ]
    for row in current_rows:
        reopen_shift(random, row, day_start=get_day_start(current_date, course.timezone))

    if boundary := await load_boundary(session, course=course):
        set_on_site_positions(random, past_rows + current_rows, boundary)
        set_off_site_position(current_rows[0], boundary)
    for row in past_rows[::REVIEWED_ENTRY_INTERVAL]:
        clear_position(row)
        row["reviewed_flags"] = row["stored_flags"]
    clear_position(past_rows[-4])
    past_rows[-1]["clock_out"] = None

    statement = insert(TimeEntry).execution_options(render_nulls=True)
    await session.execute(statement, past_rows + current_rows)
