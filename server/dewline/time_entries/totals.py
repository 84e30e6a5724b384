"""The one definition of worked minutes, for every summary and report."""

from sqlalchemy import Integer, Subquery, cast, extract, func, select

from dewline.clock import get_day_start, validate_date_range
from dewline.pagination import RecordFilter
from dewline.time_entries.models import TimeEntry
from dewline.time_entries.queries import build_time_entry_conditions
from dewline.time_entries.rules import MAX_SHIFT_DURATION
from dewline.users.models import User


def select_counted_minutes(*, user: User, record_filter: RecordFilter) -> Subquery:
    """Return id, user_id, work_date, clock_in and counted_minutes of each closed entry.

    Sum counted_minutes for any total. Minutes that one person's entries share count for the entry
    that started first, even when that one precedes record_filter's dates, so periods add up.
    """
    validate_date_range(record_filter.from_date, record_filter.to_date)
    counted_until = func.max(TimeEntry.clock_out).over(
        partition_by=TimeEntry.user_id,
        order_by=(TimeEntry.clock_in, TimeEntry.id),
        rows=(None, -1),
    )
    # greatest() ignores the null counted_until of a person's first entry.
    counted_seconds = func.greatest(
        extract("epoch", TimeEntry.clock_out - func.greatest(TimeEntry.clock_in, counted_until)), 0
    )
    filter_without_start = record_filter.model_copy(update={"from_date": None})
    statement = select(
        TimeEntry.id,
        TimeEntry.user_id,
        TimeEntry.work_date,
        TimeEntry.clock_in,
        cast(func.round(counted_seconds / 60), Integer).label("counted_minutes"),
    ).where(
        TimeEntry.clock_out.is_not(None),
        *build_time_entry_conditions(user=user, record_filter=filter_without_start),
    )
    if record_filter.from_date is None:
        return statement.subquery()
    range_start = get_day_start(record_filter.from_date, user.course.timezone)
    entries = statement.where(TimeEntry.clock_in >= range_start - MAX_SHIFT_DURATION).subquery()
    return select(entries).where(entries.c.clock_in >= range_start).subquery()
