from collections.abc import AsyncIterator

from sqlalchemy import select

from dewline.measurements.models import Measurement, MeasurementType
from dewline.measurements.queries import build_filter_conditions
from dewline.measurements.schemas import MeasurementFilter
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
from dewline.summaries.measurements import summarize_measurements
from dewline.summaries.schemas import MeasurementTrend
from dewline.units import DisplayUnit
from dewline.users.models import User

TYPE_COLUMNS = [
    Column(("measurement",), 4, is_bold=True),
    *(
        Column((key,), 2, is_right_aligned=True)
        for key in ("readings", "lowest", "mean", "highest")
    ),
]
READING_COLUMNS = [
    Column(("date",), 3),
    Column(("area",), 3, is_bold=True),
    Column(("measurement",), 3),
    Column(("person",), 3),
    Column(("value",), 2, is_right_aligned=True),
]


def build_measurement_filter(report_filter: ReportFilter) -> MeasurementFilter:
    return MeasurementFilter.model_validate(report_filter.model_dump(exclude={"type"}))


def select_rows(user: User, report_filter: ReportFilter) -> RowStatement:
    record_filter = build_measurement_filter(report_filter)
    return (
        select(
            Measurement.taken_at,
            Measurement.area_name,
            Measurement.type,
            Measurement.value,
            Measurement.user_name,
        )
        .where(*build_filter_conditions(user=user, record_filter=record_filter))
        .order_by(Measurement.taken_at, Measurement.id)
    )


def get_unit(measurement_type: MeasurementType, formatter: ReportFormatter) -> DisplayUnit:
    match measurement_type:
        case MeasurementType.GREEN_SPEED_FT:
            return DisplayUnit("ft", 2)
        case MeasurementType.MOISTURE_PERCENT:
            return DisplayUnit("%", 1)
        case MeasurementType.FIRMNESS:
            return DisplayUnit(formatter.firmness_unit, 3)
        case MeasurementType.CLIP_HEIGHT_MM:
            return formatter.get_unit("height")
        case MeasurementType.CLIPPING_VOLUME_L:
            return formatter.get_unit("volume")
        case MeasurementType.SOIL_TEMPERATURE_C:
            return formatter.get_unit("temperature")


def list_csv_columns(formatter: ReportFormatter) -> CsvColumns:
    get_text = formatter.get_text
    return {
        get_text("date"): lambda row: row.taken_at,
        get_text("area"): lambda row: row.area_name,
        get_text("measurement"): lambda row: get_text(f"measurement.{row.type}"),
        get_text("value"): lambda row: get_unit(row.type, formatter).convert_value(row.value),
        get_text("unit"): lambda row: get_unit(row.type, formatter).symbol,
        get_text("person"): lambda row: row.user_name,
    }


def build_type_row(trend: MeasurementTrend, formatter: ReportFormatter) -> list[Cell]:
    unit = get_unit(trend.type, formatter)
    density = f"{formatter.format_number(trend.ml_per_m2, 1)} mL/m²" if trend.ml_per_m2 else None
    return [
        formatter.get_text(f"measurement.{trend.type}"),
        formatter.format_number(trend.measurement_count),
        formatter.format_in_unit(trend.minimum, unit),
        (formatter.format_in_unit(trend.mean, unit), density),
        formatter.format_in_unit(trend.maximum, unit),
    ]


def build_reading_row(row: ReportRow, formatter: ReportFormatter) -> list[Cell]:
    return [
        formatter.format_instant(row.taken_at),
        row.area_name,
        formatter.get_text(f"measurement.{row.type}"),
        row.user_name,
        formatter.format_in_unit(row.value, get_unit(row.type, formatter)),
    ]


async def build_tables(context: ReportContext, rows: AsyncIterator[ReportRow]) -> list[Table]:
    formatter = context.formatter
    record_filter = build_measurement_filter(context.report_filter)
    summary = await summarize_measurements(
        context.session, user=context.author, record_filter=record_filter
    )
    type_rows = [build_type_row(trend, formatter) for trend in summary.trends]
    reading_rows = [build_reading_row(row, formatter) async for row in rows]
    return [
        Table(formatter.get_text("summary"), TYPE_COLUMNS, type_rows),
        Table(formatter.get_text("readings"), READING_COLUMNS, reading_rows),
    ]


DEFINITION = ReportDefinition(select_rows, list_csv_columns, build_tables)
