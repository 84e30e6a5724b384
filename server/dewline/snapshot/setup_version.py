"""One version for the areas, products and task templates, which a phone fetches when it changes."""

from uuid import UUID

from sqlalchemy import Text, bindparam, column, func, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area
from dewline.products.models import Product
from dewline.task_templates.models import TaskTemplate

# xmin is PostgreSQL's row version: the id of the transaction that last wrote the row.
ROW_VERSION = column("xmin").cast(Text).label("version")
ROW_VERSIONS = union_all(
    *(
        select(ROW_VERSION).where(model.course_id == bindparam("course_id"))
        for model in (Area, Product, TaskTemplate)
    )
).subquery()
SORTED_VERSIONS = func.array_agg(ROW_VERSIONS.c.version).aggregate_order_by(ROW_VERSIONS.c.version)
SELECT_SETUP_VERSION = select(func.md5(func.concat(SORTED_VERSIONS)))


async def read_setup_version(session: AsyncSession, *, course_id: UUID) -> str:
    version: str = (await session.scalars(SELECT_SETUP_VERSION, {"course_id": course_id})).one()
    return version
