from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from dewline.scoping import CourseRecord


class Absence(CourseRecord):
    """Course-local dates, both inclusive, on which a user cannot work."""

    __tablename__ = "absences"
    __table_args__ = (Index(None, "course_id", "end_date"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start_date: Mapped[date]
    end_date: Mapped[date]
