"""Hands committed notifications to the push sender, and retries failures with backoff."""

import asyncio
import logging
from datetime import timedelta

from sqlalchemy import event, select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_time
from dewline.database import SessionFactory
from dewline.notifications.models import Notification
from dewline.push.sender import PushSender
from dewline.users.models import User

logger = logging.getLogger(__name__)

# The key in Session.info of the asyncio.Event that run_dispatcher waits on.
DISPATCH_EVENT_KEY = "dispatch_event"
BATCH_SIZE = 500
RETRY_INTERVAL = timedelta(seconds=2)
MAX_RETRY_EXPONENT = 5  # The delay doubles up to 32 s.


def dispatch_after_commit(session: AsyncSession) -> None:
    """Wake this process's dispatcher on commit. Outside the server, the retry job delivers."""
    if dispatch_event := session.info.get(DISPATCH_EVENT_KEY):
        event.listen(session.sync_session, "after_commit", lambda _session: dispatch_event.set())


async def dispatch_batch(session: AsyncSession, push_sender: PushSender) -> int:
    """Push up to BATCH_SIZE due notifications and return how many were attempted."""
    current_time = get_current_time()
    statement = (
        select(Notification, User.push_tokens)
        .join(User, User.id == Notification.user_id)
        .where(Notification.next_attempt_at <= current_time)
        .limit(BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
    )
    rows = (await session.execute(statement)).all()
    if not rows:
        return 0
    try:
        await push_sender.send(session, {token for _, tokens in rows for token in tokens})
    except OSError as error:
        logger.warning("push sender failed for %d notifications: %s", len(rows), error)
        for notification, _ in rows:
            delay_seconds = 2 ** min(notification.attempt_count, MAX_RETRY_EXPONENT)
            notification.next_attempt_at = current_time + timedelta(seconds=delay_seconds)
            notification.attempt_count += 1
    else:
        for notification, _ in rows:
            notification.next_attempt_at = None
    return len(rows)


async def dispatch_due_notifications(
    session_factory: SessionFactory, push_sender: PushSender
) -> None:
    attempted_count = BATCH_SIZE
    while attempted_count == BATCH_SIZE:
        async with session_factory.begin() as session:
            attempted_count = await dispatch_batch(session, push_sender)


async def run_dispatcher(
    session_factory: SessionFactory, push_sender: PushSender, dispatch_event: asyncio.Event
) -> None:
    while True:
        await dispatch_event.wait()
        dispatch_event.clear()
        try:
            await dispatch_due_notifications(session_factory, push_sender)
        except SQLAlchemyError as error:
            logger.warning("dispatch failed and is left to the retry job: %s", error)
