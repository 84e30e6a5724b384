"""An application record's values as printed, for the register and for its appendix."""

from dewline.products.rate_units import (
    KILOGRAMS_PER_OUNCE,
    LITRES_PER_FLUID_OUNCE,
    ProductUnit,
    RateUnit,
    get_product_unit,
)
from dewline.reports.definition import ReportRow
from dewline.reports.formatting import ReportFormatter, join_texts
from dewline.units import DisplayUnit, QuantityKind

RATE_FRACTION_DIGITS = 4
QUANTITY_KIND_BY_UNIT: dict[ProductUnit, QuantityKind] = {
    ProductUnit.LITRE: "volume",
    ProductUnit.KILOGRAM: "mass",
}
# Keyed by the numerator of a rate unit.
SMALL_TOTAL_UNITS = {
    "mL": DisplayUnit("mL", 1, 0.001),
    "g": DisplayUnit("g", 1, 0.001),
    "floz": DisplayUnit("fl oz", 2, LITRES_PER_FLUID_OUNCE),
    "oz": DisplayUnit("oz", 2, KILOGRAMS_PER_OUNCE),
}


def format_rate_unit(rate_unit: RateUnit) -> str:
    return rate_unit.replace("floz", "fl oz").replace("1000ft2", "1000 ft²").replace("m2", "m²")


def format_total_quantity(record: ReportRow, formatter: ReportFormatter) -> str:
    """Use the course's unit, or the rate's smaller unit for less than one of those."""
    unit = formatter.get_unit(QUANTITY_KIND_BY_UNIT[get_product_unit(record.rate_unit)])
    if record.total_qty < unit.size:
        unit = SMALL_TOTAL_UNITS.get(record.rate_unit.partition("/")[0], unit)
    return formatter.format_in_unit(record.total_qty, unit)


def describe_fields(record: ReportRow, formatter: ReportFormatter) -> dict[str, str]:
    """Return each value by the text key of its label."""
    rate = formatter.format_number(record.rate, RATE_FRACTION_DIGITS)
    wind_direction = (record.wind_dir or "").replace("W", formatter.get_text("westInitial"))
    return {
        "date": formatter.format_local_date(record.start_at),
        "times": f"{formatter.format_time(record.start_at)}–{formatter.format_time(record.end_at)}",
        "product": record.product_name,
        "regNumber": record.reg_number,
        "activeIngredient": record.active_ingredient,
        "target": record.target,
        "method": formatter.get_text(f"method.{record.method}"),
        "sprayer": record.machine_name or "",
        "area": record.area_name,
        "areaTreated": formatter.format_quantity(record.area_treated_m2, "area"),
        "rate": f"{rate} {format_rate_unit(record.rate_unit)}",
        "totalQuantity": format_total_quantity(record, formatter),
        "water": formatter.format_quantity(record.water_l, "volume"),
        "operator": record.user_name,
        "certNo": record.cert_no,
        "supervisor": join_texts(record.supervisor_name, record.supervisor_cert_no),
        "wind": f"{formatter.format_quantity(record.wind_kph, 'speed')} {wind_direction}",
        "temperature": formatter.format_quantity(record.temp_c, "temperature"),
        "reEntryEnd": formatter.format_instant(record.restricted_until),
        "siteType": formatter.get_text(f"siteType.{record.site_type}"),
        "eppoCode": record.eppo_code,
        "notes": record.note,
        "voided": formatter.get_text("yes" if record.voided else "no"),
    }
