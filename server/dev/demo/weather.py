from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course


async def seed_weather(session: AsyncSession, *, course: Course) -> None:
    pass
