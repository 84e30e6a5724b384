from collections.abc import AsyncIterator

from sqlalchemy import select

from dewline.machine_logs.models import MachineLog
from dewline.machine_logs.queries import build_filter_conditions
from dewline.machine_logs.schemas import MachineLogFilter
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
from dewline.summaries.machines import summarize_machines
from dewline.summaries.schemas import MachineUse
from dewline.users.models import User

METER_FRACTION_DIGITS = 1
MACHINE_COLUMNS = [
    Column(("machine",), 4, is_bold=True),
    Column(("service",), 3),
    Column(("hourMeter",), 2, is_right_aligned=True),
    Column(("logs",), 1.5, is_right_aligned=True),
    Column(("timeUsed",), 2.5, is_right_aligned=True),
]
LOG_COLUMNS = [
    Column(("date",), 2),
    Column(("machine",), 3, is_bold=True),
    Column(("person",), 3.2),
    Column(("task",), 2.8),
    Column(("hourMeter",), 2.8, is_right_aligned=True),
    Column(("timeUsed",), 2.2, is_right_aligned=True),
]


def build_log_filter(report_filter: ReportFilter) -> MachineLogFilter:
    return MachineLogFilter.model_validate(report_filter.model_dump())


def select_rows(user: User, report_filter: ReportFilter) -> RowStatement:
    log_filter = build_log_filter(report_filter)
    return (
        select(MachineLog)
        .where(*build_filter_conditions(user=user, record_filter=log_filter))
        .order_by(MachineLog.date, MachineLog.created_at, MachineLog.id)
    )


def list_csv_columns(formatter: ReportFormatter) -> CsvColumns:
    get_text = formatter.get_text
    return {
        get_text("date"): lambda row: row.MachineLog.date,
        get_text("machine"): lambda row: row.MachineLog.machine_name,
        get_text("person"): lambda row: row.MachineLog.user_name,
        get_text("task"): lambda row: formatter.translate_task_type(row.MachineLog.task_type),
        get_text("minutes"): lambda row: row.MachineLog.minutes,
        formatter.get_header("meterStart", "h"): lambda row: row.MachineLog.meter_start,
        formatter.get_header("meterEnd", "h"): lambda row: row.MachineLog.meter_end,
        get_text("notes"): lambda row: row.MachineLog.note,
    }


def format_meter(hours: float, formatter: ReportFormatter) -> str:
    return formatter.format_number(hours, METER_FRACTION_DIGITS)


def describe_service(machine: MachineUse, formatter: ReportFormatter) -> str | None:
    if machine.out_of_service:
        return formatter.get_text("outOfService")
    if machine.next_service_meter is None:
        return None
    key = "serviceDue" if machine.service_due else "nextService"
    return formatter.get_text(key, meter=format_meter(machine.next_service_meter, formatter))


def build_log_row(log: MachineLog, formatter: ReportFormatter) -> list[Cell]:
    readings = [hours for hours in (log.meter_start, log.meter_end) if hours is not None]
    return [
        formatter.format_date(log.date),
        log.machine_name,
        log.user_name,
        (formatter.translate_task_type(log.task_type), log.note),
        " – ".join(format_meter(hours, formatter) for hours in readings),
        formatter.format_duration(log.minutes),
    ]


async def build_tables(context: ReportContext, rows: AsyncIterator[ReportRow]) -> list[Table]:
    formatter = context.formatter
    log_filter = build_log_filter(context.report_filter)
    summary = await summarize_machines(
        context.session, user=context.author, record_filter=log_filter
    )
    machine_rows = [
        [
            machine.name,
            describe_service(machine, formatter),
            f"{format_meter(machine.hour_meter, formatter)} h",
            formatter.format_number(machine.log_count),
            formatter.format_duration(machine.minutes),
        ]
        for machine in summary.machines
    ]
    total_row = [
        formatter.get_text("total"),
        None,
        None,
        formatter.format_number(summary.log_count),
        formatter.format_duration(summary.total_minutes),
    ]
    log_rows = [build_log_row(row.MachineLog, formatter) async for row in rows]
    return [
        Table(formatter.get_text("byMachine"), MACHINE_COLUMNS, machine_rows, total_row),
        Table(formatter.get_text("logs"), LOG_COLUMNS, log_rows),
    ]


DEFINITION = ReportDefinition(select_rows, list_csv_columns, build_tables)
