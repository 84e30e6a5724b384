from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.machines.models import Machine
from dewline.machines.schemas import MachineCreate, MachineUpdate
from dewline.schemas import apply_changes
from dewline.scoping import get_course_record


async def list_machines(session: AsyncSession, *, course_id: UUID) -> Sequence[Machine]:
    statement = select(Machine).where(Machine.course_id == course_id).order_by(Machine.name)
    return (await session.scalars(statement)).all()


async def create_machine(session: AsyncSession, *, course_id: UUID, body: MachineCreate) -> Machine:
    machine = Machine(course_id=course_id, **body.model_dump(by_alias=False))
    session.add(machine)
    await session.flush()
    return machine


async def update_machine(
    session: AsyncSession, *, course_id: UUID, machine_id: UUID, changes: MachineUpdate
) -> Machine:
    machine = await get_course_record(session, Machine, course_id=course_id, record_id=machine_id)
    apply_changes(machine, changes)
    return machine
