"""The Plan Editor's warning rules. The app repeats them, because it edits plans offline.

Every time is a number of minutes from the course-local midnight that starts the plan's date.
"""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass, field
from datetime import date, time
from enum import StrEnum
from math import ceil
from uuid import UUID

from dewline.clock import MINUTES_PER_HOUR

DEFAULT_SPRAY_WIND_LIMIT_KPH = 20


class WarningCode(StrEnum):
    ASSIGNEE_INACTIVE = "assigneeInactive"
    ASSIGNEE_ABSENT = "assigneeAbsent"
    ASSIGNEE_DAY_OFF = "assigneeDayOff"
    ASSIGNEE_OVERLAP = "assigneeOverlap"
    SHIFT_EXCEEDED = "shiftExceeded"
    MISSING_CERTIFICATE = "missingCertificate"
    MACHINE_OUT_OF_SERVICE = "machineOutOfService"
    MACHINE_OVERLAP = "machineOverlap"
    AREA_RESTRICTED = "areaRestricted"
    HIGH_WIND = "highWind"


@dataclass(frozen=True)
class ScheduledTask:
    id: UUID
    start_minute: int
    duration_min: int
    assignee_id: UUID | None = None
    machine_id: UUID | None = None
    area_id: UUID | None = None
    # True if its template requires a certificate or, with no template, its machine is a sprayer.
    is_spraying: bool = False
    max_wind_kph: float | None = None
    is_done: bool = False

    @property
    def end_minute(self) -> int:
        return self.start_minute + self.duration_min

    @property
    def hours(self) -> range:
        """The hours of the day that the task touches."""
        return range(
            self.start_minute // MINUTES_PER_HOUR, ceil(self.end_minute / MINUTES_PER_HOUR)
        )


@dataclass(frozen=True)
class Worker:
    working_days: Set[int]  # ISO weekdays
    shift_minutes: int
    active: bool = True
    is_absent: bool = False
    has_certificate: bool = False
    certificate_expiry: date | None = None


@dataclass(frozen=True)
class DayConditions:
    date: date
    workers_by_id: Mapping[UUID, Worker]
    # Out of service or deactivated.
    unavailable_machine_ids: Set[UUID] = frozenset()
    # Includes every group that has a restricted member.
    restriction_end_minute_by_area_id: Mapping[UUID, int] = field(default_factory=dict)
    wind_kph_by_hour: Mapping[int, float] = field(default_factory=dict)


def get_minute_of_day(local_time: time) -> int:
    return local_time.hour * MINUTES_PER_HOUR + local_time.minute


def has_overlap(task: ScheduledTask, other_tasks: Sequence[ScheduledTask]) -> bool:
    """A task that is done no longer occupies its assignee or its machine."""
    return any(
        other.start_minute < task.end_minute and task.start_minute < other.end_minute
        for other in other_tasks
        if not other.is_done
    )


def find_unavailability(worker: Worker, plan_date: date) -> WarningCode | None:
    if not worker.active:
        return WarningCode.ASSIGNEE_INACTIVE
    if worker.is_absent:
        return WarningCode.ASSIGNEE_ABSENT
    if plan_date.isoweekday() not in worker.working_days:
        return WarningCode.ASSIGNEE_DAY_OFF
    return None


def has_valid_certificate(worker: Worker, plan_date: date) -> bool:
    return worker.has_certificate and plan_date <= (worker.certificate_expiry or date.max)


def list_assignee_warnings(
    task: ScheduledTask, other_tasks: Sequence[ScheduledTask], conditions: DayConditions
) -> list[WarningCode]:
    worker = conditions.workers_by_id.get(task.assignee_id) if task.assignee_id else None
    if worker is None:
        return []
    assignee_tasks = [other for other in other_tasks if other.assignee_id == task.assignee_id]
    earlier_minutes = sum(
        other.duration_min for other in assignee_tasks if other.start_minute <= task.start_minute
    )
    warnings = []
    if unavailability := find_unavailability(worker, conditions.date):
        warnings.append(unavailability)
    if has_overlap(task, assignee_tasks):
        warnings.append(WarningCode.ASSIGNEE_OVERLAP)
    if earlier_minutes + task.duration_min > worker.shift_minutes:
        warnings.append(WarningCode.SHIFT_EXCEEDED)
    if task.is_spraying and not has_valid_certificate(worker, conditions.date):
        warnings.append(WarningCode.MISSING_CERTIFICATE)
    return warnings


def list_machine_warnings(
    task: ScheduledTask, other_tasks: Sequence[ScheduledTask], conditions: DayConditions
) -> list[WarningCode]:
    if task.machine_id is None:
        return []
    warnings = []
    if task.machine_id in conditions.unavailable_machine_ids:
        warnings.append(WarningCode.MACHINE_OUT_OF_SERVICE)
    if has_overlap(task, [other for other in other_tasks if other.machine_id == task.machine_id]):
        warnings.append(WarningCode.MACHINE_OVERLAP)
    return warnings


def is_area_restricted(task: ScheduledTask, conditions: DayConditions) -> bool:
    if task.area_id is None:
        return False
    return task.start_minute < conditions.restriction_end_minute_by_area_id.get(task.area_id, 0)


def exceeds_wind_limit(task: ScheduledTask, conditions: DayConditions) -> bool:
    limit_kph = task.max_wind_kph
    if limit_kph is None and task.is_spraying:
        limit_kph = DEFAULT_SPRAY_WIND_LIMIT_KPH
    if limit_kph is None:
        return False
    return any(conditions.wind_kph_by_hour.get(hour, 0) > limit_kph for hour in task.hours)


def list_task_warnings(
    task: ScheduledTask, day_tasks: Sequence[ScheduledTask], conditions: DayConditions
) -> list[WarningCode]:
    """Return the warnings of task, which may or may not be one of day_tasks."""
    if task.is_done:
        return []
    other_tasks = [other for other in day_tasks if other.id != task.id]
    warnings = [
        *list_assignee_warnings(task, other_tasks, conditions),
        *list_machine_warnings(task, other_tasks, conditions),
    ]
    if is_area_restricted(task, conditions):
        warnings.append(WarningCode.AREA_RESTRICTED)
    if exceeds_wind_limit(task, conditions):
        warnings.append(WarningCode.HIGH_WIND)
    return warnings
