"""Machine logs and services that lead up to each machine's current hour meter."""

from collections.abc import Iterator, Sequence
from datetime import date, time, timedelta
from random import Random
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.machines import SERVICE_INTERVAL_HOURS
from dev.demo.timeline import list_working_users
from dewline.clock import MINUTES_PER_HOUR, combine_local_time, get_current_date, get_day_start
from dewline.courses.models import Course
from dewline.machine_logs.models import MachineLog
from dewline.machines.models import Machine, MachineCategory, MachineService
from dewline.plans.models import Plan, Task, TaskStatus
from dewline.users.models import Role, User
from dewline.users.service import list_users

HISTORY_DAYS = 90
LOG_TIME = time(12)
# Days between uses, and typical hours per use.
USAGE_BY_CATEGORY = {
    MachineCategory.GREENS_MOWER: (1, 2.2),
    MachineCategory.TEE_MOWER: (3, 3.0),
    MachineCategory.FAIRWAY_MOWER: (2, 4.4),
    MachineCategory.ROUGH_MOWER: (3, 5.5),
    MachineCategory.ROLLER: (2, 2.4),
    MachineCategory.BUNKER_RAKE: (2, 2.6),
    MachineCategory.SPRAYER: (7, 2.5),
    MachineCategory.BLOWER: (3, 1.8),
    MachineCategory.UTILITY_VEHICLE: (3, 2.0),
}
DEFAULT_USAGE = (21, 4.0)
OVERDUE_HOURS_BY_NAME = {"Fairway mower 1": 12, "Bunker rake 1": 3}
SERVICE_NOTES = [
    "Engine oil and filter, greased all points",
    "Hydraulic filter, air filter, checked belts",
    "Engine oil and filter, new tyres",
]


def generate_logs(
    machine: Machine,
    *,
    course: Course,
    crew: Sequence[User],
    tasks: dict[tuple[UUID | None, date], Task],
) -> Iterator[dict[str, object]]:
    """Yield rows backwards from yesterday, each ending at the reading where the next one starts."""
    random = Random(machine.name)
    today = get_current_date(course.timezone)
    interval_days, typical_hours = USAGE_BY_CATEGORY.get(machine.category, DEFAULT_USAGE)
    meter_end = machine.hour_meter
    for days_ago in range(random.randint(1, interval_days), HISTORY_DAYS + 1, interval_days):
        log_date = today - timedelta(days=days_ago)
        task = tasks.get((machine.id, log_date))
        user = random.choice(list_working_users(crew, log_date))
        hours = round(typical_hours * random.uniform(0.8, 1.2), 1)
        meter_start = round(meter_end - hours, 1)
        yield {
            "course_id": course.id,
            "machine_id": machine.id,
            "user_id": task.assignee_id if task else user.id,
            "task_id": task.id if task else None,
            "date": log_date,
            "minutes": round(hours * MINUTES_PER_HOUR),
            "meter_start": meter_start,
            "meter_end": meter_end,
            "created_at": combine_local_time(log_date, LOG_TIME, course.timezone),
        }
        meter_end = meter_start


def build_services(machine: Machine, *, today: date, user_id: UUID) -> list[MachineService]:
    """Return the machine's services, newest first."""
    hours_ago = Random(machine.name).randint(20, 140)
    if machine.name in OVERDUE_HOURS_BY_NAME:
        hours_ago = SERVICE_INTERVAL_HOURS + OVERDUE_HOURS_BY_NAME[machine.name]
    interval_days, typical_hours = USAGE_BY_CATEGORY.get(machine.category, DEFAULT_USAGE)
    elapsed_hours = range(hours_ago, int(machine.hour_meter), SERVICE_INTERVAL_HOURS)
    return [
        MachineService(
            course_id=machine.course_id,
            machine_id=machine.id,
            user_id=user_id,
            date=today - timedelta(days=round(hours / typical_hours * interval_days)),
            hour_meter=round(machine.hour_meter - hours, 1),
            note=note,
        )
        for hours, note in zip(elapsed_hours, SERVICE_NOTES, strict=False)
    ]


async def seed_machine_logs(session: AsyncSession, *, course: Course) -> None:
    today = get_current_date(course.timezone)
    users = await list_users(session, course_id=course.id)
    crew = [user for user in users if user.role == Role.CREW]
    manager_id = next(user.id for user in users if user.role == Role.MANAGER)
    done_tasks = await session.execute(
        select(Task, Plan.date)
        .join(Plan)
        .where(Task.course_id == course.id, Task.status == TaskStatus.DONE)
    )
    tasks = {(task.machine_id, plan_date): task for task, plan_date in done_tasks}

    rows: list[dict[str, object]] = []
    select_machines = select(Machine).where(Machine.course_id == course.id).order_by(Machine.name)
    for machine in await session.scalars(select_machines):
        rows += generate_logs(machine, course=course, crew=crew, tasks=tasks)
        services = build_services(machine, today=today, user_id=manager_id)
        session.add_all(services)
        machine.last_service_meter = services[0].hour_meter
        # The baseline precedes the history, so that correcting a log corrects the hour meter.
        machine.baseline_meter = machine.initial_service_meter = 0
        machine.baseline_set_at = get_day_start(today - timedelta(HISTORY_DAYS), course.timezone)
    await session.execute(insert(MachineLog).execution_options(render_nulls=True), rows)
