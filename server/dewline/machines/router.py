from uuid import UUID

from fastapi import Response

from dewline.auth.dependencies import CurrentAdmin, CurrentManager, CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.json_lists import fetch_json_list
from dewline.machines import service, service_history
from dewline.machines.queries import SELECT_MACHINES
from dewline.machines.schemas import (
    MachineCreate,
    MachineRead,
    MachineServiceCreate,
    MachineServiceRead,
    MachineUpdate,
)
from dewline.pagination import Page

router = create_router("machines")


@router.get("/machines", response_model=Page[MachineRead])
async def list_machines(session: DatabaseSession, user: CurrentUser) -> Response:
    return await fetch_json_list(session, SELECT_MACHINES, course_id=user.course_id)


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


@router.get("/machines/{id}/services")
async def list_machine_services(
    session: DatabaseSession, manager: CurrentManager, id: UUID
) -> Page[MachineServiceRead]:
    services = await service_history.list_services(
        session, course_id=manager.course_id, machine_id=id
    )
    return Page(items=[MachineServiceRead.model_validate(item) for item in services])


@router.post("/machines/{id}/services", status_code=201)
async def create_machine_service(
    session: DatabaseSession, manager: CurrentManager, id: UUID, body: MachineServiceCreate
) -> MachineServiceRead:
    created = await service_history.create_service(session, user=manager, machine_id=id, body=body)
    return MachineServiceRead.model_validate(created)


@router.delete("/machines/{id}/services/{service_id}", status_code=204)
async def delete_machine_service(
    session: DatabaseSession, manager: CurrentManager, id: UUID, service_id: UUID
) -> None:
    await service_history.delete_service(
        session, user=manager, machine_id=id, service_id=service_id
    )
