"""The current time, and conversions between instants and a course's local dates."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dewline.errors import InvalidInputError

SECONDS_PER_MINUTE = 60
MINUTES_PER_HOUR = 60
MINUTES_PER_DAY = 1440
DAYS_PER_WEEK = 7


class InvalidDateRangeError(InvalidInputError):
    code = "invalid_date_range"


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def get_current_date(timezone: str) -> date:
    return get_local_date(get_current_time(), timezone)


def combine_local_time(local_date: date, local_time: time, timezone: str) -> datetime:
    """Return the instant, in UTC, at which clocks in timezone show local_date and local_time."""
    return datetime.combine(local_date, local_time, ZoneInfo(timezone)).astimezone(UTC)


def get_day_start(local_date: date, timezone: str) -> datetime:
    return combine_local_time(local_date, time.min, timezone)


def get_day_end(local_date: date, timezone: str) -> datetime:
    """Return the exclusive end of local_date, which is the start of the next day."""
    return get_day_start(local_date + timedelta(days=1), timezone)


def validate_date_range(from_date: date | None, to_date: date | None) -> None:
    if from_date and to_date and to_date < from_date:
        raise InvalidDateRangeError(f"to {to_date} precedes from {from_date}")


def validate_range_length(from_date: date, to_date: date, max_day_count: int) -> None:
    validate_date_range(from_date, to_date)
    if (to_date - from_date).days >= max_day_count:
        raise InvalidDateRangeError(f"{from_date} to {to_date} exceeds {max_day_count} days")
