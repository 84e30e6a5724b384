from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course


async def seed_products(session: AsyncSession, *, course: Course) -> None:
    pass
