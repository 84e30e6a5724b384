"""The engine, the declarative base and the per-request transaction."""

from collections.abc import AsyncIterator
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from fastapi import Depends, Request
from sqlalchemy import URL, DateTime, Double, Enum, MetaData, Text, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase

# With the LISTEN connection and the PDF worker's, 8 processes fit PostgreSQL's default of 100.
POOL_SIZE = 10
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


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        # Replaces the connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        # Parameters include token hashes and positions, which must not reach a log.
        hide_parameters=True,
        connect_args={"options": CONNECTION_OPTIONS, "client_encoding": "utf8"},
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's transaction. It commits on success; services never commit."""
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory.begin() as session:
        yield session


# scope="function" commits before the response is sent, so a failed commit cannot return 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
