"""A push token names one signed-in device, and lives exactly as long as its session."""

import secrets

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth.models import AuthSession
from dewline.scoping import get_course_record
from dewline.users.models import User


async def lock_user(session: AsyncSession, user: User) -> None:
    """Serialize changes to user.push_tokens, and reload it."""
    await get_course_record(
        session, User, course_id=user.course_id, record_id=user.id, for_update=True
    )


async def register_push_token(session: AsyncSession, *, auth_session: AuthSession) -> str:
    """Return the session's push token, creating it on the first call."""
    if auth_session.push_token is None:
        await lock_user(session, auth_session.user)
        await session.refresh(auth_session, ["push_token"])
    if auth_session.push_token is None:
        auth_session.push_token = secrets.token_urlsafe()
        auth_session.user.push_tokens = [*auth_session.user.push_tokens, auth_session.push_token]
    return auth_session.push_token
