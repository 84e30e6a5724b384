from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from dewline.machines.models import MachineCategory
from dewline.schemas import OMITTED, ApiModel, Name

MAX_METER_HOURS = 100_000

MeterHours = Annotated[float, Field(ge=0, le=MAX_METER_HOURS)]
IntervalHours = Annotated[float, Field(gt=0, le=MAX_METER_HOURS)]


class MachineCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    category: MachineCategory = MachineCategory.OTHER
    hour_meter: MeterHours = 0
    service_interval_hours: IntervalHours | None = None
    out_of_service: bool = False
    active: bool = True


class MachineUpdate(ApiModel):
    name: Name = OMITTED
    category: MachineCategory = OMITTED
    hour_meter: MeterHours = OMITTED
    service_interval_hours: IntervalHours | None = None
    out_of_service: bool = OMITTED
    active: bool = OMITTED


class MachineRead(ApiModel):
    id: UUID
    course_id: UUID
    name: str
    category: MachineCategory
    hour_meter: float
    service_interval_hours: float | None
    out_of_service: bool
    active: bool
