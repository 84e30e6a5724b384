"""Reads time entries as a given user may see them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from dewline.audit.corrections import require_record_access
from dewline.clock import get_current_date, get_current_time
from dewline.pagination import Page, RecordFilter, build_date_conditions, fetch_page
from dewline.scoping import get_course_record
from dewline.time_entries.models import TimeEntry
from dewline.time_entries.rules import OVERNIGHT_SHIFT_LIMIT
from dewline.time_entries.schemas import TimeEntryQuery, TimeEntryRead
from dewline.users.models import User

# A list shows only each user's name, so it joins neither their other columns nor their course.
SELECT_LISTED_ENTRIES = select(TimeEntry).options(
    joinedload(TimeEntry.user).load_only(User.name).lazyload(User.course)
)


def build_time_entry_conditions(
    *, user: User, record_filter: RecordFilter
) -> list[ColumnElement[bool]]:
    """Return the conditions for the entries in record_filter. Crew match only their own."""
    conditions = [
        TimeEntry.course_id == user.course_id,
        *build_date_conditions(TimeEntry.clock_in, record_filter, user.course.timezone),
    ]
    if not user.is_manager:
        conditions.append(TimeEntry.user_id == user.id)
    if record_filter.user_id:
        conditions.append(TimeEntry.user_id == record_filter.user_id)
    return conditions


def build_needs_review_condition() -> ColumnElement[bool]:
    """Return TimeEntry.needs_review as SQL."""
    return or_(
        TimeEntry.has_unreviewed_flag,
        and_(TimeEntry.clock_out.is_(None), TimeEntry.auto_open_at < get_current_time()),
    )


def build_clocked_in_condition(timezone: str) -> ColumnElement[bool]:
    """Match the shifts in progress, and not those whose clock-out was forgotten."""
    return and_(
        TimeEntry.clock_out.is_(None),
        or_(
            TimeEntry.work_date == get_current_date(timezone),
            TimeEntry.clock_in > get_current_time() - OVERNIGHT_SHIFT_LIMIT,
        ),
    )


async def list_time_entries(
    session: AsyncSession, *, user: User, query: TimeEntryQuery
) -> Page[TimeEntryRead]:
    conditions = build_time_entry_conditions(user=user, record_filter=query)
    if query.needs_review:
        conditions.append(build_needs_review_condition())
    if query.clocked_in:
        conditions.append(build_clocked_in_condition(user.course.timezone))
    entries, next_cursor = await fetch_page(
        session,
        SELECT_LISTED_ENTRIES.where(*conditions),
        sort_column=TimeEntry.clock_in,
        id_column=TimeEntry.id,
        query=query,
    )
    items = [TimeEntryRead.model_validate(entry) for entry in entries]
    return Page(items=items, next_cursor=next_cursor)


async def get_time_entry(session: AsyncSession, *, user: User, entry_id: UUID) -> TimeEntry:
    entry = await get_course_record(
        session, TimeEntry, course_id=user.course_id, record_id=entry_id
    )
    require_record_access(user=user, record=entry)
    return entry
