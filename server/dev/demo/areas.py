from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course


async def seed_areas(session: AsyncSession, *, course: Course, course_file: Path | None) -> None:
    pass
