"""The engine, the declarative base and the per-request transaction."""

from collections.abc import AsyncIterator
from datetime import datetime
from enum import StrEnum
from time import monotonic
from typing import Annotated, Any, ClassVar

import psycopg
from fastapi import Depends, Request
from sqlalchemy import URL, DateTime, Double, Engine, Enum, MetaData, Text, event, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase
from sqlalchemy.pool import ConnectionPoolEntry

# With LISTEN and two PDF workers, 7 processes fit PostgreSQL's default of 100 connections.
POOL_SIZE = 10
# A connection that was in use more recently skips the ping, which is a tenth of a read's cost.
PING_AFTER_IDLE_SECONDS = 1
# The default random_page_cost of 4 assumes uncached disks, and makes a join scan a whole table.
CONNECTION_OPTIONS = "-c timezone=UTC -c random_page_cost=1.1"

JsonObject = dict[str, Any]
SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        JsonObject: JSONB(none_as_null=True),
        # Stored as the API's values in VARCHAR, so a new member needs no migration.
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def parse_database_url(database_url: str) -> URL:
    """Return database_url with the psycopg driver, whichever scheme it was written with."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def ping_idle_connections(engine: Engine) -> None:
    """Make engine's pool replace the connections that a PostgreSQL restart closed."""

    @event.listens_for(engine, "checkin")
    def record_checkin_time(_connection: object, entry: ConnectionPoolEntry) -> None:
        entry.info["checkin_time"] = monotonic()

    @event.listens_for(engine, "checkout")
    def ping_if_idle(
        connection: DBAPIConnection, entry: ConnectionPoolEntry, _proxy: object
    ) -> None:
        checkin_time = entry.info.get("checkin_time")
        if checkin_time is None or monotonic() - checkin_time < PING_AFTER_IDLE_SECONDS:
            return
        try:
            engine.dialect.do_ping(connection)
        except psycopg.OperationalError as error:
            raise DisconnectionError(f"ping failed: {error}") from error


def create_database_engine(database_url: str) -> AsyncEngine:
    engine = create_async_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Parameters include token hashes and positions, which must not reach a log.
        hide_parameters=True,
        connect_args={"options": CONNECTION_OPTIONS, "client_encoding": "utf8"},
    )
    ping_idle_connections(engine.sync_engine)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's transaction. It commits on success; services never commit."""
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit cannot return 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
