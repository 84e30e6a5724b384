from dewline.auth.dependencies import CurrentUser
from dewline.auth.routing import create_router
from dewline.schemas import apply_changes
from dewline.users.schemas import ProfileUpdate, UserRead

router = create_router("profile")


@router.get("/me")
async def get_profile(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)


@router.patch("/me")
async def update_profile(user: CurrentUser, body: ProfileUpdate) -> UserRead:
    apply_changes(user, body)
    return UserRead.model_validate(user)
