from uuid import UUID

from dewline.auth.dependencies import CurrentAdmin, CurrentUser
from dewline.database import DatabaseSession
from dewline.machines import service
from dewline.machines.schemas import MachineCreate, MachineRead, MachineUpdate
from dewline.pagination import Page
from dewline.routing import create_router

router = create_router("machines")


@router.get("/machines")
async def list_machines(session: DatabaseSession, user: CurrentUser) -> Page[MachineRead]:
    machines = await service.list_machines(session, course_id=user.course_id)
    return Page(items=[MachineRead.model_validate(machine) for machine in machines])


@router.post("/machines", status_code=201)
async def create_machine(
    session: DatabaseSession, admin: CurrentAdmin, body: MachineCreate
) -> MachineRead:
    machine = await service.create_machine(session, course_id=admin.course_id, body=body)
    return MachineRead.model_validate(machine)


@router.patch("/machines/{id}")
async def update_machine(
    session: DatabaseSession, admin: CurrentAdmin, id: UUID, body: MachineUpdate
) -> MachineRead:
    machine = await service.update_machine(
        session, course_id=admin.course_id, machine_id=id, changes=body
    )
    return MachineRead.model_validate(machine)
