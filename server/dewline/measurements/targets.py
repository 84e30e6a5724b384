from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.errors import InvalidInputError
from dewline.measurements.models import MeasurementTarget, MeasurementType
from dewline.measurements.ranges import validate_value
from dewline.measurements.schemas import MeasurementTargetUpdate


class InvalidTargetRangeError(InvalidInputError):
    code = "invalid_target_range"


async def list_targets(session: AsyncSession, *, course_id: UUID) -> Sequence[MeasurementTarget]:
    statement = select(MeasurementTarget).where(MeasurementTarget.course_id == course_id)
    return (await session.scalars(statement.order_by(MeasurementTarget.type))).all()


async def set_target(
    session: AsyncSession,
    *,
    course_id: UUID,
    measurement_type: MeasurementType,
    band: MeasurementTargetUpdate,
) -> MeasurementTarget:
    validate_value(measurement_type, band.minimum, field_path="minimum")
    validate_value(measurement_type, band.maximum, field_path="maximum")
    if band.maximum < band.minimum:
        raise InvalidTargetRangeError(f"maximum {band.maximum} is below minimum {band.minimum}")
    statement = (
        insert(MeasurementTarget)
        .values(course_id=course_id, type=measurement_type, **band.model_dump())
        .on_conflict_do_update(index_elements=["course_id", "type"], set_=band.model_dump())
        .returning(MeasurementTarget)
    )
    target: MeasurementTarget = (await session.scalars(statement)).one()
    return target


async def delete_target(
    session: AsyncSession, *, course_id: UUID, measurement_type: MeasurementType
) -> None:
    await session.execute(
        delete(MeasurementTarget).filter_by(course_id=course_id, type=measurement_type)
    )
