import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.push.streams import StreamRegistry, StreamSignal


class FakePushSender:
    """Delivers to the streams of this process. Every send fails while is_failing is true."""

    def __init__(self) -> None:
        self.streams = StreamRegistry()
        self.is_failing = False

    async def send(self, session: AsyncSession, push_tokens: set[str]) -> None:
        if self.is_failing:
            raise ConnectionError("FakePushSender.is_failing is true")
        for push_token in push_tokens:
            self.streams.send_signal(push_token, StreamSignal.NOTIFICATION)


class ClosingStreamRegistry(StreamRegistry):
    """Ends each stream after its first event, since TestClient waits for the end of a body."""

    @contextmanager
    def subscribe(self, push_token: str) -> Iterator[asyncio.Queue[StreamSignal]]:
        with super().subscribe(push_token) as signals:
            signals.put_nowait(StreamSignal.CLOSE)
            yield signals
