"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes.

An attempt is counted before its secret is checked, so concurrent guesses cannot exceed a limit.
A successful attempt is then refunded, which leaves only failures in the count.
"""

from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth.errors import RateLimitedError
from dewline.auth.models import AttemptCounter
from dewline.auth.sessions import hash_token
from dewline.clock import get_current_time
from dewline.users.models import User

WINDOW_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class RateLimit:
    key: str
    max_attempt_count: int


def list_login_limits(*, email: str, client_address: str) -> list[RateLimit]:
    """A crew shares one address, so one email can use only a fiftieth of that address's limit."""
    return [
        RateLimit(f"login address {client_address} email {email}", 10),
        RateLimit(f"login email {email}", 30),
        RateLimit(f"login address {client_address}", 500),
    ]


def list_reset_limits(*, email: str, client_address: str) -> list[RateLimit]:
    return [RateLimit(f"reset email {email}", 5), RateLimit(f"reset address {client_address}", 250)]


def list_token_limits(*, client_address: str) -> list[RateLimit]:
    return [RateLimit(f"token address {client_address}", 50)]


def list_password_change_limits(*, user: User) -> list[RateLimit]:
    return [RateLimit(f"password user {user.id}", 10)]


async def increment_counter(session: AsyncSession, *, key: str) -> AttemptCounter:
    """Add one to key's counter, or start a new window if its window has expired."""
    current_time = get_current_time()
    window_end = current_time + WINDOW_DURATION
    is_expired = AttemptCounter.expires_at <= current_time
    statement = (
        insert(AttemptCounter)
        .values(key_hash=hash_token(key), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter)
    )
    return (await session.scalars(statement)).one()


async def count_attempt(session: AsyncSession, *, limits: list[RateLimit]) -> None:
    """Count one attempt against each limit. RateLimitedError rolls all of the counts back."""
    for limit in limits:
        counter = await increment_counter(session, key=limit.key)
        if counter.attempt_count > limit.max_attempt_count:
            retry_seconds = ceil((counter.expires_at - get_current_time()).total_seconds())
            raise RateLimitedError(
                f"attempt count exceeds {limit.max_attempt_count}; retry in {retry_seconds} s",
                headers={"Retry-After": str(retry_seconds)},
            )


async def refund_attempt(session: AsyncSession, *, limits: list[RateLimit]) -> None:
    # One statement per limit locks the rows in count_attempt's order, which prevents a deadlock.
    for limit in limits:
        await session.execute(
            update(AttemptCounter)
            .where(AttemptCounter.key_hash == hash_token(limit.key))
            .values(attempt_count=AttemptCounter.attempt_count - 1)
        )
