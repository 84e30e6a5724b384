from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from dewline.clock import get_current_time
from dewline.pagination import RecordQuery
from dewline.schemas import OMITTED, ApiModel, Latitude, Longitude, LongText, Timestamp
from dewline.time_entries.models import TimeEntryFlag

MAX_ACCURACY_M = 20_000_000  # half the Earth's circumference

AccuracyMeters = Annotated[float, Field(ge=0, le=MAX_ACCURACY_M)]
Reason = Annotated[LongText, Field(min_length=1)]


class TimeEntryQuery(RecordQuery):
    """needsReview and clockedIn narrow the list when true. areaId does not apply to shifts."""

    needs_review: bool = False
    clocked_in: bool = False


class TimeEntryCreate(ApiModel):
    """A clock-in. With clockOut or another user's userId, a shift that a manager adds."""

    id: UUID = Field(default_factory=uuid4)
    clock_in: Timestamp = Field(default_factory=get_current_time)
    lat: Latitude | None = None
    lon: Longitude | None = None
    accuracy_m: AccuracyMeters | None = None
    user_id: UUID | None = None
    clock_out: Timestamp | None = None
    reason: Reason | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lon is None):
            raise ValueError("lat and lon must be both set or both null")
        return self


class TimeEntryClockOut(ApiModel):
    clock_out: Timestamp = Field(default_factory=get_current_time)


class TimeEntryUpdate(ApiModel):
    clock_in: Timestamp = OMITTED
    clock_out: Timestamp = OMITTED
    reason: Reason


class TimeEntryReview(ApiModel):
    """flags are those that the manager saw. They default to all of the entry's."""

    flags: list[TimeEntryFlag] = Field(
        default_factory=lambda: list(TimeEntryFlag), max_length=len(TimeEntryFlag)
    )


class TimeEntryRead(ApiModel):
    id: UUID
    user_id: UUID
    user_name: str
    work_date: date
    clock_in: datetime
    clock_out: datetime | None
    minutes: int | None
    lat: float | None
    lon: float | None
    accuracy_m: float | None
    boundary_distance_m: float | None
    flags: list[TimeEntryFlag]
    reviewed_flags: list[TimeEntryFlag]
    needs_review: bool
    added_by_manager: bool
    corrected_at: datetime | None
