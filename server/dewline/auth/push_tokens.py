"""A push token names one signed-in device, and lives exactly as long as its session."""

import secrets

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth.models import AuthSession
from dewline.users.service import lock_user


async def register_push_token(session: AsyncSession, *, auth_session: AuthSession) -> str:
    """Return the session's push token, creating it on the first call."""
    if auth_session.push_token is None:
        await lock_user(
            session, course_id=auth_session.user.course_id, user_id=auth_session.user.id
        )
        await session.refresh(auth_session, ["push_token"])
    if auth_session.push_token is None:
        auth_session.push_token = secrets.token_urlsafe()
        auth_session.user.push_tokens = [*auth_session.user.push_tokens, auth_session.push_token]
    return auth_session.push_token
