from enum import StrEnum
from typing import Literal

from dewline.machines.models import MachineCategory
from dewline.products.models import ProductCategory
from dewline.products.rate_units import ProductUnit, RateUnit
from dewline.schemas import ApiModel
from dewline.spreadsheets.errors import CellErrorCode
from dewline.users.models import Role


class SpreadsheetKind(StrEnum):
    USERS = "users"
    MACHINES = "machines"
    PRODUCTS = "products"


class CellError(ApiModel):
    """rowNumber counts from 1 as a spreadsheet does. column is the file's own header text."""

    row_number: int
    column: str = ""
    value: str = ""
    code: CellErrorCode


class UserPreview(ApiModel):
    kind: Literal["users"] = "users"
    name: str
    email: str
    role: Role


class MachinePreview(ApiModel):
    kind: Literal["machines"] = "machines"
    name: str
    category: MachineCategory
    hour_meter: float


class ProductPreview(ApiModel):
    kind: Literal["products"] = "products"
    name: str
    category: ProductCategory
    unit: ProductUnit
    max_rate_per_ha: float
    label_rate_unit: RateUnit | None
    re_entry_hours: int


RecordPreview = UserPreview | MachinePreview | ProductPreview


class RowPreview(ApiModel):
    row_number: int
    exists: bool
    record: RecordPreview


class SpreadsheetImport(ApiModel):
    """rows and errors are truncated; the counts cover the whole file."""

    sheet_name: str | None
    new_count: int
    existing_count: int
    error_count: int
    ignored_columns: list[str]
    rows: list[RowPreview]
    errors: list[CellError]
