from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.filters import select_related_area_ids
from dewline.audit.corrections import require_record_access
from dewline.clock import validate_date_range
from dewline.machine_logs.models import MachineLog
from dewline.machine_logs.schemas import MachineLogFilter, MachineLogQuery
from dewline.pagination import fetch_page
from dewline.plans.models import Task
from dewline.scoping import get_course_record
from dewline.users.models import User


def build_filter_conditions(
    *, user: User, record_filter: MachineLogFilter
) -> list[ColumnElement[bool]]:
    """Return the conditions for the logs that user may see and that match record_filter."""
    validate_date_range(record_filter.from_date, record_filter.to_date)
    conditions = [MachineLog.course_id == user.course_id]
    if not user.is_manager:
        conditions.append(MachineLog.user_id == user.id)
    if record_filter.from_date:
        conditions.append(MachineLog.date >= record_filter.from_date)
    if record_filter.to_date:
        conditions.append(MachineLog.date <= record_filter.to_date)
    if record_filter.user_id:
        conditions.append(MachineLog.user_id == record_filter.user_id)
    if record_filter.machine_id:
        conditions.append(MachineLog.machine_id == record_filter.machine_id)
    if record_filter.task_id:
        conditions.append(MachineLog.task_id == record_filter.task_id)
    if record_filter.area_id:
        area_ids = select_related_area_ids(course_id=user.course_id, area_id=record_filter.area_id)
        conditions.append(MachineLog.task.has(Task.area_id.in_(area_ids)))
    return conditions


async def list_machine_logs(
    session: AsyncSession, *, user: User, query: MachineLogQuery
) -> tuple[list[MachineLog], str | None]:
    statement = select(MachineLog).where(*build_filter_conditions(user=user, record_filter=query))
    return await fetch_page(
        session, statement, sort_column=MachineLog.date, id_column=MachineLog.id, query=query
    )


async def get_machine_log(
    session: AsyncSession, *, user: User, log_id: UUID, for_update: bool = False
) -> MachineLog:
    log = await get_course_record(
        session, MachineLog, course_id=user.course_id, record_id=log_id, for_update=for_update
    )
    require_record_access(user=user, record=log)
    return log
