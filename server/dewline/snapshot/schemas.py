from pydantic import Field

from dewline.application_records.schemas import RestrictionRead
from dewline.course_settings.schemas import CourseRead
from dewline.machines.schemas import MachineRead
from dewline.notifications.schemas import NotificationRead
from dewline.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Page
from dewline.plans.schemas import PlanRead
from dewline.schemas import ApiModel, LocalDate
from dewline.time_entries.schemas import TimeEntryRead
from dewline.users.schemas import UserRead
from dewline.weather.schemas import WeatherRead


class SnapshotQuery(ApiModel):
    """The parameters of GET /plans, /weather and /time-entries. Plans need plansFrom."""

    plans_from: LocalDate | None = None
    plans_to: LocalDate | None = None
    weather_from: LocalDate | None = None
    weather_to: LocalDate | None = None
    time_entry_limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class SnapshotRead(ApiModel):
    """Each part equals the response of its own route. timeEntries are the caller's own."""

    notifications: Page[NotificationRead]
    user: UserRead
    course: CourseRead
    plans: list[PlanRead]
    time_entries: Page[TimeEntryRead]
    restrictions: list[RestrictionRead]
    machines: list[MachineRead]
    weather: WeatherRead
    setup_version: str = Field(
        description="Changes whenever an area, a product or a task template of the course does"
    )
