from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.json_lists import select_json_items
from dewline.machines.models import Machine
from dewline.machines.schemas import MachineRead

SELECT_MACHINES = select_json_items(Machine, MachineRead, Machine.name)


async def list_machines(session: AsyncSession, *, course_id: UUID) -> list[MachineRead]:
    items = await session.scalars(SELECT_MACHINES, {"course_id": course_id})
    return [MachineRead.model_validate_json(item) for item in items]
