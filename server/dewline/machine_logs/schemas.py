from datetime import date, datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from dewline.machines.schemas import MAX_METER_HOURS, MeterHours
from dewline.pagination import PageQuery, RecordFilter
from dewline.schemas import OMITTED, ApiModel, LocalDate, LongText

Minutes = Annotated[int, Field(ge=0, le=MAX_METER_HOURS * 60)]


class MachineLogFilter(RecordFilter):
    """areaId matches the area of the log's task."""

    machine_id: UUID | None = None
    task_id: UUID | None = None


class MachineLogQuery(MachineLogFilter, PageQuery):
    pass


class MachineLogCreate(ApiModel):
    """Takes minutes, or both readings, from which minutes is then derived."""

    id: UUID = Field(default_factory=uuid4)
    machine_id: UUID
    task_id: UUID | None = None
    date: LocalDate | None = Field(default=None, description="Defaults to the course's date")
    minutes: Minutes | None = None
    meter_start: MeterHours | None = None
    meter_end: MeterHours | None = None
    note: LongText = ""


class MachineLogUpdate(ApiModel):
    machine_id: UUID = OMITTED
    date: LocalDate = OMITTED
    minutes: Minutes = OMITTED
    meter_start: MeterHours | None = None
    meter_end: MeterHours | None = None
    note: LongText = OMITTED
    reason: LongText | None = None


class MachineLogRead(ApiModel):
    id: UUID
    machine_id: UUID
    machine_name: str
    user_id: UUID
    user_name: str
    task_id: UUID | None
    task_type: str | None
    area_id: UUID | None
    date: date
    minutes: int
    meter_start: float | None
    meter_end: float | None
    note: str
    created_at: datetime
    corrected_at: datetime | None
