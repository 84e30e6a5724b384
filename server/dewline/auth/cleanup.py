from sqlalchemy import delete, select

from dewline.auth.models import AttemptCounter, AuthSession, OneTimeToken
from dewline.auth.revocation import revoke_sessions
from dewline.auth.sessions import SESSION_IDLE_TIMEOUT
from dewline.clock import get_current_time
from dewline.database import SessionFactory
from dewline.users.models import User


async def delete_expired_credentials(session_factory: SessionFactory) -> None:
    current_time = get_current_time()
    is_expired = AuthSession.last_used_at < current_time - SESSION_IDLE_TIMEOUT
    async with session_factory.begin() as session:
        statement = select(User).where(User.id.in_(select(AuthSession.user_id).where(is_expired)))
        for user in (await session.scalars(statement)).all():
            await revoke_sessions(session, user=user, condition=is_expired)
        await session.execute(delete(OneTimeToken).where(OneTimeToken.expires_at < current_time))
        await session.execute(
            delete(AttemptCounter).where(AttemptCounter.expires_at < current_time)
        )
