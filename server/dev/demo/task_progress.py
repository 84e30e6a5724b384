"""Gives the demo's tasks their status, and the times at which they started and finished."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

from dewline.clock import get_current_date, get_current_time, get_day_start
from dewline.plans.models import TaskStatus


@dataclass(frozen=True)
class TaskProgress:
    status: TaskStatus
    started_at: datetime | None = None
    finished_at: datetime | None = None
    blocked_reason: str | None = None


NOT_STARTED = TaskProgress(TaskStatus.TODO)


def simulate_finished_task(planned_start: datetime, duration_min: int) -> TaskProgress:
    random = Random(planned_start.timestamp() + duration_min)
    started_at = planned_start + timedelta(minutes=random.randint(2, 6))
    actual_duration = timedelta(minutes=round(duration_min * random.uniform(0.82, 1.04)) - 4)
    return TaskProgress(TaskStatus.DONE, started_at, started_at + actual_duration)


def simulate_current_task(
    planned_start: datetime, duration_min: int, *, progress_time: datetime, timezone: str
) -> TaskProgress:
    """Return the progress at progress_time, with no timestamp in the future or before today."""
    now, today = get_current_time(), get_current_date(timezone)
    day_start = get_day_start(today, timezone)
    elapsed = progress_time - planned_start
    duration = timedelta(minutes=duration_min)
    if elapsed <= timedelta(0):
        return NOT_STARTED
    started_at = max(now - elapsed, day_start)
    if elapsed < duration:
        return TaskProgress(TaskStatus.IN_PROGRESS, started_at)
    started_at = min(started_at, planned_start)
    return TaskProgress(TaskStatus.DONE, started_at, min(started_at + duration, now))
