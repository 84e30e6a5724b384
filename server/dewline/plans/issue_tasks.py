"""Converts an issue to a task. The issue keeps the photos and the pin, and links to the task."""

from datetime import date
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_date
from dewline.errors import NotFoundError
from dewline.issues.linked_tasks import require_convertible
from dewline.issues.queries import get_issue, lock_issue
from dewline.plans.editing import update_plans
from dewline.plans.models import Plan, PlanScope, PlanStatus, Task, TaskStatus
from dewline.plans.schemas import PlanUpdate, TaskUpsert
from dewline.plans.service import create_plan
from dewline.schemas import ApiModel, LocalDate, LocalTime
from dewline.users.models import User


class IssueTaskCreate(TaskUpsert):
    """The task goes into planId, or else into the day plan of date, which defaults to today.

    areaId and notes default to the issue's area and description.
    """

    plan_id: UUID | None = None
    date: LocalDate | None = None


class IssueTaskRead(ApiModel):
    id: UUID
    plan_id: UUID
    date: date
    type: str
    start: LocalTime
    status: TaskStatus
    assignee_name: str | None
    is_published: bool


async def convert_issue(
    session: AsyncSession, *, manager: User, issue_id: UUID, body: IssueTaskCreate
) -> None:
    course_id = manager.course_id
    issue = await lock_issue(session, course_id=course_id, issue_id=issue_id)
    if issue.task_id == body.id:
        return
    require_convertible(issue)

    plan_id = body.plan_id
    if plan_id is None:
        plan_date = body.date or get_current_date(manager.course.timezone)
        plan = await create_plan(
            session, course_id=course_id, scope=PlanScope.DAY, plan_date=plan_date
        )
        plan_id = plan.id
    defaults = {
        "id": body.id,
        "areaId": issue.area_id,
        "notes": issue.description,
        "issueId": issue.id,
    }
    upsert = TaskUpsert.model_validate(defaults | body.model_dump(exclude_unset=True))
    changes = PlanUpdate(upsert_tasks=[upsert])
    await update_plans(session, manager=manager, changes_by_plan_id={plan_id: changes})


async def read_issue_task(session: AsyncSession, *, task_id: UUID) -> IssueTaskRead:
    """Return the task, or its latest copy if it was carried over to another day."""
    statement = (
        select(Task, Plan)
        .join(Plan, Plan.id == Task.plan_id)
        .where(or_(Task.id == task_id, Task.original_task_id == task_id))
        .order_by(Task.removed_at.is_not(None), Plan.date.desc())
        .limit(1)
    )
    task, plan = (await session.execute(statement)).one()
    assignee = await session.get_one(User, task.assignee_id) if task.assignee_id else None
    return IssueTaskRead(
        id=task.id,
        plan_id=plan.id,
        date=plan.date,
        type=task.type,
        start=task.start,
        status=task.status,
        assignee_name=assignee.name if assignee else None,
        is_published=plan.status == PlanStatus.PUBLISHED,
    )


async def get_visible_issue_task(
    session: AsyncSession, *, user: User, issue_id: UUID
) -> IssueTaskRead:
    """Return the issue's task. Crew do not see it until its plan is published."""
    issue = await get_issue(session, course_id=user.course_id, issue_id=issue_id)
    if issue.task_id:
        task = await read_issue_task(session, task_id=issue.task_id)
        if user.is_manager or task.is_published:
            return task
    raise NotFoundError(f"issue {issue_id} has no task")
