from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dewline.clock import get_current_time
from dewline.scoping import CourseRecord
from dewline.users.models import User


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
    # An UPDATE returns the computed columns, so reading them needs no second statement.
    __mapper_args__ = {"eager_defaults": True}  # noqa: RUF012

    name: Mapped[str]
    category: Mapped[MachineCategory] = mapped_column(default=MachineCategory.OTHER)
    # Derived from the baseline and the logs received since: see machine_logs/hour_meter.py.
    hour_meter: Mapped[float] = mapped_column(default=0)
    # The reading that an administrator last entered, and when.
    baseline_meter: Mapped[float] = mapped_column(default=0)
    baseline_set_at: Mapped[datetime] = mapped_column(default=get_current_time)
    service_interval_hours: Mapped[float | None]
    # The reading from which the interval counts while the service history is empty.
    initial_service_meter: Mapped[float] = mapped_column(default=0)
    # Derived: the reading of the latest MachineService, else initial_service_meter.
    last_service_meter: Mapped[float] = mapped_column(default=0)
    next_service_meter: Mapped[float | None] = mapped_column(
        Computed("last_service_meter::numeric + service_interval_hours::numeric", persisted=True)
    )
    # Decimal arithmetic makes a reading equal to next_service_meter compare as equal.
    service_due: Mapped[bool] = mapped_column(
        Computed(
            "(hour_meter::numeric >= last_service_meter::numeric + service_interval_hours::numeric)"
            " IS TRUE",
            persisted=True,
        )
    )
    out_of_service: Mapped[bool] = mapped_column(default=False)
    active: Mapped[bool] = mapped_column(default=True)


class MachineService(CourseRecord):
    """One entry of a machine's service history."""

    __tablename__ = "machine_services"
    __table_args__ = (Index(None, "machine_id", "date"),)

    machine_id: Mapped[UUID] = mapped_column(ForeignKey("machines.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    date: Mapped[date]
    hour_meter: Mapped[float]
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def user_name(self) -> str:
        return self.user.name
