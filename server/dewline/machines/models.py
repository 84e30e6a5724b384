from enum import StrEnum

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from dewline.scoping import CourseRecord


class MachineCategory(StrEnum):
    GREENS_MOWER = "greensMower"
    TEE_MOWER = "teeMower"
    FAIRWAY_MOWER = "fairwayMower"
    ROUGH_MOWER = "roughMower"
    ROLLER = "roller"
    BUNKER_RAKE = "bunkerRake"
    SPRAYER = "sprayer"
    SPREADER = "spreader"
    AERATOR = "aerator"
    BLOWER = "blower"
    UTILITY_VEHICLE = "utilityVehicle"
    TRACTOR = "tractor"
    OTHER = "other"


class Machine(CourseRecord):
    __tablename__ = "machines"
    __table_args__ = (Index(None, "course_id"),)

    name: Mapped[str]
    category: Mapped[MachineCategory] = mapped_column(default=MachineCategory.OTHER)
    hour_meter: Mapped[float] = mapped_column(default=0)
    service_interval_hours: Mapped[float | None]
    out_of_service: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)
