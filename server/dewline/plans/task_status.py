"""Records a task's progress."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.errors import ForbiddenError, NotFoundError
from dewline.issues.linked_tasks import follow_task_status
from dewline.issues.models import IssueStatus
from dewline.notifications.payloads import TaskBlockedPayload
from dewline.notifications.service import notify
from dewline.plans.models import Plan, PlanStatus, Task, TaskStatus
from dewline.plans.schemas import TaskStatusUpdate
from dewline.scoping import get_course_record
from dewline.users.models import User
from dewline.users.service import list_manager_ids

ISSUE_STATUS_BY_TASK_STATUS = {
    TaskStatus.TODO: IssueStatus.OPEN,
    TaskStatus.IN_PROGRESS: IssueStatus.IN_PROGRESS,
    TaskStatus.DONE: IssueStatus.RESOLVED,
    TaskStatus.BLOCKED: IssueStatus.OPEN,
}


def require_task_access(*, user: User, plan: Plan, task: Task) -> None:
    if user.is_manager:
        return
    if plan.status != PlanStatus.PUBLISHED:
        raise NotFoundError(f"tasks has no id {task.id}")
    if user.id not in (task.assignee_id, *task.former_assignee_ids):
        raise ForbiddenError(f"task {task.id} is not assigned to user {user.id}")


def apply_status(task: Task, update: TaskStatusUpdate) -> None:
    """Set the status and its timestamps. Moving back to an earlier status undoes a wrong tap."""
    task.status = update.status
    task.blocked_reason = update.blocked_reason if update.status == TaskStatus.BLOCKED else None
    task.finished_at = update.occurred_at if update.status == TaskStatus.DONE else None
    if update.status == TaskStatus.TODO:
        task.started_at = None
    elif update.status == TaskStatus.IN_PROGRESS:
        task.started_at = task.started_at or update.occurred_at


async def update_task_status(
    session: AsyncSession, *, user: User, task_id: UUID, update: TaskStatusUpdate
) -> Task:
    task = await get_course_record(
        session, Task, course_id=user.course_id, record_id=task_id, for_update=True
    )
    plan = await session.get_one(Plan, task.plan_id)
    require_task_access(user=user, plan=plan, task=task)

    if user.is_manager and user.id != task.assignee_id:
        task.status_corrected_at = update.occurred_at
    elif task.status_corrected_at and update.occurred_at < task.status_corrected_at:
        # This write was queued before the manager's correction, and must not overwrite it.
        return task

    was_blocked = task.status == TaskStatus.BLOCKED
    apply_status(task, update)
    await follow_task_status(
        session,
        user=user,
        task_id=task.original_task_id or task.id,
        status=ISSUE_STATUS_BY_TASK_STATUS[task.status],
        blocked_reason=task.blocked_reason,
        at=update.occurred_at,
    )
    if task.blocked_reason and not was_blocked and task.removed_at is None:
        manager_ids = await list_manager_ids(session, course_id=user.course_id)
        payload = TaskBlockedPayload(
            date=plan.date,
            task_id=task.id,
            task_type=task.type,
            user_name=user.name,
            blocked_reason=task.blocked_reason,
        )
        notify(session, course_id=user.course_id, user_ids=manager_ids - {user.id}, payload=payload)
    return task
