from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area


async def list_areas(session: AsyncSession, *, course_id: UUID) -> Sequence[Area]:
    statement = (
        select(Area).where(Area.course_id == course_id).order_by(Area.hole_number, Area.name)
    )
    return (await session.scalars(statement)).all()
