from dewline.auth.dependencies import CurrentUser
from dewline.routing import create_router
from dewline.users.schemas import UserRead

router = create_router("profile")


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)
