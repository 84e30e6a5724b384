"""The steps that every write of a time entry shares."""

from datetime import UTC, datetime
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, lazyload

from dewline.clock import get_local_date
from dewline.errors import ConflictError
from dewline.scoping import get_course_record
from dewline.time_entries.models import OPEN_ENTRY_INDEX_NAME, TimeEntry, TimeEntryFlag
from dewline.time_entries.queries import get_time_entry
from dewline.time_entries.rules import (
    MAX_SHIFT_DURATION,
    calculate_auto_open_time,
    validate_shift_times,
)
from dewline.users.models import User
from dewline.users.service import lock_user

# Built once, because every phone runs it each morning.
OTHER_ENTRY = aliased(TimeEntry)
HAS_OVERLAP = exists().where(
    OTHER_ENTRY.user_id == TimeEntry.user_id,
    OTHER_ENTRY.id != TimeEntry.id,
    OTHER_ENTRY.clock_in >= TimeEntry.clock_in - MAX_SHIFT_DURATION,
    OTHER_ENTRY.clock_in < func.coalesce(TimeEntry.clock_out, TimeEntry.clock_in),
    func.coalesce(OTHER_ENTRY.clock_out, OTHER_ENTRY.clock_in) > TimeEntry.clock_in,
)
SELECT_OVERLAPS = (
    select(TimeEntry, HAS_OVERLAP)
    .options(lazyload(TimeEntry.user))
    .where(
        TimeEntry.user_id == bindparam("user_id"),
        TimeEntry.clock_in.between(bindparam("start"), bindparam("end")),
    )
)


class AlreadyClockedInError(ConflictError):
    code = "already_clocked_in"


async def lock_time_entry(session: AsyncSession, *, user: User, entry_id: UUID) -> TimeEntry:
    """Return the entry under its user's lock, since overlap flags depend on all their entries."""
    entry = await get_time_entry(session, user=user, entry_id=entry_id)
    await lock_user(session, course_id=user.course_id, user_id=entry.user_id)
    return await get_course_record(
        session, TimeEntry, course_id=user.course_id, record_id=entry_id, for_update=True
    )


async def find_existing_entry(
    session: AsyncSession, *, owner: User, entry_id: UUID
) -> TimeEntry | None:
    """Return owner's entry from an earlier request with the same client-generated id."""
    entry = await session.get(TimeEntry, entry_id)
    if entry and entry.user_id != owner.id:
        raise ConflictError(f"id {entry_id} is already in use")
    return entry


def set_flag(entry: TimeEntry, flag: TimeEntryFlag) -> None:
    if flag not in entry.stored_flags:
        entry.stored_flags = [*entry.stored_flags, flag]


def clear_flag(entry: TimeEntry, flag: TimeEntryFlag) -> None:
    entry.stored_flags = [name for name in entry.stored_flags if name != flag]
    entry.reviewed_flags = [name for name in entry.reviewed_flags if name != flag]


async def update_overlap_flags(session: AsyncSession, *, user_id: UUID, clock_in: datetime) -> None:
    """Recompute overlap on the entries that a shift starting at clock_in can reach.

    An open entry counts as the instant of its clock-in, so a forgotten clock-out overlaps no
    later shift.
    """
    parameters = {
        "user_id": user_id,
        "start": clock_in - MAX_SHIFT_DURATION,
        "end": clock_in + MAX_SHIFT_DURATION,
    }
    for entry, is_overlapping in await session.execute(SELECT_OVERLAPS, parameters):
        if is_overlapping:
            set_flag(entry, TimeEntryFlag.OVERLAP)
        else:
            clear_flag(entry, TimeEntryFlag.OVERLAP)


async def save_shift_times(
    session: AsyncSession, *, entry: TimeEntry, clock_in: datetime, clock_out: datetime | None
) -> None:
    """Store a new or existing entry with these times, and update what derives from them."""
    validate_shift_times(clock_in, clock_out)
    timezone = entry.user.course.timezone
    work_date = get_local_date(clock_in, timezone)
    entry.clock_in = clock_in.astimezone(UTC)
    entry.clock_out = clock_out.astimezone(UTC) if clock_out else None
    entry.work_date = work_date
    entry.auto_open_at = calculate_auto_open_time(work_date, timezone)
    session.add(entry)
    try:
        await session.flush()
    except IntegrityError as error:
        if (
            isinstance(error.orig, UniqueViolation)
            and error.orig.diag.constraint_name == OPEN_ENTRY_INDEX_NAME
        ):
            raise AlreadyClockedInError(f"user has an open entry on {work_date}") from error
        raise
    await update_overlap_flags(session, user_id=entry.user_id, clock_in=clock_in)
