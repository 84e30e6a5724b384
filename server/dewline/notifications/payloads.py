"""What a notification is about. The app words each payload in its reader's language."""

from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from dewline.schemas import ApiModel


class PlanPublishedPayload(ApiModel):
    """date is the first of the day_count days on which the recipient has tasks."""

    kind: Literal["planPublished"] = "planPublished"
    date: date
    day_count: int
    task_count: int


class PlanChangedPayload(ApiModel):
    """date is the first of day_count changed days, on which the recipient now has task_count."""

    kind: Literal["planChanged"] = "planChanged"
    date: date
    day_count: int = 1
    task_count: int


class TaskBlockedPayload(ApiModel):
    kind: Literal["taskBlocked"] = "taskBlocked"
    date: date
    task_id: UUID
    task_type: str
    user_name: str
    blocked_reason: str


class RiskAlertPayload(ApiModel):
    kind: Literal["riskAlert"] = "riskAlert"
    date: date
    risk: Literal["dollarSpot", "brownPatch", "pythium", "frost"]


class IssueReportedPayload(ApiModel):
    kind: Literal["issueReported"] = "issueReported"
    issue_id: UUID
    is_hazard: bool
    user_name: str
    area_name: str | None


class AreaRestrictedPayload(ApiModel):
    kind: Literal["areaRestricted"] = "areaRestricted"
    area_names: list[str]
    restricted_until: datetime


NotificationPayload = Annotated[
    PlanPublishedPayload
    | PlanChangedPayload
    | TaskBlockedPayload
    | RiskAlertPayload
    | IssueReportedPayload
    | AreaRestrictedPayload,
    Field(discriminator="kind"),
]
