from dewline.auth.dependencies import CurrentManager
from dewline.database import DatabaseSession
from dewline.pagination import Page
from dewline.routing import create_router
from dewline.users import service
from dewline.users.schemas import UserRead

router = create_router("users")


@router.get("/users")
async def list_users(session: DatabaseSession, manager: CurrentManager) -> Page[UserRead]:
    users = await service.list_users(session, course_id=manager.course_id)
    return Page(items=[UserRead.model_validate(user) for user in users])
