import datetime as dt
from uuid import UUID

from pydantic import Field

from dewline.measurements.models import MeasurementType
from dewline.products.rate_units import ProductUnit
from dewline.schemas import ApiModel


class WeekMinutes(ApiModel):
    start_date: dt.date
    minutes: int


class PersonHours(ApiModel):
    user_id: UUID
    user_name: str
    minutes: int
    shift_count: int
    weeks: list[WeekMinutes]


class TaskTypeMinutes(ApiModel):
    type: str
    minutes: int = Field(description="From Start to Done, or as planned where that is implausible")


class HoursSummary(ApiModel):
    """Entries with no clockOut are left out, and overlapping minutes count once."""

    total_minutes: int
    shift_count: int
    people: list[PersonHours]
    weeks: list[WeekMinutes]
    task_types: list[TaskTypeMinutes]


class MachineUse(ApiModel):
    machine_id: UUID
    name: str
    minutes: int
    log_count: int
    hour_meter: float
    next_service_meter: float | None
    service_due: bool
    out_of_service: bool


class MachineSummary(ApiModel):
    total_minutes: int
    log_count: int
    machines: list[MachineUse]


class ProductTotal(ApiModel):
    """totalQty is the quantity of product, also in a total by active ingredient."""

    name: str
    unit: ProductUnit
    total_qty: float
    area_treated_m2: float
    record_count: int


class ApplicationSummary(ApiModel):
    """Only the latest copy of each record counts, unless it is voided."""

    record_count: int
    products: list[ProductTotal]
    active_ingredients: list[ProductTotal]


class MeasurementStatistics(ApiModel):
    measurement_count: int
    mean: float
    minimum: float
    maximum: float
    ml_per_m2: float | None = Field(description="For clipping volume only")


class MeasurementDay(MeasurementStatistics):
    date: dt.date


class MeasurementTrend(MeasurementStatistics):
    type: MeasurementType
    days: list[MeasurementDay]


class MeasurementSummary(ApiModel):
    trends: list[MeasurementTrend]
