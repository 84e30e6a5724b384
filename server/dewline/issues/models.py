from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship, synonym

from dewline.scoping import CourseRecord
from dewline.users.models import User


class IssueCategory(StrEnum):
    IRRIGATION = "irrigation"
    TURF_DAMAGE = "turfDamage"
    HAZARD = "hazard"
    EQUIPMENT = "equipment"
    OTHER = "other"


class IssuePriority(StrEnum):
    LOW = "low"
    MEDIUM = "med"
    HIGH = "high"


class IssueStatus(StrEnum):
    OPEN = "open"
    IN_PROGRESS = "inProgress"
    RESOLVED = "resolved"


class IssueEventKind(StrEnum):
    EDITED = "edited"
    TASK_CREATED = "taskCreated"
    TASK_BLOCKED = "taskBlocked"
    TASK_REMOVED = "taskRemoved"
    STARTED = "started"
    RESOLVED = "resolved"
    REOPENED = "reopened"


class Issue(CourseRecord):
    __tablename__ = "issues"
    __table_args__ = (
        Index(None, "course_id", "created_at", "id"),
        Index(None, "course_id", "status", "created_at"),
        Index(None, "course_id", "resolved_at"),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    lat: Mapped[float]
    lon: Mapped[float]
    # The area nearest to the pin, when the pin was last set.
    area_id: Mapped[UUID | None] = mapped_column(ForeignKey("areas.id"))
    machine_id: Mapped[UUID | None] = mapped_column(ForeignKey("machines.id"))
    category: Mapped[IssueCategory]
    priority: Mapped[IssuePriority]
    description: Mapped[str] = mapped_column(default="")
    photo_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    status: Mapped[IssueStatus] = mapped_column(default=IssueStatus.OPEN)
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"), unique=True)
    # The time of the report on the phone, which can be long before the server receives it.
    created_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]
    resolved_by_task: Mapped[bool] = mapped_column(default=False)
    # When a manager last set the status, and last edited someone else's report.
    status_corrected_at: Mapped[datetime | None]
    corrected_at: Mapped[datetime | None]

    reporter: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    # The name under which audit.corrections reads the author of any record.
    user_id: Mapped[UUID] = synonym("reporter_id")

    @property
    def reporter_name(self) -> str:
        return self.reporter.name


class IssueEvent(CourseRecord):
    """A step in an issue's history after its report. Everyone on the course can read it."""

    __tablename__ = "issue_events"

    issue_id: Mapped[UUID] = mapped_column(ForeignKey("issues.id", ondelete="CASCADE"), index=True)
    kind: Mapped[IssueEventKind]
    user_name: Mapped[str | None]
    note: Mapped[str | None]
    at: Mapped[datetime]
