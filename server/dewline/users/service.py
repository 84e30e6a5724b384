from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.scoping import get_course_record
from dewline.users.models import Role, User


async def list_users(session: AsyncSession, *, course_id: UUID) -> Sequence[User]:
    statement = select(User).where(User.course_id == course_id).order_by(User.name)
    return (await session.scalars(statement)).all()


async def list_manager_ids(session: AsyncSession, *, course_id: UUID) -> set[UUID]:
    """Return the ids of the course's active managers and administrators."""
    statement = select(User.id).where(
        User.course_id == course_id, User.active, User.role != Role.CREW
    )
    return set(await session.scalars(statement))


async def lock_user(session: AsyncSession, *, course_id: UUID, user_id: UUID) -> User:
    """Reload the user, and serialize changes to their credentials and time entries."""
    return await get_course_record(
        session, User, course_id=course_id, record_id=user_id, for_update=True
    )
