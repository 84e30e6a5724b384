from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth.errors import InvalidCredentialsError
from dewline.auth.passwords import verify_password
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
