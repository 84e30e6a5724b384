"""The times at which weather, restrictions and machines allow a job, whoever does it."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from uuid import UUID, uuid4

from dewline.drafting.context import DraftContext, DraftDay
from dewline.drafting.jobs import Job, list_category_machine_ids
from dewline.drafting.schemas import UnscheduledCause
from dewline.drafting.weather_limits import find_excess_rain_mm, get_frost_end_minute
from dewline.machines.models import MachineCategory
from dewline.plans.warnings import (
    ScheduledTask,
    exceeds_wind_limit,
    is_area_restricted,
    list_machine_warnings,
)
from dewline.turf_models.guidance import SprayRating


class UnschedulableError(Exception):
    def __init__(self, cause: UnscheduledCause) -> None:
        super().__init__(f"job cannot be scheduled: {cause}")
        self.cause = cause


def is_spraying(context: DraftContext, task_type: str, machine_ids: Sequence[UUID | None]) -> bool:
    if template := context.templates_by_name.get(task_type):
        return template.requires_certificate
    sprayer_ids = list_category_machine_ids(context, MachineCategory.SPRAYER)
    return any(machine_id in sprayer_ids for machine_id in machine_ids)


def list_spray_ratings(day: DraftDay, slot: ScheduledTask) -> list[SprayRating | None]:
    return [day.spray_rating_by_hour.get(hour) for hour in slot.hours] if slot.is_spraying else []


def require_slots(slots: list[ScheduledTask], cause: UnscheduledCause) -> list[ScheduledTask]:
    if not slots:
        raise UnschedulableError(cause)
    return slots


def list_open_slots(
    context: DraftContext, day: DraftDay, job: Job, start_minutes: Sequence[int]
) -> list[ScheduledTask]:
    """Return one unassigned task per possible start. The error names the rule that left none."""
    if find_excess_rain_mm(context, job.type, day.date):
        raise UnschedulableError(UnscheduledCause.RAIN)
    template = context.templates_by_name.get(job.type)
    task = ScheduledTask(
        id=uuid4(),
        start_minute=0,
        duration_min=job.duration_min,
        area_id=job.area_id,
        is_spraying=is_spraying(context, job.type, job.machine_ids),
        max_wind_kph=template.max_wind_kph if template else None,
    )
    frost_end_minute = get_frost_end_minute(context, job.type, day.date)

    slots = [replace(task, start_minute=minute) for minute in start_minutes]
    require_slots(slots, UnscheduledCause.NO_CREW_TIME)
    slots = [slot for slot in slots if slot.start_minute >= frost_end_minute]
    require_slots(slots, UnscheduledCause.FROST)
    slots = [slot for slot in slots if not is_area_restricted(slot, day.conditions)]
    require_slots(slots, UnscheduledCause.AREA_RESTRICTED)
    slots = [slot for slot in slots if not exceeds_wind_limit(slot, day.conditions)]
    require_slots(slots, UnscheduledCause.WIND)
    slots = [slot for slot in slots if SprayRating.UNSUITABLE not in list_spray_ratings(day, slot)]
    return require_slots(slots, UnscheduledCause.NO_SPRAY_WINDOW)


def follows_spray(task: ScheduledTask, other: ScheduledTask) -> bool:
    return other.is_spraying and not task.is_spraying and task.end_minute > other.start_minute


def exclude_work_after_sprays(
    context: DraftContext, job: Job, slots: list[ScheduledTask], tasks: Sequence[ScheduledTask]
) -> list[ScheduledTask]:
    """Keep the slots in which all other work on the job's area ends before it is sprayed."""
    area_tasks = [
        task
        for task in tasks
        if task.is_spraying != slots[0].is_spraying
        and task.area_id
        and job.area_id
        and context.has_common_member(task.area_id, job.area_id)
    ]
    safe_slots = [
        slot
        for slot in slots
        if not any(follows_spray(slot, task) or follows_spray(task, slot) for task in area_tasks)
    ]
    return require_slots(safe_slots, UnscheduledCause.AREA_RESTRICTED)


def assign_machines(
    day: DraftDay,
    job: Job,
    slots: list[ScheduledTask],
    tasks_by_machine_id: Mapping[UUID | None, list[ScheduledTask]],
) -> list[ScheduledTask]:
    """Return the slots in which one of the job's machines is free, with that machine."""
    if not job.machine_ids:
        return slots
    equipped_slots = []
    for slot in slots:
        for machine_id in job.machine_ids:
            task = replace(slot, machine_id=machine_id)
            if not list_machine_warnings(task, tasks_by_machine_id[machine_id], day.conditions):
                equipped_slots.append(task)
                break
    return require_slots(equipped_slots, UnscheduledCause.NO_MACHINE)
