"""Keyset pagination and the filters that every record list takes."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import date, datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import ColumnElement, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dewline.clock import get_day_end, get_day_start, validate_date_range
from dewline.errors import InvalidInputError
from dewline.schemas import ApiModel, LocalDate, ShortText

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
SortColumn = InstrumentedAttribute[datetime] | InstrumentedAttribute[date]


class Page(ApiModel, Generic[ItemT]):
    """nextCursor is null on the last page, and on a list that comes whole."""

    items: list[ItemT]
    next_cursor: str | None = None


class PageQuery(ApiModel):
    cursor: ShortText | None = None
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class RecordFilter(ApiModel):
    """from and to are course-local dates, both inclusive."""

    from_date: LocalDate | None = Field(None, alias="from")
    to_date: LocalDate | None = Field(None, alias="to")
    user_id: UUID | None = None
    area_id: UUID | None = None


class RecordQuery(RecordFilter, PageQuery):
    pass


def build_date_conditions(
    column: InstrumentedAttribute[datetime], record_filter: RecordFilter, timezone: str
) -> list[ColumnElement[bool]]:
    """Return the conditions that keep a timestamp column within record_filter's local dates."""
    validate_date_range(record_filter.from_date, record_filter.to_date)
    conditions: list[ColumnElement[bool]] = []
    if record_filter.from_date:
        conditions.append(column >= get_day_start(record_filter.from_date, timezone))
    if record_filter.to_date:
        conditions.append(column < get_day_end(record_filter.to_date, timezone))
    return conditions


def encode_cursor(sort_value: date, record_id: UUID) -> str:
    return urlsafe_b64encode(f"{sort_value.isoformat()},{record_id}".encode()).decode()


def decode_cursor(cursor: str, sort_column: SortColumn) -> tuple[date, UUID]:
    try:
        sort_value, record_id = urlsafe_b64decode(cursor).decode().split(",")
        sort_type: TypeAdapter[date] = TypeAdapter(sort_column.type.python_type)
        return sort_type.validate_python(sort_value), UUID(record_id)
    except ValueError as error:
        raise InvalidInputError(f"cursor {cursor!r} is malformed") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[ItemT],
    *,
    sort_column: SortColumn,
    id_column: InstrumentedAttribute[UUID],
    query: PageQuery,
) -> tuple[list[ItemT], str | None]:
    """Return one page of statement's records, newest first, and the next page's cursor."""
    if query.cursor:
        statement = statement.where(
            tuple_(sort_column, id_column) < decode_cursor(query.cursor, sort_column)
        )
    statement = statement.order_by(sort_column.desc(), id_column.desc()).limit(query.limit + 1)
    records = list(await session.scalars(statement))
    if len(records) <= query.limit:
        return records, None
    last_record = records[query.limit - 1]
    next_cursor = encode_cursor(
        getattr(last_record, sort_column.key), getattr(last_record, id_column.key)
    )
    return records[: query.limit], next_cursor
