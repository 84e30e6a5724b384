"""The texts of a draft, in the manager's language and the course's units."""

import json
from datetime import date
from pathlib import Path

from babel.dates import format_date
from babel.numbers import format_decimal

from dewline.drafting.context import DraftContext
from dewline.units import get_display_unit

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
    unit = get_display_unit("rainfall", context.units)
    depth = round(unit.convert_value(depth_mm), unit.fraction_digits)
    return f"{format_decimal(depth, locale=context.language)} {unit.symbol}"


def format_short_date(context: DraftContext, day: date) -> str:
    return format_date(day, "d MMMM", locale=context.language)
