"""The spray register's appendix: each amendment, with the original values and the reason."""

from sqlalchemy import select

from dewline.application_records.models import ApplicationRecord
from dewline.application_records.queries import build_record_conditions
from dewline.reports.contents.spray_fields import describe_fields
from dewline.reports.definition import ReportContext, ReportRow, RowStatement
from dewline.reports.formatting import ReportFormatter, join_texts
from dewline.reports.pdf.tables import Cell, Column, Table

COLUMNS = [
    Column(("record",), 3, is_bold=True),
    Column(("originalAndAmended",), 4.5),
    Column(("amendmentReason",), 3.5),
    Column(("amendedBy",), 2),
]


def select_amended_copies(context: ReportContext) -> RowStatement:
    """Select every copy of the period's amended records, voided ones included."""
    conditions = build_record_conditions(
        user=context.author, record_filter=context.report_filter, include_voided=True
    )
    copies = (
        select(ApplicationRecord.__table__)
        .where(*conditions, ApplicationRecord.amends_id.is_not(None))
        .cte(recursive=True)
    )
    copies = copies.union_all(
        select(ApplicationRecord.__table__).where(ApplicationRecord.id == copies.c.amends_id)
    )
    return select(copies).order_by(copies.c.start_at, copies.c.created_at)


def build_amendment_row(
    original: ReportRow, amendment: ReportRow, formatter: ReportFormatter
) -> list[Cell]:
    before, after = describe_fields(original, formatter), describe_fields(amendment, formatter)
    changes = [
        f"{formatter.get_text(key)}: {before[key] or '–'} → {after[key] or '–'}"
        for key in before
        if before[key] != after[key]
    ]
    return [
        (after["product"], join_texts(after["date"], after["area"])),
        (None, *changes),
        amendment.amendment_reason,
        (amendment.amendment_author_name, formatter.format_instant(amendment.created_at)),
    ]


async def build_amendment_table(context: ReportContext) -> Table:
    copies = await context.session.execute(select_amended_copies(context))
    copies_by_id = {copy.id: copy for copy in copies}
    rows = [
        build_amendment_row(copies_by_id[copy.amends_id], copy, context.formatter)
        for copy in copies_by_id.values()
        if copy.amends_id
    ]
    return Table(context.formatter.get_text("appendix"), COLUMNS, rows)
