"""A machine's services, the latest of which starts its service interval."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.audit.service import add_audit_entry
from dewline.errors import NotFoundError
from dewline.machines.models import Machine, MachineService
from dewline.machines.schemas import MachineServiceCreate, MachineServiceRead
from dewline.scoping import get_course_record
from dewline.users.models import User

NEWEST_FIRST = (MachineService.date.desc(), MachineService.created_at.desc())


async def list_services(
    session: AsyncSession, *, course_id: UUID, machine_id: UUID
) -> Sequence[MachineService]:
    await get_course_record(session, Machine, course_id=course_id, record_id=machine_id)
    statement = select(MachineService).where(MachineService.machine_id == machine_id)
    return (await session.scalars(statement.order_by(*NEWEST_FIRST))).all()


async def update_last_service_meter(session: AsyncSession, *, machine: Machine) -> None:
    latest_meter = await session.scalar(
        select(MachineService.hour_meter)
        .where(MachineService.machine_id == machine.id)
        .order_by(*NEWEST_FIRST)
        .limit(1)
    )
    machine.last_service_meter = (
        machine.initial_service_meter if latest_meter is None else latest_meter
    )


async def create_service(
    session: AsyncSession, *, user: User, machine_id: UUID, body: MachineServiceCreate
) -> MachineService:
    machine = await get_course_record(
        session, Machine, course_id=user.course_id, record_id=machine_id, for_update=True
    )
    machine_service = MachineService(
        course_id=user.course_id,
        machine_id=machine_id,
        user=user,
        **body.model_dump(by_alias=False),
    )
    session.add(machine_service)
    await update_last_service_meter(session, machine=machine)
    return machine_service


async def delete_service(
    session: AsyncSession, *, user: User, machine_id: UUID, service_id: UUID
) -> None:
    machine = await get_course_record(
        session, Machine, course_id=user.course_id, record_id=machine_id, for_update=True
    )
    machine_service = await session.get(MachineService, service_id)
    if machine_service is None or machine_service.machine_id != machine_id:
        raise NotFoundError(f"machine {machine_id} has no service {service_id}")
    before = MachineServiceRead.model_validate(machine_service)
    add_audit_entry(session, user=user, record=machine_service, before=before, after=None)
    await session.delete(machine_service)
    await update_last_service_meter(session, machine=machine)
