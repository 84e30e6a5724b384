"""Revises published plans, and notifies the users whose tasks changed."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.notifications.payloads import PlanChangedPayload
from dewline.notifications.service import notify
from dewline.plans.models import Plan, Task
from dewline.plans.service import require_assignees


@dataclass(frozen=True)
class ChangedDay:
    user_id: UUID
    date: date
    task_count: int  # after the revision


def create_revision(
    plan: Plan, *, tasks: list[Task], affected_ids: set[UUID | None]
) -> list[ChangedDay]:
    require_assignees(tasks)
    plan.revision += 1
    return [
        ChangedDay(user_id, plan.date, sum(task.assignee_id == user_id for task in tasks))
        for user_id in filter(None, affected_ids)
    ]


def notify_changed_days(
    session: AsyncSession, *, course_id: UUID, changed_days: list[ChangedDay]
) -> None:
    days_by_user_id = defaultdict(list)
    for day in changed_days:
        days_by_user_id[day.user_id].append(day)
    for user_id, days in days_by_user_id.items():
        payload = PlanChangedPayload(
            date=min(day.date for day in days),
            day_count=len(days),
            task_count=sum(day.task_count for day in days),
        )
        notify(session, course_id=course_id, user_ids=[user_id], payload=payload)
