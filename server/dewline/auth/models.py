from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dewline.clock import get_current_time
from dewline.database import Base
from dewline.users.models import User


class AuthSession(Base):
    """One signed-in device."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    # The entry of User.push_tokens that this device registered. It is removed with the session.
    push_token: Mapped[str | None]
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class OneTimeToken(Base):
    """The token of an invitation or a password reset. Either one lets its holder set a password."""

    __tablename__ = "one_time_tokens"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class AttemptCounter(Base):
    """The attempts against one rate limit in its current window, shared by all processes."""

    __tablename__ = "attempt_counters"

    # Hashed, because a key contains an email or a client address.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
