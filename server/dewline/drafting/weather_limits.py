"""What a day's rain and frost allow, by the limits on a task type's template."""

from datetime import date

from dewline.clock import MINUTES_PER_DAY
from dewline.drafting.context import DraftContext
from dewline.plans.warnings import get_minute_of_day


def find_excess_rain_mm(context: DraftContext, task_type: str, day: date) -> float | None:
    """Return the day's rain if it exceeds the limit of task_type."""
    template = context.templates_by_name.get(task_type)
    weather = context.weather_by_date.get(day)
    if template is None or template.max_rain_mm is None or weather is None:
        return None
    return weather.precip_mm if (weather.precip_mm or 0) > template.max_rain_mm else None


def get_frost_end_minute(context: DraftContext, task_type: str, day: date) -> int:
    """Return the minute of day before which frost rules task_type out, or 0."""
    template = context.templates_by_name.get(task_type)
    weather = context.weather_by_date.get(day)
    if not (template and template.avoid_frost and weather and weather.frost_alert):
        return 0
    return get_minute_of_day(weather.frost_end) if weather.frost_end else MINUTES_PER_DAY
