from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area
from dewline.audit.corrections import authorize_change
from dewline.audit.service import add_audit_entry
from dewline.errors import ConflictError
from dewline.measurements.models import Measurement
from dewline.measurements.queries import get_measurement
from dewline.measurements.ranges import validate_value
from dewline.measurements.schemas import MeasurementCreate, MeasurementRead, MeasurementUpdate
from dewline.schemas import apply_changes
from dewline.scoping import get_course_record, get_course_records
from dewline.users.models import User


async def create_measurements(
    session: AsyncSession, *, user: User, items: list[MeasurementCreate]
) -> list[Measurement]:
    """Store every item or none. An id that user has already stored is left unchanged."""
    for item in items:
        validate_value(item.type, item.value, field_path="value")
    area_ids = {item.area_id for item in items}
    await get_course_records(session, Area, course_id=user.course_id, record_ids=area_ids)

    owner = {"course_id": user.course_id, "user_id": user.id}
    rows = [item.model_dump(by_alias=False) | owner for item in items]
    await session.execute(insert(Measurement).values(rows).on_conflict_do_nothing())

    ids = [item.id for item in items]
    statement = select(Measurement).where(Measurement.id.in_(ids), Measurement.user_id == user.id)
    measurements = {measurement.id: measurement for measurement in await session.scalars(statement)}
    if conflicting_ids := set(ids) - measurements.keys():
        raise ConflictError(f"id {min(conflicting_ids)} is already in use")
    return [measurements[measurement_id] for measurement_id in ids]


async def update_measurement(
    session: AsyncSession, *, user: User, measurement_id: UUID, changes: MeasurementUpdate
) -> Measurement:
    measurement = await get_measurement(
        session, user=user, measurement_id=measurement_id, for_update=True
    )
    before = MeasurementRead.model_validate(measurement)
    authorize_change(user=user, record=measurement, reason=changes.reason)

    if changes.area_id:
        await get_course_record(session, Area, course_id=user.course_id, record_id=changes.area_id)
    apply_changes(measurement, changes, exclude={"reason"})
    validate_value(measurement.type, measurement.value, field_path="value")
    await session.flush()
    await session.refresh(measurement)
    after = MeasurementRead.model_validate(measurement)
    add_audit_entry(
        session, user=user, record=measurement, before=before, after=after, reason=changes.reason
    )
    return measurement


async def delete_measurement(
    session: AsyncSession, *, user: User, measurement_id: UUID, reason: str | None
) -> None:
    measurement = await get_measurement(
        session, user=user, measurement_id=measurement_id, for_update=True
    )
    before = MeasurementRead.model_validate(measurement)
    authorize_change(user=user, record=measurement, reason=reason)
    add_audit_entry(
        session, user=user, record=measurement, before=before, after=None, reason=reason
    )
    await session.delete(measurement)
