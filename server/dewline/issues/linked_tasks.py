"""Keeps an issue consistent with its task. plans/ calls these; issues/ never imports plans/."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_time
from dewline.errors import ConflictError
from dewline.issues.models import Issue, IssueEventKind, IssueStatus
from dewline.issues.queries import lock_issue
from dewline.issues.status import EVENT_KIND_BY_STATUS, add_issue_event, set_status
from dewline.users.models import User


class IssueHasTaskError(ConflictError):
    code = "issue_has_task"


class IssueResolvedError(ConflictError):
    code = "issue_resolved"


def require_convertible(issue: Issue) -> None:
    if issue.status == IssueStatus.RESOLVED:
        raise IssueResolvedError(f"issue {issue.id} is resolved")
    if issue.task_id:
        raise IssueHasTaskError(f"issue {issue.id} already has task {issue.task_id}")


def link_task(session: AsyncSession, *, user: User, issue: Issue, task_id: UUID) -> None:
    issue.task_id = task_id
    kind = IssueEventKind.TASK_CREATED
    add_issue_event(session, issue=issue, kind=kind, user=user, at=get_current_time())


async def link_task_if_convertible(
    session: AsyncSession, *, user: User, issue_id: UUID, task_id: UUID
) -> None:
    """Link task_id, unless the issue was resolved or given a task since it was suggested."""
    issue = await lock_issue(session, course_id=user.course_id, issue_id=issue_id)
    if issue.status != IssueStatus.RESOLVED and issue.task_id is None:
        link_task(session, user=user, issue=issue, task_id=task_id)


async def follow_task_status(
    session: AsyncSession,
    *,
    user: User,
    task_id: UUID,
    status: IssueStatus,
    blocked_reason: str | None,
    at: datetime,
) -> None:
    """Set status on the issue that is linked to task_id, if there is one."""
    statement = select(Issue).where(Issue.task_id == task_id)
    issue = await session.scalar(statement.with_for_update(of=Issue, key_share=True))
    if issue is None or (issue.status == status and not blocked_reason):
        return
    if issue.status_corrected_at and at < issue.status_corrected_at:
        return
    set_status(issue, status=status, at=at, by_task=True)
    kind = IssueEventKind.TASK_BLOCKED if blocked_reason else EVENT_KIND_BY_STATUS[status]
    add_issue_event(session, issue=issue, kind=kind, user=user, at=at, note=blocked_reason)


async def unlink_tasks(session: AsyncSession, *, task_ids: Collection[UUID]) -> None:
    """Reopen the unresolved issues of removed tasks, so that they can be converted again."""
    if not task_ids:
        return
    issues = await session.scalars(
        update(Issue)
        .where(Issue.task_id.in_(task_ids), Issue.status != IssueStatus.RESOLVED)
        .values(task_id=None, status=IssueStatus.OPEN)
        .returning(Issue)
    )
    for issue in issues:
        kind = IssueEventKind.TASK_REMOVED
        add_issue_event(session, issue=issue, kind=kind, user=None, at=get_current_time())
