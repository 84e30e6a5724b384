"""Ninety days of shifts, the crew who are clocked in now, and a few entries to review."""

from datetime import date, datetime, timedelta
from random import Random
from typing import Any
from uuid import UUID, uuid5

from shapely.geometry import shape
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.timeline import get_progress_time, list_working_users
from dev.demo.users import is_test_login
from dewline.absences.models import Absence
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


def derive_shift_id(user_id: UUID, work_date: date) -> UUID:
    return uuid5(user_id, work_date.isoformat())


def build_shift_row(*, user: User, work_date: date) -> Row:
    random = Random(f"{user.name} {work_date}")
    timezone = user.course.timezone
    shift_start = combine_local_time(work_date, user.shift_start, timezone)
    shift_end = combine_local_time(work_date, user.shift_end, timezone)
    return {
        "id": derive_shift_id(user.id, work_date),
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
    """Leave the shift in progress. In a snapshot before its start, it began a short time ago."""
    now = get_current_time()
    if row["clock_in"] > now:
        row["clock_in"] = max(day_start, now - timedelta(minutes=random.randint(20, 45)))
    row["clock_out"] = None


def add_review_flags(rows: list[Row], *, current_date: date, boundary: JsonObject | None) -> None:
    past_rows = [row for row in rows if row["work_date"] < current_date]
    # A later run can close yesterday's shifts, so the forgotten clock-out is older.
    older_rows = [row for row in rows if row["work_date"] < current_date - timedelta(days=1)]
    for row in older_rows[:-1:REVIEWED_ENTRY_INTERVAL]:
        clear_position(row)
        row["reviewed_flags"] = row["stored_flags"]
    older_rows[-1]["clock_out"] = None
    clear_position(past_rows[-4])
    if boundary:
        set_off_site_position(rows[-1], boundary)


async def list_shift_rows(session: AsyncSession, *, course: Course, first_date: date) -> list[Row]:
    """The test logins have no shift on the current date, so that their first tap is a clock-in."""
    current_date = get_current_date(course.timezone)
    users = await list_users(session, course_id=course.id)
    absences = (await session.scalars(select(Absence).filter_by(course_id=course.id))).all()
    day_count = (current_date - first_date).days + 1
    return [
        build_shift_row(user=user, work_date=work_date)
        for work_date in (first_date + timedelta(days=offset) for offset in range(day_count))
        for user in list_working_users(users, work_date, absences)
        if user.role != Role.ADMIN and not (is_test_login(user) and work_date == current_date)
    ]


async def seed_time_entries(session: AsyncSession, *, course: Course, is_snapshot: bool) -> None:
    """Add the shifts since the last seeded date, and close those that have ended since."""
    random = Random(0)
    current_date = get_current_date(course.timezone)
    progress_time = get_progress_time(course.timezone, is_snapshot=is_snapshot)
    statement = select(TimeEntry.id, TimeEntry.user_id, TimeEntry.work_date)
    seeded_dates, skipped_ids = set(), set()
    for entry in await session.execute(statement.filter_by(course_id=course.id)):
        shift_id = derive_shift_id(entry.user_id, entry.work_date)
        if entry.id == shift_id:
            seeded_dates.add(entry.work_date)
        else:
            # The user has an entry from the app on that date.
            skipped_ids.add(shift_id)

    first_date = max(seeded_dates, default=current_date - timedelta(days=HISTORY_DAY_COUNT))
    rows = [
        row
        for row in await list_shift_rows(session, course=course, first_date=first_date)
        if row["clock_in"] <= progress_time and row["id"] not in skipped_ids
    ]
    if not rows:
        return
    for row in rows:
        if row["clock_out"] > progress_time:
            reopen_shift(random, row, day_start=get_day_start(current_date, course.timezone))
    boundary = await load_boundary(session, course=course)
    if boundary:
        set_on_site_positions(random, rows, boundary)
    if not seeded_dates:
        add_review_flags(rows, current_date=current_date, boundary=boundary)

    upsert = insert(TimeEntry).execution_options(render_nulls=True)
    await session.execute(
        upsert.on_conflict_do_update(
            index_elements=[TimeEntry.id],
            set_={"clock_out": upsert.excluded.clock_out},
            where=TimeEntry.clock_out.is_(None) & TimeEntry.corrected_at.is_(None),
        ),
        rows,
    )
