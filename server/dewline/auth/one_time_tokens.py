"""Invitation and reset tokens: random, single-use, stored hashed and short enough to type."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth.errors import InvalidTokenError
from dewline.auth.models import OneTimeToken
from dewline.auth.sessions import hash_token
from dewline.clock import get_current_time
from dewline.users.models import User
from dewline.users.service import lock_user

INVITATION_LIFETIME = timedelta(days=7)
RESET_LIFETIME = timedelta(hours=1)
BASE32_ALPHABET = "ABCDEFGHIJKLMNOPQRSTUVWXYZ234567"
TOKEN_LENGTH = 12  # 60 bits
# Base32 has no 0, 1 or 8, so each is read as the letter it resembles. Hyphens are removed.
TYPED_TOKEN_TRANSLATION = str.maketrans("018", "OIB", "-")


def normalize_token(typed_token: str) -> str:
    return "".join(typed_token.split()).upper().translate(TYPED_TOKEN_TRANSLATION)


def create_one_time_token(session: AsyncSession, *, user: User, lifetime: timedelta) -> str:
    token = "".join(secrets.choice(BASE32_ALPHABET) for _ in range(TOKEN_LENGTH))
    expires_at = get_current_time() + lifetime
    session.add(OneTimeToken(token_hash=hash_token(token), user=user, expires_at=expires_at))
    return token


async def delete_one_time_tokens(session: AsyncSession, *, user: User) -> set[str]:
    """Delete all of user's tokens and return their hashes."""
    statement = (
        delete(OneTimeToken)
        .where(OneTimeToken.user_id == user.id)
        .returning(OneTimeToken.token_hash)
    )
    return set(await session.scalars(statement))


async def consume_one_time_token(session: AsyncSession, *, typed_token: str) -> User:
    """Return the token's user, and invalidate all of that user's tokens."""
    token_hash = hash_token(normalize_token(typed_token))
    token = await session.scalar(
        select(OneTimeToken).where(
            OneTimeToken.token_hash == token_hash, OneTimeToken.expires_at > get_current_time()
        )
    )
    if token is None:
        raise InvalidTokenError("oneTimeToken is unknown, used or expired")
    await lock_user(session, course_id=token.user.course_id, user_id=token.user.id)
    if token_hash not in await delete_one_time_tokens(session, user=token.user):
        raise InvalidTokenError("oneTimeToken was used by a concurrent request")
    return token.user
