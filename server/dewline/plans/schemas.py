from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from dewline.clock import DAYS_PER_WEEK, MINUTES_PER_DAY, get_current_time
from dewline.plans.models import CleanupPass, PlanScope, PlanStatus, TaskStatus
from dewline.schemas import (
    OMITTED,
    ApiModel,
    LocalDate,
    LocalTime,
    LongText,
    Name,
    ShortText,
    Timestamp,
)

MAX_TASKS_PER_DAY = 1000

DurationMinutes = Annotated[int, Field(ge=1, le=MINUTES_PER_DAY)]
CutDirection = Annotated[int, Field(ge=1, le=6)]
CutHeightMm = Annotated[float, Field(gt=0, le=200)]


class PlanQuery(ApiModel):
    """date defaults to the course's current date. to extends it to a range of day plans."""

    date: LocalDate | None = None
    to: LocalDate | None = None
    scope: PlanScope = PlanScope.DAY


class PlanCreate(ApiModel):
    date: LocalDate
    scope: PlanScope = PlanScope.DAY


class TaskUpsert(ApiModel):
    """A new task needs type, start and durationMin. An existing one takes only what changed."""

    id: UUID = Field(default_factory=uuid4)
    area_id: UUID | None = None
    type: Name = OMITTED
    assignee_id: UUID | None = None
    machine_id: UUID | None = None
    start: LocalTime = OMITTED
    duration_min: DurationMinutes = OMITTED
    notes: LongText = OMITTED
    cut_direction: CutDirection | None = None
    cut_height_mm: CutHeightMm | None = None
    cleanup_pass: CleanupPass | None = None
    ai_suggested: bool = OMITTED
    original_task_id: UUID | None = None
    issue_id: UUID | None = Field(
        default=None, exclude=True, description="An open issue to link, unless it has a task by now"
    )


class PlanUpdate(ApiModel):
    upsert_tasks: list[TaskUpsert] = Field([], max_length=MAX_TASKS_PER_DAY)
    remove_task_ids: list[UUID] = Field([], max_length=MAX_TASKS_PER_DAY)
    notice: LongText | None = None


class PlanUpdateBatch(ApiModel):
    updates_by_plan_id: dict[UUID, PlanUpdate] = Field(max_length=DAYS_PER_WEEK)


class TaskStatusUpdate(ApiModel):
    status: TaskStatus
    blocked_reason: ShortText | None = None
    occurred_at: Timestamp = Field(default_factory=get_current_time)

    @model_validator(mode="after")
    def require_blocked_reason(self) -> Self:
        if self.status == TaskStatus.BLOCKED and not self.blocked_reason:
            raise ValueError("blockedReason is required when status is blocked")
        return self


class TaskRead(ApiModel):
    id: UUID
    plan_id: UUID
    area_id: UUID | None
    type: str
    assignee_id: UUID | None
    machine_id: UUID | None
    start: LocalTime
    duration_min: int
    notes: str
    cut_direction: int | None
    cut_height_mm: float | None
    cleanup_pass: CleanupPass | None
    ai_suggested: bool
    original_task_id: UUID | None
    status: TaskStatus
    blocked_reason: str | None
    started_at: datetime | None
    finished_at: datetime | None


class PlanRead(ApiModel):
    """A day plan has tasks, and a week plan has days."""

    id: UUID
    course_id: UUID
    date: date
    scope: PlanScope
    status: PlanStatus
    revision: int
    published_at: datetime | None
    notice: str
    tasks: list[TaskRead] = Field(default_factory=list)
    days: list["PlanRead"] = Field(default_factory=list)
