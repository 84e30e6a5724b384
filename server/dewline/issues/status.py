"""Changes an issue's status, and records its history."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.errors import ForbiddenError
from dewline.issues.models import Issue, IssueEvent, IssueEventKind, IssueStatus
from dewline.users.models import User

EVENT_KIND_BY_STATUS = {
    IssueStatus.OPEN: IssueEventKind.REOPENED,
    IssueStatus.IN_PROGRESS: IssueEventKind.STARTED,
    IssueStatus.RESOLVED: IssueEventKind.RESOLVED,
}


def add_issue_event(
    session: AsyncSession,
    *,
    issue: Issue,
    kind: IssueEventKind,
    user: User | None,
    at: datetime,
    note: str | None = None,
) -> None:
    session.add(
        IssueEvent(
            course_id=issue.course_id,
            issue_id=issue.id,
            kind=kind,
            user_name=user.name if user else None,
            note=note,
            at=at,
        )
    )


def set_status(issue: Issue, *, status: IssueStatus, at: datetime, by_task: bool) -> None:
    issue.status = status
    issue.resolved_at = at if status == IssueStatus.RESOLVED else None
    issue.resolved_by_task = by_task and status == IssueStatus.RESOLVED


def apply_user_status(
    session: AsyncSession,
    *,
    user: User,
    issue: Issue,
    status: IssueStatus,
    at: datetime,
    note: str | None,
) -> None:
    """Set status on user's request. Crew can only resolve."""
    if user.is_manager:
        issue.status_corrected_at = at
    elif status != IssueStatus.RESOLVED:
        raise ForbiddenError(f"role {user.role} cannot set status {status}")
    elif issue.status_corrected_at and at < issue.status_corrected_at:
        # This write was queued before a manager set the status, and must not overwrite it.
        return
    if status == issue.status:
        return
    if issue.resolved_by_task:
        # The task is done and did not fix the issue, which now needs a new one.
        issue.task_id = None
    set_status(issue, status=status, at=at, by_task=False)
    kind = EVENT_KIND_BY_STATUS[status]
    add_issue_event(session, issue=issue, kind=kind, user=user, at=at, note=note)
