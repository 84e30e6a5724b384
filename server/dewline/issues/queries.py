"""Reads issues. Everyone on a course sees all of its issues."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.filters import select_related_area_ids
from dewline.courses.models import Course
from dewline.issues.models import Issue, IssueEvent
from dewline.issues.schemas import IssueQuery
from dewline.pagination import RecordFilter, build_date_conditions, fetch_page
from dewline.scoping import get_course_record


def build_issue_conditions(
    course: Course, record_filter: RecordFilter
) -> list[ColumnElement[bool]]:
    """Return the conditions of record_filter. The id of a group matches its members."""
    conditions = [
        Issue.course_id == course.id,
        *build_date_conditions(Issue.created_at, record_filter, course.timezone),
    ]
    if record_filter.user_id:
        conditions.append(Issue.reporter_id == record_filter.user_id)
    if record_filter.area_id:
        area_ids = select_related_area_ids(course_id=course.id, area_id=record_filter.area_id)
        conditions.append(Issue.area_id.in_(area_ids))
    return conditions


async def list_issues(
    session: AsyncSession, *, course: Course, query: IssueQuery
) -> tuple[list[Issue], str | None]:
    conditions = build_issue_conditions(course, query)
    if query.status:
        conditions.append(Issue.status == query.status)
    if query.category:
        conditions.append(Issue.category == query.category)
    if query.unresolved_since:
        conditions.append(
            or_(Issue.resolved_at.is_(None), Issue.resolved_at >= query.unresolved_since)
        )
    return await fetch_page(
        session,
        select(Issue).where(*conditions),
        sort_column=Issue.created_at,
        id_column=Issue.id,
        query=query,
    )


async def get_issue(session: AsyncSession, *, course_id: UUID, issue_id: UUID) -> Issue:
    return await get_course_record(session, Issue, course_id=course_id, record_id=issue_id)


async def lock_issue(session: AsyncSession, *, course_id: UUID, issue_id: UUID) -> Issue:
    return await get_course_record(
        session, Issue, course_id=course_id, record_id=issue_id, for_update=True
    )


async def list_issue_events(session: AsyncSession, *, issue: Issue) -> Sequence[IssueEvent]:
    statement = select(IssueEvent).where(IssueEvent.issue_id == issue.id).order_by(IssueEvent.at)
    return (await session.scalars(statement)).all()
