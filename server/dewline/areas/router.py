from typing import Annotated
from uuid import UUID

from fastapi import Query, Response, UploadFile

from dewline.areas import service
from dewline.areas.importing.schemas import CourseImportQuery, CourseImportResult
from dewline.areas.importing.service import import_course_file
from dewline.areas.models import Area
from dewline.areas.schemas import AreaCreate, AreaRead, AreaUpdate
from dewline.auth.dependencies import CurrentAdmin, CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.json_lists import fetch_json_list, select_json_items
from dewline.pagination import Page
from dewline.uploads import read_import_file

router = create_router("areas")

SELECT_AREAS = select_json_items(Area, AreaRead, Area.hole_number, Area.name)


@router.get("/areas", response_model=Page[AreaRead])
async def list_areas(session: DatabaseSession, user: CurrentUser) -> Response:
    return await fetch_json_list(session, SELECT_AREAS, course_id=user.course_id)


@router.post("/areas", status_code=201)
async def create_area(session: DatabaseSession, admin: CurrentAdmin, body: AreaCreate) -> AreaRead:
    area = await service.create_area(session, course_id=admin.course_id, body=body)
    return AreaRead.model_validate(area)


@router.patch("/areas/{id}")
async def update_area(
    session: DatabaseSession, admin: CurrentAdmin, id: UUID, body: AreaUpdate
) -> AreaRead:
    area = await service.update_area(session, course_id=admin.course_id, area_id=id, changes=body)
    return AreaRead.model_validate(area)


@router.post("/areas/import")
async def import_areas(
    session: DatabaseSession,
    admin: CurrentAdmin,
    file: UploadFile,
    query: Annotated[CourseImportQuery, Query()],
) -> CourseImportResult:
    data = await read_import_file(file)
    return await import_course_file(
        session, course=admin.course, data=data, language=admin.language, options=query
    )
