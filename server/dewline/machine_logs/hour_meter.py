"""Derives a log's minutes from its readings, and a machine's hour meter from its logs."""

from decimal import ROUND_HALF_UP, Decimal
from uuid import UUID

from sqlalchemy import func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import MINUTES_PER_HOUR
from dewline.errors import InvalidInputError
from dewline.machine_logs.models import MachineLog
from dewline.machines.models import Machine
from dewline.scoping import get_course_record


class InvalidMeterRangeError(InvalidInputError):
    code = "invalid_meter_range"


class UsageRequiredError(InvalidInputError):
    code = "usage_required"


def calculate_minutes(
    *, meter_start: float | None, meter_end: float | None, minutes: int | None
) -> int:
    """Return the minutes between both readings, or minutes if a reading is missing."""
    if meter_start is None or meter_end is None:
        if minutes is None:
            raise UsageRequiredError("minutes is required without meter_start and meter_end")
        return minutes
    if meter_end < meter_start:
        raise InvalidMeterRangeError(
            f"meter_end {meter_end} is below meter_start {meter_start}",
            field_errors={"meterEnd": InvalidMeterRangeError.code},
        )
    hours = Decimal(str(meter_end)) - Decimal(str(meter_start))
    return int((hours * MINUTES_PER_HOUR).to_integral_value(ROUND_HALF_UP))


async def update_hour_meter(session: AsyncSession, *, course_id: UUID, machine_id: UUID) -> None:
    """Set hour_meter to the highest reading, plus the minutes logged later without a reading.

    Only logs received since the baseline count. The row lock serializes concurrent logs.
    """
    machine = await get_course_record(
        session, Machine, course_id=course_id, record_id=machine_id, for_update=True
    )
    conditions = [
        MachineLog.machine_id == machine_id,
        MachineLog.created_at >= machine.baseline_set_at,
    ]
    highest_log = await session.scalar(
        select(MachineLog)
        .where(*conditions, MachineLog.meter_end >= machine.baseline_meter)
        .order_by(MachineLog.meter_end.desc(), MachineLog.created_at.desc())
        .limit(1)
    )
    highest_reading = machine.baseline_meter
    if highest_log and highest_log.meter_end is not None:
        highest_reading = highest_log.meter_end
        log_order = tuple_(MachineLog.date, MachineLog.created_at)
        conditions.append(log_order > (highest_log.date, highest_log.created_at))
    later_minutes = await session.scalar(
        select(func.sum(MachineLog.minutes)).where(*conditions, MachineLog.meter_end.is_(None))
    )
    machine.hour_meter = highest_reading + (later_minutes or 0) / MINUTES_PER_HOUR
