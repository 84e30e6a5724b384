"""What each module of reports/contents provides."""

from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import date, time
from pathlib import Path
from typing import Any

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from dewline.reports.formatting import ReportFormatter
from dewline.reports.pdf.tables import Table
from dewline.reports.schemas import ReportFilter
from dewline.users.models import User

MAX_PDF_ROW_COUNT = 20_000
BATCH_ROW_COUNT = 200

ReportRow = Row[*tuple[Any, ...]]
RowStatement = Select[*tuple[Any, ...]]
CsvValue = str | float | date | time | None
# Each column's header, and the function that reads its value from a row.
CsvColumns = dict[str, Callable[[ReportRow], CsvValue]]


@dataclass(frozen=True)
class ReportContext:
    session: AsyncSession
    author: User
    report_filter: ReportFilter
    formatter: ReportFormatter
    media_directory: Path


@dataclass(frozen=True)
class ReportDefinition:
    # One row per record, in the report's order. The PDF, the CSV and the row count all use it.
    select_rows: Callable[[User, ReportFilter], RowStatement]
    list_csv_columns: Callable[[ReportFormatter], CsvColumns]
    build_tables: Callable[[ReportContext, AsyncIterator[ReportRow]], Awaitable[list[Table]]]
    is_landscape: bool = False
    max_pdf_row_count: int = MAX_PDF_ROW_COUNT


async def stream_batches(
    session: AsyncSession, statement: RowStatement
) -> AsyncIterator[Sequence[ReportRow]]:
    result = await session.stream(statement.execution_options(yield_per=BATCH_ROW_COUNT))
    async for batch in result.partitions():
        yield batch
