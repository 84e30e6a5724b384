from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course


async def seed_application_records(session: AsyncSession, *, course: Course) -> None:
    pass
