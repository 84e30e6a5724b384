from collections.abc import AsyncIterable
from typing import Annotated

from fastapi import Depends, Query, Request
from fastapi.sse import EventSourceResponse, ServerSentEvent

from dewline.auth.dependencies import CurrentAuthSession, CurrentUser
from dewline.auth.push_tokens import register_push_token
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.notifications import service
from dewline.notifications.schemas import (
    NotificationQuery,
    NotificationRead,
    PushTokenRead,
    ReadReceipt,
)
from dewline.pagination import Page
from dewline.push.streams import StreamRegistry, StreamSignal

router = create_router("notifications")


async def get_push_token(session: DatabaseSession, auth_session: CurrentAuthSession) -> str:
    return await register_push_token(session, auth_session=auth_session)


PushToken = Annotated[str, Depends(get_push_token)]


@router.post("/push-tokens")
async def create_push_token(push_token: PushToken) -> PushTokenRead:
    return PushTokenRead(push_token=push_token)


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession, user: CurrentUser, query: Annotated[NotificationQuery, Query()]
) -> Page[NotificationRead]:
    return await service.list_notifications(session, user_id=user.id, query=query)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    session: DatabaseSession, user: CurrentUser, body: ReadReceipt
) -> None:
    await service.mark_notifications_read(session, user_id=user.id, notification_ids=body.ids)


@router.get("/notifications/stream", response_class=EventSourceResponse)
async def stream_notifications(
    request: Request, push_token: PushToken
) -> AsyncIterable[ServerSentEvent]:
    """Send `ready` once, then `notification` whenever there is a new one to fetch."""
    streams: StreamRegistry = request.app.state.streams
    with streams.subscribe(push_token) as signals:
        yield ServerSentEvent(event="ready", data={})
        while await signals.get() != StreamSignal.CLOSE:
            yield ServerSentEvent(event="notification", data={})
