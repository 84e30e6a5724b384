from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course


async def seed_plans(session: AsyncSession, *, course: Course) -> None:
    pass
