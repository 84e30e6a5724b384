from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course
from dewline.database import JsonObject


async def load_boundary(session: AsyncSession, *, course: Course) -> JsonObject | None:
    """Load the deferred boundary column onto course and return it."""
    await session.flush()
    await session.refresh(course, ["boundary"])
    return course.boundary
