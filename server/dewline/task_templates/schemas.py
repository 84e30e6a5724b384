from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from dewline.areas.models import AreaKind
from dewline.machines.models import MachineCategory
from dewline.plans.schemas import CutHeightMm, DurationMinutes
from dewline.schemas import OMITTED, ApiModel, Name
from dewline.task_templates.models import TaskIcon

CrewSize = Annotated[int, Field(ge=1, le=50)]
IntervalDays = Annotated[int, Field(ge=1, le=365)]
RainLimitMm = Annotated[float, Field(ge=0, le=500)]
WindLimitKph = Annotated[float, Field(ge=0, le=200)]


class TaskTemplateCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    icon: TaskIcon = TaskIcon.CLIPBOARD
    area_id: UUID | None = None
    area_kind: AreaKind | None = None
    duration_min: DurationMinutes = 60
    crew_size: CrewSize = 1
    machine_category: MachineCategory | None = None
    requires_certificate: bool = False
    is_mowing: bool = False
    cut_height_mm: CutHeightMm | None = None
    interval_days: IntervalDays | None = None
    max_rain_mm: RainLimitMm | None = None
    max_wind_kph: WindLimitKph | None = None
    avoid_frost: bool = False
    before_play: bool = False
    active: bool = True


class TaskTemplateUpdate(ApiModel):
    name: Name = OMITTED
    icon: TaskIcon = OMITTED
    area_id: UUID | None = None
    area_kind: AreaKind | None = None
    duration_min: DurationMinutes = OMITTED
    crew_size: CrewSize = OMITTED
    machine_category: MachineCategory | None = None
    requires_certificate: bool = OMITTED
    is_mowing: bool = OMITTED
    cut_height_mm: CutHeightMm | None = None
    interval_days: IntervalDays | None = None
    max_rain_mm: RainLimitMm | None = None
    max_wind_kph: WindLimitKph | None = None
    avoid_frost: bool = OMITTED
    before_play: bool = OMITTED
    active: bool = OMITTED


class TaskTemplateRead(ApiModel):
    id: UUID
    name: str
    icon: TaskIcon
    area_id: UUID | None
    area_kind: AreaKind | None
    duration_min: int
    crew_size: int
    machine_category: MachineCategory | None
    requires_certificate: bool
    is_mowing: bool
    cut_height_mm: float | None
    interval_days: int | None
    max_rain_mm: float | None
    max_wind_kph: float | None
    avoid_frost: bool
    before_play: bool
    active: bool
