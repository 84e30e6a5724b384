"""Twelve weeks of finished plans, today's plan in progress, and a draft for tomorrow."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from uuid import UUID, uuid5

from sqlalchemy import exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.areas import DemoAreas, load_demo_areas
from dev.demo.routine import JOBS_BY_ASSIGNEE_NAMES, NOTES_BY_TASK_TYPE, RoutineJob
from dev.demo.task_progress import (
    NOT_STARTED,
    TaskProgress,
    simulate_current_task,
    simulate_finished_task,
)
from dev.demo.timeline import get_progress_time, list_working_users
from dev.demo.users import is_test_login
from dewline.absences.models import Absence
from dewline.clock import combine_local_time, get_current_date
from dewline.courses.models import Course
from dewline.issues.models import Issue
from dewline.machines.models import Machine
from dewline.plans.models import CleanupPass, Plan, PlanScope, PlanStatus, Task, TaskStatus
from dewline.plans.plan_ids import derive_plan_id
from dewline.task_templates.service import create_starter_templates, list_templates
from dewline.task_templates.starters import STARTER_TEMPLATES
from dewline.users.models import User

HISTORY_DAYS = 84
PUBLISH_TIME = time(14, 10)
# Tomorrow's draft has only the jobs before this time, which leaves work to plan.
DRAFT_CUTOFF_TIME = time(8)
CUT_DIRECTIONS = (6, 2, 3, 4)
CLEANUP_PASSES = (CleanupPass.CLOCKWISE, CleanupPass.COUNTERCLOCKWISE)
CUT_HEIGHTS_MM = {starter.name: starter.cut_height_mm for starter in STARTER_TEMPLATES}
NOTICE = "Members’ competition from 8:30. Greens and bunkers first."
# Keyed by days from today, task type and area name.
BLOCKED_REASONS: dict[tuple[int, str, str | None], str] = {
    (0, "Rake bunkers", "Front nine bunkers"): "Standing water in the bunkers on 3 and 6",
    (-1, "Fill divots", "All fairways"): "Out of divot mix",
}


@dataclass(frozen=True)
class SeedContext:
    course: Course
    today: date
    is_snapshot: bool
    areas: DemoAreas
    users: Sequence[User]
    absences: Sequence[Absence]
    machine_ids_by_name: dict[str | None, UUID]


def find_assignee(context: SeedContext, names: tuple[str, ...], plan_date: date) -> User | None:
    working_users = list_working_users(context.users, plan_date, context.absences)
    working_users_by_name = {user.name: user for user in working_users}
    return next(filter(None, map(working_users_by_name.get, names)), None)


def simulate_progress(
    context: SeedContext, job: RoutineJob | Task, plan_date: date, assignee: User
) -> TaskProgress:
    timezone = context.course.timezone
    planned_start = combine_local_time(plan_date, job.start, timezone)
    if plan_date < context.today:
        return simulate_finished_task(planned_start, job.duration_min)
    # Whoever signs in with a test login does that user's tasks.
    if plan_date > context.today or (is_test_login(assignee) and not context.is_snapshot):
        return NOT_STARTED
    progress_time = get_progress_time(timezone, is_snapshot=context.is_snapshot)
    return simulate_current_task(
        planned_start, job.duration_min, progress_time=progress_time, timezone=timezone
    )


def build_task_row(
    context: SeedContext, job: RoutineJob, plan_date: date, assignee: User
) -> dict[str, object]:
    plan_id = derive_plan_id(context.course.id, PlanScope.DAY, plan_date)
    cut_height_mm = CUT_HEIGHTS_MM.get(job.type)
    _, week, weekday = plan_date.isocalendar()
    cut_index = week * len(job.weekdays) + job.weekdays.index(weekday)
    progress = simulate_progress(context, job, plan_date, assignee)
    reason = BLOCKED_REASONS.get(((plan_date - context.today).days, job.type, job.area_name))
    if reason and progress.started_at:
        progress = TaskProgress(TaskStatus.BLOCKED, blocked_reason=reason)
    return {
        "id": uuid5(plan_id, f"{assignee.id}:{job.start}"),
        "course_id": context.course.id,
        "plan_id": plan_id,
        "type": job.type,
        "area_id": context.areas.get_by_name(job.area_name).id if job.area_name else None,
        "assignee_id": assignee.id,
        "machine_id": context.machine_ids_by_name.get(job.machine_name),
        "start": job.start,
        "duration_min": job.duration_min,
        "notes": NOTES_BY_TASK_TYPE.get(job.type, ""),
        "cut_height_mm": cut_height_mm,
        "cut_direction": cut_height_mm and CUT_DIRECTIONS[cut_index % len(CUT_DIRECTIONS)],
        "cleanup_pass": cut_height_mm and CLEANUP_PASSES[cut_index % len(CLEANUP_PASSES)],
        **vars(progress),
    }


def build_task_rows(context: SeedContext, plan_date: date) -> Iterator[dict[str, object]]:
    cutoff_time = DRAFT_CUTOFF_TIME if plan_date > context.today else time.max
    for names, jobs in JOBS_BY_ASSIGNEE_NAMES.items():
        if assignee := find_assignee(context, names, plan_date):
            for job in jobs:
                if plan_date.isoweekday() in job.weekdays and job.start < cutoff_time:
                    yield build_task_row(context, job, plan_date, assignee)


def build_plan_row(context: SeedContext, plan_date: date) -> dict[str, object]:
    is_published = plan_date <= context.today
    previous_date = plan_date - timedelta(days=1)
    published_at = combine_local_time(previous_date, PUBLISH_TIME, context.course.timezone)
    return {
        "id": derive_plan_id(context.course.id, PlanScope.DAY, plan_date),
        "course_id": context.course.id,
        "scope": PlanScope.DAY,
        "date": plan_date,
        "status": PlanStatus.PUBLISHED if is_published else PlanStatus.DRAFT,
        "revision": 1 if is_published else 0,
        "published_at": published_at if is_published else None,
        "notice": NOTICE if plan_date == context.today else "",
    }


async def list_missing_dates(session: AsyncSession, *, course: Course, today: date) -> list[date]:
    """Return the dates with no plan, and those up to today whose draft can be published."""
    unassigned_plan_ids = select(Task.plan_id).where(
        Task.assignee_id.is_(None), Task.removed_at.is_(None)
    )
    statement = select(Plan.date).where(
        Plan.course_id == course.id,
        Plan.scope == PlanScope.DAY,
        or_(
            Plan.status == PlanStatus.PUBLISHED, Plan.date > today, Plan.id.in_(unassigned_plan_ids)
        ),
    )
    dates = {today + timedelta(days=offset) for offset in range(-HISTORY_DAYS, 2)}
    return sorted(dates - set(await session.scalars(statement)))


async def seed_absence(session: AsyncSession, *, course: Course, today: date) -> None:
    statement = select(User.id).where(User.course_id == course.id, User.name == "Ben Carter")
    session.add(
        Absence(
            course_id=course.id,
            user_id=await session.scalar(statement),
            start_date=today + timedelta(days=2),
            end_date=today + timedelta(days=5),
        )
    )


async def load_context(
    session: AsyncSession, *, course: Course, today: date, is_snapshot: bool
) -> SeedContext:
    users = await session.scalars(select(User).where(User.course_id == course.id))
    absences = await session.scalars(select(Absence).where(Absence.course_id == course.id))
    machines = await session.scalars(select(Machine).where(Machine.course_id == course.id))
    return SeedContext(
        course=course,
        today=today,
        is_snapshot=is_snapshot,
        areas=await load_demo_areas(session, course=course),
        users=users.all(),
        absences=absences.all(),
        machine_ids_by_name={machine.name: machine.id for machine in machines},
    )


async def advance_unfinished_tasks(session: AsyncSession, context: SeedContext) -> None:
    rows = await session.execute(
        select(Task, Plan.date, User)
        .join(Plan, Plan.id == Task.plan_id)
        .join(User, User.id == Task.assignee_id)
        .where(
            Plan.course_id == context.course.id,
            Plan.status == PlanStatus.PUBLISHED,
            Task.status.in_([TaskStatus.TODO, TaskStatus.IN_PROGRESS]),
            Task.removed_at.is_(None),
            ~exists().where(Issue.task_id == Task.id),
        )
    )
    for task, plan_date, assignee in rows:
        progress = simulate_progress(context, task, plan_date, assignee)
        if progress.started_at:
            task.status = progress.status
            task.started_at, task.finished_at = progress.started_at, progress.finished_at


async def seed_plans(session: AsyncSession, *, course: Course, is_snapshot: bool) -> None:
    """Add the days that are missing. A draft of an earlier run is completed and published."""
    today = get_current_date(course.timezone)
    if not await list_templates(session, course_id=course.id):
        await create_starter_templates(session, course_id=course.id)
        await seed_absence(session, course=course, today=today)
    dates = await list_missing_dates(session, course=course, today=today)
    context = await load_context(session, course=course, today=today, is_snapshot=is_snapshot)
    await advance_unfinished_tasks(session, context)
    task_rows = [row for plan_date in dates for row in build_task_rows(context, plan_date)]
    if not task_rows:
        return

    insert_plans = insert(Plan).execution_options(render_nulls=True)
    plan_columns = ("status", "revision", "published_at")
    await session.execute(
        insert_plans.on_conflict_do_update(
            index_elements=[Plan.id],
            set_={name: insert_plans.excluded[name] for name in plan_columns},
        ),
        [build_plan_row(context, plan_date) for plan_date in dates],
    )
    insert_tasks = insert(Task).execution_options(render_nulls=True)
    await session.execute(
        insert_tasks.on_conflict_do_update(
            index_elements=[Task.id],
            set_={name: insert_tasks.excluded[name] for name in vars(NOT_STARTED)},
        ),
        task_rows,
    )
