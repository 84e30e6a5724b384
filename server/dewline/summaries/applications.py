from sqlalchemy import ColumnElement, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dewline.application_records.models import ApplicationRecord
from dewline.application_records.queries import build_record_conditions
from dewline.pagination import RecordFilter
from dewline.products.rate_units import LITRES_PER_HA_BY_RATE_UNIT, ProductUnit
from dewline.summaries.schemas import ApplicationSummary, ProductTotal
from dewline.users.models import User

PRODUCT_UNIT = case(
    (ApplicationRecord.rate_unit.in_(LITRES_PER_HA_BY_RATE_UNIT), ProductUnit.LITRE.value),
    else_=ProductUnit.KILOGRAM.value,
)


async def list_totals(
    session: AsyncSession,
    name_column: InstrumentedAttribute[str],
    conditions: list[ColumnElement[bool]],
) -> list[ProductTotal]:
    rows = await session.execute(
        select(
            name_column.label("name"),
            PRODUCT_UNIT.label("unit"),
            func.sum(ApplicationRecord.total_qty).label("total_qty"),
            func.sum(ApplicationRecord.area_treated_m2).label("area_treated_m2"),
            func.count().label("record_count"),
        )
        .where(*conditions, name_column != "")
        .group_by("name", "unit")
        .order_by("name", "unit")
    )
    return [ProductTotal.model_validate(row) for row in rows]


async def summarize_applications(
    session: AsyncSession, *, user: User, record_filter: RecordFilter
) -> ApplicationSummary:
    conditions = build_record_conditions(user=user, record_filter=record_filter)
    products = await list_totals(session, ApplicationRecord.product_name, conditions)
    ingredients = await list_totals(session, ApplicationRecord.active_ingredient, conditions)
    return ApplicationSummary(
        record_count=sum(product.record_count for product in products),
        products=products,
        active_ingredients=ingredients,
    )
