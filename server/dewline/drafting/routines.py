"""The jobs that recur on a course, and on which weekdays or at what interval."""

from collections import Counter, defaultdict
from collections.abc import Sequence, Set
from dataclasses import dataclass
from datetime import date
from itertools import pairwise
from statistics import fmean, median_low

from dewline.drafting.context import DatedTask, DraftContext
from dewline.drafting.jobs import Job, build_job, learn_job

# Two working weeks show each weekday twice.
MIN_HISTORY_DAY_COUNT = 10
MIN_WEEKDAY_COUNT = 2
MIN_WEEKDAY_SHARE = 0.6
MIN_INTERVAL_DATE_COUNT = 3
# A job that has not occurred for this many of its intervals was a project, and has ended.
MAX_SKIPPED_INTERVAL_COUNT = 3
# The growth potential for which the templates' intervals are meant.
TEMPLATE_GROWTH_POTENTIAL = 0.8


@dataclass(frozen=True)
class Routine:
    job: Job
    interval_days: int
    # The growth potential during which interval_days applied.
    reference_growth_potential: float
    # ISO weekdays. Empty for a job that follows only its interval.
    weekdays: Set[int] = frozenset()


def find_usual_weekdays(job_dates: Sequence[date], planned_dates: Set[date]) -> set[int]:
    planned_counts = Counter(day.isoweekday() for day in planned_dates if day >= job_dates[0])
    job_counts = Counter(day.isoweekday() for day in job_dates)
    return {
        weekday
        for weekday, count in job_counts.items()
        if count >= max(MIN_WEEKDAY_COUNT, MIN_WEEKDAY_SHARE * planned_counts[weekday])
    }


def calculate_mean_growth(context: DraftContext, dates: Set[date]) -> float:
    values = [
        weather.growth_potential
        for day, weather in context.weather_by_date.items()
        if day in dates and weather.growth_potential is not None
    ]
    return fmean(values) if values else TEMPLATE_GROWTH_POTENTIAL


def learn_routine(
    context: DraftContext, tasks: Sequence[DatedTask], planned_dates: Set[date]
) -> Routine | None:
    """Return the routine of tasks, which share a type and an area, if they recur."""
    job_dates = sorted({task.date for task in tasks})
    job = build_job(context, tasks[0].type, tasks[0].area_id, tasks)
    weekdays = find_usual_weekdays(job_dates, planned_dates)
    if weekdays or len(job_dates) >= MIN_INTERVAL_DATE_COUNT:
        interval_days = median_low((later - earlier).days for earlier, later in pairwise(job_dates))
        elapsed_days = (max(planned_dates) - job_dates[-1]).days
        if weekdays or elapsed_days <= MAX_SKIPPED_INTERVAL_COUNT * interval_days:
            growth_potential = calculate_mean_growth(context, planned_dates)
            return Routine(job, interval_days, growth_potential, weekdays)

    template = context.templates_by_name.get(job.type)
    is_default_area = job.area_id == context.default_area_id_by_type.get(job.type)
    if template and template.interval_days and is_default_area:
        return Routine(job, template.interval_days, TEMPLATE_GROWTH_POTENTIAL)
    return None


def list_template_routines(context: DraftContext) -> list[Routine]:
    return [
        Routine(
            learn_job(context, name, context.default_area_id_by_type[name]),
            template.interval_days,
            TEMPLATE_GROWTH_POTENTIAL,
        )
        for name, template in context.templates_by_name.items()
        if template.interval_days
    ]


def list_routines(context: DraftContext) -> list[Routine]:
    history = [task for task in context.tasks if task.date < context.current_date]
    planned_dates = {task.date for task in history}
    if len(planned_dates) < MIN_HISTORY_DAY_COUNT:
        return list_template_routines(context)

    tasks_by_job = defaultdict(list)
    for task in history:
        is_area_active = task.area_id is None or task.area_id in context.areas_by_id
        if is_area_active and task.type not in context.inactive_types and not task.original_task_id:
            tasks_by_job[task.type, task.area_id].append(task)
    routines = (learn_routine(context, tasks, planned_dates) for tasks in tasks_by_job.values())
    return [routine for routine in routines if routine]
