from dewline.auth.dependencies import CurrentUser
from dewline.courses import service
from dewline.courses.schemas import CourseRead
from dewline.database import DatabaseSession
from dewline.routing import create_router

router = create_router("course")


@router.get("/course")
async def get_course(session: DatabaseSession, user: CurrentUser) -> CourseRead:
    await service.load_boundary(session, course=user.course)
    return CourseRead.model_validate(user.course)
