"""Creates users without a password, each with a token that lets them set one."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.accounts.validation import validate_shift
from dewline.auth.mail_messages import build_invitation_message
from dewline.auth.one_time_tokens import (
    INVITATION_LIFETIME,
    create_one_time_token,
    delete_one_time_tokens,
)
from dewline.courses.models import Course
from dewline.errors import ConflictError
from dewline.mail.sender import MailSender, send_or_log_failure
from dewline.scoping import get_course_record
from dewline.users.models import User
from dewline.users.schemas import UserCreate


class InvitationNotPendingError(ConflictError):
    code = "invitation_not_pending"


@dataclass(frozen=True)
class Invitation:
    user: User
    token: str


def create_invitation(session: AsyncSession, *, user: User) -> Invitation:
    return Invitation(user, create_one_time_token(session, user=user, lifetime=INVITATION_LIFETIME))


def invite_user(session: AsyncSession, *, course: Course, body: UserCreate) -> Invitation:
    """Add the user to the transaction. The caller has checked that body.email is unused.

    This runs no statement, so one flush inserts any number of invited users.
    """
    validate_shift(shift_start=body.shift_start, shift_end=body.shift_end)
    user = User(course=course, **body.model_dump(by_alias=False))
    session.add(user)
    return create_invitation(session, user=user)


async def renew_invitation(session: AsyncSession, *, course_id: UUID, user_id: UUID) -> Invitation:
    """Replace the token of an invitation that has not been accepted."""
    user = await get_course_record(
        session, User, course_id=course_id, record_id=user_id, for_update=True
    )
    if not (user.active and user.invitation_pending):
        raise InvitationNotPendingError(f"user {user_id} has a password or is deactivated")
    await delete_one_time_tokens(session, user=user)
    return create_invitation(session, user=user)


async def send_invitations(
    mail_sender: MailSender, *, invitations: Iterable[Invitation], public_url: str
) -> None:
    """Mail each invitation. Run this as a background task, so that it follows the commit."""
    for invitation in invitations:
        message = build_invitation_message(
            user=invitation.user, token=invitation.token, public_url=public_url
        )
        await send_or_log_failure(mail_sender, message)
