from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from dewline.clock import get_current_time
from dewline.issues.models import IssueCategory, IssueEventKind, IssuePriority, IssueStatus
from dewline.media.schemas import MediaKey
from dewline.pagination import RecordQuery
from dewline.schemas import OMITTED, ApiModel, Latitude, Longitude, LongText, ShortText, Timestamp

MAX_PHOTO_COUNT = 5


class IssueQuery(RecordQuery):
    """userId is the reporter. unresolvedSince leaves out the issues resolved before it."""

    status: IssueStatus | None = None
    category: IssueCategory | None = None
    unresolved_since: Timestamp | None = None


class IssueCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    lat: Latitude
    lon: Longitude
    category: IssueCategory
    priority: IssuePriority = IssuePriority.MEDIUM
    description: LongText = ""
    machine_id: UUID | None = None
    photo_keys: Annotated[list[MediaKey], Field(min_length=1, max_length=MAX_PHOTO_COUNT)]
    created_at: Timestamp = Field(default_factory=get_current_time)


class IssueUpdate(ApiModel):
    """reason is required for a manager's edit of someone else's report, except for status."""

    lat: Latitude = OMITTED
    lon: Longitude = OMITTED
    category: IssueCategory = OMITTED
    priority: IssuePriority = OMITTED
    description: LongText = OMITTED
    machine_id: UUID | None = None
    status: IssueStatus = OMITTED
    reason: ShortText | None = None
    occurred_at: Timestamp = Field(default_factory=get_current_time)


class IssueRead(ApiModel):
    id: UUID
    course_id: UUID
    reporter_id: UUID
    reporter_name: str
    lat: float
    lon: float
    area_id: UUID | None
    machine_id: UUID | None
    category: IssueCategory
    priority: IssuePriority
    description: str
    photo_keys: list[str]
    status: IssueStatus
    task_id: UUID | None
    created_at: datetime
    resolved_at: datetime | None
    corrected_at: datetime | None


class IssueEventRead(ApiModel):
    id: UUID
    kind: IssueEventKind
    user_name: str | None
    note: str | None
    at: datetime
