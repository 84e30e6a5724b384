"""An administrator's changes to a user."""

from uuid import UUID

from sqlalchemy import exists, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.accounts.validation import require_unused_email, validate_shift
from dewline.auth.one_time_tokens import delete_one_time_tokens
from dewline.auth.revocation import revoke_sessions
from dewline.courses.service import lock_course
from dewline.errors import ConflictError
from dewline.push.broadcast import broadcast_signal
from dewline.push.streams import StreamSignal
from dewline.schemas import apply_changes
from dewline.scoping import get_course_record
from dewline.users.models import Role, User
from dewline.users.schemas import UserUpdate


class LastAdminError(ConflictError):
    code = "last_admin"


async def require_other_admin(session: AsyncSession, *, user: User) -> None:
    """An invited administrator does not count, because the invitation may never be accepted."""
    has_other_admin = exists().where(
        User.course_id == user.course_id,
        User.id != user.id,
        User.role == Role.ADMIN,
        User.active,
        User.password_hash.is_not(None),
    )
    if not await session.scalar(select(has_other_admin)):
        raise LastAdminError(f"user {user.id} is the course's last active admin")


async def update_user(
    session: AsyncSession, *, course_id: UUID, user_id: UUID, changes: UserUpdate
) -> User:
    # Without the lock, two administrators could demote each other at once.
    await lock_course(session, course_id=course_id)
    user = await get_course_record(
        session, User, course_id=course_id, record_id=user_id, for_update=True
    )
    is_deactivation = user.active and changes.active is False
    is_reactivation = not user.active and changes.active is True
    is_demotion = changes.role in (Role.CREW, Role.MANAGER)

    if user.role == Role.ADMIN and (is_deactivation or is_demotion):
        await require_other_admin(session, user=user)
    if changes.email and changes.email != user.email:
        await require_unused_email(session, email=changes.email)
        # These were mailed to the previous address, which may be someone else's.
        await delete_one_time_tokens(session, user=user)
    if is_deactivation:
        # The sessions remain, so that each device gets account_disabled rather than a 401.
        await broadcast_signal(
            session, signal=StreamSignal.CLOSE, push_tokens=set(user.push_tokens)
        )
    if is_reactivation:
        # A lost phone must not regain access together with its owner.
        await revoke_sessions(session, user=user, condition=true())

    apply_changes(user, changes)
    validate_shift(shift_start=user.shift_start, shift_end=user.shift_end)
    return user
