"""Builds the workbook that an administrator fills in."""

from collections.abc import Sequence
from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Alignment, Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation
from openpyxl.worksheet.worksheet import Worksheet

from dewline.courses.models import DEFAULT_BRAND_COLOR
from dewline.spreadsheets.columns import Column, TextColumn
from dewline.spreadsheets.machine_rows import MACHINE_COLUMNS
from dewline.spreadsheets.product_rows import PRODUCT_COLUMNS
from dewline.spreadsheets.schemas import SpreadsheetKind
from dewline.spreadsheets.tables import MAX_ROWS
from dewline.spreadsheets.text import Labels, get_label
from dewline.spreadsheets.user_rows import USER_COLUMNS
from dewline.users.models import Language

COLUMNS_BY_KIND: dict[SpreadsheetKind, Sequence[Column]] = {
    SpreadsheetKind.USERS: USER_COLUMNS,
    SpreadsheetKind.MACHINES: MACHINE_COLUMNS,
    SpreadsheetKind.PRODUCTS: PRODUCT_COLUMNS,
}
SHEET_TITLES_BY_KIND = {
    SpreadsheetKind.USERS: ("People", "Personas"),
    SpreadsheetKind.MACHINES: ("Machines", "Máquinas"),
    SpreadsheetKind.PRODUCTS: ("Products", "Productos"),
}
GUIDE_TITLES = ("Guide", "Guía")
GUIDE_HEADER = (
    ("Column", "Columna"),
    ("Required", "Obligatoria"),
    ("Example", "Ejemplo"),
    ("Choices", "Opciones"),
)
REQUIRED_LABELS = ("Yes", "Sí")
COLUMN_WIDTH = 30
TEXT_FORMAT = "@"


def write_header(sheet: Worksheet, titles: Sequence[Labels], language: Language) -> None:
    sheet.append([get_label(labels, language) for labels in titles])
    sheet.freeze_panes = "A2"
    for cell in sheet[1]:
        cell.font = Font(bold=True, color="FFFFFF")
        cell.fill = PatternFill("solid", fgColor=DEFAULT_BRAND_COLOR.removeprefix("#"))
        sheet.column_dimensions[cell.column_letter].width = COLUMN_WIDTH


def list_choices(column: Column, language: Language) -> list[str]:
    choices = column.choices if isinstance(column, TextColumn) else ()
    return [get_label(labels, language) for labels in choices]


def write_data_sheet(sheet: Worksheet, columns: Sequence[Column], language: Language) -> None:
    write_header(sheet, [column.titles for column in columns], language)
    for column_number, column in enumerate(columns, start=1):
        letter = get_column_letter(column_number)
        if isinstance(column, TextColumn):
            # Keeps leading zeros, and stops a registration number from becoming a date.
            sheet.column_dimensions[letter].number_format = TEXT_FORMAT
        if choices := list_choices(column, language):
            validation = DataValidation("list", formula1=f'"{",".join(choices)}"', allow_blank=True)
            validation.add(f"{letter}2:{letter}{MAX_ROWS + 1}")
            sheet.add_data_validation(validation)


def write_guide_sheet(sheet: Worksheet, columns: Sequence[Column], language: Language) -> None:
    write_header(sheet, GUIDE_HEADER, language)
    for column in columns:
        sheet.append(
            [
                get_label(column.titles, language),
                get_label(REQUIRED_LABELS, language) if column.required else None,
                get_label(column.examples, language),
                "\n".join(list_choices(column, language)),
            ]
        )
        for cell in sheet[sheet.max_row]:
            cell.alignment = Alignment(vertical="top", wrap_text=True)


def build_template(kind: SpreadsheetKind, language: Language) -> bytes:
    """Return an XLSX file. Its examples are on a second sheet, so that none is ever imported."""
    workbook = Workbook()
    workbook.active.title = get_label(SHEET_TITLES_BY_KIND[kind], language)
    write_data_sheet(workbook.active, COLUMNS_BY_KIND[kind], language)
    guide_sheet = workbook.create_sheet(get_label(GUIDE_TITLES, language))
    write_guide_sheet(guide_sheet, COLUMNS_BY_KIND[kind], language)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
