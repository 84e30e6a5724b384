"""The Dashboard's queries. Each reads only current rows, so none slows down as history grows."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import and_, any_, bindparam, case, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.absences.models import Absence
from dewline.areas.models import Area
from dewline.dashboard.schemas import (
    BlockedTask,
    NamedRecord,
    OpenIssueSummary,
    TimeEntryReviewSummary,
)
from dewline.issues.models import Issue, IssuePriority, IssueStatus
from dewline.machines.models import Machine
from dewline.plans.models import Plan, PlanScope, PlanStatus, Task, TaskStatus
from dewline.time_entries.models import TimeEntry
from dewline.time_entries.queries import build_clocked_in_condition, build_needs_review_condition
from dewline.users.models import Role, User


@dataclass(frozen=True)
class UserStatus:
    id: UUID
    name: str
    spray_cert_expiry: date | None
    is_scheduled: bool
    is_clocked_in: bool


@dataclass(frozen=True)
class PlanCounts:
    id: UUID
    date: date
    status: PlanStatus
    task_count: int
    done_count: int
    blocked_count: int
    unassigned_count: int


IS_ABSENT = exists().where(
    Absence.course_id == bindparam("course_id"),
    Absence.user_id == User.id,
    Absence.start_date <= bindparam("date"),
    Absence.end_date >= bindparam("date"),
)
IS_SCHEDULED = and_(
    User.role == Role.CREW,
    User.password_hash.is_not(None),
    bindparam("weekday") == any_(User.working_days),
    ~IS_ABSENT,
)
SELECT_USER_STATUSES = (
    select(User.id, User.name, User.spray_cert_expiry, IS_SCHEDULED)
    .where(User.course_id == bindparam("course_id"), User.active)
    .order_by(User.name)
)
SELECT_PLAN_COUNTS = (
    select(
        Plan.id,
        Plan.date,
        Plan.status,
        func.count(Task.id),
        func.count(Task.id).filter(Task.status == TaskStatus.DONE),
        func.count(Task.id).filter(Task.status == TaskStatus.BLOCKED),
        func.count(Task.id).filter(Task.assignee_id.is_(None)),
    )
    .outerjoin(Task, and_(Task.plan_id == Plan.id, Task.removed_at.is_(None)))
    .where(
        Plan.course_id == bindparam("course_id"),
        Plan.scope == PlanScope.DAY,
        Plan.date >= bindparam("from_date"),
    )
    .group_by(Plan.id)
    .order_by(Plan.date)
)
SELECT_BLOCKED_TASKS = (
    select(Task.id, Task.type, Task.blocked_reason)
    .where(
        Task.plan_id == bindparam("plan_id"),
        Task.status == TaskStatus.BLOCKED,
        Task.removed_at.is_(None),
    )
    .order_by(Task.start, Task.id)
)
PRIORITY_RANK = case(
    {priority.value: rank for rank, priority in enumerate(IssuePriority)}, value=Issue.priority
)
SELECT_MOST_URGENT_ISSUE = (
    select(
        func.count().over().label("issue_count"),
        Issue.id,
        Issue.category,
        Issue.priority,
        Issue.description,
        Area.name.label("area_name"),
    )
    .outerjoin(Area, Area.id == Issue.area_id)
    .where(Issue.course_id == bindparam("course_id"), Issue.status == IssueStatus.OPEN)
    .order_by(PRIORITY_RANK.desc(), Issue.created_at.desc())
    .limit(1)
)
SELECT_SERVICES_DUE = (
    select(Machine.id, Machine.name)
    .where(Machine.course_id == bindparam("course_id"), Machine.active, Machine.service_due)
    .order_by(Machine.name)
)


async def list_user_statuses(
    session: AsyncSession, *, course_id: UUID, timezone: str, current_date: date
) -> list[UserStatus]:
    clocked_in_user_ids = select(TimeEntry.user_id).where(
        TimeEntry.course_id == bindparam("course_id"), build_clocked_in_condition(timezone)
    )
    rows = await session.execute(
        SELECT_USER_STATUSES.add_columns(User.id.in_(clocked_in_user_ids)),
        {"course_id": course_id, "date": current_date, "weekday": current_date.isoweekday()},
    )
    return [UserStatus(*row) for row in rows]


async def list_plan_counts(
    session: AsyncSession, *, course_id: UUID, from_date: date
) -> list[PlanCounts]:
    parameters = {"course_id": course_id, "from_date": from_date}
    return [PlanCounts(*row) for row in await session.execute(SELECT_PLAN_COUNTS, parameters)]


async def list_blocked_tasks(session: AsyncSession, *, plan: PlanCounts) -> list[BlockedTask]:
    if plan.blocked_count == 0:
        return []
    rows = await session.execute(SELECT_BLOCKED_TASKS, {"plan_id": plan.id})
    return [BlockedTask.model_validate(row) for row in rows]


async def summarize_open_issues(
    session: AsyncSession, *, course_id: UUID
) -> OpenIssueSummary | None:
    row = (await session.execute(SELECT_MOST_URGENT_ISSUE, {"course_id": course_id})).first()
    return OpenIssueSummary.model_validate(row) if row else None


async def summarize_time_entries_to_review(
    session: AsyncSession, *, course_id: UUID
) -> TimeEntryReviewSummary | None:
    result = await session.execute(
        select(TimeEntry, func.count().over())
        .where(TimeEntry.course_id == course_id, build_needs_review_condition())
        .order_by(TimeEntry.clock_in.desc())
        .limit(1)
    )
    row = result.first()
    if row is None:
        return None
    entry, entry_count = row
    return TimeEntryReviewSummary(
        entry_count=entry_count, user_name=entry.user_name, flags=entry.flags
    )


async def list_services_due(session: AsyncSession, *, course_id: UUID) -> list[NamedRecord]:
    rows = await session.execute(SELECT_SERVICES_DUE, {"course_id": course_id})
    return [NamedRecord.model_validate(row) for row in rows]
