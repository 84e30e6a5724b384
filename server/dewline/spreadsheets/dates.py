"""Reads dates, times of day and lists of weekdays."""

import re
from collections.abc import Iterable
from datetime import UTC, date, datetime, time
from enum import Enum, auto

from dewline.clock import DAYS_PER_WEEK
from dewline.spreadsheets.errors import CellErrorCode, CellParseError
from dewline.spreadsheets.sheets import Cell
from dewline.spreadsheets.text import Choices, format_cell


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


# Dates are matched after their punctuation has been replaced with spaces.
UNAMBIGUOUS_DATE_FORMATS = ("%Y %m %d", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y", "%d %b %y")
DATE_FORMATS_BY_ORDER = {
    DateOrder.DAY_FIRST: ("%d %m %Y", "%d %m %y"),
    DateOrder.MONTH_FIRST: ("%m %d %Y", "%m %d %y"),
}
NUMERIC_DATE = re.compile(r"\d\d? \d\d? \d+")
DATE_PUNCTUATION = re.compile("[-/., ]+")
TIME_SUFFIX = re.compile(r"[T ]\d\d?:\d\d.*")
TIME_FORMATS = ("%H:%M", "%H:%M:%S", "%I:%M%p", "%I:%M:%S%p", "%I%p")

WEEKDAYS = Choices(
    {
        1: ("Mon", "Lun", "Monday", "Lunes"),
        2: ("Tue", "Mar", "Tuesday", "Martes", "Tues"),
        3: ("Wed", "Mié", "Wednesday", "Miércoles"),
        4: ("Thu", "Jue", "Thursday", "Jueves", "Thur", "Thurs"),
        5: ("Fri", "Vie", "Friday", "Viernes"),
        6: ("Sat", "Sáb", "Saturday", "Sábado"),
        7: ("Sun", "Dom", "Sunday", "Domingo"),
    }
)
RANGE_SEPARATOR = re.compile(r" ?[-–] ?| (?:to|a) ", re.IGNORECASE)
LIST_ITEM = re.compile("[^,;/ ]+")


def match_format(text: str, formats: Iterable[str]) -> datetime | None:
    for text_format in formats:
        try:
            return datetime.strptime(text, text_format).replace(tzinfo=UTC)
        except ValueError:
            continue
    return None


def list_interpretations(cell: Cell) -> dict[DateOrder, date]:
    """Return the cell's date under each order in which it is a valid date."""
    text = DATE_PUNCTUATION.sub(" ", TIME_SUFFIX.sub("", format_cell(cell)))
    dates = {}
    for order, numeric_formats in DATE_FORMATS_BY_ORDER.items():
        formats = numeric_formats if NUMERIC_DATE.fullmatch(text) else UNAMBIGUOUS_DATE_FORMATS
        if match := match_format(text, formats):
            dates[order] = match.date()
    return dates


def detect_date_order(cells: Iterable[Cell]) -> DateOrder | None:
    """Return the order on which all unambiguous cells agree, if there is one."""
    orders: set[DateOrder] = set()
    for dates in map(list_interpretations, cells):
        if len(dates) == 1:
            orders.update(dates)
    return orders.pop() if len(orders) == 1 else None


def parse_date(cell: Cell, date_order: DateOrder | None) -> date:
    """Return the cell's date. date_order resolves text such as "01/02/2028"."""
    dates = list_interpretations(cell)
    distinct_dates = set(dates.values())
    if not distinct_dates:
        raise CellParseError(CellErrorCode.INVALID_DATE, format_cell(cell))
    if len(distinct_dates) == 1:
        return distinct_dates.pop()
    if date_order is None:
        raise CellParseError(CellErrorCode.AMBIGUOUS_DATE, format_cell(cell))
    return dates[date_order]


def parse_time(cell: Cell) -> time:
    if isinstance(cell, datetime):
        return cell.time()
    if isinstance(cell, time):
        return cell
    text = format_cell(cell)
    match = match_format(text.replace(" ", "").replace(".", ""), TIME_FORMATS)
    if match is None:
        raise CellParseError(CellErrorCode.INVALID_TIME, text)
    return match.time()


def parse_weekdays(cell: Cell) -> list[int]:
    """Return the ISO weekdays of a list such as "Mon-Wed, Fri". A range may wrap past Sunday."""
    weekdays: set[int] = set()
    for item in LIST_ITEM.findall(RANGE_SEPARATOR.sub("-", format_cell(cell))):
        endpoints = [WEEKDAYS.parse_cell(name) for name in item.split("-")]
        if len(endpoints) == 2:
            first, last = endpoints
            offsets = range((last - first) % DAYS_PER_WEEK + 1)
            weekdays.update((first - 1 + offset) % DAYS_PER_WEEK + 1 for offset in offsets)
        else:
            weekdays.update(endpoints)
    return sorted(weekdays)
