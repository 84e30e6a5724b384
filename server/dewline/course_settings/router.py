from dewline.auth.dependencies import CurrentAdmin, CurrentUser
from dewline.auth.routing import create_router
from dewline.course_settings import service
from dewline.course_settings.schemas import CITY_TIMEZONES, CourseRead, CourseUpdate
from dewline.database import DatabaseSession
from dewline.media.service import get_course_media
from dewline.pagination import Page

router = create_router("course")


@router.get("/course")
async def get_course(session: DatabaseSession, user: CurrentUser) -> CourseRead:
    return await service.read_course(session, course=user.course)


@router.patch("/course")
async def update_course(
    session: DatabaseSession, admin: CurrentAdmin, body: CourseUpdate
) -> CourseRead:
    if body.logo_key:
        await get_course_media(session, course_id=admin.course_id, key=body.logo_key)
    service.update_course(course=admin.course, changes=body)
    return await service.read_course(session, course=admin.course)


@router.get("/timezones")
async def list_timezones(_admin: CurrentAdmin) -> Page[str]:
    """Return the IANA names to choose from. A phone's JavaScript engine cannot list them."""
    return Page(items=CITY_TIMEZONES)
