"""Seeds the demo course. Its records are dated relative to the current date."""

from pathlib import Path

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.accounts import DEV_ACCOUNTS
from dev.demo.application_records import seed_application_records
from dev.demo.areas import seed_areas
from dev.demo.branding import seed_branding
from dev.demo.issues import seed_issues
from dev.demo.machine_logs import seed_machine_logs
from dev.demo.machines import seed_machines
from dev.demo.measurements import seed_measurement_targets, seed_measurements
from dev.demo.notifications import seed_notifications
from dev.demo.plans import seed_plans
from dev.demo.products import seed_products
from dev.demo.time_entries import seed_time_entries
from dev.demo.users import seed_users
from dev.demo.weather import seed_weather
from dewline.courses.models import Course
from dewline.database import create_database_engine, create_session_factory
from dewline.settings import Settings
from dewline.users.models import Role, User


async def seed_daily_work(session: AsyncSession, *, course: Course, is_snapshot: bool) -> None:
    await seed_plans(session, course=course, is_snapshot=is_snapshot)
    await seed_time_entries(session, course=course, is_snapshot=is_snapshot)
    await seed_measurements(session, course=course)


async def create_demo_course(
    session: AsyncSession, *, media_directory: Path, course_file: Path | None, is_snapshot: bool
) -> Course:
    course = Course(
        name="Heron Creek Golf Club",
        address="40 Heron Creek Road, Cortlandt, NY",
        timezone="America/New_York",
        lat=41.3243,
        lon=-73.8921,
    )
    session.add(course)
    await session.flush()
    await seed_users(session, course=course)
    await seed_areas(session, course=course, course_file=course_file)
    await seed_machines(session, course=course)
    await seed_products(session, course=course)
    await seed_branding(session, course=course, media_directory=media_directory)
    await seed_weather(session, course=course)
    await seed_daily_work(session, course=course, is_snapshot=is_snapshot)
    await seed_machine_logs(session, course=course)
    await seed_application_records(session, course=course)
    seed_measurement_targets(session, course=course)
    await seed_issues(session, course=course, media_directory=media_directory)
    await seed_notifications(session, course=course)
    return course


async def seed_demo_course(
    settings: Settings, *, course_file: Path | None, is_snapshot: bool = True
) -> None:
    """Create the demo course, or add the work since its last run.

    The crew's progress follows the course's clock. A snapshot has the same progress at any hour.
    """
    engine = create_database_engine(settings.database_url)
    async with create_session_factory(engine).begin() as session:
        admin_email = DEV_ACCOUNTS[Role.ADMIN].email
        if admin := await session.scalar(select(User).where(User.email == admin_email)):
            await seed_daily_work(session, course=admin.course, is_snapshot=is_snapshot)
        else:
            await create_demo_course(
                session,
                media_directory=settings.media_directory,
                course_file=course_file,
                is_snapshot=is_snapshot,
            )
    await engine.dispose()
