from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_time
from dewline.notifications.dispatcher import dispatch_after_commit
from dewline.notifications.models import Notification
from dewline.notifications.payloads import NotificationPayload
from dewline.notifications.schemas import NotificationQuery, NotificationRead
from dewline.pagination import Page, fetch_page


def notify(
    session: AsyncSession,
    *,
    course_id: UUID,
    user_ids: Iterable[UUID],
    payload: NotificationPayload,
) -> None:
    """Add one notification per user to the caller's transaction. They are pushed on commit."""
    stored_payload = payload.model_dump(mode="json")
    session.add_all(
        Notification(course_id=course_id, user_id=user_id, payload=stored_payload)
        for user_id in user_ids
    )
    dispatch_after_commit(session)


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, query: NotificationQuery
) -> Page[NotificationRead]:
    statement = select(Notification).where(Notification.user_id == user_id)
    if query.unread:
        statement = statement.where(Notification.read_at.is_(None))
    notifications, next_cursor = await fetch_page(
        session,
        statement,
        sort_column=Notification.created_at,
        id_column=Notification.id,
        query=query,
    )
    items = [NotificationRead.model_validate(notification) for notification in notifications]
    return Page(items=items, next_cursor=next_cursor)


async def mark_notifications_read(
    session: AsyncSession, *, user_id: UUID, notification_ids: list[UUID]
) -> None:
    await session.execute(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.id.in_(notification_ids),
            Notification.read_at.is_(None),
        )
        .values(read_at=get_current_time())
    )
