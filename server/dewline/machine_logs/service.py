from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.audit.corrections import authorize_change
from dewline.audit.service import add_audit_entry
from dewline.clock import get_current_date
from dewline.errors import ConflictError
from dewline.machine_logs.hour_meter import calculate_minutes, update_hour_meter
from dewline.machine_logs.models import MachineLog
from dewline.machine_logs.queries import get_machine_log
from dewline.machine_logs.schemas import MachineLogCreate, MachineLogRead, MachineLogUpdate
from dewline.machines.models import Machine
from dewline.plans.models import Task
from dewline.schemas import apply_changes
from dewline.scoping import get_course_record, get_optional_course_record
from dewline.users.models import User


async def create_machine_log(
    session: AsyncSession, *, user: User, body: MachineLogCreate
) -> MachineLog:
    """Store the log, also for an inactive machine or a removed task. A repeated id is a no-op."""
    if existing_log := await session.get(MachineLog, body.id):
        if existing_log.user_id != user.id:
            raise ConflictError(f"id {body.id} is already in use")
        return existing_log

    course_id = user.course_id
    machine = await get_course_record(
        session, Machine, course_id=course_id, record_id=body.machine_id
    )
    task = await get_optional_course_record(
        session, Task, course_id=course_id, record_id=body.task_id
    )
    log = MachineLog(
        id=body.id,
        course_id=course_id,
        user=user,
        machine=machine,
        task=task,
        date=body.date or get_current_date(user.course.timezone),
        minutes=calculate_minutes(
            meter_start=body.meter_start, meter_end=body.meter_end, minutes=body.minutes
        ),
        meter_start=body.meter_start,
        meter_end=body.meter_end,
        note=body.note,
    )
    session.add(log)
    await update_hour_meter(session, course_id=course_id, machine_id=machine.id)
    return log


async def update_machine_log(
    session: AsyncSession, *, user: User, log_id: UUID, changes: MachineLogUpdate
) -> MachineLog:
    log = await get_machine_log(session, user=user, log_id=log_id, for_update=True)
    before = MachineLogRead.model_validate(log)
    authorize_change(user=user, record=log, reason=changes.reason)

    if changes.machine_id:
        log.machine = await get_course_record(
            session, Machine, course_id=user.course_id, record_id=changes.machine_id
        )
    apply_changes(log, changes, exclude={"reason"})
    log.minutes = calculate_minutes(
        meter_start=log.meter_start, meter_end=log.meter_end, minutes=log.minutes
    )
    after = MachineLogRead.model_validate(log)
    add_audit_entry(
        session, user=user, record=log, before=before, after=after, reason=changes.reason
    )
    # A fixed lock order prevents a deadlock between two logs that exchange machines.
    for machine_id in sorted({before.machine_id, after.machine_id}):
        await update_hour_meter(session, course_id=user.course_id, machine_id=machine_id)
    return log


async def delete_machine_log(
    session: AsyncSession, *, user: User, log_id: UUID, reason: str | None
) -> None:
    log = await get_machine_log(session, user=user, log_id=log_id, for_update=True)
    before = MachineLogRead.model_validate(log)
    authorize_change(user=user, record=log, reason=reason)
    add_audit_entry(session, user=user, record=log, before=before, after=None, reason=reason)
    await session.delete(log)
    await update_hour_meter(session, course_id=user.course_id, machine_id=before.machine_id)
