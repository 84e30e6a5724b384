from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Request, Response
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.auth import rate_limits, service
from dewline.auth.dependencies import CurrentAuthSession
from dewline.auth.link_page import LINK_PAGE_PATH, render_link_page
from dewline.auth.models import AuthSession
from dewline.auth.password_reset import send_reset_token
from dewline.auth.passwords import verify_password
from dewline.auth.revocation import revoke_sessions
from dewline.auth.routing import create_router
from dewline.auth.schemas import (
    LoginRequest,
    LoginResponse,
    PasswordChangeRequest,
    PasswordResetRequest,
    PasswordSetRequest,
)
from dewline.auth.sessions import create_auth_session
from dewline.database import DatabaseSession, SessionFactory
from dewline.errors import build_error_response
from dewline.mail.sender import AppMailSender
from dewline.settings import AppSettings
from dewline.users.models import Language, User
from dewline.users.schemas import UserRead

public_router = APIRouter(tags=["auth"])
router = create_router("auth")


async def get_client_address(request: Request) -> str:
    """Behind a proxy, uvicorn's --forwarded-allow-ips makes this the phone's address."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(get_client_address)]


async def commit_attempt(request: Request, limits: list[rate_limits.RateLimit]) -> None:
    """Count the attempt in its own transaction, which a failed request does not roll back."""
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory.begin() as session:
        await rate_limits.count_attempt(session, limits=limits)


def start_session(session: AsyncSession, user: User) -> LoginResponse:
    session_token = create_auth_session(session, user=user)
    return LoginResponse(session_token=session_token, user=UserRead.model_validate(user))


@public_router.post("/auth/login")
async def log_in(
    request: Request, session: DatabaseSession, client_address: ClientAddress, body: LoginRequest
) -> LoginResponse:
    limits = rate_limits.list_login_limits(email=body.email, client_address=client_address)
    await commit_attempt(request, limits)
    user = await service.verify_credentials(session, email=body.email, password=body.password)
    await rate_limits.refund_attempt(session, limits=limits)
    return start_session(session, user)


@public_router.post("/auth/reset", status_code=204)
async def request_password_reset(
    request: Request,
    background_tasks: BackgroundTasks,
    mail_sender: AppMailSender,
    settings: AppSettings,
    client_address: ClientAddress,
    body: PasswordResetRequest,
) -> None:
    """The response is the same whether or not the email has an account."""
    limits = rate_limits.list_reset_limits(email=body.email, client_address=client_address)
    await commit_attempt(request, limits)
    background_tasks.add_task(
        send_reset_token,
        request.app.state.session_factory,
        mail_sender,
        email=body.email,
        public_url=settings.public_url,
    )


@public_router.post("/auth/password")
async def set_password(
    request: Request,
    session: DatabaseSession,
    client_address: ClientAddress,
    body: PasswordSetRequest,
) -> LoginResponse:
    limits = rate_limits.list_token_limits(client_address=client_address)
    await commit_attempt(request, limits)
    user = await service.set_password(
        session, typed_token=body.one_time_token, password=body.password
    )
    await rate_limits.refund_attempt(session, limits=limits)
    return start_session(session, user)


@public_router.get(LINK_PAGE_PATH, include_in_schema=False)
async def get_link_page(language: Language = Language.ENGLISH) -> HTMLResponse:
    return HTMLResponse(render_link_page(language))


@router.post("/me/password", status_code=204)
async def change_password(
    session: DatabaseSession, auth_session: CurrentAuthSession, body: PasswordChangeRequest
) -> Response:
    limits = rate_limits.list_password_change_limits(user=auth_session.user)
    await rate_limits.count_attempt(session, limits=limits)
    if not await verify_password(body.current_password, auth_session.user.password_hash):
        # Returned rather than raised, so that the transaction commits the counted attempt.
        return build_error_response(422, "incorrect_password", "currentPassword is incorrect")
    await service.change_password(session, auth_session=auth_session, password=body.new_password)
    await rate_limits.refund_attempt(session, limits=limits)
    return Response(status_code=204)


@router.post("/auth/logout", status_code=204)
async def log_out(session: DatabaseSession, auth_session: CurrentAuthSession) -> None:
    await revoke_sessions(
        session, user=auth_session.user, condition=AuthSession.id == auth_session.id
    )
