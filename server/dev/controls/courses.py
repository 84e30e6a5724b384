"""Gives each end-to-end test a course of its own."""

from uuid import uuid4

from fastapi import APIRouter

from dev.accounts import DEV_ACCOUNTS, get_dev_password_hash
from dewline.auth.schemas import LoginResponse
from dewline.auth.sessions import create_auth_session
from dewline.courses.models import Course
from dewline.database import DatabaseSession
from dewline.schemas import ApiModel
from dewline.task_templates.service import create_starter_templates
from dewline.users.models import Role, User
from dewline.users.schemas import UserRead

router = APIRouter()


class EmptyCourseRequest(ApiModel):
    timezone: str
    roles: list[Role]


@router.post("/courses")
async def create_empty_course(
    session: DatabaseSession, body: EmptyCourseRequest
) -> dict[Role, LoginResponse]:
    """Create a course that has one signed-in user of each role in body.roles."""
    course = Course(name="Test Golf Club", timezone=body.timezone)
    users = [
        User(
            course=course,
            name=DEV_ACCOUNTS[role].name,
            email=f"{role}-{uuid4().hex[:8]}@example.com",
            password_hash=get_dev_password_hash(),
            role=role,
        )
        for role in body.roles
    ]
    session.add_all(users)
    await session.flush()
    await create_starter_templates(session, course_id=course.id)
    return {
        user.role: LoginResponse(
            session_token=create_auth_session(session, user=user),
            user=UserRead.model_validate(user),
        )
        for user in users
    }
