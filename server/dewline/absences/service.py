from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.absences.models import Absence
from dewline.absences.schemas import AbsenceCreate, AbsenceUpdate
from dewline.clock import validate_date_range
from dewline.pagination import RecordQuery, fetch_page
from dewline.schemas import apply_changes
from dewline.scoping import get_course_record
from dewline.users.models import User


async def list_absences(
    session: AsyncSession, *, course_id: UUID, query: RecordQuery
) -> tuple[list[Absence], str | None]:
    """Return a page of the absences that overlap the query's dates, by descending end_date."""
    validate_date_range(query.from_date, query.to_date)
    statement = select(Absence).where(Absence.course_id == course_id)
    if query.from_date:
        statement = statement.where(Absence.end_date >= query.from_date)
    if query.to_date:
        statement = statement.where(Absence.start_date <= query.to_date)
    if query.user_id:
        statement = statement.where(Absence.user_id == query.user_id)
    return await fetch_page(
        session, statement, sort_column=Absence.end_date, id_column=Absence.id, query=query
    )


async def create_absence(session: AsyncSession, *, course_id: UUID, body: AbsenceCreate) -> Absence:
    validate_date_range(body.start_date, body.end_date)
    await get_course_record(session, User, course_id=course_id, record_id=body.user_id)
    absence = Absence(course_id=course_id, **body.model_dump(by_alias=False))
    session.add(absence)
    await session.flush()
    return absence


async def update_absence(
    session: AsyncSession, *, course_id: UUID, absence_id: UUID, changes: AbsenceUpdate
) -> Absence:
    absence = await get_course_record(
        session, Absence, course_id=course_id, record_id=absence_id, for_update=True
    )
    apply_changes(absence, changes)
    validate_date_range(absence.start_date, absence.end_date)
    return absence


async def delete_absence(session: AsyncSession, *, course_id: UUID, absence_id: UUID) -> None:
    absence = await get_course_record(
        session, Absence, course_id=course_id, record_id=absence_id, for_update=True
    )
    await session.delete(absence)
