from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dewline.clock import get_current_time
from dewline.database import JsonObject
from dewline.scoping import CourseRecord
from dewline.users.models import User


class AuditEntry(CourseRecord):
    """One change to a record. before is null for a creation, and after for a deletion."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "course_id", "at", "id"),)

    table: Mapped[str]
    record_id: Mapped[UUID] = mapped_column(index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    before: Mapped[JsonObject | None]
    after: Mapped[JsonObject | None]
    reason: Mapped[str | None]
    at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def user_name(self) -> str:
        return self.user.name
