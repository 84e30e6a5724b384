from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course


async def seed_time_entries(session: AsyncSession, *, course: Course) -> None:
    pass
