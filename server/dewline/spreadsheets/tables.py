"""Finds the header in a file, and the rows below it."""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import islice

from dewline.spreadsheets.columns import Column
from dewline.spreadsheets.errors import (
    CellErrorCode,
    HeaderNotFoundError,
    MalformedCsvError,
    NoRowsError,
    TooManyRowsError,
)
from dewline.spreadsheets.schemas import CellError
from dewline.spreadsheets.sheets import Cell, Row, Sheet, read_sheets
from dewline.spreadsheets.text import format_cell, get_label, normalize_label
from dewline.users.models import Language

MAX_ROWS = 5000
MAX_ROWS_TO_HEADER = 30
MAX_QUOTED_LENGTH = 80
TOTAL_LABELS = {"total", "totals", "totales", "subtotal", "grandtotal"}
# A note in a title that does not change the column's meaning, unlike "(per acre)" or "(°F)".
TITLE_NOTE = re.compile(
    r"\((h|hrs?|hours|horas|°C|optional|opcional|required|obligatorio)\)", re.IGNORECASE
)


@dataclass
class Table:
    """The recognized part of a file. errors accumulates as its rows are validated."""

    sheet_name: str | None
    header: Row
    index_by_field: dict[str, int]
    rows: list[Row] = field(default_factory=list)
    ignored_columns: list[str] = field(default_factory=list)
    errors: list[CellError] = field(default_factory=list)

    def get_cell(self, row: Row, field_name: str) -> Cell:
        index = self.index_by_field.get(field_name)
        return None if index is None else row.get_cell(index)

    def add_error(self, row: Row, field_name: str, code: CellErrorCode) -> None:
        column = quote_cell(self.get_cell(self.header, field_name))
        value = quote_cell(self.get_cell(row, field_name))
        self.errors.append(CellError(row_number=row.number, column=column, value=value, code=code))


def quote_cell(cell: Cell) -> str:
    return format_cell(cell)[:MAX_QUOTED_LENGTH]


def normalize_title(cell: Cell) -> str:
    return normalize_label(TITLE_NOTE.sub("", unicodedata.normalize("NFKC", quote_cell(cell))))


def match_header(sheet: Sheet, header: Row, field_by_title: dict[str, str]) -> Table:
    table = Table(sheet.name, header, index_by_field={})
    for index, cell in enumerate(header.cells):
        field_name = field_by_title.get(normalize_title(cell))
        if field_name in table.index_by_field:
            code = CellErrorCode.DUPLICATE_COLUMN
            table.errors.append(
                CellError(row_number=header.number, column=quote_cell(cell), code=code)
            )
        elif field_name:
            table.index_by_field[field_name] = index
        elif quote_cell(cell):
            table.ignored_columns.append(quote_cell(cell))
    return table


def list_header_candidates(sheet: Sheet, columns: Sequence[Column]) -> Iterator[Table]:
    field_by_title = {
        normalize_title(title): column.field
        for column in columns
        for title in (column.field, *column.titles)
    }
    try:
        for row in islice(sheet.read_rows(), MAX_ROWS_TO_HEADER):
            yield match_header(sheet, row, field_by_title)
    except MalformedCsvError:
        # Usual with the wrong delimiter. With the right one, read_data_rows reports the error.
        return


def is_data_row(row: Row, header: Row) -> bool:
    """Exclude the title, a header that joined files repeat, and a row of totals."""
    first_text = next(filter(None, map(format_cell, row.cells)), "")
    is_total = normalize_label(first_text) in TOTAL_LABELS
    return row.number > header.number and row.cells != header.cells and not is_total


def read_data_rows(sheet: Sheet, table: Table) -> None:
    try:
        for row in sheet.read_rows():
            if is_data_row(row, table.header):
                table.rows.append(row)
            if len(table.rows) > MAX_ROWS:
                raise TooManyRowsError(f"row count exceeds {MAX_ROWS}")
    except MalformedCsvError as error:
        code = CellErrorCode.UNBALANCED_QUOTE
        table.errors.append(CellError(row_number=error.row_number, code=code))


def read_table(data: bytes, columns: Sequence[Column], language: Language) -> Table:
    """Return the table whose header matches the most columns. A faulty header yields no rows."""
    candidates = [
        (sheet, table)
        for sheet in read_sheets(data)
        for table in list_header_candidates(sheet, columns)
        if table.index_by_field
    ]
    if not candidates:
        titles = [column.titles[0] for column in columns]
        raise HeaderNotFoundError(f"the first {MAX_ROWS_TO_HEADER} rows contain none of {titles}")
    sheet, table = max(candidates, key=lambda candidate: len(candidate[1].index_by_field))

    for column in columns:
        if column.required and column.field not in table.index_by_field:
            title = get_label(column.titles, language)
            code = CellErrorCode.MISSING_COLUMN
            table.errors.append(CellError(row_number=table.header.number, column=title, code=code))
    if not table.errors:
        read_data_rows(sheet, table)
    if not table.errors and not table.rows:
        raise NoRowsError(f"no row follows the header in row {table.header.number}")
    return table
