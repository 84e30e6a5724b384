"""Converts a table's rows to request schemas, and adds an error for each faulty cell."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from pydantic import BaseModel, ValidationError

from dewline.spreadsheets.columns import Column, DateColumn, FieldValues, NumberColumn, TextColumn
from dewline.spreadsheets.dates import DateOrder, detect_date_order, parse_date
from dewline.spreadsheets.errors import CellErrorCode, CellParseError
from dewline.spreadsheets.numbers import detect_decimal_separator, parse_number
from dewline.spreadsheets.schemas import CellError
from dewline.spreadsheets.sheets import Cell, Row, is_blank
from dewline.spreadsheets.tables import Table, quote_cell
from dewline.spreadsheets.text import is_null

CODE_BY_PYDANTIC_TYPE = {
    "greater_than": CellErrorCode.OUT_OF_RANGE,
    "greater_than_equal": CellErrorCode.OUT_OF_RANGE,
    "less_than": CellErrorCode.OUT_OF_RANGE,
    "less_than_equal": CellErrorCode.OUT_OF_RANGE,
    "int_from_float": CellErrorCode.NOT_INTEGER,
    "string_too_long": CellErrorCode.TOO_LONG,
    "too_long": CellErrorCode.TOO_LONG,
}

BodyT = TypeVar("BodyT", bound=BaseModel)


@dataclass(frozen=True)
class FileLocale:
    """How a file writes numbers and dates, where its unambiguous cells show it."""

    decimal_separator: str | None
    date_order: DateOrder | None


@dataclass(frozen=True)
class ValidRow(Generic[BodyT]):
    row: Row
    body: BodyT
    key: str  # identifies the record within the file and on the course


def list_cells(table: Table, columns: Sequence[Column], kind: type[Column]) -> Iterator[Cell]:
    for column in columns:
        if isinstance(column, kind):
            cells = (table.get_cell(row, column.field) for row in table.rows)
            yield from (cell for cell in cells if not is_null(cell))


def parse_cell(cell: Cell, column: Column, locale: FileLocale) -> object:
    if isinstance(column, TextColumn):
        return column.parse_cell(cell)
    if isinstance(column, DateColumn):
        return parse_date(cell, locale.date_order)
    return parse_number(cell, locale.decimal_separator)


def parse_row(table: Table, row: Row, columns: Sequence[Column], locale: FileLocale) -> FieldValues:
    # An unquoted delimiter, such as a decimal comma, shifts the later cells past the header.
    if extra_cells := [cell for cell in row.cells[len(table.header.cells) :] if not is_blank(cell)]:
        value, code = quote_cell(extra_cells[0]), CellErrorCode.EXTRA_CELL
        table.errors.append(CellError(row_number=row.number, value=value, code=code))
        return {}
    values: FieldValues = {}
    for column in columns:
        cell = table.get_cell(row, column.field)
        if is_null(cell):
            if (default := column.get_default(values)) is not None:
                values[column.field] = default
            elif column.required:
                table.add_error(row, column.field, CellErrorCode.MISSING_VALUE)
            continue
        try:
            values[column.field] = parse_cell(cell, column, locale)
        except CellParseError as error:
            table.add_error(row, column.field, error.code)
    return values


def add_schema_errors(table: Table, row: Row, error: ValidationError) -> None:
    for detail in error.errors():
        # parse_row has already reported why a required value is missing.
        if detail["type"] != "missing":
            code = CODE_BY_PYDANTIC_TYPE.get(detail["type"], CellErrorCode.INVALID_VALUE)
            table.add_error(row, str(detail["loc"][0]), code)


def validate_rows(
    table: Table,
    columns: Sequence[Column],
    *,
    build_body: Callable[[FieldValues], BodyT],
    key_field: str,
) -> list[ValidRow[BodyT]]:
    """Return the rows without an error. Two rows may not share key_field, in any letter case."""
    locale = FileLocale(
        decimal_separator=detect_decimal_separator(list_cells(table, columns, NumberColumn)),
        date_order=detect_date_order(list_cells(table, columns, DateColumn)),
    )
    valid_rows = []
    seen_keys = set()
    for row in table.rows:
        previous_error_count = len(table.errors)
        values = parse_row(table, row, columns, locale)
        try:
            body = build_body(values)
        except ValidationError as error:
            add_schema_errors(table, row, error)
            continue
        key = values[key_field].lower()
        if key in seen_keys:
            table.add_error(row, key_field, CellErrorCode.DUPLICATE_ROW)
        seen_keys.add(key)
        if len(table.errors) == previous_error_count:
            valid_rows.append(ValidRow(row, body, key))
    return valid_rows
