from collections import Counter
from datetime import date
from uuid import UUID

from sqlalchemy import Integer, desc, extract, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.areas.filters import select_related_area_ids
from dewline.clock import DAYS_PER_WEEK
from dewline.pagination import RecordFilter
from dewline.plans.models import Plan, PlanScope, Task, TaskStatus
from dewline.plans.worked_time import WORKED_MINUTES
from dewline.summaries.schemas import HoursSummary, PersonHours, TaskTypeMinutes, WeekMinutes
from dewline.time_entries.totals import select_counted_minutes
from dewline.users.models import User


async def list_person_hours(
    session: AsyncSession, *, user: User, record_filter: RecordFilter
) -> list[PersonHours]:
    entries = select_counted_minutes(user=user, record_filter=record_filter)
    weekday = extract("isodow", entries.c.work_date).cast(Integer)
    day_index = (weekday + DAYS_PER_WEEK - user.course.first_day_of_week) % DAYS_PER_WEEK
    week_start = (entries.c.work_date - day_index).label("week_start")
    rows = await session.execute(
        select(User.id, User.name, week_start, func.sum(entries.c.counted_minutes), func.count())
        .join(entries, entries.c.user_id == User.id)
        .group_by(User.id, "week_start")
        .order_by(User.name, "week_start")
    )
    people: dict[UUID, PersonHours] = {}
    for user_id, user_name, start_date, minutes, shift_count in rows:
        if user_id not in people:
            people[user_id] = PersonHours(
                user_id=user_id, user_name=user_name, minutes=0, shift_count=0, weeks=[]
            )
        people[user_id].minutes += minutes
        people[user_id].shift_count += shift_count
        people[user_id].weeks.append(WeekMinutes(start_date=start_date, minutes=minutes))
    return list(people.values())


async def list_task_type_minutes(
    session: AsyncSession, *, user: User, record_filter: RecordFilter
) -> list[TaskTypeMinutes]:
    minutes = func.sum(func.coalesce(WORKED_MINUTES, Task.duration_min)).cast(Integer)
    statement = (
        select(Task.type, minutes.label("minutes"))
        .join(Plan, Plan.id == Task.plan_id)
        .where(
            Plan.course_id == user.course_id,
            Plan.scope == PlanScope.DAY,
            Plan.date.between(
                record_filter.from_date or date.min, record_filter.to_date or date.max
            ),
            Task.status == TaskStatus.DONE,
        )
        .group_by(Task.type)
        .order_by(desc("minutes"), Task.type)
    )
    if not user.is_manager:
        statement = statement.where(Task.assignee_id == user.id)
    if record_filter.user_id:
        statement = statement.where(Task.assignee_id == record_filter.user_id)
    if record_filter.area_id:
        area_ids = select_related_area_ids(course_id=user.course_id, area_id=record_filter.area_id)
        statement = statement.where(Task.area_id.in_(area_ids))
    return [TaskTypeMinutes.model_validate(row) for row in await session.execute(statement)]


async def summarize_hours(
    session: AsyncSession, *, user: User, record_filter: RecordFilter
) -> HoursSummary:
    people = await list_person_hours(session, user=user, record_filter=record_filter)
    minutes_by_week: Counter[date] = Counter()
    for person in people:
        minutes_by_week.update({week.start_date: week.minutes for week in person.weeks})
    return HoursSummary(
        total_minutes=minutes_by_week.total(),
        shift_count=sum(person.shift_count for person in people),
        people=people,
        weeks=[
            WeekMinutes(start_date=start_date, minutes=minutes)
            for start_date, minutes in sorted(minutes_by_week.items())
        ],
        task_types=await list_task_type_minutes(session, user=user, record_filter=record_filter),
    )
