"""Applies a manager's edits to day plans."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area
from dewline.clock import get_current_time
from dewline.errors import InvalidInputError
from dewline.issues.linked_tasks import link_task_if_convertible, unlink_tasks
from dewline.machines.models import Machine
from dewline.plans.models import Plan, PlanScope, PlanStatus, Task
from dewline.plans.revisions import ChangedDay, create_revision, notify_changed_days
from dewline.plans.schemas import MAX_TASKS_PER_DAY, PlanUpdate, TaskUpsert
from dewline.scoping import get_course_record, get_course_records
from dewline.users.models import User

REQUIRED_TASK_FIELDS = {"type", "start", "durationMin"}


class TooManyTasksError(InvalidInputError):
    code = "too_many_tasks"


async def validate_references(
    session: AsyncSession, *, course_id: UUID, upserts: list[TaskUpsert]
) -> None:
    area_ids = {upsert.area_id for upsert in upserts if upsert.area_id}
    user_ids = {upsert.assignee_id for upsert in upserts if upsert.assignee_id}
    machine_ids = {upsert.machine_id for upsert in upserts if upsert.machine_id}
    task_ids = {upsert.original_task_id for upsert in upserts if upsert.original_task_id}
    await get_course_records(session, Area, course_id=course_id, record_ids=area_ids)
    await get_course_records(session, User, course_id=course_id, record_ids=user_ids)
    await get_course_records(session, Machine, course_id=course_id, record_ids=machine_ids)
    await get_course_records(session, Task, course_id=course_id, record_ids=task_ids)


def build_task(plan: Plan, upsert: TaskUpsert) -> Task:
    missing_fields = sorted(REQUIRED_TASK_FIELDS - upsert.model_dump(exclude_unset=True).keys())
    if missing_fields:
        raise InvalidInputError(
            f"new task {upsert.id} lacks {', '.join(missing_fields)}",
            field_errors=dict.fromkeys(missing_fields, "missing"),
        )
    values = upsert.model_dump(exclude_unset=True, by_alias=False, exclude={"id"})
    return Task(id=upsert.id, course_id=plan.course_id, plan_id=plan.id, **values)


def update_task(task: Task, upsert: TaskUpsert) -> set[UUID | None]:
    """Apply upsert, and return the assignee ids before and after it if any value changed."""
    values = upsert.model_dump(exclude_unset=True, by_alias=False)
    changed_values = {name: value for name, value in values.items() if getattr(task, name) != value}
    if task.removed_at or not changed_values:
        return set()
    previous_assignee_id = task.assignee_id
    for name, value in changed_values.items():
        setattr(task, name, value)
    if previous_assignee_id and previous_assignee_id != task.assignee_id:
        task.former_assignee_ids = sorted({*task.former_assignee_ids, previous_assignee_id})
    return {previous_assignee_id, task.assignee_id}


async def remove_tasks(session: AsyncSession, *, tasks: list[Task]) -> None:
    for task in tasks:
        task.removed_at = get_current_time()
    await unlink_tasks(session, task_ids=[task.id for task in tasks])


async def link_issues(session: AsyncSession, *, manager: User, upserts: list[TaskUpsert]) -> None:
    for upsert in upserts:
        if upsert.issue_id:
            await session.flush()
            await link_task_if_convertible(
                session, user=manager, issue_id=upsert.issue_id, task_id=upsert.id
            )


def validate_task_ids(changes: PlanUpdate) -> None:
    task_ids = [*(upsert.id for upsert in changes.upsert_tasks), *set(changes.remove_task_ids)]
    if len(set(task_ids)) < len(task_ids):
        raise InvalidInputError("an id occurs twice in upsertTasks and removeTaskIds")


async def apply_plan_update(
    session: AsyncSession, *, manager: User, plan: Plan, changes: PlanUpdate
) -> list[ChangedDay]:
    """Apply changes. On a published plan, make one revision and return whose day it changes."""
    if plan.scope != PlanScope.DAY:
        raise InvalidInputError(f"plan {plan.id} has scope {plan.scope}; edit its day plans")
    validate_task_ids(changes)
    await validate_references(session, course_id=plan.course_id, upserts=changes.upsert_tasks)

    stored_tasks = await session.scalars(select(Task).where(Task.plan_id == plan.id))
    tasks_by_id = {task.id: task for task in stored_tasks}
    affected_ids: set[UUID | None] = set()
    for upsert in changes.upsert_tasks:
        if upsert.id in tasks_by_id:
            affected_ids |= update_task(tasks_by_id[upsert.id], upsert)
        else:
            tasks_by_id[upsert.id] = build_task(plan, upsert)
            session.add(tasks_by_id[upsert.id])
            affected_ids.add(upsert.assignee_id)
    await link_issues(session, manager=manager, upserts=changes.upsert_tasks)

    current_tasks = [task for task in tasks_by_id.values() if task.removed_at is None]
    remove_task_ids = set(changes.remove_task_ids)
    removed_tasks = [task for task in current_tasks if task.id in remove_task_ids]
    tasks = [task for task in current_tasks if task.id not in remove_task_ids]
    if len(tasks) > MAX_TASKS_PER_DAY:
        raise TooManyTasksError(f"task count {len(tasks)} exceeds {MAX_TASKS_PER_DAY}")
    await remove_tasks(session, tasks=removed_tasks)
    affected_ids |= {task.assignee_id for task in removed_tasks}

    previous_notice = plan.notice
    if changes.notice is not None and changes.notice != previous_notice:
        plan.notice = changes.notice
        affected_ids |= {task.assignee_id for task in tasks}
    is_changed = affected_ids or plan.notice != previous_notice
    if plan.status == PlanStatus.DRAFT or not is_changed:
        return []
    return create_revision(plan, tasks=tasks, affected_ids=affected_ids)


async def update_plans(
    session: AsyncSession, *, manager: User, changes_by_plan_id: Mapping[UUID, PlanUpdate]
) -> list[Plan]:
    """Apply each plan's changes, with one notification per affected user for all of them."""
    plans = []
    changed_days = []
    for plan_id, changes in changes_by_plan_id.items():
        plan = await get_course_record(
            session, Plan, course_id=manager.course_id, record_id=plan_id, for_update=True
        )
        plans.append(plan)
        changed_days += await apply_plan_update(
            session, manager=manager, plan=plan, changes=changes
        )
    notify_changed_days(session, course_id=manager.course_id, changed_days=changed_days)
    return plans
