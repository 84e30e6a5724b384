"""The router of every signed-in route: it authenticates, and applies Idempotency-Key."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from pydantic import BaseModel

from dewline.auth.dependencies import BearerCredentials, authenticate_request
from dewline.database import DatabaseSession
from dewline.idempotency.service import DuplicateRequestError, claim_idempotency_key


async def prepare_request(
    request: Request, session: DatabaseSession, credentials: BearerCredentials
) -> None:
    auth_session = await authenticate_request(request, session, credentials)
    key = request.headers.get("Idempotency-Key")
    if key and request.method != "GET":
        request.state.idempotency_record = await claim_idempotency_key(
            session, user_id=auth_session.user_id, key=key
        )


class IdempotentRoute(APIRoute):
    """Stores a write's response before its transaction commits, and replays it for a repeat."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        run_route = super().get_route_handler()

        async def handle_request(request: Request) -> Response:
            request.state.idempotency_record = None
            try:
                response = await run_route(request)
            except DuplicateRequestError as duplicate:
                return Response(
                    duplicate.response_body, duplicate.status_code, media_type="application/json"
                )
            if record := request.state.idempotency_record:
                record.status_code = response.status_code
                record.response_body = record.response_body or response.body
            return response

        return handle_request


def set_replay_body(request: Request, body: BaseModel) -> None:
    """Store body for repeats instead of the response, which contains a secret."""
    if record := request.state.idempotency_record:
        record.response_body = body.model_dump_json().encode()


def create_router(tag: str) -> APIRouter:
    return APIRouter(
        tags=[tag], route_class=IdempotentRoute, dependencies=[Depends(prepare_request)]
    )
