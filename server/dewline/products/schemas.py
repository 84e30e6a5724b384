from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from dewline.products.models import ProductCategory
from dewline.products.rate_units import ProductUnit, RateUnit
from dewline.schemas import NO_NUL_PATTERN, OMITTED, ApiModel, Name, ShortText

# Topdressing sand, the heaviest product, is spread at tens of tonnes per hectare.
MAX_RATE_PER_HA = 1_000_000
MAX_RE_ENTRY_HOURS = 720
MAX_RESISTANCE_GROUPS = 6


def remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


RatePerHa = Annotated[float, Field(gt=0, le=MAX_RATE_PER_HA)]
ReEntryHours = Annotated[int, Field(ge=0, le=MAX_RE_ENTRY_HOURS)]
BaseTemperatureC = Annotated[float, Field(ge=-10, le=30)]
DegreeDays = Annotated[float, Field(gt=0, le=5000)]
ResistanceGroup = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, min_length=1, max_length=8, pattern=NO_NUL_PATTERN
    ),
]
ResistanceGroups = Annotated[
    list[ResistanceGroup],
    Field(max_length=MAX_RESISTANCE_GROUPS),
    AfterValidator(remove_duplicates),
]


class ProductCreate(ApiModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    category: ProductCategory = ProductCategory.OTHER
    manufacturer: ShortText = ""
    reg_number: ShortText = ""
    active_ingredient: ShortText = ""
    resistance_groups: ResistanceGroups = Field(default_factory=list)
    unit: ProductUnit
    max_rate_per_ha: RatePerHa
    label_rate_unit: RateUnit | None = None
    # No default: 0 would reopen a sprayed area at once, and any other value is a guess.
    re_entry_hours: ReEntryHours
    regulator_base_c: BaseTemperatureC | None = None
    regulator_target_degree_days: DegreeDays | None = None
    active: bool = True


class ProductUpdate(ApiModel):
    name: Name = OMITTED
    category: ProductCategory = OMITTED
    manufacturer: ShortText = OMITTED
    reg_number: ShortText = OMITTED
    active_ingredient: ShortText = OMITTED
    resistance_groups: ResistanceGroups = OMITTED
    unit: ProductUnit = OMITTED
    max_rate_per_ha: RatePerHa = OMITTED
    label_rate_unit: RateUnit | None = None
    re_entry_hours: ReEntryHours = OMITTED
    regulator_base_c: BaseTemperatureC | None = None
    regulator_target_degree_days: DegreeDays | None = None
    active: bool = OMITTED


class ProductRead(ApiModel):
    id: UUID
    course_id: UUID
    name: str
    category: ProductCategory
    manufacturer: str
    reg_number: str
    active_ingredient: str
    resistance_groups: list[str]
    unit: ProductUnit
    max_rate_per_ha: float
    label_rate_unit: RateUnit | None
    re_entry_hours: int
    regulator_base_c: float | None
    regulator_target_degree_days: float | None
    active: bool
