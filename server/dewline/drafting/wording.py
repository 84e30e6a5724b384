"""The texts of a draft, in the manager's language and the course's units."""

import json
from datetime import date
from pathlib import Path

from babel.dates import format_date
from babel.numbers import format_decimal

from dewline.courses.models import UnitSystem
from dewline.drafting.context import DraftContext

MM_PER_INCH = 25.4
TEXTS: dict[str, dict[str, str]] = json.loads(Path(__file__).with_name("texts.json").read_bytes())


def format_text(context: DraftContext, key: str, **values: object) -> str:
    return TEXTS[key][context.language].format(**values)


def format_day_count(context: DraftContext, day_count: int) -> str:
    if day_count == 1:
        return format_text(context, "oneDay")
    return format_text(context, "days", count=day_count)


def format_weekday(context: DraftContext, day: date) -> str:
    return format_date(day, "EEEE", locale=context.language)


def format_depth(context: DraftContext, depth_mm: float) -> str:
    if context.units == UnitSystem.US:
        return f"{format_decimal(depth_mm / MM_PER_INCH, '0.0#', locale=context.language)} in"
    return f"{depth_mm:.0f} mm"


def format_short_date(context: DraftContext, day: date) -> str:
    return format_date(day, "d MMMM", locale=context.language)
