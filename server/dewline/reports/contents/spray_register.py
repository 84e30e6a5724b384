from collections.abc import AsyncIterator, Sequence

from sqlalchemy import ARRAY, func, select

from dewline.application_records.models import ApplicationRecord
from dewline.application_records.queries import build_record_conditions
from dewline.products.rate_units import get_product_unit
from dewline.reports.contents.spray_amendments import build_amendment_table
from dewline.reports.contents.spray_fields import (
    QUANTITY_KIND_BY_UNIT,
    describe_fields,
    format_rate_unit,
)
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
from dewline.summaries.applications import summarize_applications
from dewline.summaries.schemas import ProductTotal
from dewline.units import DisplayUnit
from dewline.users.models import User

# Each header key is also a key of describe_fields.
RECORD_COLUMNS = [
    Column(("date", "times"), 1.05, is_bold=True),
    Column(("product", "regNumber", "activeIngredient"), 2, is_bold=True),
    Column(("target", "method", "sprayer"), 1.6),
    Column(("area", "areaTreated"), 1.4),
    Column(("rate", "totalQuantity", "water"), 1.45),
    Column(("operator", "certNo", "supervisor"), 1.6),
    Column(("wind", "temperature"), 1.1),
    Column(("reEntryEnd",), 0.95),
]
TOTAL_COLUMNS = [
    Column(("name",), 5, is_bold=True),
    Column(("applications",), 2, is_right_aligned=True),
    Column(("areaTreated",), 2, is_right_aligned=True),
    Column(("productUsed",), 2, is_right_aligned=True),
]
MISSING_VALUE = "–"


def select_rows(user: User, report_filter: ReportFilter) -> RowStatement:
    # Decoding the array columns would take longer than all the others.
    columns = [item for item in ApplicationRecord.__table__.c if not isinstance(item.type, ARRAY)]
    member_areas = func.array_to_string(ApplicationRecord.member_area_names, "; ")
    return (
        select(*columns, member_areas.label("member_areas"))
        .where(*build_record_conditions(user=user, record_filter=report_filter))
        .order_by(ApplicationRecord.start_at, ApplicationRecord.product_name, ApplicationRecord.id)
    )


def list_csv_columns(formatter: ReportFormatter) -> CsvColumns:
    get_text, get_header = formatter.get_text, formatter.get_header
    area, volume = formatter.get_unit("area"), formatter.get_unit("volume")
    speed, temperature = formatter.get_unit("speed"), formatter.get_unit("temperature")

    def get_total_unit(row: ReportRow) -> DisplayUnit:
        return formatter.get_unit(QUANTITY_KIND_BY_UNIT[get_product_unit(row.rate_unit)])

    return {
        get_text("date"): lambda row: formatter.convert_to_local(row.start_at).date(),
        get_text("start"): lambda row: row.start_at,
        get_text("end"): lambda row: row.end_at,
        get_text("product"): lambda row: row.product_name,
        get_text("regNumber"): lambda row: row.reg_number,
        get_text("activeIngredient"): lambda row: row.active_ingredient,
        get_text("target"): lambda row: row.target,
        get_text("method"): lambda row: get_text(f"method.{row.method}"),
        get_text("rate"): lambda row: row.rate,
        get_text("rateUnit"): lambda row: format_rate_unit(row.rate_unit),
        get_text("area"): lambda row: row.area_name,
        get_header("areaTreated", area.symbol): lambda row: area.convert_value(row.area_treated_m2),
        get_text("totalQuantity"): lambda row: get_total_unit(row).convert_value(row.total_qty),
        get_text("totalUnit"): lambda row: get_total_unit(row).symbol,
        get_header("water", volume.symbol): lambda row: volume.convert_value(row.water_l),
        get_text("sprayer"): lambda row: row.machine_name,
        get_text("operator"): lambda row: row.user_name,
        get_text("certNo"): lambda row: row.cert_no,
        get_text("certExpiry"): lambda row: row.cert_expiry,
        get_text("supervisor"): lambda row: join_texts(row.supervisor_name, row.supervisor_cert_no),
        get_header("windSpeed", speed.symbol): lambda row: speed.convert_value(row.wind_kph),
        get_text("windDirection"): lambda row: row.wind_dir,
        get_header("temperature", temperature.symbol): lambda row: temperature.convert_value(
            row.temp_c
        ),
        get_text("reEntryEnd"): lambda row: row.restricted_until,
        get_text("siteType"): lambda row: get_text(f"siteType.{row.site_type}"),
        get_text("eppoCode"): lambda row: row.eppo_code,
        get_text("latitude"): lambda row: row.lat,
        get_text("longitude"): lambda row: row.lon,
        get_text("memberAreas"): lambda row: row.member_areas,
        get_text("notes"): lambda row: row.note,
        get_text("amended"): lambda row: get_text("yes") if row.amends_id else None,
        get_text("amendmentReason"): lambda row: row.amendment_reason,
    }


def build_record_row(row: ReportRow, formatter: ReportFormatter) -> list[Cell]:
    fields = describe_fields(row, formatter)
    # A dash keeps each value level with its header. Only the supervisor is optional.
    texts = {key: text or MISSING_VALUE for key, text in fields.items()}
    texts["supervisor"] = fields["supervisor"]
    cells = [tuple(texts[key] for key in column.header_keys) for column in RECORD_COLUMNS]
    if row.amends_id:
        cells[0] += (formatter.get_text("amendedMark"),)
    return list(cells)


def build_total_table(
    title_key: str, totals: Sequence[ProductTotal], formatter: ReportFormatter
) -> Table:
    rows = [
        [
            total.name,
            formatter.format_number(total.record_count),
            formatter.format_quantity(total.area_treated_m2, "area"),
            formatter.format_quantity(total.total_qty, QUANTITY_KIND_BY_UNIT[total.unit]),
        ]
        for total in totals
    ]
    return Table(formatter.get_text(title_key), TOTAL_COLUMNS, rows)


async def build_tables(context: ReportContext, rows: AsyncIterator[ReportRow]) -> list[Table]:
    formatter = context.formatter
    record_rows = [build_record_row(row, formatter) async for row in rows]
    title = f"{formatter.get_text('applications')} ({formatter.format_number(len(record_rows))})"
    summary = await summarize_applications(
        context.session, user=context.author, record_filter=context.report_filter
    )
    return [
        Table(title, RECORD_COLUMNS, record_rows, note=formatter.get_text("registerNote")),
        build_total_table("byProduct", summary.products, formatter),
        build_total_table("byActiveIngredient", summary.active_ingredients, formatter),
        await build_amendment_table(context),
    ]


DEFINITION = ReportDefinition(select_rows, list_csv_columns, build_tables, is_landscape=True)
