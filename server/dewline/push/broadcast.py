"""Carries stream signals between server processes with PostgreSQL LISTEN and NOTIFY."""

import asyncio
import logging

import psycopg
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.database import parse_database_url
from dewline.push.streams import StreamRegistry, StreamSignal

logger = logging.getLogger(__name__)

CHANNEL = "dewline_streams"
RECONNECT_DELAY_SECONDS = 1


async def broadcast_signal(
    session: AsyncSession, *, signal: StreamSignal, push_tokens: set[str]
) -> None:
    """Send signal to the streams of push_tokens when the caller's transaction commits."""
    await session.execute(
        text("SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) payload"),
        {"channel": CHANNEL, "payloads": [f"{signal} {token}" for token in push_tokens]},
    )


async def listen_for_signals(database_url: str, streams: StreamRegistry) -> None:
    url = parse_database_url(database_url).set(drivername="postgresql")
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(
                url.render_as_string(hide_password=False), autocommit=True
            ) as connection:
                await connection.execute(f"LISTEN {CHANNEL}")
                # Streams that are already open may have missed signals. Their devices reconnect,
                # which checks their sessions and fetches their unread notifications.
                streams.close_all_streams()
                async for message in connection.notifies():
                    signal, push_token = message.payload.split()
                    streams.send_signal(push_token, StreamSignal(signal))
        except psycopg.OperationalError as error:
            logger.warning("LISTEN connection failed and will be reopened: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
