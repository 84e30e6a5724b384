from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dewline.clock import get_current_time
from dewline.database import Base


class IdempotencyRecord(Base):
    """The first response to a write. It commits in the same transaction as the write."""

    __tablename__ = "idempotency_records"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    status_code: Mapped[int] = mapped_column(default=200)
    response_body: Mapped[bytes] = mapped_column(default=b"")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
