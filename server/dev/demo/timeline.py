"""Keeps the demo's events within the working hours of the users who cause them."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta

from dewline.absences.models import Absence
from dewline.clock import combine_local_time, get_current_date, get_current_time, get_local_date
from dewline.users.models import User

# A snapshot shows the progress of this time of day, at whatever hour it is seeded.
SNAPSHOT_TIME = time(6, 42)


def get_progress_time(timezone: str, *, is_snapshot: bool) -> datetime:
    """Return the instant up to which the crew has worked."""
    if is_snapshot:
        return combine_local_time(get_current_date(timezone), SNAPSHOT_TIME, timezone)
    return get_current_time()


def list_working_users(
    users: Sequence[User], work_date: date, absences: Sequence[Absence] = ()
) -> list[User]:
    absent_ids = {
        absence.user_id
        for absence in absences
        if absence.start_date <= work_date <= absence.end_date
    }
    return [
        user
        for user in users
        if user.active and work_date.isoweekday() in user.working_days and user.id not in absent_ids
    ]


def find_last_working_date(user: User, latest_date: date) -> date:
    while latest_date.isoweekday() not in user.working_days:
        latest_date -= timedelta(days=1)
    return latest_date


def subtract_working_time(user: User, duration: timedelta) -> datetime:
    """Return the instant since which user has been at work for duration."""
    timezone, now = user.course.timezone, get_current_time()
    work_date = find_last_working_date(user, get_local_date(now, timezone))
    while True:
        shift_start = min(now, combine_local_time(work_date, user.shift_start, timezone))
        shift_end = min(now, combine_local_time(work_date, user.shift_end, timezone))
        if duration <= shift_end - shift_start:
            return shift_end - duration
        duration -= shift_end - shift_start
        work_date = find_last_working_date(user, work_date - timedelta(days=1))
