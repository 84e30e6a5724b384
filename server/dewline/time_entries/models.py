from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dewline.clock import get_current_time
from dewline.scoping import CourseRecord
from dewline.time_entries.rules import calculate_minutes
from dewline.users.models import User

OPEN_ENTRY_INDEX_NAME = "uq_time_entries_open"


class TimeEntryFlag(StrEnum):
    OFF_SITE = "offSite"
    NO_LOCATION = "noLocation"
    AUTO_OPEN = "autoOpen"
    OVERLAP = "overlap"
    CLOCK_SKEW = "clockSkew"


class TimeEntry(CourseRecord):
    """One shift. It is open until it has a clock_out."""

    __tablename__ = "time_entries"
    __table_args__ = (
        Index(
            OPEN_ENTRY_INDEX_NAME,
            "course_id",
            "user_id",
            "work_date",
            unique=True,
            postgresql_where=text("clock_out IS NULL"),
        ),
        Index(None, "course_id", postgresql_where=text("has_unreviewed_flag")),
        Index(None, "course_id", "clock_in", "id"),
        Index(None, "user_id", "clock_in", "id"),
        CheckConstraint("clock_out >= clock_in", name="time_range"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    clock_in: Mapped[datetime]
    clock_out: Mapped[datetime | None]
    work_date: Mapped[date]  # the course-local date of clock_in
    auto_open_at: Mapped[datetime]  # 23:59 of work_date
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    # To the boundary as it was at clock-in: 0 inside it, null without a position or a boundary.
    boundary_distance_m: Mapped[float | None]
    # Every flag except autoOpen, which is derived.
    stored_flags: Mapped[list[str]] = mapped_column("flags", ARRAY(Text), default=list)
    # Per flag, so that one raised after a review puts the entry back on the review list.
    reviewed_flags: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    # A column has planner statistics; with the bare expression, the review list scans every row.
    has_unreviewed_flag: Mapped[bool] = mapped_column(
        Computed(
            "NOT flags <@ reviewed_flags OR (clock_out IS NOT NULL AND clock_out > auto_open_at"
            " AND NOT 'autoOpen' = ANY(reviewed_flags))",
            persisted=True,
        )
    )
    added_by_manager: Mapped[bool] = mapped_column(default=False)
    corrected_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def user_name(self) -> str:
        return self.user.name

    @property
    def minutes(self) -> int | None:
        return calculate_minutes(self.clock_in, self.clock_out) if self.clock_out else None

    @property
    def is_auto_open(self) -> bool:
        return (self.clock_out or get_current_time()) > self.auto_open_at

    @property
    def flags(self) -> list[TimeEntryFlag]:
        derived_flags = [TimeEntryFlag.AUTO_OPEN] if self.is_auto_open else []
        return [flag for flag in TimeEntryFlag if flag in (*self.stored_flags, *derived_flags)]

    @property
    def needs_review(self) -> bool:
        """A forgotten clock-out needs review until it is set, since totals exclude the entry."""
        if self.clock_out is None and self.is_auto_open:
            return True
        return any(flag not in self.reviewed_flags for flag in self.flags)
