"""Fills the inboxes with the notifications of recent plans and issues, all of them read."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.models import Area
from dewline.clock import get_current_time
from dewline.courses.models import Course
from dewline.issues.models import Issue, IssueCategory
from dewline.issues.service import is_urgent
from dewline.notifications.models import Notification
from dewline.notifications.payloads import (
    IssueReportedPayload,
    NotificationPayload,
    PlanPublishedPayload,
)
from dewline.plans.models import Plan, Task
from dewline.users.service import list_manager_ids

PLAN_HISTORY_DURATION = timedelta(days=7)


def build_read_notification(
    *, course: Course, user_id: UUID, payload: NotificationPayload, created_at: datetime
) -> Notification:
    return Notification(
        course_id=course.id,
        user_id=user_id,
        payload=payload.model_dump(mode="json"),
        created_at=created_at,
        read_at=created_at,
    )


async def seed_plan_notifications(session: AsyncSession, *, course: Course) -> None:
    statement = (
        select(Plan.date, Plan.published_at, Task.assignee_id, func.count())
        .join(Task, Task.plan_id == Plan.id)
        .where(
            Plan.course_id == course.id,
            Plan.published_at > get_current_time() - PLAN_HISTORY_DURATION,
        )
        .group_by(Plan.id, Task.assignee_id)
    )
    session.add_all(
        build_read_notification(
            course=course,
            user_id=assignee_id,
            payload=PlanPublishedPayload(date=plan_date, day_count=1, task_count=task_count),
            created_at=published_at,
        )
        for plan_date, published_at, assignee_id, task_count in await session.execute(statement)
        if assignee_id and published_at
    )


async def seed_issue_notifications(session: AsyncSession, *, course: Course) -> None:
    manager_ids = await list_manager_ids(session, course_id=course.id)
    statement = (
        select(Issue, Area.name)
        .outerjoin(Area, Area.id == Issue.area_id)
        .where(Issue.course_id == course.id)
    )
    for issue, area_name in await session.execute(statement):
        if not is_urgent(issue):
            continue
        payload = IssueReportedPayload(
            issue_id=issue.id,
            is_hazard=issue.category == IssueCategory.HAZARD,
            user_name=issue.reporter_name,
            area_name=area_name,
        )
        session.add_all(
            build_read_notification(
                course=course, user_id=manager_id, payload=payload, created_at=issue.created_at
            )
            for manager_id in manager_ids
        )


async def seed_notifications(session: AsyncSession, *, course: Course) -> None:
    await seed_plan_notifications(session, course=course)
    await seed_issue_notifications(session, course=course)
