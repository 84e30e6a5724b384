import datetime as dt
from uuid import UUID

from dewline.issues.models import IssueCategory, IssuePriority
from dewline.schemas import ApiModel
from dewline.time_entries.models import TimeEntryFlag
from dewline.weather.schemas import WeatherRead


class NamedRecord(ApiModel):
    id: UUID
    name: str


class Attendance(ApiModel):
    """expectedCount is the crew due at work today, plus anyone else who is clocked in."""

    clocked_in: list[NamedRecord]
    expected_count: int


class TaskProgress(ApiModel):
    task_count: int
    done_count: int
    blocked_count: int


class UnpublishedPlan(ApiModel):
    date: dt.date
    task_count: int
    unassigned_count: int


class BlockedTask(ApiModel):
    id: UUID
    type: str
    blocked_reason: str | None


class OpenIssueSummary(ApiModel):
    """The number of open issues, and the fields of the most urgent."""

    issue_count: int
    id: UUID
    category: IssueCategory
    priority: IssuePriority
    description: str
    area_name: str | None


class TimeEntryReviewSummary(ApiModel):
    """The number of time entries to review, and the fields of the latest."""

    entry_count: int
    user_name: str
    flags: list[TimeEntryFlag]


class ExpiringCertificate(ApiModel):
    user_id: UUID
    user_name: str
    expiry: dt.date


class ActionItems(ApiModel):
    open_issues: OpenIssueSummary | None
    unpublished_plans: list[UnpublishedPlan]
    blocked_tasks: list[BlockedTask]
    time_entries_to_review: TimeEntryReviewSummary | None
    services_due: list[NamedRecord]
    expiring_certificates: list[ExpiringCertificate]


class DashboardRead(ApiModel):
    """date is the course's current date. taskProgress is null until its plan is published."""

    date: dt.date
    weather: WeatherRead
    attendance: Attendance
    task_progress: TaskProgress | None
    action_items: ActionItems
