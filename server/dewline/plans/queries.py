"""Reads plans as a given user may see them."""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import (
    DAYS_PER_WEEK,
    get_current_date,
    validate_range_length,
)
from dewline.plans.models import Plan, PlanScope, PlanStatus, Task
from dewline.plans.plan_ids import derive_plan_id
from dewline.plans.schemas import PlanQuery, PlanRead, TaskRead
from dewline.users.models import User

MAX_RANGE_DAYS = 42


def build_day_plans_statement(task_condition: ColumnElement[bool]) -> Select[Plan, Task]:
    return (
        select(Plan, Task)
        .outerjoin(Task, and_(Task.plan_id == Plan.id, Task.removed_at.is_(None), task_condition))
        .where(
            Plan.course_id == bindparam("course_id"),
            Plan.scope == PlanScope.DAY,
            Plan.date.between(bindparam("from_date"), bindparam("to_date")),
        )
        .order_by(Plan.date, Task.start, Task.id)
    )


# Built once, because every phone runs one of them each morning.
SELECT_MANAGER_PLANS = build_day_plans_statement(true())
SELECT_CREW_PLANS = build_day_plans_statement(Task.assignee_id == bindparam("user_id")).where(
    Plan.status == PlanStatus.PUBLISHED
)


def list_covered_dates(scope: PlanScope, first_date: date) -> list[date]:
    day_count = DAYS_PER_WEEK if scope == PlanScope.WEEK else 1
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


async def read_day_plans(
    session: AsyncSession, *, user: User, from_date: date, to_date: date
) -> list[PlanRead]:
    """Return the day plans in the range. Crew get published plans, with their own tasks."""
    rows = await session.execute(
        SELECT_MANAGER_PLANS if user.is_manager else SELECT_CREW_PLANS,
        {
            "course_id": user.course_id,
            "user_id": user.id,
            "from_date": from_date,
            "to_date": to_date,
        },
    )
    plans_by_id: dict[UUID, PlanRead] = {}
    for plan, task in rows:
        if plan.id not in plans_by_id:
            plans_by_id[plan.id] = PlanRead.model_validate(plan)
        if task is not None:
            plans_by_id[plan.id].tasks.append(TaskRead.model_validate(task))
    return list(plans_by_id.values())


async def read_plan(session: AsyncSession, *, user: User, plan: Plan) -> PlanRead:
    dates = list_covered_dates(plan.scope, plan.date)
    days = await read_day_plans(session, user=user, from_date=dates[0], to_date=dates[-1])
    if plan.scope == PlanScope.DAY:
        return days[0]
    return PlanRead.model_validate(plan).model_copy(update={"days": days})


async def list_plans(session: AsyncSession, *, user: User, query: PlanQuery) -> list[PlanRead]:
    from_date = query.date or get_current_date(user.course.timezone)
    if query.scope == PlanScope.WEEK:
        plan = await session.get(Plan, derive_plan_id(user.course_id, query.scope, from_date))
        if plan is None or not (user.is_manager or plan.status == PlanStatus.PUBLISHED):
            return []
        return [await read_plan(session, user=user, plan=plan)]
    to_date = query.to or from_date
    validate_range_length(from_date, to_date, MAX_RANGE_DAYS)
    return await read_day_plans(session, user=user, from_date=from_date, to_date=to_date)
