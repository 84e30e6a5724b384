from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from dewline.clock import get_current_time
from dewline.database import JsonObject
from dewline.scoping import CourseRecord


class Notification(CourseRecord):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "ix_notifications_unread",
            "user_id",
            "created_at",
            "id",
            postgresql_where=text("read_at IS NULL"),
        ),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    payload: Mapped[JsonObject]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Null once the push sender has accepted the notification.
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_current_time)
