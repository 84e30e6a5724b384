"""Counts a report's rows, and finds the records that lack a required field."""

from sqlalchemy import and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.application_records.models import ApplicationRecord
from dewline.application_records.queries import build_record_conditions
from dewline.clock import get_local_date
from dewline.errors import InvalidInputError
from dewline.products.models import ProductCategory
from dewline.reports.catalog import DEFINITIONS
from dewline.reports.definition import RowStatement
from dewline.reports.schemas import (
    IncompleteRecord,
    ReportFilter,
    ReportReadiness,
    ReportType,
    RequiredField,
)
from dewline.time_entries.models import TimeEntry
from dewline.time_entries.queries import build_clocked_in_condition, build_time_entry_conditions
from dewline.users.models import User

MAX_LISTED_RECORD_COUNT = 100

IS_PESTICIDE = ApplicationRecord.product_category.not_in(
    [ProductCategory.FERTILISER, ProductCategory.WETTING_AGENT]
)
HAS_NO_CERTIFICATE = (
    func.concat(ApplicationRecord.cert_no, ApplicationRecord.supervisor_cert_no) == ""
)
MISSING_APPLICATION_FIELDS = {
    RequiredField.REG_NUMBER: and_(IS_PESTICIDE, ApplicationRecord.reg_number == ""),
    RequiredField.ACTIVE_INGREDIENT: and_(IS_PESTICIDE, ApplicationRecord.active_ingredient == ""),
    RequiredField.CERT_NO: and_(IS_PESTICIDE, HAS_NO_CERTIFICATE),
    RequiredField.TARGET: and_(IS_PESTICIDE, ApplicationRecord.target == ""),
    RequiredField.WIND_DIR: and_(
        ApplicationRecord.wind_kph > 0, ApplicationRecord.wind_dir.is_(None)
    ),
}


class PdfTooLargeError(InvalidInputError):
    code = "pdf_too_large"


async def count_rows(session: AsyncSession, statement: RowStatement) -> int:
    count_statement = select(func.count()).select_from(statement.order_by(None).subquery())
    return (await session.execute(count_statement)).scalar_one()


def select_incomplete_records(user: User, report_filter: ReportFilter) -> RowStatement | None:
    """Select id, at, title, and one boolean named after each field that can be missing."""
    if report_filter.type == ReportType.SPRAY_REGISTER:
        title = ApplicationRecord.product_name + " · " + ApplicationRecord.area_name
        return select(
            ApplicationRecord.id,
            ApplicationRecord.start_at.label("at"),
            title.label("title"),
            *(is_missing.label(name) for name, is_missing in MISSING_APPLICATION_FIELDS.items()),
        ).where(
            *build_record_conditions(user=user, record_filter=report_filter),
            or_(*MISSING_APPLICATION_FIELDS.values()),
        )
    if report_filter.type == ReportType.HOURS:
        is_open = TimeEntry.clock_out.is_(None)
        return select(
            TimeEntry.id,
            TimeEntry.clock_in.label("at"),
            User.name.label("title"),
            is_open.label(RequiredField.CLOCK_OUT),
        ).where(
            User.id == TimeEntry.user_id,
            *build_time_entry_conditions(user=user, record_filter=report_filter),
            is_open,
            ~build_clocked_in_condition(user.course.timezone),
        )
    return None


async def check_readiness(
    session: AsyncSession, *, user: User, report_filter: ReportFilter
) -> ReportReadiness:
    definition = DEFINITIONS[report_filter.type]
    readiness = ReportReadiness(
        row_count=await count_rows(session, definition.select_rows(user, report_filter)),
        max_pdf_row_count=definition.max_pdf_row_count,
        incomplete_count=0,
        incomplete_records=[],
    )
    statement = select_incomplete_records(user, report_filter)
    if statement is not None:
        readiness.incomplete_count = await count_rows(session, statement)
        rows = await session.execute(statement.order_by("at").limit(MAX_LISTED_RECORD_COUNT))
        readiness.incomplete_records = [
            IncompleteRecord(
                id=row["id"],
                date=get_local_date(row["at"], user.course.timezone),
                title=row["title"],
                missing_fields=[name for name in RequiredField if row.get(name)],
            )
            for row in rows.mappings()
        ]
    return readiness


async def validate_pdf_size(
    session: AsyncSession, *, user: User, report_filter: ReportFilter
) -> None:
    definition = DEFINITIONS[report_filter.type]
    row_count = await count_rows(session, definition.select_rows(user, report_filter))
    if row_count > definition.max_pdf_row_count:
        raise PdfTooLargeError(
            f"row count {row_count} exceeds {definition.max_pdf_row_count}; use format csv"
        )
