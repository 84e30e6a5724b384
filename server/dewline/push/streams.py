"""The event streams that are open in this process."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum


class StreamSignal(StrEnum):
    NOTIFICATION = "notification"
    CLOSE = "close"


class StreamRegistry:
    def __init__(self) -> None:
        self.queues_by_push_token: dict[str, set[asyncio.Queue[StreamSignal]]] = {}

    @contextmanager
    def subscribe(self, push_token: str) -> Iterator[asyncio.Queue[StreamSignal]]:
        queue: asyncio.Queue[StreamSignal] = asyncio.Queue()
        queues = self.queues_by_push_token.setdefault(push_token, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self.queues_by_push_token[push_token]

    def send_signal(self, push_token: str, signal: StreamSignal) -> None:
        for queue in self.queues_by_push_token.get(push_token, ()):
            queue.put_nowait(signal)

    def close_all_streams(self) -> None:
        for push_token in self.queues_by_push_token:
            self.send_signal(push_token, StreamSignal.CLOSE)
