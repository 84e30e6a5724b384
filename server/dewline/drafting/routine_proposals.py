"""Decides which routines are due on a day, given growth and rain."""

from datetime import date, timedelta

from dewline.drafting.context import DraftContext
from dewline.drafting.jobs import Proposal
from dewline.drafting.routines import Routine
from dewline.drafting.weather_limits import find_excess_rain_mm
from dewline.drafting.wording import format_day_count, format_depth, format_text, format_weekday

# Below this, turf barely grows and ratios of growth potential mean nothing.
MIN_GROWTH_POTENTIAL = 0.2
# A smaller change in growth leaves the mowing routine as it is.
MIN_GROWTH_CHANGE_RATIO = 1.5


def is_mowing(context: DraftContext, routine: Routine) -> bool:
    template = context.templates_by_name.get(routine.job.type)
    return template is not None and template.is_mowing


def find_changed_growth(context: DraftContext, routine: Routine, day: date) -> float | None:
    """Return the day's growth potential if it differs enough to change a mowing interval."""
    weather = context.weather_by_date.get(day)
    if not is_mowing(context, routine) or weather is None or weather.growth_potential is None:
        return None
    factor = calculate_interval_factor(routine, weather.growth_potential)
    return weather.growth_potential if max(factor, 1 / factor) >= MIN_GROWTH_CHANGE_RATIO else None


def calculate_interval_factor(routine: Routine, growth_potential: float) -> float:
    reference = max(routine.reference_growth_potential, MIN_GROWTH_POTENTIAL)
    return reference / max(growth_potential, MIN_GROWTH_POTENTIAL)


def is_due(context: DraftContext, routine: Routine, day: date, elapsed_days: int) -> bool:
    growth_potential = find_changed_growth(context, routine, day)
    if growth_potential is not None:
        factor = calculate_interval_factor(routine, growth_potential)
        return elapsed_days >= round(routine.interval_days * factor)
    if not routine.weekdays:
        return elapsed_days >= routine.interval_days
    if day.isoweekday() in routine.weekdays:
        return elapsed_days > routine.interval_days / 2
    if (day + timedelta(days=1)).isoweekday() in routine.weekdays:
        return False
    skipped_dates = (day - timedelta(days=offset) for offset in range(1, elapsed_days))
    has_missed_day = any(skipped.isoweekday() in routine.weekdays for skipped in skipped_dates)
    return has_missed_day and elapsed_days > routine.interval_days > 1


def describe_schedule(context: DraftContext, routine: Routine, day: date, last_text: str) -> str:
    growth_potential = find_changed_growth(context, routine, day)
    if growth_potential is not None:
        return format_text(context, "growth", last=last_text, percent=round(growth_potential * 100))
    if day.isoweekday() in routine.weekdays:
        weekday = format_weekday(context, day)
        return format_text(context, "usualWeekday", last=last_text, weekday=weekday)
    if routine.interval_days == 1:
        return format_text(context, "usualDaily", last=last_text)
    interval = format_day_count(context, routine.interval_days)
    return format_text(context, "usualInterval", last=last_text, interval=interval)


def assume_last_date(context: DraftContext, routine: Routine, routine_index: int) -> date:
    """Spread the routines that have no record over their intervals, not all on the first day."""
    first_date = context.days[0].date
    if routine.weekdays:
        return first_date - timedelta(days=routine.interval_days)
    offset_days = (first_date.toordinal() + routine_index) % routine.interval_days
    return first_date - timedelta(days=1 + offset_days)


def propose_routine(
    context: DraftContext, routine: Routine, day: date, routine_index: int
) -> Proposal | None:
    job = routine.job
    if last_task := context.find_last_task(job.type, job.area_id, before=day):
        elapsed_days = (day - last_task.date).days
        key = "lastCut" if is_mowing(context, routine) else "lastDone"
        last_text = format_text(context, key, elapsed=format_day_count(context, elapsed_days))
    else:
        elapsed_days = (day - assume_last_date(context, routine, routine_index)).days
        last_text = format_text(context, "notDone")

    if is_due(context, routine, day, elapsed_days):
        return Proposal(job, describe_schedule(context, routine, day, last_text))

    next_day = day + timedelta(days=1)
    rain_mm = find_excess_rain_mm(context, job.type, next_day)
    is_due_next_day = is_due(context, routine, next_day, elapsed_days + 1)
    if rain_mm and is_due_next_day and is_mowing(context, routine) and elapsed_days > 1:
        depth, weekday = format_depth(context, rain_mm), format_weekday(context, next_day)
        reason = format_text(context, "beforeRain", last=last_text, depth=depth, weekday=weekday)
        return Proposal(job, reason)
    return None
