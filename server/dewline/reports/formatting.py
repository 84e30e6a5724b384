"""A report's words, dates and numbers, in its author's language and the course's units."""

import json
from datetime import date, datetime, time
from functools import lru_cache
from pathlib import Path
from zoneinfo import ZoneInfo

from babel import dates, numbers

from dewline.clock import MINUTES_PER_HOUR
from dewline.courses.models import UnitSystem
from dewline.task_templates.starters import translate_task_type
from dewline.units import DisplayUnit, QuantityKind, get_display_unit
from dewline.users.models import User

TEXTS: dict[str, dict[str, str]] = json.loads(Path(__file__).with_name("texts.json").read_bytes())
# So that a small quantity of product never prints as 0.
SMALL_VALUE_FRACTION_DIGITS = 4

# Babel is slow, and a report repeats the same values on many rows.
format_babel_date = lru_cache(maxsize=4096)(dates.format_date)
format_babel_decimal = lru_cache(maxsize=4096)(numbers.format_decimal)


def join_texts(*texts: str | None) -> str:
    return " · ".join(filter(None, texts))


class ReportFormatter:
    def __init__(self, author: User) -> None:
        self.language = author.language
        self.units = author.course.units
        self.timezone = ZoneInfo(author.course.timezone)
        self.firmness_unit = author.course.firmness_unit
        is_metric_english = self.language == "en" and self.units == UnitSystem.METRIC
        self.locale = "en_GB" if is_metric_english else self.language.value

    def get_text(self, key: str, **values: object) -> str:
        return TEXTS[key][self.language].format(**values)

    def get_unit(self, kind: QuantityKind) -> DisplayUnit:
        return get_display_unit(kind, self.units)

    def get_header(self, key: str, symbol: str) -> str:
        return f"{self.get_text(key)} ({symbol})"

    def translate_task_type(self, task_type: str | None) -> str | None:
        return task_type and translate_task_type(task_type, self.language)

    def convert_to_local(self, instant: datetime) -> datetime:
        return instant.astimezone(self.timezone)

    def format_date(self, day: date, style: str = "medium") -> str:
        return format_babel_date(day, style, self.locale)

    def format_clock_time(self, local_time: time) -> str:
        return local_time.isoformat("minutes")

    def format_time(self, instant: datetime) -> str:
        return self.format_clock_time(self.convert_to_local(instant).time())

    def format_local_date(self, instant: datetime) -> str:
        return self.format_date(self.convert_to_local(instant).date())

    def format_instant(self, instant: datetime) -> str:
        return f"{self.format_local_date(instant)} {self.format_time(instant)}"

    def format_number(self, value: float, fraction_digits: int = 0) -> str:
        return format_babel_decimal(value, f"#,##0.{'#' * fraction_digits}", self.locale)

    def format_decimal_hours(self, minutes: int) -> str:
        return format_babel_decimal(minutes / MINUTES_PER_HOUR, "#,##0.00", self.locale)

    def format_duration(self, total_minutes: int) -> str:
        hours, minutes = divmod(total_minutes, MINUTES_PER_HOUR)
        return f"{self.format_number(hours)} h {minutes:02} min"

    def format_in_unit(self, stored_value: float, unit: DisplayUnit) -> str:
        value = unit.convert_value(stored_value)
        digits = SMALL_VALUE_FRACTION_DIGITS if abs(value) < 0.1 else unit.fraction_digits
        return f"{self.format_number(value, digits)} {unit.symbol}"

    def format_quantity(self, stored_value: float, kind: QuantityKind) -> str:
        return self.format_in_unit(stored_value, self.get_unit(kind))
