from collections.abc import AsyncIterator

from sqlalchemy import select

from dewline.clock import MINUTES_PER_HOUR
from dewline.reports.definition import (
    CsvColumns,
    ReportContext,
    ReportDefinition,
    ReportRow,
    RowStatement,
)
from dewline.reports.formatting import ReportFormatter
from dewline.reports.pdf.tables import Cell, Column, Table
from dewline.reports.schemas import ReportFilter
from dewline.summaries.hours import list_person_hours
from dewline.time_entries.models import TimeEntry
from dewline.time_entries.queries import build_time_entry_conditions
from dewline.time_entries.totals import select_counted_minutes
from dewline.users.models import User

PERSON_COLUMNS = [
    Column(("person",), 5, is_bold=True),
    Column(("shifts",), 1.5, is_right_aligned=True),
    Column(("timeWorked",), 2, is_right_aligned=True),
    Column(("decimalHours",), 2, is_right_aligned=True),
]
WEEK_COLUMNS = [
    Column(("person",), 5, is_bold=True),
    Column(("weekStarting",), 3.5),
    Column(("timeWorked",), 2, is_right_aligned=True),
]
SHIFT_COLUMNS = [
    Column(("date",), 2),
    Column(("person",), 3.5, is_bold=True),
    Column(("clockIn",), 1.5),
    Column(("clockOut",), 2.6),
    Column(("notes",), 3.5),
    Column(("timeWorked",), 2.4, is_right_aligned=True),
]


def select_rows(user: User, report_filter: ReportFilter) -> RowStatement:
    counted = select_counted_minutes(user=user, record_filter=report_filter)
    return (
        select(TimeEntry, counted.c.counted_minutes)
        .outerjoin(counted, counted.c.id == TimeEntry.id)
        .where(*build_time_entry_conditions(user=user, record_filter=report_filter))
        .order_by(TimeEntry.clock_in, TimeEntry.id)
    )


def describe_flags(entry: TimeEntry, formatter: ReportFormatter) -> str:
    keys = [f"flag.{flag}" for flag in entry.flags]
    if entry.added_by_manager:
        keys.append("addedByManager")
    if entry.corrected_at:
        keys.append("corrected")
    return "; ".join(map(formatter.get_text, keys))


def list_csv_columns(formatter: ReportFormatter) -> CsvColumns:
    get_text = formatter.get_text
    return {
        get_text("date"): lambda row: row.TimeEntry.work_date,
        get_text("person"): lambda row: row.TimeEntry.user_name,
        get_text("clockIn"): lambda row: row.TimeEntry.clock_in,
        get_text("clockOut"): lambda row: row.TimeEntry.clock_out,
        get_text("minutes"): lambda row: row.counted_minutes,
        get_text("decimalHours"): lambda row: (
            row.counted_minutes and row.counted_minutes / MINUTES_PER_HOUR
        ),
        get_text("notes"): lambda row: describe_flags(row.TimeEntry, formatter),
    }


def build_shift_row(row: ReportRow, formatter: ReportFormatter) -> list[Cell]:
    entry: TimeEntry = row.TimeEntry
    clock_out = duration = None
    if entry.clock_out:
        is_same_day = formatter.convert_to_local(entry.clock_out).date() == entry.work_date
        format_clock_out = formatter.format_time if is_same_day else formatter.format_instant
        clock_out = format_clock_out(entry.clock_out)
        duration = formatter.format_duration(row.counted_minutes)
    return [
        formatter.format_date(entry.work_date),
        entry.user_name,
        formatter.format_time(entry.clock_in),
        clock_out,
        (None, describe_flags(entry, formatter)),
        duration or (None, formatter.get_text("notCounted")),
    ]


def build_total_row(
    name: str, shift_count: int, minutes: int, formatter: ReportFormatter
) -> list[Cell]:
    return [
        name,
        formatter.format_number(shift_count),
        formatter.format_duration(minutes),
        formatter.format_decimal_hours(minutes),
    ]


async def build_tables(context: ReportContext, rows: AsyncIterator[ReportRow]) -> list[Table]:
    formatter, get_text = context.formatter, context.formatter.get_text
    people = await list_person_hours(
        context.session, user=context.author, record_filter=context.report_filter
    )
    person_rows = [
        build_total_row(person.user_name, person.shift_count, person.minutes, formatter)
        for person in people
    ]
    shift_count = sum(person.shift_count for person in people)
    minutes = sum(person.minutes for person in people)
    week_rows = [
        [
            person.user_name,
            formatter.format_date(week.start_date),
            formatter.format_duration(week.minutes),
        ]
        for person in people
        for week in person.weeks
    ]
    total_row = build_total_row(get_text("total"), shift_count, minutes, formatter)
    shift_rows = [build_shift_row(row, formatter) async for row in rows]
    return [
        Table(get_text("byPerson"), PERSON_COLUMNS, person_rows, total_row, get_text("hoursNote")),
        Table(get_text("byWeek"), WEEK_COLUMNS, week_rows),
        Table(get_text("shifts"), SHIFT_COLUMNS, shift_rows),
    ]


DEFINITION = ReportDefinition(select_rows, list_csv_columns, build_tables)
