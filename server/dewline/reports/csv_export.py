import csv
from collections.abc import AsyncIterator, Iterable
from datetime import date, datetime, time
from io import StringIO

from dewline.database import SessionFactory
from dewline.reports.definition import CsvValue, ReportDefinition, stream_batches
from dewline.reports.formatting import ReportFormatter
from dewline.reports.schemas import ReportFilter
from dewline.users.models import User

# Without it, Excel reads UTF-8 in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# A spreadsheet evaluates a cell that starts with one of these as a formula.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def format_csv_value(value: CsvValue, formatter: ReportFormatter) -> str:
    match value:
        case None:
            return ""
        case str():
            return f"'{value}" if value.startswith(FORMULA_PREFIXES) else value
        case datetime():
            return formatter.convert_to_local(value).strftime("%Y-%m-%d %H:%M")
        case date():
            return value.isoformat()
        case time():
            return formatter.format_clock_time(value)
        case _:
            return f"{value:.6f}".rstrip("0").rstrip(".")


def encode_csv_rows(rows: Iterable[Iterable[CsvValue]], formatter: ReportFormatter) -> str:
    output = StringIO()
    writer = csv.writer(output)
    for row in rows:
        writer.writerow(format_csv_value(value, formatter) for value in row)
    return output.getvalue()


async def stream_csv(
    session_factory: SessionFactory,
    definition: ReportDefinition,
    *,
    author: User,
    report_filter: ReportFilter,
) -> AsyncIterator[str]:
    """Yield the file in batches. It opens a session, since the request's has ended by then."""
    formatter = ReportFormatter(author)
    columns = definition.list_csv_columns(formatter)
    yield BYTE_ORDER_MARK + encode_csv_rows([columns.keys()], formatter)
    async with session_factory() as session:
        async for batch in stream_batches(session, definition.select_rows(author, report_filter)):
            rows = ([get_value(row) for get_value in columns.values()] for row in batch)
            yield encode_csv_rows(rows, formatter)
