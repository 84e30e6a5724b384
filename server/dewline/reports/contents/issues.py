from collections import Counter
from collections.abc import AsyncIterator, Iterable

from sqlalchemy import Uuid, select

from dewline.areas.models import Area
from dewline.issues.models import Issue, IssueCategory, IssueStatus
from dewline.issues.queries import build_issue_conditions
from dewline.media.models import Media
from dewline.media.storage import get_media_paths
from dewline.reports.definition import (
    CsvColumns,
    ReportContext,
    ReportDefinition,
    ReportRow,
    RowStatement,
)
from dewline.reports.formatting import ReportFormatter, join_texts
from dewline.reports.pdf.tables import Cell, Column, Table
from dewline.reports.schemas import ReportFilter
from dewline.users.models import User

# Each row embeds a photo.
MAX_PDF_ROW_COUNT = 2000
COUNT_COLUMNS = [
    Column(("category",), 4, is_bold=True),
    *(Column((f"status.{status}",), 2, is_right_aligned=True) for status in IssueStatus),
    Column(("total",), 2, is_right_aligned=True),
]
ISSUE_COLUMNS = [
    Column(("photo",), 1.35),
    Column(("issue",), 5, is_bold=True),
    Column(("reported",), 1.9),
    Column(("status", "priority"), 1.75),
]


def select_rows(user: User, report_filter: ReportFilter) -> RowStatement:
    return (
        select(Issue, Area.name.label("area_name"), Media)
        .outerjoin(Area, Area.id == Issue.area_id)
        .outerjoin(Media, Media.id == Issue.photo_keys[1].cast(Uuid))
        .where(*build_issue_conditions(user.course, report_filter))
        .order_by(Issue.created_at, Issue.id)
    )


def list_csv_columns(formatter: ReportFormatter) -> CsvColumns:
    get_text = formatter.get_text
    return {
        get_text("reported"): lambda row: row.Issue.created_at,
        get_text("category"): lambda row: get_text(f"category.{row.Issue.category}"),
        get_text("priority"): lambda row: get_text(f"priority.{row.Issue.priority}"),
        get_text("status"): lambda row: get_text(f"status.{row.Issue.status}"),
        get_text("area"): lambda row: row.area_name,
        get_text("description"): lambda row: row.Issue.description,
        get_text("person"): lambda row: row.Issue.reporter_name,
        get_text("status.resolved"): lambda row: row.Issue.resolved_at,
        get_text("latitude"): lambda row: row.Issue.lat,
        get_text("longitude"): lambda row: row.Issue.lon,
    }


def build_issue_row(row: ReportRow, context: ReportContext) -> list[Cell]:
    issue: Issue = row.Issue
    formatter = context.formatter
    status = formatter.get_text(f"status.{issue.status}")
    if issue.resolved_at:
        status = f"{status} {formatter.format_local_date(issue.resolved_at)}"
    category = formatter.get_text(f"category.{issue.category}")
    return [
        get_media_paths(context.media_directory, row.Media).thumbnail if row.Media else None,
        (join_texts(category, row.area_name), issue.description),
        (formatter.format_instant(issue.created_at), issue.reporter_name),
        (status, formatter.get_text(f"priority.{issue.priority}")),
    ]


def build_count_row(name: str, issues: Iterable[Issue]) -> list[Cell]:
    counts = Counter(issue.status for issue in issues)
    return [name, *(str(counts[status]) for status in IssueStatus), str(counts.total())]


async def build_tables(context: ReportContext, rows: AsyncIterator[ReportRow]) -> list[Table]:
    get_text = context.formatter.get_text
    loaded_rows = [row async for row in rows]
    issues: list[Issue] = [row.Issue for row in loaded_rows]
    count_rows = [
        build_count_row(get_text(f"category.{category}"), category_issues)
        for category in IssueCategory
        if (category_issues := [issue for issue in issues if issue.category == category])
    ]
    total_row = build_count_row(get_text("total"), issues)
    issue_rows = [build_issue_row(row, context) for row in loaded_rows]
    return [
        Table(get_text("summary"), COUNT_COLUMNS, count_rows, total_row),
        Table(get_text("report.issues"), ISSUE_COLUMNS, issue_rows),
    ]


DEFINITION = ReportDefinition(
    select_rows, list_csv_columns, build_tables, max_pdf_row_count=MAX_PDF_ROW_COUNT
)
