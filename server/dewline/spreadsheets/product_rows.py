"""The columns of a products file."""

import re

from dewline.products.models import ProductCategory
from dewline.products.rate_units import RateUnit, convert_to_rate_per_ha, get_product_unit
from dewline.products.schemas import ProductCreate
from dewline.spreadsheets.columns import FieldValues, NumberColumn, TextColumn
from dewline.spreadsheets.sheets import Cell
from dewline.spreadsheets.tables import Table, read_table
from dewline.spreadsheets.text import Choices, parse_text
from dewline.spreadsheets.validation import ValidRow, validate_rows
from dewline.users.models import Language

CATEGORIES = Choices(
    {
        ProductCategory.FUNGICIDE: ("Fungicide", "Fungicida"),
        ProductCategory.HERBICIDE: ("Herbicide", "Herbicida"),
        ProductCategory.INSECTICIDE: ("Insecticide", "Insecticida"),
        ProductCategory.GROWTH_REGULATOR: (
            "Growth regulator",
            "Regulador de crecimiento",
            "Plant growth regulator",
            "PGR",
        ),
        ProductCategory.FERTILISER: ("Fertiliser", "Fertilizante", "Fertilizer", "Abono"),
        ProductCategory.WETTING_AGENT: ("Wetting agent", "Humectante", "Surfactant"),
        ProductCategory.OTHER: ("Other", "Otro"),
    }
)
NON_PESTICIDE_CATEGORIES = {ProductCategory.FERTILISER, ProductCategory.WETTING_AGENT}
RATE_UNITS = Choices(
    {
        RateUnit.L_PER_HA: ("L/ha", "L/ha", "L", "Litres", "Liters", "Litros"),
        RateUnit.ML_PER_HA: ("mL/ha", "mL/ha"),
        RateUnit.KG_PER_HA: ("kg/ha", "kg/ha", "kg"),
        RateUnit.G_PER_HA: ("g/ha", "g/ha"),
        RateUnit.G_PER_M2: ("g/m²", "g/m²"),
        RateUnit.FLOZ_PER_1000_FT2: ("fl oz/1000 ft²", "fl oz/1000 ft²", "fl oz/1000 sq ft"),
        RateUnit.FLOZ_PER_ACRE: ("fl oz/acre", "fl oz/acre", "fl oz/ac", "fl oz/A"),
        RateUnit.OZ_PER_1000_FT2: ("oz/1000 ft²", "oz/1000 ft²", "oz/1000 sq ft"),
        RateUnit.OZ_PER_ACRE: ("oz/acre", "oz/acre", "oz/ac", "oz/A"),
        RateUnit.LB_PER_1000_FT2: ("lb/1000 ft²", "lb/1000 ft²", "lb/1000 sq ft"),
        RateUnit.LB_PER_ACRE: ("lb/acre", "lb/acre", "lb/ac", "lb/A"),
    }
)
WORD_PER = re.compile(r" (per|por) ", re.IGNORECASE)
# US turf managers abbreviate "per 1000 ft²" as /M, /K or /1000.
THOUSAND_FT2_SUFFIX = re.compile(r"(oz|lb) ?/ ?(?:m|k|1,?000)$", re.IGNORECASE)
GROUP_CODE = re.compile(r"\w+")
GROUP_FILLER_WORDS = {"frac", "hrac", "irac", "wssa", "group", "groups", "grupo", "and", "y"}


def get_default_re_entry_hours(values: FieldValues) -> int | None:
    """A product that may be a pesticide has no default: only its label gives a safe value."""
    return 0 if values.get("category") in NON_PESTICIDE_CATEGORIES else None


def parse_rate_unit(cell: Cell) -> RateUnit:
    text = WORD_PER.sub("/", parse_text(cell))
    return RATE_UNITS.parse_cell(THOUSAND_FT2_SUFFIX.sub(r"\1/1000 ft²", text))


def parse_resistance_groups(cell: Cell) -> list[str]:
    """Return the codes in text such as "FRAC 11 + M05"."""
    words = GROUP_CODE.findall(parse_text(cell))
    return [word for word in words if word.lower() not in GROUP_FILLER_WORDS]


PRODUCT_COLUMNS = (
    TextColumn(
        "name",
        ("Name", "Nombre", "Product", "Product name", "Trade name", "Producto"),
        ("Greens fungicide", "Fungicida de greens"),
        required=True,
    ),
    TextColumn(
        "category",
        ("Category", "Categoría", "Type", "Tipo"),
        ("Fungicide", "Fungicida"),
        parse_cell=CATEGORIES.parse_cell,
        choices=CATEGORIES.labels,
    ),
    TextColumn("manufacturer", ("Manufacturer", "Fabricante"), ("Example Turf", "Césped Ejemplo")),
    TextColumn(
        "regNumber",
        ("Registration number", "Número de registro", "Reg no", "EPA reg no", "MAPP number"),
        ("12345-67", "ES-01234"),
    ),
    TextColumn(
        "activeIngredient",
        ("Active ingredient", "Materia activa", "Active ingredients", "Ingrediente activo"),
        ("Azoxystrobin", "Azoxistrobina"),
    ),
    TextColumn(
        "resistanceGroups",
        ("Resistance groups", "Grupos de resistencia", "Resistance group", "FRAC", "FRAC code"),
        ("11, M05", "11, M05"),
        parse_cell=parse_resistance_groups,
    ),
    NumberColumn(
        "maxRatePerHa",
        ("Maximum rate", "Dosis máxima", "Max rate", "Maximum rate per ha"),
        ("2.5", "2,5"),
        required=True,
    ),
    TextColumn(
        "labelRateUnit",
        ("Rate unit", "Unidad de dosis", "Unit", "Units", "Unidad"),
        ("L/ha", "L/ha"),
        required=True,
        parse_cell=parse_rate_unit,
        choices=RATE_UNITS.labels,
    ),
    NumberColumn(
        "reEntryHours",
        ("Re-entry (h)", "Reentrada (h)", "Re-entry interval", "REI", "REI hours"),
        ("12", "12"),
        required=True,
        get_default=get_default_re_entry_hours,
    ),
    NumberColumn("regulatorBaseC", ("Regulator base (°C)", "Base del regulador (°C)"), ("0", "0")),
    NumberColumn(
        "regulatorTargetDegreeDays",
        ("Regulator target (°C-days)", "Objetivo del regulador (°C-día)"),
        ("200", "200"),
    ),
)


def build_product_body(values: FieldValues) -> ProductCreate:
    """Return the request for a row, whose maximum rate is in the row's own rate unit."""
    rate, rate_unit = values.get("maxRatePerHa"), values.get("labelRateUnit")
    if rate is None or rate_unit is None:
        return ProductCreate.model_validate(values)
    converted_values = {
        "unit": get_product_unit(rate_unit),
        "maxRatePerHa": convert_to_rate_per_ha(rate, rate_unit),
    }
    return ProductCreate.model_validate(values | converted_values)


def read_product_rows(
    data: bytes, language: Language
) -> tuple[Table, list[ValidRow[ProductCreate]]]:
    table = read_table(data, PRODUCT_COLUMNS, language)
    return table, validate_rows(
        table, PRODUCT_COLUMNS, build_body=build_product_body, key_field="name"
    )
