"""Reads text cells, and matches them against the labels of a fixed set of choices."""

import re
import unicodedata
from collections.abc import Mapping
from datetime import date, time, timedelta
from typing import Generic, TypeVar

from openpyxl.cell.cell import ERROR_CODES

from dewline.spreadsheets.errors import CellErrorCode, CellParseError
from dewline.spreadsheets.sheets import Cell
from dewline.users.models import Language

INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u2060\ufeff]")
NON_ALPHANUMERIC = re.compile("[^a-z0-9]")
# What users type in a cell that has no value.
NULL_TEXTS = {"", "-", "--", "–", "—", "n/a", "na", "null"}

ValueT = TypeVar("ValueT")
# The English label, the Spanish label, then any other accepted spellings.
Labels = tuple[str, str, *tuple[str, ...]]


def get_label(labels: Labels, language: Language) -> str:
    return labels[1] if language == Language.SPANISH else labels[0]


def format_cell(cell: Cell) -> str:
    """Return the cell as composed Unicode text with single spaces."""
    if cell is None:
        return ""
    if isinstance(cell, float) and cell.is_integer():
        return str(int(cell))
    if isinstance(cell, date):
        return f"{cell:%Y-%m-%d}"
    text = INVISIBLE_CHARACTERS.sub("", str(cell))
    return " ".join(unicodedata.normalize("NFC", text).split())


def is_null(cell: Cell) -> bool:
    return format_cell(cell).lower() in NULL_TEXTS


def normalize_label(text: str) -> str:
    """Drop case, accents, spaces and punctuation, so that "Re-entry hours" equals reEntryHours."""
    return NON_ALPHANUMERIC.sub("", unicodedata.normalize("NFKD", text).lower())


def parse_text(cell: Cell) -> str:
    text = format_cell(cell)
    # A spreadsheet program turns a code such as 10-12 into a date, and loses the original.
    if isinstance(cell, date | time | timedelta):
        raise CellParseError(CellErrorCode.UNEXPECTED_DATE, text)
    if text in ERROR_CODES:
        raise CellParseError(CellErrorCode.INVALID_VALUE, text)
    return text


class Choices(Generic[ValueT]):
    """Accepts each value's labels, and the value as the API spells it."""

    def __init__(self, labels_by_value: Mapping[ValueT, Labels]) -> None:
        self.labels = list(labels_by_value.values())
        self.value_by_label = {
            normalize_label(label): value
            for value, labels in labels_by_value.items()
            for label in (str(value), *labels)
        }

    def parse_cell(self, cell: Cell) -> ValueT:
        text = format_cell(cell)
        label = normalize_label(text)
        if label not in self.value_by_label:
            raise CellParseError(CellErrorCode.UNKNOWN_CHOICE, text)
        return self.value_by_label[label]
