from datetime import date
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from dewline.machines.models import MachineCategory
from dewline.schemas import OMITTED, ApiModel, LocalDate, LongText, Name

MAX_METER_HOURS = 100_000

MeterHours = Annotated[float, Field(ge=0, le=MAX_METER_HOURS)]
IntervalHours = Annotated[float, Field(gt=0, le=MAX_METER_HOURS)]


class MachineCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    category: MachineCategory = MachineCategory.OTHER
    hour_meter: MeterHours = 0
    service_interval_hours: IntervalHours | None = None
    last_service_meter: MeterHours | None = Field(default=None, description="Defaults to hourMeter")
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
    last_service_meter: float
    next_service_meter: float | None
    service_due: bool
    out_of_service: bool
    active: bool


class MachineServiceCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    date: LocalDate
    hour_meter: MeterHours
    note: LongText = ""


class MachineServiceRead(ApiModel):
    id: UUID
    machine_id: UUID
    user_id: UUID
    user_name: str
    date: date
    hour_meter: float
    note: str
