from typing import Protocol

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.push.broadcast import broadcast_signal
from dewline.push.streams import StreamSignal


class PushSender(Protocol):
    async def send(self, session: AsyncSession, push_tokens: set[str]) -> None:
        """Tell each device that it has a new notification. Raises OSError on failure."""


class PostgresPushSender:
    """Reaches the devices' open streams, in whichever server process holds them."""

    async def send(self, session: AsyncSession, push_tokens: set[str]) -> None:
        await broadcast_signal(session, signal=StreamSignal.NOTIFICATION, push_tokens=push_tokens)
