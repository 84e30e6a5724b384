from typing import Annotated
from uuid import UUID

from fastapi import Query

from dewline.auth.dependencies import CurrentUser
from dewline.auth.routing import create_router
from dewline.database import DatabaseSession
from dewline.machine_logs import queries, service
from dewline.machine_logs.schemas import (
    MachineLogCreate,
    MachineLogQuery,
    MachineLogRead,
    MachineLogUpdate,
)
from dewline.pagination import Page
from dewline.schemas import LongText

router = create_router("machine logs")


@router.get("/machine-logs")
async def list_machine_logs(
    session: DatabaseSession, user: CurrentUser, query: Annotated[MachineLogQuery, Query()]
) -> Page[MachineLogRead]:
    logs, next_cursor = await queries.list_machine_logs(session, user=user, query=query)
    return Page(items=[MachineLogRead.model_validate(log) for log in logs], next_cursor=next_cursor)


@router.post("/machine-logs", status_code=201)
async def create_machine_log(
    session: DatabaseSession, user: CurrentUser, body: MachineLogCreate
) -> MachineLogRead:
    log = await service.create_machine_log(session, user=user, body=body)
    return MachineLogRead.model_validate(log)


@router.get("/machine-logs/{id}")
async def get_machine_log(session: DatabaseSession, user: CurrentUser, id: UUID) -> MachineLogRead:
    log = await queries.get_machine_log(session, user=user, log_id=id)
    return MachineLogRead.model_validate(log)


@router.patch("/machine-logs/{id}")
async def update_machine_log(
    session: DatabaseSession, user: CurrentUser, id: UUID, body: MachineLogUpdate
) -> MachineLogRead:
    log = await service.update_machine_log(session, user=user, log_id=id, changes=body)
    return MachineLogRead.model_validate(log)


@router.delete("/machine-logs/{id}", status_code=204)
async def delete_machine_log(
    session: DatabaseSession, user: CurrentUser, id: UUID, reason: LongText | None = None
) -> None:
    await service.delete_machine_log(session, user=user, log_id=id, reason=reason)
