from uuid import UUID

from fastapi import BackgroundTasks, Request

from dewline.accounts import editing, password_resets
from dewline.accounts.invitations import Invitation, invite_user, renew_invitation, send_invitations
from dewline.accounts.validation import require_unused_email
from dewline.auth.dependencies import CurrentAdmin, CurrentManager
from dewline.auth.mail_messages import build_reset_message
from dewline.auth.routing import create_router, set_replay_body
from dewline.database import DatabaseSession
from dewline.mail.sender import AppMailSender, send_or_log_failure
from dewline.pagination import Page
from dewline.settings import AppSettings
from dewline.users import service
from dewline.users.schemas import InvitedUserRead, ResetTokenRead, UserCreate, UserRead, UserUpdate

router = create_router("users")


def build_invitation_response(request: Request, invitation: Invitation) -> InvitedUserRead:
    """Return the token once: the body that is stored for a repeated request omits it."""
    body = InvitedUserRead.model_validate(invitation.user)
    set_replay_body(request, body)
    return body.model_copy(update={"invitation_token": invitation.token})


@router.get("/users")
async def list_users(session: DatabaseSession, manager: CurrentManager) -> Page[UserRead]:
    users = await service.list_users(session, course_id=manager.course_id)
    return Page(items=[UserRead.model_validate(user) for user in users])


@router.post("/users", status_code=201)
async def create_user(
    request: Request,
    background_tasks: BackgroundTasks,
    session: DatabaseSession,
    mail_sender: AppMailSender,
    settings: AppSettings,
    admin: CurrentAdmin,
    body: UserCreate,
) -> InvitedUserRead:
    await require_unused_email(session, email=body.email)
    invitation = invite_user(session, course=admin.course, body=body)
    await session.flush()
    background_tasks.add_task(
        send_invitations, mail_sender, invitations=[invitation], public_url=settings.public_url
    )
    return build_invitation_response(request, invitation)


@router.post("/users/{id}/invitation")
async def resend_invitation(
    request: Request,
    background_tasks: BackgroundTasks,
    session: DatabaseSession,
    mail_sender: AppMailSender,
    settings: AppSettings,
    admin: CurrentAdmin,
    id: UUID,
) -> InvitedUserRead:
    invitation = await renew_invitation(session, course_id=admin.course_id, user_id=id)
    background_tasks.add_task(
        send_invitations, mail_sender, invitations=[invitation], public_url=settings.public_url
    )
    return build_invitation_response(request, invitation)


@router.post("/users/{id}/reset-token")
async def create_reset_token(
    request: Request,
    background_tasks: BackgroundTasks,
    session: DatabaseSession,
    mail_sender: AppMailSender,
    settings: AppSettings,
    admin: CurrentAdmin,
    id: UUID,
) -> ResetTokenRead:
    """Return a password reset token to hand over. It is also mailed, so that its user knows."""
    user, token = await password_resets.create_reset_token(session, admin=admin, user_id=id)
    message = build_reset_message(user=user, token=token, public_url=settings.public_url)
    background_tasks.add_task(send_or_log_failure, mail_sender, message)
    set_replay_body(request, ResetTokenRead(reset_token=None))
    return ResetTokenRead(reset_token=token)


@router.patch("/users/{id}")
async def update_user(
    session: DatabaseSession, admin: CurrentAdmin, id: UUID, body: UserUpdate
) -> UserRead:
    user = await editing.update_user(session, course_id=admin.course_id, user_id=id, changes=body)
    return UserRead.model_validate(user)
