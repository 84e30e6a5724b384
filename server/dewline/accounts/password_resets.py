"""An administrator's reset token for a user who cannot receive mail."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth.one_time_tokens import (
    RESET_LIFETIME,
    create_one_time_token,
    delete_one_time_tokens,
)
from dewline.errors import ConflictError, ForbiddenError
from dewline.scoping import get_course_record
from dewline.users.models import User


class PasswordNotResettableError(ConflictError):
    code = "password_not_resettable"


async def create_reset_token(
    session: AsyncSession, *, admin: User, user_id: UUID
) -> tuple[User, str]:
    """Return the user and a reset token, which replaces their earlier tokens."""
    if user_id == admin.id:
        # A session alone must not replace its own user's password.
        raise ForbiddenError(f"user {user_id} is the caller; use POST /me/password")
    user = await get_course_record(
        session, User, course_id=admin.course_id, record_id=user_id, for_update=True
    )
    if user.invitation_pending or not user.active:
        raise PasswordNotResettableError(f"user {user_id} has no password or is deactivated")
    await delete_one_time_tokens(session, user=user)
    return user, create_one_time_token(session, user=user, lifetime=RESET_LIFETIME)
