from typing import Annotated
from uuid import UUID

from fastapi import Query

from dewline.absences import service
from dewline.absences.schemas import AbsenceCreate, AbsenceRead, AbsenceUpdate
from dewline.auth.dependencies import CurrentManager
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.pagination import Page, RecordQuery

router = create_router("absences")


@router.get("/absences")
async def list_absences(
    session: DatabaseSession, manager: CurrentManager, query: Annotated[RecordQuery, Query()]
) -> Page[AbsenceRead]:
    absences, next_cursor = await service.list_absences(
        session, course_id=manager.course_id, query=query
    )
    items = [AbsenceRead.model_validate(absence) for absence in absences]
    return Page(items=items, next_cursor=next_cursor)


@router.post("/absences", status_code=201)
async def create_absence(
    session: DatabaseSession, manager: CurrentManager, body: AbsenceCreate
) -> AbsenceRead:
    absence = await service.create_absence(session, course_id=manager.course_id, body=body)
    return AbsenceRead.model_validate(absence)


@router.patch("/absences/{id}")
async def update_absence(
    session: DatabaseSession, manager: CurrentManager, id: UUID, body: AbsenceUpdate
) -> AbsenceRead:
    absence = await service.update_absence(
        session, course_id=manager.course_id, absence_id=id, changes=body
    )
    return AbsenceRead.model_validate(absence)


@router.delete("/absences/{id}", status_code=204)
async def delete_absence(session: DatabaseSession, manager: CurrentManager, id: UUID) -> None:
    await service.delete_absence(session, course_id=manager.course_id, absence_id=id)
