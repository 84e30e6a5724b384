from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.courses.models import Course


async def seed_issues(session: AsyncSession, *, course: Course, media_directory: Path) -> None:
    pass
