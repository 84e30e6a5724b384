"""Reads numbers written with either decimal separator."""

import re
from collections.abc import Iterable

from dewline.spreadsheets.errors import CellErrorCode, CellParseError
from dewline.spreadsheets.sheets import Cell
from dewline.spreadsheets.text import format_cell

HOURS_SUFFIX = re.compile(r" ?(h|hrs?|hours?|horas?)\.?$", re.IGNORECASE)
PATTERN_BY_DECIMAL_SEPARATOR = {
    ".": re.compile(r"[-+]?(?=\.?\d)(\d*|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d*)?([eE][-+]?\d+)?"),
    ",": re.compile(r"[-+]?(?=,?\d)(\d*|[1-9]\d{0,2}([. '’]\d{3})+)(,\d*)?([eE][-+]?\d+)?"),
}
SEPARATORS = re.compile("[., '’]")


def list_interpretations(text: str) -> dict[str, float]:
    """Return text's value under each decimal separator with which it is a valid number."""
    text = HOURS_SUFFIX.sub("", text).replace("−", "-")
    values = {}
    for separator, pattern in PATTERN_BY_DECIMAL_SEPARATOR.items():
        if pattern.fullmatch(text):
            parts = [SEPARATORS.sub("", part) for part in text.split(separator)]
            values[separator] = float(".".join(parts))
    return values


def detect_decimal_separator(cells: Iterable[Cell]) -> str | None:
    """Return the separator on which all unambiguous cells agree, if there is one."""
    separators: set[str] = set()
    for cell in cells:
        values = list_interpretations(format_cell(cell)) if isinstance(cell, str) else {}
        if len(values) == 1:
            separators.update(values)
    return separators.pop() if len(separators) == 1 else None


def parse_number(cell: Cell, decimal_separator: str | None) -> float:
    """Return the cell's value. decimal_separator resolves text such as "1,250"."""
    if isinstance(cell, int | float) and not isinstance(cell, bool):
        return cell
    text = format_cell(cell)
    values = list_interpretations(text)
    distinct_values = set(values.values())
    if not distinct_values:
        raise CellParseError(CellErrorCode.INVALID_NUMBER, text)
    if len(distinct_values) == 1:
        return distinct_values.pop()
    if decimal_separator is None:
        raise CellParseError(CellErrorCode.AMBIGUOUS_NUMBER, text)
    return values[decimal_separator]
