"""Reads the non-empty rows of a CSV or XLSX file."""

import csv
import zlib
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from functools import partial
from io import BytesIO, StringIO
from itertools import islice
from zipfile import BadZipFile

from openpyxl import Workbook, load_workbook

from dewline.spreadsheets.errors import MalformedCsvError
from dewline.uploads import (
    UnreadableFileError,
    UnsupportedFileTypeError,
    decode_text,
    is_zip_archive,
    open_zip_archive,
)

CSV_DELIMITERS = ",;\t|"
MAX_SHEETS = 20
MAX_COLUMNS = 100
MAX_ROW_NUMBER = 1_048_576  # the limit of the XLSX format
# openpyxl has no error class of its own for corrupt content. XML errors subclass SyntaxError.
WORKBOOK_ERRORS = (
    ArithmeticError,
    AttributeError,
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)

Cell = str | float | bool | date | time | timedelta | None


@dataclass(frozen=True)
class Row:
    number: int
    cells: Sequence[Cell]

    def get_cell(self, index: int) -> Cell:
        return self.cells[index] if index < len(self.cells) else None


@dataclass(frozen=True)
class Sheet:
    name: str | None
    read_rows: Callable[[], Iterator[Row]]


def is_blank(cell: Cell) -> bool:
    return cell is None or (isinstance(cell, str) and not cell.strip())


def read_csv_rows(text: str, delimiter: str) -> Iterator[Row]:
    # Without strict, an unclosed quote would silently absorb every following row.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    try:
        for row_number, cells in enumerate(islice(reader, MAX_ROW_NUMBER), start=1):
            if "".join(cells).strip():
                yield Row(row_number, cells[:MAX_COLUMNS])
    except csv.Error as error:
        raise MalformedCsvError(row_number + 1) from error


def read_worksheet_rows(workbook: Workbook, sheet_name: str) -> Iterator[Row]:
    # Explicit bounds, because some programs store a wrong sheet size.
    rows = workbook[sheet_name].iter_rows(
        min_row=1, max_row=MAX_ROW_NUMBER, min_col=1, max_col=MAX_COLUMNS, values_only=True
    )
    try:
        for row_number, cells in enumerate(rows, start=1):
            if cells.count(None) < len(cells) and not all(map(is_blank, cells)):
                yield Row(row_number, cells)
    except WORKBOOK_ERRORS as error:
        raise UnreadableFileError(f"worksheet {sheet_name!r} is corrupt: {error}") from error


def read_workbook_sheets(data: bytes) -> list[Sheet]:
    if "xl/workbook.xml" not in open_zip_archive(data).namelist():
        raise UnsupportedFileTypeError("ZIP archive is not an XLSX workbook")
    try:
        workbook = load_workbook(BytesIO(data), read_only=True, data_only=True, keep_links=False)
    except WORKBOOK_ERRORS as error:
        raise UnreadableFileError(f"workbook is corrupt: {error}") from error
    names = [sheet.title for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    return [
        Sheet(name, partial(read_worksheet_rows, workbook, name)) for name in names[:MAX_SHEETS]
    ]


def read_sheets(data: bytes) -> list[Sheet]:
    """Return a workbook's visible sheets, or one reading of a CSV file per possible delimiter."""
    if is_zip_archive(data):
        return read_workbook_sheets(data)
    text = decode_text(data)
    if "\x00" in text:
        raise UnsupportedFileTypeError("file is binary, and not an XLSX workbook")
    return [Sheet(None, partial(read_csv_rows, text, delimiter)) for delimiter in CSV_DELIMITERS]
