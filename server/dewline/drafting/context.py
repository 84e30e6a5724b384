"""Everything that a draft depends on, as plain values."""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass, field
from datetime import date
from uuid import UUID

from dewline.application_records.schemas import FungicideStatusRead, RegulatorStatusRead
from dewline.areas.models import AreaKind
from dewline.courses.models import UnitSystem
from dewline.issues.models import Issue
from dewline.machines.models import Machine
from dewline.plans.models import CleanupPass, TaskStatus
from dewline.plans.warnings import DayConditions
from dewline.task_templates.models import TaskTemplate
from dewline.turf_models.guidance import SprayRating
from dewline.users.models import Language
from dewline.weather.schemas import WeatherDayRead


@dataclass(frozen=True)
class DatedTask:
    """A stored task or an earlier suggestion. Minutes count from course-local midnight."""

    id: UUID
    date: date
    type: str
    start_minute: int
    duration_min: int
    area_id: UUID | None = None
    assignee_id: UUID | None = None
    machine_id: UUID | None = None
    status: TaskStatus = TaskStatus.TODO
    worked_minutes: float | None = None
    notes: str = ""
    cut_direction: int | None = None
    cut_height_mm: float | None = None
    cleanup_pass: CleanupPass | None = None
    original_task_id: UUID | None = None
    issue_id: UUID | None = None


@dataclass(frozen=True)
class CrewMember:
    id: UUID
    name: str
    shift_start_minute: int
    is_manager: bool = False


@dataclass(frozen=True)
class DraftArea:
    name: str
    kind: AreaKind
    # An area that is not a group is its own only member.
    member_ids: Set[UUID]


@dataclass(frozen=True)
class DraftDay:
    plan_id: UUID
    conditions: DayConditions
    spray_rating_by_hour: Mapping[int, SprayRating | None] = field(default_factory=dict)

    @property
    def date(self) -> date:
        return self.conditions.date


@dataclass(frozen=True)
class DraftContext:
    """People, machines, areas and templates are the active ones."""

    current_date: date
    timezone: str
    language: Language
    units: UnitSystem
    days: Sequence[DraftDay]
    # In date order, from the start of the history window to the last of days.
    tasks: Sequence[DatedTask]
    crew: Sequence[CrewMember]
    machines_by_id: Mapping[UUID, Machine]
    areas_by_id: Mapping[UUID, DraftArea]
    templates_by_name: Mapping[str, TaskTemplate]
    default_area_id_by_type: Mapping[str, UUID | None]
    inactive_types: Set[str] = frozenset()
    weather_by_date: Mapping[date, WeatherDayRead] = field(default_factory=dict)
    unplanned_issues: Sequence[Issue] = ()
    fungicide_statuses: Sequence[FungicideStatusRead] = ()
    regulator_statuses: Sequence[RegulatorStatusRead] = ()

    def has_common_member(self, first_area_id: UUID | None, second_area_id: UUID | None) -> bool:
        """Tell whether two areas overlap. None stands for the whole course."""
        if first_area_id is None or second_area_id is None or first_area_id == second_area_id:
            return True
        first, second = self.areas_by_id.get(first_area_id), self.areas_by_id.get(second_area_id)
        return bool(first and second and not first.member_ids.isdisjoint(second.member_ids))

    def find_starter(self, starter_key: str) -> TaskTemplate | None:
        templates = self.templates_by_name.values()
        return next((item for item in templates if item.starter_key == starter_key), None)

    def find_last_task(
        self, task_type: str, area_id: UUID | None, *, before: date
    ) -> DatedTask | None:
        """Return the latest such task that was done, or that is still to come."""
        for task in reversed(self.tasks):
            if task.type != task_type or task.date >= before:
                continue
            is_expected = task.date >= self.current_date and task.status != TaskStatus.BLOCKED
            is_counted = is_expected or task.status == TaskStatus.DONE
            if is_counted and self.has_common_member(task.area_id, area_id):
                return task
        return None
