"""Describes a column that an import reads."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

from dewline.spreadsheets.sheets import Cell
from dewline.spreadsheets.text import Labels, parse_text

FieldValues = dict[str, Any]


@dataclass(frozen=True)
class Column:
    field: str  # the API's name
    titles: Labels
    examples: Labels
    required: bool = False
    # Returns the value of an empty cell from those of the row's earlier columns, or None.
    get_default: Callable[[FieldValues], object] = lambda _values: None


@dataclass(frozen=True)
class NumberColumn(Column):
    """Its cells are read with the file's decimal separator."""


@dataclass(frozen=True)
class DateColumn(Column):
    """Its cells are read in the file's date order."""


@dataclass(frozen=True)
class TextColumn(Column):
    """Each of its cells is read on its own. choices fills the template's drop-down list."""

    parse_cell: Callable[[Cell], object] = parse_text
    choices: Sequence[Labels] = ()
