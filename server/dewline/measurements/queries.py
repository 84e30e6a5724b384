from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.filters import select_related_area_ids
from dewline.audit.corrections import require_record_access
from dewline.measurements.models import Measurement
from dewline.measurements.schemas import MeasurementFilter, MeasurementQuery
from dewline.pagination import build_date_conditions, fetch_page
from dewline.scoping import get_course_record
from dewline.users.models import User


def build_filter_conditions(
    *, user: User, record_filter: MeasurementFilter
) -> list[ColumnElement[bool]]:
    """Return the conditions for the measurements that user may see and that match record_filter."""
    conditions = build_date_conditions(Measurement.taken_at, record_filter, user.course.timezone)
    conditions.append(Measurement.course_id == user.course_id)
    if not user.is_manager:
        conditions.append(Measurement.user_id == user.id)
    if record_filter.user_id:
        conditions.append(Measurement.user_id == record_filter.user_id)
    if record_filter.type:
        conditions.append(Measurement.type == record_filter.type)
    if record_filter.area_id:
        area_ids = select_related_area_ids(course_id=user.course_id, area_id=record_filter.area_id)
        conditions.append(Measurement.area_id.in_(area_ids))
    return conditions


async def list_measurements(
    session: AsyncSession, *, user: User, query: MeasurementQuery
) -> tuple[list[Measurement], str | None]:
    statement = select(Measurement).where(*build_filter_conditions(user=user, record_filter=query))
    return await fetch_page(
        session, statement, sort_column=Measurement.taken_at, id_column=Measurement.id, query=query
    )


async def get_measurement(
    session: AsyncSession, *, user: User, measurement_id: UUID, for_update: bool = False
) -> Measurement:
    measurement = await get_course_record(
        session,
        Measurement,
        course_id=user.course_id,
        record_id=measurement_id,
        for_update=for_update,
    )
    require_record_access(user=user, record=measurement)
    return measurement
