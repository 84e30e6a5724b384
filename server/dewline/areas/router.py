from dewline.areas import service
from dewline.areas.schemas import AreaRead
from dewline.auth.dependencies import CurrentUser
from dewline.database import DatabaseSession
from dewline.pagination import Page
from dewline.routing import create_router

router = create_router("areas")


@router.get("/areas")
async def list_areas(session: DatabaseSession, user: CurrentUser) -> Page[AreaRead]:
    areas = await service.list_areas(session, course_id=user.course_id)
    return Page(items=[AreaRead.model_validate(area) for area in areas])
