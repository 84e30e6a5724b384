from datetime import date, time
from enum import StrEnum

from sqlalchemy import Index, SmallInteger, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dewline.courses.models import Course
from dewline.scoping import CourseRecord

DEFAULT_WORKING_DAYS = (1, 2, 3, 4, 5)
DEFAULT_SHIFT_START = time(6)
DEFAULT_SHIFT_END = time(14)


class Role(StrEnum):
    CREW = "crew"
    MANAGER = "manager"
    ADMIN = "admin"


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class User(CourseRecord):
    __tablename__ = "users"
    __table_args__ = (Index(None, "course_id"),)

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)  # lower case, trimmed
    # Null until the invitation is accepted.
    password_hash: Mapped[str | None]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    language: Mapped[Language] = mapped_column(default=Language.ENGLISH)
    spray_cert_no: Mapped[str | None]
    spray_cert_expiry: Mapped[date | None]
    working_days: Mapped[list[int]] = mapped_column(  # ISO weekdays
        ARRAY(SmallInteger), default=lambda: list(DEFAULT_WORKING_DAYS)
    )
    shift_start: Mapped[time] = mapped_column(default=DEFAULT_SHIFT_START)
    shift_end: Mapped[time] = mapped_column(default=DEFAULT_SHIFT_END)
    push_tokens: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)

    course: Mapped[Course] = relationship(lazy="joined", innerjoin=True)

    @property
    def is_manager(self) -> bool:
        """An administrator has every manager right."""
        return self.role != Role.CREW

    @property
    def invitation_pending(self) -> bool:
        return self.password_hash is None
