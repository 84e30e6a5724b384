from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth.errors import InvalidCredentialsError
from dewline.auth.models import AuthSession
from dewline.auth.one_time_tokens import consume_one_time_token, delete_one_time_tokens
from dewline.auth.passwords import hash_password, verify_password
from dewline.auth.revocation import revoke_sessions
from dewline.auth.sessions import require_active_user
from dewline.users.models import User


async def verify_credentials(session: AsyncSession, *, email: str, password: str) -> User:
    """Return the user. Deactivation is reported only to a caller who knows the password."""
    user = await session.scalar(select(User).where(User.email == email))
    is_valid = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise InvalidCredentialsError("email or password is incorrect")
    require_active_user(user)
    return user


async def set_password(session: AsyncSession, *, typed_token: str, password: str) -> User:
    """Accept an invitation or complete a reset, and revoke all of the user's sessions."""
    user = await consume_one_time_token(session, typed_token=typed_token)
    require_active_user(user)
    user.password_hash = await hash_password(password)
    await revoke_sessions(session, user=user, condition=true())
    return user


async def change_password(
    session: AsyncSession, *, auth_session: AuthSession, password: str
) -> None:
    """Replace the password, and revoke every credential of the user except auth_session."""
    user = auth_session.user
    user.password_hash = await hash_password(password)
    await revoke_sessions(session, user=user, condition=AuthSession.id != auth_session.id)
    await delete_one_time_tokens(session, user=user)
