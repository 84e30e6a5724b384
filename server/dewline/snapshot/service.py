"""What the app reads when it opens, in one request: most of a read's cost is the request itself."""

from sqlalchemy.ext.asyncio import AsyncSession

from dewline.application_records.restrictions import list_restrictions
from dewline.clock import get_current_time
from dewline.course_settings.service import read_course
from dewline.machines.queries import list_machines
from dewline.notifications.schemas import NotificationQuery
from dewline.notifications.service import list_notifications
from dewline.plans.queries import list_plans
from dewline.plans.schemas import PlanQuery
from dewline.settings import Settings
from dewline.snapshot.schemas import SnapshotQuery, SnapshotRead
from dewline.snapshot.setup_version import read_setup_version
from dewline.time_entries.queries import list_time_entries
from dewline.time_entries.schemas import TimeEntryQuery
from dewline.users.models import User
from dewline.users.schemas import UserRead
from dewline.weather.queries import read_requested_weather
from dewline.weather.schemas import WeatherQuery


async def read_snapshot(
    session: AsyncSession, *, user: User, query: SnapshotQuery, settings: Settings
) -> SnapshotRead:
    course = user.course
    plan_query = PlanQuery(date=query.plans_from, to=query.plans_to)
    time_entry_query = TimeEntryQuery(user_id=user.id, limit=query.time_entry_limit)
    weather_query = WeatherQuery(from_date=query.weather_from, to_date=query.weather_to)
    return SnapshotRead(
        # Read first, so that the later parts include every change that they report.
        notifications=await list_notifications(session, user_id=user.id, query=NotificationQuery()),
        user=UserRead.model_validate(user),
        course=await read_course(session, course=course),
        plans=await list_plans(session, user=user, query=plan_query) if query.plans_from else [],
        time_entries=await list_time_entries(session, user=user, query=time_entry_query),
        restrictions=await list_restrictions(
            session, course_id=course.id, ending_after=get_current_time()
        ),
        machines=await list_machines(session, course_id=course.id),
        weather=await read_requested_weather(
            session, course=course, query=weather_query, settings=settings
        ),
        setup_version=await read_setup_version(session, course_id=course.id),
    )
