"""The current time, and conversions between instants and a course's local dates."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dewline.errors import InvalidInputError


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
