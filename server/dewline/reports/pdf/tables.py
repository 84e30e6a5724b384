"""The content of a PDF, apart from how it is drawn."""

from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

# One text, a main text with secondary texts under it, or an image.
Cell = str | None | tuple[str | None, ...] | Path


@dataclass(frozen=True)
class Column:
    # Text keys, stacked like the texts of the column's cells.
    header_keys: tuple[str, ...]
    relative_width: float
    is_right_aligned: bool = False
    is_bold: bool = False


@dataclass(frozen=True)
class Table:
    title: str
    columns: Sequence[Column]
    rows: Sequence[Sequence[Cell]]
    total_row: Sequence[Cell] | None = None
    note: str | None = None
    font_size: float = 8
    starts_page: bool = False
