"""Work that the turf models call for. A spray is only a slot: never a product or a rate."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from dewline.drafting.context import DraftContext
from dewline.drafting.jobs import Job, Priority, Proposal, learn_job
from dewline.drafting.wording import format_day_count, format_depth, format_short_date, format_text
from dewline.weather.schemas import WeatherDayRead

WATER_DEFICIT_MM = 15
FUNGICIDE_PROTECTION_DAYS = 14
SPRAY_STARTER_KEYS = ("sprayGreens", "sprayFairways")


def find_starter_job(context: DraftContext, starter_key: str) -> Job | None:
    template = context.find_starter(starter_key)
    if template is None:
        return None
    job = learn_job(context, template.name, context.default_area_id_by_type[template.name])
    return replace(job, priority=min(job.priority, Priority.HIGH))


def covers_any(context: DraftContext, job: Job, area_ids: Sequence[UUID]) -> bool:
    return any(context.has_common_member(job.area_id, area_id) for area_id in area_ids)


def is_planned_earlier(context: DraftContext, job: Job, day: date) -> bool:
    last_task = context.find_last_task(job.type, job.area_id, before=day)
    return last_task is not None and last_task.date >= context.current_date


def is_needless_watering(context: DraftContext, job: Job, day: date) -> bool:
    template = context.templates_by_name.get(job.type)
    weather = context.weather_by_date.get(day)
    if template is None or template.starter_key != "handWater" or weather is None:
        return False
    return weather.frost_alert or (weather.water_balance_mm or 0) > 0


def describe_disease_alert(context: DraftContext, weather: WeatherDayRead) -> str | None:
    if weather.pythium_alert:
        return format_text(context, "pythium")
    if weather.dollar_spot_alert and weather.dollar_spot_risk:
        return format_text(context, "dollarSpot", percent=round(weather.dollar_spot_risk * 100))
    if weather.brown_patch_alert and weather.brown_patch_index:
        return format_text(context, "brownPatch", index=round(weather.brown_patch_index))
    return None


def propose_disease_work(context: DraftContext, day: date) -> Iterator[Proposal]:
    weather = context.weather_by_date.get(day)
    alert = describe_disease_alert(context, weather) if weather else None
    if alert is None:
        return
    if scouting_job := find_starter_job(context, "scoutForDisease"):
        yield Proposal(scouting_job, alert)

    job = find_starter_job(context, "sprayGreens")
    if job is None or is_planned_earlier(context, job, day):
        return
    elapsed_day_counts = [
        status.elapsed_days + (day - context.current_date).days
        for status in context.fungicide_statuses
        if covers_any(context, job, status.member_area_ids)
    ]
    if not elapsed_day_counts:
        yield Proposal(job, format_text(context, "noFungicide", alert=alert))
    elif max(elapsed_day_counts) >= FUNGICIDE_PROTECTION_DAYS:
        elapsed = format_day_count(context, max(elapsed_day_counts))
        yield Proposal(job, format_text(context, "lastFungicide", alert=alert, elapsed=elapsed))


def propose_regulator_sprays(context: DraftContext, day: date) -> Iterator[Proposal]:
    for status in context.regulator_statuses:
        if status.due_date is None or status.due_date > day:
            continue
        due_date = format_short_date(context, status.due_date)
        for starter_key in SPRAY_STARTER_KEYS:
            job = find_starter_job(context, starter_key)
            if job is None or is_planned_earlier(context, job, day):
                continue
            if covers_any(context, job, status.member_area_ids):
                yield Proposal(job, format_text(context, "regulatorDue", date=due_date))


def propose_watering(context: DraftContext, day: date) -> Iterator[Proposal]:
    weather = context.weather_by_date.get(day)
    deficit_mm = -(weather.water_balance_mm or 0) if weather else 0
    if deficit_mm >= WATER_DEFICIT_MM and (job := find_starter_job(context, "handWater")):
        depth = format_depth(context, deficit_mm)
        yield Proposal(job, format_text(context, "waterDeficit", depth=depth))
