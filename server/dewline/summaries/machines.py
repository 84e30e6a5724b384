from sqlalchemy import desc, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.machine_logs.models import MachineLog
from dewline.machine_logs.queries import build_filter_conditions
from dewline.machine_logs.schemas import MachineLogFilter
from dewline.machines.models import Machine
from dewline.summaries.schemas import MachineSummary, MachineUse
from dewline.users.models import User


async def summarize_machines(
    session: AsyncSession, *, user: User, record_filter: MachineLogFilter
) -> MachineSummary:
    rows = await session.execute(
        select(
            Machine.id.label("machine_id"),
            Machine.name,
            func.sum(MachineLog.minutes).label("minutes"),
            func.count().label("log_count"),
            Machine.hour_meter,
            Machine.next_service_meter,
            Machine.service_due,
            Machine.out_of_service,
        )
        .join(MachineLog, MachineLog.machine_id == Machine.id)
        .where(*build_filter_conditions(user=user, record_filter=record_filter))
        .group_by(Machine.id)
        .order_by(desc("minutes"), Machine.name)
    )
    machines = [MachineUse.model_validate(row) for row in rows]
    return MachineSummary(
        total_minutes=sum(machine.minutes for machine in machines),
        log_count=sum(machine.log_count for machine in machines),
        machines=machines,
    )
