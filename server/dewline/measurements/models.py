from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, select
from sqlalchemy.orm import Mapped, column_property, declared_attr, mapped_column

from dewline.areas.models import Area
from dewline.database import Base
from dewline.scoping import CourseRecord
from dewline.users.models import User


class MeasurementType(StrEnum):
    GREEN_SPEED_FT = "greenSpeedFt"
    MOISTURE_PERCENT = "moisturePercent"
    FIRMNESS = "firmness"  # in the course's firmness_unit
    CLIP_HEIGHT_MM = "clipHeightMm"
    CLIPPING_VOLUME_L = "clippingVolumeL"
    SOIL_TEMPERATURE_C = "soilTemperatureC"


class Measurement(CourseRecord):
    __tablename__ = "measurements"
    __table_args__ = (
        Index(None, "course_id", "taken_at", "id"),
        Index(None, "course_id", "type", "taken_at", "id"),
        Index(None, "user_id", "taken_at", "id"),
        Index(None, "area_id", "taken_at"),
    )

    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[MeasurementType]
    value: Mapped[float]
    taken_at: Mapped[datetime]
    corrected_at: Mapped[datetime | None]

    # Subqueries, because a relationship would load the area's polygon with every row.
    @declared_attr
    def area_name(self) -> Mapped[str]:
        statement = select(Area.name).where(Area.id == self.area_id).correlate_except(Area)
        return column_property(statement.scalar_subquery())

    @declared_attr
    def user_name(self) -> Mapped[str]:
        statement = select(User.name).where(User.id == self.user_id).correlate_except(User)
        return column_property(statement.scalar_subquery())


class MeasurementTarget(Base):
    """The band within which a course aims to keep one measurement type, both ends included."""

    __tablename__ = "measurement_targets"

    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id"), primary_key=True)
    type: Mapped[MeasurementType] = mapped_column(primary_key=True)
    minimum: Mapped[float]
    maximum: Mapped[float]
