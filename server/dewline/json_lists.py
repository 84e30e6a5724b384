"""Whole lists that PostgreSQL serializes, for the reference data that every phone loads.

This skips parsing, validating and serializing each row, which is most of the cost of a polygon.
"""

from uuid import UUID

from fastapi import Response
from pydantic import BaseModel
from sqlalchemy import Select, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from dewline.scoping import CourseRecord


def select_json_items(
    model: type[CourseRecord], schema: type[BaseModel], *sort_columns: InstrumentedAttribute[object]
) -> Select[str]:
    """Select each record of a course as JSON. Every field of schema must be a column of model."""
    columns = [
        getattr(model, name).label(field.alias) for name, field in schema.model_fields.items()
    ]
    item = select(*columns).correlate(model).subquery()
    item_json = select(func.row_to_json(item.table_valued()).cast(Text)).scalar_subquery()
    return (
        select(item_json).where(model.course_id == bindparam("course_id")).order_by(*sort_columns)
    )


async def fetch_json_list(
    session: AsyncSession, statement: Select[str], *, course_id: UUID
) -> Response:
    """Return the items of a select_json_items statement as the body of a Page."""
    items = (await session.scalars(statement, {"course_id": course_id})).all()
    body = '{"items":[' + ",".join(items) + '],"nextCursor":null}'
    return Response(body, media_type="application/json")
