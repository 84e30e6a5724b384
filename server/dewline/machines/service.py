from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_time
from dewline.machines.models import Machine
from dewline.machines.schemas import MachineCreate, MachineUpdate
from dewline.schemas import apply_changes
from dewline.scoping import get_course_record


def build_machine(*, course_id: UUID, body: MachineCreate) -> Machine:
    service_meter = body.hour_meter if body.last_service_meter is None else body.last_service_meter
    return Machine(
        course_id=course_id,
        baseline_meter=body.hour_meter,
        initial_service_meter=service_meter,
        last_service_meter=service_meter,
        **body.model_dump(by_alias=False, exclude={"last_service_meter"}),
    )


async def create_machine(session: AsyncSession, *, course_id: UUID, body: MachineCreate) -> Machine:
    machine = build_machine(course_id=course_id, body=body)
    session.add(machine)
    await session.flush()
    return machine


async def update_machine(
    session: AsyncSession, *, course_id: UUID, machine_id: UUID, changes: MachineUpdate
) -> Machine:
    """Apply changes. A different hour_meter becomes the baseline, which supersedes earlier logs."""
    machine = await get_course_record(
        session, Machine, course_id=course_id, record_id=machine_id, for_update=True
    )
    previous_meter = machine.hour_meter
    apply_changes(machine, changes)
    if machine.hour_meter != previous_meter:
        machine.baseline_meter = machine.hour_meter
        machine.baseline_set_at = get_current_time()
    await session.flush()
    return machine
