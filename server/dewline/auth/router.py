from fastapi import APIRouter

from dewline.auth import service
from dewline.auth.dependencies import CurrentAuthSession
from dewline.auth.models import AuthSession
from dewline.auth.revocation import revoke_sessions
from dewline.auth.schemas import LoginRequest, LoginResponse
from dewline.auth.sessions import create_auth_session
from dewline.database import DatabaseSession
from dewline.routing import create_router
from dewline.users.schemas import UserRead

public_router = APIRouter(tags=["auth"])
router = create_router("auth")


@public_router.post("/auth/login")
async def log_in(session: DatabaseSession, body: LoginRequest) -> LoginResponse:
    user = await service.verify_credentials(session, email=body.email, password=body.password)
    session_token = create_auth_session(session, user=user)
    return LoginResponse(session_token=session_token, user=UserRead.model_validate(user))


@router.post("/auth/logout", status_code=204)
async def log_out(session: DatabaseSession, auth_session: CurrentAuthSession) -> None:
    await revoke_sessions(
        session, user=auth_session.user, condition=AuthSession.id == auth_session.id
    )
