"""Tenant scoping: every record belongs to one course, and is a 404 to any other."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from dewline.database import Base
from dewline.errors import NotFoundError


class CourseRecord(Base):
    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"), sort_order=-1)


RecordT = TypeVar("RecordT", bound=CourseRecord)


@cache
def select_course_record(model: type[CourseRecord], *, for_update: bool) -> Select[Any]:
    """Cached, because building a statement costs about as much as running it."""
    statement = select(model).where(
        model.id == bindparam("record_id"), model.course_id == bindparam("course_id")
    )
    if for_update:
        statement = statement.with_for_update(of=model, key_share=True)
        statement = statement.execution_options(populate_existing=True)
    return statement


async def get_course_record(
    session: AsyncSession,
    model: type[RecordT],
    *,
    course_id: UUID,
    record_id: UUID,
    for_update: bool = False,
) -> RecordT:
    """Return the course's record. for_update locks its row until the transaction ends."""
    record: RecordT | None = await session.scalar(
        select_course_record(model, for_update=for_update),
        {"record_id": record_id, "course_id": course_id},
    )
    if record is None:
        raise NotFoundError(f"{model.__tablename__} has no id {record_id}")
    return record


async def get_optional_course_record(
    session: AsyncSession, model: type[RecordT], *, course_id: UUID, record_id: UUID | None
) -> RecordT | None:
    """Return None for a null record_id. Any other record_id must exist on the course."""
    if record_id is None:
        return None
    return await get_course_record(session, model, course_id=course_id, record_id=record_id)


async def get_course_records(
    session: AsyncSession, model: type[RecordT], *, course_id: UUID, record_ids: set[UUID]
) -> dict[UUID, RecordT]:
    """Return the course's records by id, in one statement. Every id must exist."""
    if not record_ids:
        return {}
    statement = select(model).where(model.id.in_(record_ids), model.course_id == course_id)
    records = {record.id: record for record in await session.scalars(statement)}
    if missing_ids := record_ids - records.keys():
        raise NotFoundError(f"{model.__tablename__} has no id {min(missing_ids)}")
    return records
