from datetime import date, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.clock import get_current_date
from dewline.courses.models import Course
from dewline.dashboard import queries
from dewline.dashboard.queries import PlanCounts, UserStatus
from dewline.dashboard.schemas import (
    ActionItems,
    Attendance,
    DashboardRead,
    ExpiringCertificate,
    NamedRecord,
    TaskProgress,
    UnpublishedPlan,
)
from dewline.plans.models import PlanStatus
from dewline.settings import Settings
from dewline.weather.queries import read_weather

# One day more than the strip shows, so that a copy cached the day before still fills it.
FORECAST_RANGE = timedelta(days=7)
CERTIFICATE_WARNING_PERIOD = timedelta(days=60)


def build_attendance(users: list[UserStatus]) -> Attendance:
    return Attendance(
        clocked_in=[NamedRecord.model_validate(user) for user in users if user.is_clocked_in],
        expected_count=sum(user.is_scheduled or user.is_clocked_in for user in users),
    )


def list_expiring_certificates(
    users: list[UserStatus], current_date: date
) -> list[ExpiringCertificate]:
    last_date = current_date + CERTIFICATE_WARNING_PERIOD
    certificates = [
        ExpiringCertificate(user_id=user.id, user_name=user.name, expiry=user.spray_cert_expiry)
        for user in users
        if user.spray_cert_expiry and user.spray_cert_expiry <= last_date
    ]
    return sorted(certificates, key=lambda certificate: certificate.expiry)


def list_unpublished_plans(plans: list[PlanCounts]) -> list[UnpublishedPlan]:
    """Return the drafts that have tasks. Starting a week plan creates empty ones."""
    return [
        UnpublishedPlan.model_validate(plan)
        for plan in plans
        if plan.status == PlanStatus.DRAFT and plan.task_count > 0
    ]


def find_published_plan(plans: list[PlanCounts], plan_date: date) -> PlanCounts | None:
    return next(
        (plan for plan in plans if plan.date == plan_date and plan.status == PlanStatus.PUBLISHED),
        None,
    )


async def read_dashboard(
    session: AsyncSession, *, course: Course, settings: Settings
) -> DashboardRead:
    current_date = get_current_date(course.timezone)
    weather = await read_weather(
        session,
        course=course,
        from_date=current_date,
        to_date=current_date + FORECAST_RANGE,
        settings=settings,
    )
    users = await queries.list_user_statuses(
        session, course_id=course.id, timezone=course.timezone, current_date=current_date
    )
    plans = await queries.list_plan_counts(session, course_id=course.id, from_date=current_date)
    plan = find_published_plan(plans, current_date)
    return DashboardRead(
        date=current_date,
        weather=weather,
        attendance=build_attendance(users),
        task_progress=TaskProgress.model_validate(plan) if plan else None,
        action_items=ActionItems(
            open_issues=await queries.summarize_open_issues(session, course_id=course.id),
            unpublished_plans=list_unpublished_plans(plans),
            blocked_tasks=await queries.list_blocked_tasks(session, plan=plan) if plan else [],
            time_entries_to_review=await queries.summarize_time_entries_to_review(
                session, course_id=course.id
            ),
            services_due=await queries.list_services_due(session, course_id=course.id),
            expiring_certificates=list_expiring_certificates(users, current_date),
        ),
    )
