from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

from dewline.application_records.models import (
    ApplicationMethod,
    ApplicationWarning,
    SiteType,
    WindDirection,
)
from dewline.products.models import ProductCategory
from dewline.products.rate_units import ProductUnit, RateUnit
from dewline.schemas import OMITTED, ApiModel, LongText, ShortText, Timestamp

MAX_PRODUCTS_PER_TANK = 10
MAX_AREAS_PER_TANK = 50
MAX_QUANTITY = 1e9

Quantity = Annotated[float, Field(gt=0, le=MAX_QUANTITY)]
WaterLitres = Annotated[float, Field(ge=0, le=MAX_QUANTITY)]
WindKph = Annotated[float, Field(ge=0, le=200)]
TemperatureC = Annotated[float, Field(ge=-40, le=60)]
EppoCode = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, max_length=10, pattern=r"^[A-Za-z0-9_]*$"
    ),
]
Warnings = Annotated[list[ApplicationWarning], Field(max_length=len(ApplicationWarning))]


class TankFields(ApiModel):
    """The fields that every record of one tank has in common."""

    task_id: UUID | None = None
    machine_id: UUID | None = None
    supervisor_id: UUID | None = None
    start_at: Timestamp
    end_at: Timestamp
    tank_size_l: Quantity | None = None
    wind_kph: WindKph
    wind_dir: WindDirection | None = None
    temp_c: TemperatureC
    method: ApplicationMethod = ApplicationMethod.BOOM_SPRAYER
    site_type: SiteType = SiteType.TURF
    eppo_code: EppoCode = ""
    note: LongText = ""
    acknowledged_warnings: Warnings = Field(default_factory=list)


class TankProduct(ApiModel):
    """totalQty is in the product's unit, and defaults to rate × area treated."""

    product_id: UUID
    rate: Quantity
    rate_unit: RateUnit
    total_qty: Quantity | None = None
    target: ShortText = ""


class TankMixCreate(TankFields):
    """areaTreatedM2, waterL and each totalQty cover all areas, and are split by their sizes."""

    id: UUID = Field(default_factory=uuid4)
    area_ids: list[UUID] = Field(min_length=1, max_length=MAX_AREAS_PER_TANK)
    area_treated_m2: Quantity | None = None
    water_l: WaterLitres = 0
    products: list[TankProduct] = Field(min_length=1, max_length=MAX_PRODUCTS_PER_TANK)

    @model_validator(mode="after")
    def require_unique_products(self) -> Self:
        if len({product.product_id for product in self.products}) < len(self.products):
            raise ValueError("products has a duplicate productId")
        return self


class ApplicationRecordCreate(TankFields, TankProduct):
    """areaTreatedM2 defaults to the area's size."""

    id: UUID = Field(default_factory=uuid4)
    area_id: UUID
    area_treated_m2: Quantity | None = None
    water_l: WaterLitres = 0


class ApplicationRecordChanges(ApiModel):
    """Without totalQty, a changed rate or area recalculates it."""

    product_id: UUID = OMITTED
    reg_number: ShortText = OMITTED
    active_ingredient: ShortText = OMITTED
    area_id: UUID = OMITTED
    cert_no: ShortText = OMITTED
    supervisor_id: UUID | None = None
    machine_id: UUID | None = None
    start_at: Timestamp = OMITTED
    end_at: Timestamp = OMITTED
    rate: Quantity = OMITTED
    rate_unit: RateUnit = OMITTED
    area_treated_m2: Quantity = OMITTED
    total_qty: Quantity = OMITTED
    water_l: WaterLitres = OMITTED
    wind_kph: WindKph = OMITTED
    wind_dir: WindDirection | None = None
    temp_c: TemperatureC = OMITTED
    target: ShortText = OMITTED
    method: ApplicationMethod = OMITTED
    site_type: SiteType = OMITTED
    eppo_code: EppoCode = OMITTED
    note: LongText = OMITTED
    acknowledged_warnings: Warnings = Field(default_factory=list)


