from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from dewline.clock import get_current_time
from dewline.measurements.models import MeasurementType
from dewline.pagination import PageQuery, RecordFilter
from dewline.schemas import OMITTED, ApiModel, LongText, Timestamp

MAX_BATCH_SIZE = 500


class MeasurementFilter(RecordFilter):
    """areaId also matches the members of a group, and the groups that share a member with it."""

    type: MeasurementType | None = None


class MeasurementQuery(MeasurementFilter, PageQuery):
    pass


class MeasurementCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    area_id: UUID
    type: MeasurementType
    value: float
    taken_at: Timestamp = Field(default_factory=get_current_time)


class MeasurementBatch(ApiModel):
    items: list[MeasurementCreate] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class MeasurementUpdate(ApiModel):
    area_id: UUID = OMITTED
    type: MeasurementType = OMITTED
    value: float = OMITTED
    taken_at: Timestamp = OMITTED
    reason: LongText | None = None


class MeasurementRead(ApiModel):
    id: UUID
    area_id: UUID
    area_name: str
    user_id: UUID
    user_name: str
    type: MeasurementType
    value: float
    taken_at: datetime
    corrected_at: datetime | None


class MeasurementTargetUpdate(ApiModel):
    minimum: float
    maximum: float


class MeasurementTargetRead(ApiModel):
    type: MeasurementType
    minimum: float
    maximum: float
