from enum import StrEnum

from sqlalchemy import Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from dewline.products.rate_units import ProductUnit, RateUnit
from dewline.scoping import CourseRecord


class ProductCategory(StrEnum):
    FUNGICIDE = "fungicide"
    HERBICIDE = "herbicide"
    INSECTICIDE = "insecticide"
    GROWTH_REGULATOR = "growthRegulator"
    FERTILISER = "fertiliser"
    WETTING_AGENT = "wettingAgent"
    OTHER = "other"


class Product(CourseRecord):
    __tablename__ = "products"
    __table_args__ = (Index(None, "course_id"),)

    name: Mapped[str]
    category: Mapped[ProductCategory] = mapped_column(default=ProductCategory.OTHER)
    manufacturer: Mapped[str] = mapped_column(default="")
    reg_number: Mapped[str] = mapped_column(default="")
    active_ingredient: Mapped[str] = mapped_column(default="")
    # FRAC, HRAC or IRAC codes in upper case, such as "11" or "M05".
    resistance_groups: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    unit: Mapped[ProductUnit]
    max_rate_per_ha: Mapped[float]  # in unit per hectare
    # The unit in which the maximum was entered and is displayed. Null means the course's default.
    label_rate_unit: Mapped[RateUnit | None]
    re_entry_hours: Mapped[int]
    regulator_base_c: Mapped[float | None]
    regulator_target_degree_days: Mapped[float | None]
    active: Mapped[bool] = mapped_column(default=True)
