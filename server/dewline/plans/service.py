"""Creates and publishes plans."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_time
from dewline.errors import InvalidInputError
from dewline.notifications.payloads import PlanPublishedPayload
from dewline.notifications.service import notify
from dewline.plans.models import Plan, PlanScope, PlanStatus, Task
from dewline.plans.plan_ids import derive_plan_id
from dewline.plans.queries import list_covered_dates
from dewline.scoping import get_course_record


class UnassignedTaskError(InvalidInputError):
    """fieldErrors has the id of each task that has no assignee."""

    code = "task_unassigned"


def require_assignees(tasks: Iterable[Task]) -> None:
    task_ids = [str(task.id) for task in tasks if task.assignee_id is None]
    if task_ids:
        raise UnassignedTaskError(
            f"assigneeId is null on tasks {', '.join(task_ids)}",
            field_errors=dict.fromkeys(task_ids, UnassignedTaskError.code),
        )


async def create_plan(
    session: AsyncSession, *, course_id: UUID, scope: PlanScope, plan_date: date
) -> Plan:
    """Return the plan, creating it if missing. A week plan creates or adopts its day plans."""
    keys = {(PlanScope.DAY, day) for day in list_covered_dates(scope, plan_date)}
    keys.add((scope, plan_date))
    rows = [
        {
            "id": derive_plan_id(course_id, row_scope, row_date),
            "course_id": course_id,
            "scope": row_scope,
            "date": row_date,
        }
        for row_scope, row_date in sorted(keys)
    ]
    await session.execute(insert(Plan).on_conflict_do_nothing(), rows)
    return await session.get_one(Plan, derive_plan_id(course_id, scope, plan_date))


async def lock_draft_days(session: AsyncSession, *, plan: Plan) -> Sequence[Plan]:
    statement = (
        select(Plan)
        .where(
            Plan.course_id == plan.course_id,
            Plan.scope == PlanScope.DAY,
            Plan.date.in_(list_covered_dates(plan.scope, plan.date)),
            Plan.status == PlanStatus.DRAFT,
        )
        .order_by(Plan.date)
        .with_for_update(key_share=True)
    )
    return (await session.scalars(statement)).all()


async def publish_plan(session: AsyncSession, *, course_id: UUID, plan_id: UUID) -> Plan:
    """Publish the plan's draft days, with one notification per assignee."""
    plan = await get_course_record(
        session, Plan, course_id=course_id, record_id=plan_id, for_update=True
    )
    days_by_id = {day.id: day for day in await lock_draft_days(session, plan=plan)}
    statement = select(Task).where(Task.plan_id.in_(days_by_id), Task.removed_at.is_(None))
    tasks = (await session.scalars(statement)).all()
    require_assignees(tasks)

    for covered_plan in (plan, *days_by_id.values()):
        if covered_plan.status == PlanStatus.DRAFT:
            covered_plan.status = PlanStatus.PUBLISHED
            covered_plan.revision = 1
            covered_plan.published_at = get_current_time()

    task_dates_by_assignee: dict[UUID, list[date]] = defaultdict(list)
    for task in tasks:
        if task.assignee_id:
            task_dates_by_assignee[task.assignee_id].append(days_by_id[task.plan_id].date)
    for assignee_id, task_dates in task_dates_by_assignee.items():
        payload = PlanPublishedPayload(
            date=min(task_dates), day_count=len(set(task_dates)), task_count=len(task_dates)
        )
        notify(session, course_id=course_id, user_ids=[assignee_id], payload=payload)
    return plan
