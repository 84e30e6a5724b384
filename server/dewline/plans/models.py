from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dewline.scoping import CourseRecord


class PlanScope(StrEnum):
    DAY = "day"
    WEEK = "week"


class PlanStatus(StrEnum):
    DRAFT = "draft"
    PUBLISHED = "published"


class TaskStatus(StrEnum):
    TODO = "todo"
    IN_PROGRESS = "inProgress"
    DONE = "done"
    BLOCKED = "blocked"


class CleanupPass(StrEnum):
    CLOCKWISE = "clockwise"
    COUNTERCLOCKWISE = "counterclockwise"
    NONE = "none"


class Plan(CourseRecord):
    """A day plan holds tasks. A week plan covers the seven day plans that start at its date."""

    __tablename__ = "plans"
    __table_args__ = (UniqueConstraint("course_id", "scope", "date"),)

    date: Mapped[date]
    scope: Mapped[PlanScope]
    status: Mapped[PlanStatus] = mapped_column(default=PlanStatus.DRAFT)
    revision: Mapped[int] = mapped_column(default=0)  # 1 when first published
    published_at: Mapped[datetime | None]
    notice: Mapped[str] = mapped_column(default="")


class Task(CourseRecord):
    __tablename__ = "tasks"
    __table_args__ = (Index(None, "plan_id", "assignee_id"), Index(None, "course_id", "type"))

    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id"))
    area_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    type: Mapped[str]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # These users may still report work that they did before the reassignment reached them.
    former_assignee_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    machine_id: Mapped[UUID | None] = mapped_column(ForeignKey("machines.id"))
    start: Mapped[time]  # course-local
    duration_min: Mapped[int]
    notes: Mapped[str] = mapped_column(default="")
    # The lower clock-face hour of the line of cut, 1 to 6: 2 means "2 to 8 o'clock".
    cut_direction: Mapped[int | None]
    cut_height_mm: Mapped[float | None]
    cleanup_pass: Mapped[CleanupPass | None]
    ai_suggested: Mapped[bool] = mapped_column(default=False)
    # Set on carried-over work: the task as first planned, however often it was carried over.
    original_task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"), index=True)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.TODO)
    blocked_reason: Mapped[str | None]
    started_at: Mapped[datetime | None]
    finished_at: Mapped[datetime | None]
    # When a manager last set the status of this task on someone else's behalf.
    status_corrected_at: Mapped[datetime | None]
    removed_at: Mapped[datetime | None]
