"""Session tokens: random, stored hashed, and expired after a period without use."""

import secrets
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth.errors import AccountDisabledError, UnauthenticatedError
from dewline.auth.models import AuthSession
from dewline.clock import get_current_time
from dewline.users.models import User

SESSION_IDLE_TIMEOUT = timedelta(days=90)
# last_used_at is written at most this often, so most reads write nothing.
LAST_USED_RESOLUTION = timedelta(hours=1)

# Built once, because every request runs it.
SELECT_BY_TOKEN_HASH = select(AuthSession).where(AuthSession.token_hash == bindparam("token_hash"))


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


def create_auth_session(session: AsyncSession, *, user: User) -> str:
    """Start a session for user and return its token."""
    session_token = secrets.token_urlsafe()
    session.add(AuthSession(user_id=user.id, token_hash=hash_token(session_token)))
    return session_token


def require_active_user(user: User) -> None:
    if not user.active:
        raise AccountDisabledError(f"user {user.id} is deactivated")


async def authenticate_token(session: AsyncSession, *, session_token: str) -> AuthSession:
    auth_session = await session.scalar(
        SELECT_BY_TOKEN_HASH, {"token_hash": hash_token(session_token)}
    )
    current_time = get_current_time()
    if auth_session is None or current_time - auth_session.last_used_at > SESSION_IDLE_TIMEOUT:
        raise UnauthenticatedError("session token is unknown, revoked or expired")
    require_active_user(auth_session.user)
    if current_time - auth_session.last_used_at > LAST_USED_RESOLUTION:
        auth_session.last_used_at = current_time
    return auth_session