class ApplicationRecordUpdate(ApplicationRecordChanges):
    """reason is required when a manager corrects someone else's record."""

    reason: LongText | None = None


class AmendmentCreate(ApplicationRecordChanges):
    id: UUID = Field(default_factory=uuid4)
    reason: Annotated[LongText, Field(min_length=1)]
    voided: bool = OMITTED


class ApplicationRecordRead(ApiModel):
    id: UUID
    course_id: UUID
    tank_mix_id: UUID
    task_id: UUID | None
    product_id: UUID
    product_name: str
    product_category: ProductCategory
    manufacturer: str
    reg_number: str
    active_ingredient: str
    resistance_groups: list[str]
    max_rate_per_ha: float
    re_entry_hours: int
    area_id: UUID
    area_name: str
    member_area_ids: list[UUID]
    member_area_names: list[str]
    lat: float | None
    lon: float | None
    user_id: UUID
    user_name: str
    cert_no: str
    cert_expiry: date | None
    supervisor_id: UUID | None
    supervisor_name: str | None
    supervisor_cert_no: str | None
    machine_id: UUID | None
    machine_name: str | None
    start_at: datetime
    end_at: datetime
    restricted_until: datetime
    rate: float
    rate_unit: RateUnit
    area_treated_m2: float
    total_qty: float
    unit: ProductUnit
    water_l: float
    tank_size_l: float | None
    wind_kph: float
    wind_dir: WindDirection | None
    temp_c: float
    target: str
    method: ApplicationMethod
    site_type: SiteType
    eppo_code: str
    note: str
    warnings: list[ApplicationWarning]
    acknowledged_warnings: list[ApplicationWarning]
    created_at: datetime
    corrected_at: datetime | None
    locks_at: datetime
    locked: bool
    amends_id: UUID | None
    amended_by_id: UUID | None
    amendment_reason: str | None
    amendment_author_name: str | None
    voided: bool


class TankProductRead(ApiModel):
    product_id: UUID
    product_name: str
    rate: float
    rate_unit: RateUnit
    target: str


class TankMixRead(ApiModel):
    """What an application that repeats this tank starts from."""

    id: UUID
    area_ids: list[UUID]
    area_names: list[str]
    products: list[TankProductRead]
    start_at: datetime
    end_at: datetime
    area_treated_m2: float
    water_l: float
    tank_size_l: float | None
    machine_id: UUID | None
    method: ApplicationMethod
    site_type: SiteType
    eppo_code: str


class CertificateHolderRead(ApiModel):
    id: UUID
    name: str


class RestrictionRead(ApiModel):
    """One tank on one area or group.

    restrictedAreaIds has every area and group that shares a member with memberAreaIds.
    """

    tank_mix_id: UUID
    area_id: UUID
    area_name: str
    member_area_ids: list[UUID]
    restricted_area_ids: list[UUID]
    product_names: list[str]
    start_at: datetime
    end_at: datetime
    restricted_until: datetime


class TreatmentRead(ApiModel):
    """An application, and the member areas on which it is the latest of its product category."""

    tank_mix_id: UUID
    member_area_ids: list[UUID]
    area_names: list[str]
    product_names: list[str]
    applied_at: datetime


class FungicideStatusRead(TreatmentRead):
    resistance_groups: list[str]
    elapsed_days: int


class RegulatorStatusRead(TreatmentRead):
    """degreeDays covers the application's date to yesterday.

    dueDate is the date on which the sum reaches the target, and is null beyond the forecast.
    missingDayCount is the number of elapsed days that have no stored weather.
    """

    degree_days: float
    target_degree_days: float
    base_c: float
    due_date: date | None
    missing_day_count: int


class TreatmentStatusRead(ApiModel):
    fungicides: list[FungicideStatusRead]
    regulators: list[RegulatorStatusRead]
