from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, Uuid, and_, column, exists, select, table
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from dewline.clock import get_current_time
from dewline.products.models import ProductCategory
from dewline.products.rate_units import ProductUnit, RateUnit, get_product_unit
from dewline.scoping import CourseRecord

# The trigger in migration 0002 has the same interval.
LOCK_DELAY = timedelta(hours=24)

AMENDMENTS = table("application_records", column("id", Uuid), column("amends_id", Uuid)).alias(
    "amendments"
)


class ApplicationMethod(StrEnum):
    BOOM_SPRAYER = "boomSprayer"
    KNAPSACK = "knapsack"
    SPOT_TREATMENT = "spotTreatment"
    SPREADER = "spreader"
    OTHER = "other"


class SiteType(StrEnum):
    TURF = "turf"
    ORNAMENTAL = "ornamental"
    HARD_SURFACE = "hardSurface"
    OTHER = "other"


class WindDirection(StrEnum):
    N = "N"
    NNE = "NNE"
    NE = "NE"
    ENE = "ENE"
    E = "E"
    ESE = "ESE"
    SE = "SE"
    SSE = "SSE"
    S = "S"
    SSW = "SSW"
    SW = "SW"
    WSW = "WSW"
    W = "W"
    WNW = "WNW"
    NW = "NW"
    NNW = "NNW"


class ApplicationWarning(StrEnum):
    MISSING_CERTIFICATE = "missingCertificate"
    HIGH_WIND = "highWind"
    TOTAL_ABOVE_MAXIMUM = "totalAboveMaximum"
    EXPIRED_CERTIFICATE = "expiredCertificate"
    REPEATED_RESISTANCE_GROUP = "repeatedResistanceGroup"


class ApplicationRecord(CourseRecord):
    """One product on one area or group.

    The columns that follow each foreign key are copied from that row when the record is saved,
    so that a later edit of the product, area, machine or user never changes the register.
    """

    __tablename__ = "application_records"
    __table_args__ = (
        Index(None, "course_id", "start_at", "id"),
        Index(None, "user_id", "start_at", "id"),
        Index(None, "course_id", "restricted_until"),
    )

    # A record saved on its own is a tank of one, whose tank_mix_id is its own id.
    tank_mix_id: Mapped[UUID] = mapped_column(index=True)
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("tasks.id"))

    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    product_name: Mapped[str]
    product_category: Mapped[ProductCategory]
    manufacturer: Mapped[str]
    reg_number: Mapped[str]
    active_ingredient: Mapped[str]
    resistance_groups: Mapped[list[str]] = mapped_column(ARRAY(Text))
    max_rate_per_ha: Mapped[float]
    re_entry_hours: Mapped[int]

    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    area_name: Mapped[str]
    # A group's members. An area that is not a group is its own only member.
    member_area_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    member_area_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The mean of the members' centroids, else the course's location.
    lat: Mapped[float | None]
    lon: Mapped[float | None]

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))  # the operator
    user_name: Mapped[str]
    cert_no: Mapped[str]
    cert_expiry: Mapped[date | None]

    supervisor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    supervisor_name: Mapped[str | None]
    supervisor_cert_no: Mapped[str | None]

    machine_id: Mapped[UUID | None] = mapped_column(ForeignKey("machines.id"))
    machine_name: Mapped[str | None]

    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    restricted_until: Mapped[datetime]  # end_at plus re_entry_hours
    rate: Mapped[float]  # as typed, in rate_unit
    rate_unit: Mapped[RateUnit]
    area_treated_m2: Mapped[float]
    total_qty: Mapped[float]  # in unit
    # The area's share of the tank's water. Every product of the tank repeats it: do not sum them.
    water_l: Mapped[float]
    tank_size_l: Mapped[float | None]
    wind_kph: Mapped[float]
    wind_dir: Mapped[WindDirection | None]
    temp_c: Mapped[float]
    target: Mapped[str]
    method: Mapped[ApplicationMethod]
    site_type: Mapped[SiteType]
    eppo_code: Mapped[str]
    note: Mapped[str]
    # ApplicationWarning values: those that apply, and those that the operator confirmed.
    warnings: Mapped[list[str]] = mapped_column(ARRAY(Text))
    acknowledged_warnings: Mapped[list[str]] = mapped_column(ARRAY(Text))

    created_at: Mapped[datetime]  # the server's time of receipt
    # When a manager last corrected this record, or a copy that it amends, for its operator.
    corrected_at: Mapped[datetime | None]
    amends_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("application_records.id"), unique=True
    )
    amendment_reason: Mapped[str | None]
    amendment_author_name: Mapped[str | None]
    voided: Mapped[bool]

    @declared_attr
    @classmethod
    def amended_by_id(cls) -> Mapped[UUID | None]:
        """Derived, because the row of an amended record is never written."""
        amendment_id = select(AMENDMENTS.c.id).where(AMENDMENTS.c.amends_id == cls.id)
        return column_property(amendment_id.scalar_subquery(), expire_on_flush=False)

    @property
    def unit(self) -> ProductUnit:
        return get_product_unit(self.rate_unit)

    @property
    def locks_at(self) -> datetime:
        """An amendment has no edit period, so that the chain holds every correction."""
        return self.created_at if self.amends_id else self.created_at + LOCK_DELAY

    @property
    def locked(self) -> bool:
        return self.amended_by_id is not None or self.locks_at <= get_current_time()


IS_LATEST_COPY = ~exists().where(AMENDMENTS.c.amends_id == ApplicationRecord.id)
# The records that totals, restrictions and treatment intervals count.
IS_EFFECTIVE = and_(IS_LATEST_COPY, ~ApplicationRecord.voided)
