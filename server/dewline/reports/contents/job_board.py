"""Each day's plan in large print, for the shop wall."""

from collections import defaultdict
from collections.abc import AsyncIterator, Sequence

from sqlalchemy import select

from dewline.areas.models import Area
from dewline.machines.models import Machine
from dewline.plans.models import Plan, PlanScope, PlanStatus, Task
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

FONT_SIZE = 13
CLOCK_LINES = {1: "1–7", 2: "2–8", 3: "3–9", 4: "4–10", 5: "5–11", 6: "12–6"}
COLUMNS = [
    Column(("person",), 2, is_bold=True),
    Column(("firstJob",), 3.3, is_bold=True),
    Column(("nextJob",), 3.3, is_bold=True),
    Column(("nextJob",), 3.3, is_bold=True),
]
TASKS_PER_ROW = len(COLUMNS) - 1


def select_rows(user: User, report_filter: ReportFilter) -> RowStatement:
    statement = (
        select(
            Task,
            Plan,
            User.name.label("assignee_name"),
            Area.name.label("area_name"),
            Machine.name.label("machine_name"),
        )
        .join(Plan, Plan.id == Task.plan_id)
        .outerjoin(User, User.id == Task.assignee_id)
        .outerjoin(Area, Area.id == Task.area_id)
        .outerjoin(Machine, Machine.id == Task.machine_id)
        .where(
            Plan.course_id == user.course_id,
            Plan.scope == PlanScope.DAY,
            Plan.date.between(report_filter.from_date, report_filter.to_date),
            Task.removed_at.is_(None),
        )
        .order_by(Plan.date, User.name, Task.start, Task.id)
    )
    if report_filter.user_id:
        statement = statement.where(Task.assignee_id == report_filter.user_id)
    return statement


def describe_cut(task: Task, formatter: ReportFormatter) -> tuple[str, str | None]:
    """Return two lines: the direction with the height, and the clean-up pass."""
    texts = []
    if task.cut_direction:
        texts.append(formatter.get_text("cutDirection", hours=CLOCK_LINES[task.cut_direction]))
    if task.cut_height_mm:
        texts.append(formatter.format_quantity(task.cut_height_mm, "height"))
    cleanup = formatter.get_text(f"cleanup.{task.cleanup_pass}") if task.cleanup_pass else None
    return join_texts(*texts), cleanup


def list_csv_columns(formatter: ReportFormatter) -> CsvColumns:
    get_text = formatter.get_text
    return {
        get_text("date"): lambda row: row.Plan.date,
        get_text("person"): lambda row: row.assignee_name,
        get_text("start"): lambda row: row.Task.start,
        get_text("minutes"): lambda row: row.Task.duration_min,
        get_text("task"): lambda row: formatter.translate_task_type(row.Task.type),
        get_text("area"): lambda row: row.area_name,
        get_text("machine"): lambda row: row.machine_name,
        get_text("cut"): lambda row: join_texts(*describe_cut(row.Task, formatter)),
        get_text("notes"): lambda row: row.Task.notes,
    }


def build_task_cell(row: ReportRow, formatter: ReportFormatter) -> Cell:
    task: Task = row.Task
    return (
        f"{formatter.format_clock_time(task.start)} {formatter.translate_task_type(task.type)}",
        join_texts(row.area_name, row.machine_name),
        *describe_cut(task, formatter),
        task.notes,
    )


def build_day_table(plan: Plan, rows: Sequence[ReportRow], formatter: ReportFormatter) -> Table:
    cells_by_person = defaultdict(list)
    for row in rows:
        name = row.assignee_name or formatter.get_text("unassigned")
        cells_by_person[row.Task.assignee_id, name].append(build_task_cell(row, formatter))

    table_rows = []
    for (_, name), cells in cells_by_person.items():
        for index in range(0, len(cells), TASKS_PER_ROW):
            row_cells = cells[index : index + TASKS_PER_ROW]
            label = formatter.get_text("continued", name=name) if index else name
            table_rows.append([label, *row_cells, *[None] * (TASKS_PER_ROW - len(row_cells))])
    draft_mark = formatter.get_text("draft") if plan.status == PlanStatus.DRAFT else None
    full_date = formatter.format_date(plan.date, "full")
    title = join_texts(full_date[0].upper() + full_date[1:], draft_mark)
    return Table(
        title, COLUMNS, table_rows, note=plan.notice, font_size=FONT_SIZE, starts_page=True
    )


async def build_tables(context: ReportContext, rows: AsyncIterator[ReportRow]) -> list[Table]:
    rows_by_plan = defaultdict(list)
    async for row in rows:
        rows_by_plan[row.Plan].append(row)
    return [
        build_day_table(plan, day_rows, context.formatter)
        for plan, day_rows in rows_by_plan.items()
    ]


DEFINITION = ReportDefinition(select_rows, list_csv_columns, build_tables, is_landscape=True)
