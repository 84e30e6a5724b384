from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from dewline.database import Base, JsonObject

DEFAULT_BRAND_COLOR = "#0F6B4A"


class GrassType(StrEnum):
    COOL = "cool"
    WARM = "warm"


class UnitSystem(StrEnum):
    METRIC = "metric"
    US = "us"


class Course(Base):
    __tablename__ = "courses"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    address: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    # Every request loads its user's course and few need the outline: see load_boundary.
    boundary: Mapped[JsonObject | None] = mapped_column(deferred=True, deferred_raiseload=True)
    timezone: Mapped[str]
    grass_type: Mapped[GrassType] = mapped_column(default=GrassType.COOL)
    units: Mapped[UnitSystem] = mapped_column(default=UnitSystem.METRIC)
    first_day_of_week: Mapped[int] = mapped_column(default=1)  # ISO weekday
    firmness_unit: Mapped[str] = mapped_column(default="Gmax")
    logo_key: Mapped[str | None]
    brand_color: Mapped[str] = mapped_column(default=DEFAULT_BRAND_COLOR)

    @property
    def logo_url(self) -> str | None:
        return f"/media/{self.logo_key}" if self.logo_key else None
