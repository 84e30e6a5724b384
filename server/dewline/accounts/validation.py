"""The rules that both inviting and editing a user apply."""

from collections.abc import Collection
from datetime import time

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.errors import ConflictError, InvalidTimeRangeError
from dewline.users.models import User


class EmailTakenError(ConflictError):
    code = "email_taken"


async def find_taken_emails(session: AsyncSession, *, emails: Collection[str]) -> set[str]:
    """Return those of emails that have an account on any course, since sign-in names no course."""
    return set(await session.scalars(select(User.email).where(User.email.in_(emails))))


async def require_unused_email(session: AsyncSession, *, email: str) -> None:
    if await find_taken_emails(session, emails=[email]):
        raise EmailTakenError(
            f"email {email} already has an account", field_errors={"email": EmailTakenError.code}
        )


def validate_shift(*, shift_start: time, shift_end: time) -> None:
    if shift_end <= shift_start:
        raise InvalidTimeRangeError(
            f"shiftEnd {shift_end} is not after shiftStart {shift_start}",
            field_errors={"shiftEnd": InvalidTimeRangeError.code},
        )
