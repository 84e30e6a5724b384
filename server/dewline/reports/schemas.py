from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from dewline.pagination import RecordFilter
from dewline.schemas import ApiModel, LocalDate


class ReportType(StrEnum):
    HOURS = "hours"
    SPRAY_REGISTER = "sprayRegister"
    MACHINE_USAGE = "machineUsage"
    MEASUREMENTS = "measurements"
    ISSUES = "issues"
    JOB_BOARD = "jobBoard"


class ReportFormat(StrEnum):
    PDF = "pdf"
    CSV = "csv"


class RequiredField(StrEnum):
    REG_NUMBER = "regNumber"
    ACTIVE_INGREDIENT = "activeIngredient"
    CERT_NO = "certNo"
    TARGET = "target"
    WIND_DIR = "windDir"
    CLOCK_OUT = "clockOut"


class ReportFilter(RecordFilter):
    type: ReportType
    from_date: LocalDate = Field(alias="from")
    to_date: LocalDate = Field(alias="to")


class ReportQuery(ReportFilter):
    format: ReportFormat


class IncompleteRecord(ApiModel):
    """An application record for the spray register, or a time entry for the hours report."""

    id: UUID
    date: date
    title: str
    missing_fields: list[RequiredField]


class ReportReadiness(ApiModel):
    row_count: int
    max_pdf_row_count: int
    incomplete_count: int
    incomplete_records: list[IncompleteRecord] = Field(description="At most the oldest 100")
