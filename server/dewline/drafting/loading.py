"""Reads a plan's DraftContext from the database."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta
from math import ceil
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Integer, extract, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from dewline.absences.models import Absence
from dewline.application_records import treatment_status
from dewline.application_records.restrictions import list_restrictions
from dewline.application_records.schemas import RestrictionRead
from dewline.areas.models import Area
from dewline.clock import (
    MINUTES_PER_DAY,
    SECONDS_PER_MINUTE,
    get_current_date,
    get_day_end,
    get_day_start,
)
from dewline.courses.models import Course
from dewline.drafting.context import CrewMember, DatedTask, DraftArea, DraftContext, DraftDay
from dewline.issues.models import Issue, IssueStatus
from dewline.machines.models import Machine
from dewline.plans.models import Plan, PlanScope, PlanStatus, Task
from dewline.plans.plan_ids import derive_plan_id
from dewline.plans.queries import list_covered_dates
from dewline.plans.warnings import DayConditions, Worker, get_minute_of_day
from dewline.plans.worked_time import WORKED_MINUTES
from dewline.scoping import get_course_record
from dewline.settings import Settings
from dewline.task_templates.service import find_default_area_id, list_templates
from dewline.users.models import User
from dewline.weather.queries import read_days, read_hours

HISTORY_PERIOD = timedelta(weeks=6)


def build_worker(user: User, absences: Sequence[Absence], day: date) -> Worker:
    shift_minutes = get_minute_of_day(user.shift_end) - get_minute_of_day(user.shift_start)
    return Worker(
        working_days=set(user.working_days),
        shift_minutes=shift_minutes % MINUTES_PER_DAY,
        is_absent=any(
            absence.user_id == user.id and absence.start_date <= day <= absence.end_date
            for absence in absences
        ),
        has_certificate=bool(user.spray_cert_no),
        certificate_expiry=user.spray_cert_expiry,
    )


def map_restriction_ends(
    restrictions: Sequence[RestrictionRead], day: date, timezone: str
) -> dict[UUID, int]:
    """Return the minute of day at which each restricted area reopens, rounded up."""
    zone = ZoneInfo(timezone)
    end_minute_by_area_id: dict[UUID, int] = {}
    for restriction in sorted(restrictions, key=lambda item: item.restricted_until):
        if restriction.start_at < get_day_end(day, timezone):
            # Datetimes in one zone subtract as wall-clock times, which is how tasks are planned.
            midnight = datetime.combine(day, time.min, zone)
            duration = restriction.restricted_until.astimezone(zone) - midnight
            end_minute = ceil(duration / timedelta(minutes=1))
            end_minute_by_area_id |= dict.fromkeys(restriction.restricted_area_ids, end_minute)
    return end_minute_by_area_id


async def load_days(
    session: AsyncSession,
    *,
    course: Course,
    dates: Sequence[date],
    users: Sequence[User],
    machines: Sequence[Machine],
) -> list[DraftDay]:
    statement = select(Absence).where(Absence.course_id == course.id, Absence.end_date >= dates[0])
    absences = (await session.scalars(statement)).all()
    restrictions = await list_restrictions(
        session, course_id=course.id, ending_after=get_day_start(dates[0], course.timezone)
    )
    hours = await read_hours(session, course=course, from_date=dates[0], to_date=dates[-1])
    hours_by_time = {hour.time.astimezone(ZoneInfo(course.timezone)): hour for hour in hours}

    days = []
    for day in dates:
        day_hours = {at.hour: hour for at, hour in hours_by_time.items() if at.date() == day}
        conditions = DayConditions(
            date=day,
            workers_by_id={user.id: build_worker(user, absences, day) for user in users},
            unavailable_machine_ids={machine.id for machine in machines if machine.out_of_service},
            restriction_end_minute_by_area_id=map_restriction_ends(
                restrictions, day, course.timezone
            ),
            wind_kph_by_hour={index: hour.wind_kph or 0 for index, hour in day_hours.items()},
        )
        ratings = {index: hour.spray_rating for index, hour in day_hours.items()}
        days.append(DraftDay(derive_plan_id(course.id, PlanScope.DAY, day), conditions, ratings))
    return days


async def load_tasks(
    session: AsyncSession, *, course: Course, history_end: date, to_date: date
) -> list[DatedTask]:
    """Return the published tasks before history_end, and every task from then to to_date."""
    rows = await session.execute(
        select(
            Task.id,
            Plan.date,
            Task.type,
            (extract("epoch", Task.start) / SECONDS_PER_MINUTE).cast(Integer).label("start_minute"),
            Task.duration_min,
            Task.area_id,
            Task.assignee_id,
            Task.machine_id,
            Task.status,
            WORKED_MINUTES.label("worked_minutes"),
            Task.notes,
            Task.cut_direction,
            Task.cut_height_mm,
            Task.cleanup_pass,
            Task.original_task_id,
        )
        .join(Plan, Plan.id == Task.plan_id)
        .where(
            Plan.course_id == course.id,
            Plan.scope == PlanScope.DAY,
            Plan.date.between(history_end - HISTORY_PERIOD, to_date),
            or_(Plan.status == PlanStatus.PUBLISHED, Plan.date >= history_end),
            Task.removed_at.is_(None),
        )
        .order_by(Plan.date, Task.start, Task.id)
    )
    return [DatedTask(**row) for row in rows.mappings()]


async def load_unplanned_issues(session: AsyncSession, *, course: Course) -> Sequence[Issue]:
    statement = select(Issue).where(
        Issue.course_id == course.id, Issue.status == IssueStatus.OPEN, Issue.task_id.is_(None)
    )
    return (await session.scalars(statement.order_by(Issue.created_at))).all()


async def load_context(
    session: AsyncSession, *, manager: User, plan_id: UUID, settings: Settings
) -> DraftContext:
    course = manager.course
    plan = await get_course_record(session, Plan, course_id=course.id, record_id=plan_id)
    current_date = get_current_date(course.timezone)
    dates = list_covered_dates(plan.scope, plan.date)
    if current_date in dates:
        dates = [day for day in dates if day >= current_date]
    history_end = min(current_date, dates[0])

    select_users = select(User).filter_by(course_id=course.id, active=True)
    users = (await session.scalars(select_users.order_by(User.name))).all()
    select_machines = select(Machine).filter_by(course_id=course.id, active=True)
    machines = (await session.scalars(select_machines.order_by(Machine.name))).all()
    select_areas = select(Area).filter_by(course_id=course.id, active=True)
    areas = (await session.scalars(select_areas.options(defer(Area.polygon)))).all()
    templates = await list_templates(session, course_id=course.id)
    weather_days = await read_days(
        session,
        course=course,
        from_date=history_end - HISTORY_PERIOD,
        to_date=dates[-1] + timedelta(days=1),
        settings=settings,
    )
    return DraftContext(
        current_date=history_end,
        timezone=course.timezone,
        language=manager.language,
        units=course.units,
        days=await load_days(session, course=course, dates=dates, users=users, machines=machines),
        tasks=await load_tasks(session, course=course, history_end=history_end, to_date=dates[-1]),
        crew=[
            CrewMember(user.id, user.name, get_minute_of_day(user.shift_start), user.is_manager)
            for user in users
        ],
        machines_by_id={machine.id: machine for machine in machines},
        areas_by_id={
            area.id: DraftArea(area.name, area.kind, set(area.member_ids or [area.id]))
            for area in areas
        },
        templates_by_name={template.name: template for template in templates if template.active},
        default_area_id_by_type={
            template.name: find_default_area_id(template, areas) for template in templates
        },
        inactive_types={template.name for template in templates if not template.active},
        weather_by_date={day.date: day for day in weather_days},
        unplanned_issues=await load_unplanned_issues(session, course=course),
        fungicide_statuses=await treatment_status.list_fungicide_statuses(session, course=course),
        regulator_statuses=await treatment_status.list_regulator_statuses(session, course=course),
    )
