"""Ends sessions, together with their push tokens and open streams."""

from sqlalchemy import ColumnElement, delete
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth.models import AuthSession
from dewline.push.broadcast import broadcast_signal
from dewline.push.streams import StreamSignal
from dewline.users.models import User
from dewline.users.service import lock_user


async def revoke_sessions(
    session: AsyncSession, *, user: User, condition: ColumnElement[bool]
) -> None:
    """Delete those of user's sessions that match condition."""
    await lock_user(session, course_id=user.course_id, user_id=user.id)
    statement = (
        delete(AuthSession)
        .where(AuthSession.user_id == user.id, condition)
        .returning(AuthSession.push_token)
    )
    push_tokens = {token for token in await session.scalars(statement) if token}
    user.push_tokens = [token for token in user.push_tokens if token not in push_tokens]
    await broadcast_signal(session, signal=StreamSignal.CLOSE, push_tokens=push_tokens)
