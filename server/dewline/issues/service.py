"""Reports, edits and deletes issues."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area
from dewline.audit.corrections import authorize_change
from dewline.audit.service import add_audit_entry
from dewline.clock import get_current_time
from dewline.errors import ConflictError, ForbiddenError
from dewline.issues.models import Issue, IssueCategory, IssueEventKind, IssuePriority
from dewline.issues.nearest_area import find_nearest_area_id
from dewline.issues.queries import lock_issue
from dewline.issues.schemas import IssueCreate, IssueRead, IssueUpdate
from dewline.issues.status import add_issue_event, apply_user_status
from dewline.machines.models import Machine
from dewline.media.service import validate_media_keys
from dewline.notifications.payloads import IssueReportedPayload
from dewline.notifications.service import notify
from dewline.schemas import apply_changes
from dewline.scoping import get_optional_course_record
from dewline.users.models import User
from dewline.users.service import list_manager_ids

# The fields of IssueUpdate that are not part of the report itself.
NON_REPORT_FIELDS = {"status", "reason", "occurred_at"}


def is_urgent(issue: Issue) -> bool:
    return issue.category == IssueCategory.HAZARD or issue.priority == IssuePriority.HIGH


async def notify_managers(session: AsyncSession, *, issue: Issue) -> None:
    area = await session.get_one(Area, issue.area_id) if issue.area_id else None
    payload = IssueReportedPayload(
        issue_id=issue.id,
        is_hazard=issue.category == IssueCategory.HAZARD,
        user_name=issue.reporter_name,
        area_name=area.name if area else None,
    )
    manager_ids = await list_manager_ids(session, course_id=issue.course_id)
    recipient_ids = manager_ids - {issue.reporter_id}
    notify(session, course_id=issue.course_id, user_ids=recipient_ids, payload=payload)


async def create_issue(session: AsyncSession, *, user: User, body: IssueCreate) -> Issue:
    """Store the report. The reporter's repeat of body.id returns the stored issue."""
    if existing_issue := await session.get(Issue, body.id):
        if existing_issue.reporter_id != user.id:
            raise ConflictError(f"issue id {body.id} is in use")
        return existing_issue
    course_id = user.course_id
    await validate_media_keys(session, course_id=course_id, keys=body.photo_keys)
    await get_optional_course_record(
        session, Machine, course_id=course_id, record_id=body.machine_id
    )

    issue = Issue(course_id=course_id, reporter=user, **body.model_dump(by_alias=False))
    # A phone clock that runs ahead must not date the report in the future.
    issue.created_at = min(body.created_at, get_current_time())
    issue.area_id = await find_nearest_area_id(
        session, course_id=course_id, lat=body.lat, lon=body.lon
    )
    session.add(issue)
    await session.flush()
    if is_urgent(issue):
        await notify_managers(session, issue=issue)
    return issue


async def edit_report(
    session: AsyncSession, *, user: User, issue: Issue, changes: IssueUpdate
) -> None:
    if not user.is_manager and user.id != issue.reporter_id:
        raise ForbiddenError(f"user {user.id} did not report issue {issue.id}")
    authorize_change(user=user, record=issue, reason=changes.reason)
    await get_optional_course_record(
        session, Machine, course_id=user.course_id, record_id=changes.machine_id
    )

    was_urgent = is_urgent(issue)
    apply_changes(issue, changes, exclude=NON_REPORT_FIELDS)
    if changes.model_fields_set & {"lat", "lon"}:
        issue.area_id = await find_nearest_area_id(
            session, course_id=user.course_id, lat=issue.lat, lon=issue.lon
        )
    add_issue_event(
        session,
        issue=issue,
        kind=IssueEventKind.EDITED,
        user=user,
        at=changes.occurred_at,
        note=changes.reason,
    )
    if is_urgent(issue) and not was_urgent and user.id == issue.reporter_id:
        await notify_managers(session, issue=issue)


async def update_issue(
    session: AsyncSession, *, user: User, issue_id: UUID, changes: IssueUpdate
) -> Issue:
    issue = await lock_issue(session, course_id=user.course_id, issue_id=issue_id)
    before = IssueRead.model_validate(issue)
    if changes.model_fields_set - NON_REPORT_FIELDS:
        await edit_report(session, user=user, issue=issue, changes=changes)
    if "status" in changes.model_fields_set:
        apply_user_status(
            session,
            user=user,
            issue=issue,
            status=changes.status,
            at=changes.occurred_at,
            note=changes.reason,
        )
    after = IssueRead.model_validate(issue)
    if after != before:
        add_audit_entry(
            session, user=user, record=issue, before=before, after=after, reason=changes.reason
        )
    return issue


async def delete_issue(session: AsyncSession, *, manager: User, issue_id: UUID) -> None:
    issue = await lock_issue(session, course_id=manager.course_id, issue_id=issue_id)
    before = IssueRead.model_validate(issue)
    add_audit_entry(session, user=manager, record=issue, before=before, after=None)
    await session.delete(issue)
