"""Route parameters that identify the caller and require a role."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.requests import Request

from dewline.auth.errors import UnauthenticatedError
from dewline.auth.models import AuthSession
from dewline.auth.sessions import authenticate_token
from dewline.database import DatabaseSession
from dewline.errors import ForbiddenError
from dewline.users.models import Role, User

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    request: Request, session: DatabaseSession, credentials: BearerCredentials
) -> AuthSession:
    """Verify the bearer token. Routers from create_router run this before every route."""
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    auth_session = await authenticate_token(session, session_token=credentials.credentials)
    request.state.auth_session = auth_session
    return auth_session


async def get_auth_session(request: Request) -> AuthSession:
    auth_session: AuthSession = request.state.auth_session
    return auth_session


async def get_current_user(request: Request) -> User:
    return (await get_auth_session(request)).user


async def get_current_manager(request: Request) -> User:
    user = await get_current_user(request)
    if not user.is_manager:
        raise ForbiddenError(f"role {user.role} is not manager or admin")
    return user


async def get_current_admin(request: Request) -> User:
    user = await get_current_user(request)
    if user.role != Role.ADMIN:
        raise ForbiddenError(f"role {user.role} is not admin")
    return user


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]
CurrentUser = Annotated[User, Depends(get_current_user)]
CurrentManager = Annotated[User, Depends(get_current_manager)]
CurrentAdmin = Annotated[User, Depends(get_current_admin)]
