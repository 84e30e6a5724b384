from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course


async def seed_machine_logs(session: AsyncSession, *, course: Course) -> None:
    pass
