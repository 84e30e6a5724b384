"""The rules on a shift's times, as pure functions."""

from datetime import date, datetime, time, timedelta

from dewline.clock import combine_local_time
from dewline.errors import InvalidInputError, InvalidTimeRangeError

AUTO_OPEN_TIME = time(23, 59)
# Past midnight, a younger open entry is still its user's current shift.
OVERNIGHT_SHIFT_LIMIT = timedelta(hours=12)
# Also bounds how far back a query has to look for a shift that overlaps an instant.
MAX_SHIFT_DURATION = timedelta(hours=48)
MAX_CLOCK_SKEW = timedelta(minutes=5)


class ShiftTooLongError(InvalidInputError):
    code = "shift_too_long"


def calculate_minutes(clock_in: datetime, clock_out: datetime) -> int:
    """Return the elapsed minutes, rounding half up. Timestamps make a UTC offset change count."""
    elapsed_seconds = clock_out.timestamp() - clock_in.timestamp()
    return int((elapsed_seconds + 30) // 60)


def calculate_auto_open_time(work_date: date, timezone: str) -> datetime:
    return combine_local_time(work_date, AUTO_OPEN_TIME, timezone)


def validate_shift_times(clock_in: datetime, clock_out: datetime | None) -> None:
    if clock_out is None:
        return
    if clock_out < clock_in:
        raise InvalidTimeRangeError(f"clock_out {clock_out} precedes clock_in {clock_in}")
    if clock_out - clock_in > MAX_SHIFT_DURATION:
        raise ShiftTooLongError(f"duration {clock_out - clock_in} exceeds {MAX_SHIFT_DURATION}")


def has_clock_skew(
    *, occurred_at: datetime, device_time: datetime | None, server_time: datetime
) -> bool:
    """Return whether the phone's clock is wrong now, or was when it recorded occurred_at.

    A past occurred_at is no evidence, because a write can wait offline for days.
    """
    if device_time and abs(device_time - server_time) > MAX_CLOCK_SKEW:
        return True
    return occurred_at - server_time > MAX_CLOCK_SKEW
