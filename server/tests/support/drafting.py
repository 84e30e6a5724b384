"""A small course for the two steps of a draft, with no database."""

from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

from dev.draft_courses import FIRST_DATE as MONDAY
from dev.draft_courses import TEMPLATES_BY_NAME
from dewline.drafting.context import CrewMember, DatedTask, DraftArea, DraftContext, DraftDay
from dewline.drafting.drafts import build_draft
from dewline.machines.models import Machine
from dewline.plans.warnings import DayConditions, Worker
from dewline.weather.schemas import WeatherDayRead

MARIA = CrewMember(uuid4(), "Maria Garcia", shift_start_minute=360)
TOM = CrewMember(uuid4(), "Tom Olsen", shift_start_minute=360)
WORKER = Worker(working_days=set(range(1, 8)), shift_minutes=480, has_certificate=True)
GREEN_ID, GREENS_ID, TEES_ID = uuid4(), uuid4(), uuid4()
AREAS_BY_ID = {
    GREEN_ID: DraftArea("Green 7", "green", {GREEN_ID}),
    GREENS_ID: DraftArea("All greens", "green", {GREEN_ID, uuid4()}),
    TEES_ID: DraftArea("All tees", "tee", {uuid4()}),
}


def build_machine(category, **fields):
    return Machine(id=uuid4(), name="Triplex 1", category=category, **fields)


def build_day(day_offset=0, *, workers=None, spray_ratings=None, **conditions):
    workers_by_id = {MARIA.id: WORKER, TOM.id: WORKER} | (workers or {})
    day = MONDAY + timedelta(days=day_offset)
    return DraftDay(uuid4(), DayConditions(day, workers_by_id, **conditions), spray_ratings or {})


def build_task(task_type, day_offset, **fields):
    status = "done" if day_offset < 0 else "todo"
    day = MONDAY + timedelta(days=day_offset)
    area_id = TEES_ID if "tee" in task_type else GREENS_ID
    task = DatedTask(uuid4(), day, task_type, 360, 120, area_id, MARIA.id, status=status)
    return replace(task, **fields)


def build_history(task_type, weekdays, **fields):
    """Return four weeks of the task, on the ISO weekdays."""
    offsets = [offset for offset in range(-28, 0) if offset % 7 + 1 in weekdays]
    return [build_task(task_type, offset, **fields) for offset in offsets]


def build_context(*task_types, tasks=(), weather=None, machines=(), days=None, **fields):
    """task_types are the course's templates. weather maps a day offset to that day's values."""
    empty_weather = dict.fromkeys(WeatherDayRead.model_fields)
    context = DraftContext(
        current_date=MONDAY,
        timezone="America/New_York",
        language="en",
        units="metric",
        days=days or [build_day()],
        tasks=sorted(tasks, key=lambda task: task.date),
        crew=[MARIA, TOM],
        machines_by_id={machine.id: machine for machine in machines},
        areas_by_id=AREAS_BY_ID,
        templates_by_name={name: TEMPLATES_BY_NAME[name] for name in task_types},
        default_area_id_by_type={name: build_task(name, 0).area_id for name in task_types},
        weather_by_date={
            MONDAY + timedelta(days=offset): WeatherDayRead.model_construct(
                **empty_weather | values
            )
            for offset, values in (weather or {}).items()
        },
    )
    return replace(context, **fields)


def list_suggestions(context):
    return build_draft(context)[0].items


def list_proposals(context):
    """Return the type and reason of the first day's proposals."""
    proposals = build_draft(context)[1][context.days[0].date]
    return [(proposal.job.type, proposal.reason) for proposal in proposals]
