"""Generates courses to draft for, and checks a draft against the Plan Editor's rules."""

from collections.abc import Sequence
from datetime import date, time, timedelta
from random import Random
from uuid import UUID, uuid4

from dewline.areas.models import AreaKind
from dewline.courses.models import UnitSystem
from dewline.drafting.context import CrewMember, DatedTask, DraftArea, DraftContext, DraftDay
from dewline.drafting.schemas import DraftRead
from dewline.drafting.suggestions import convert_to_task
from dewline.machines.models import Machine, MachineCategory
from dewline.plans.models import TaskStatus
from dewline.plans.warnings import DayConditions, ScheduledTask, Worker, list_task_warnings
from dewline.task_templates.models import TaskTemplate
from dewline.task_templates.starters import STARTER_TEMPLATES
from dewline.users.models import Language
from dewline.weather.schemas import WeatherDayRead

FIRST_DATE = date(2027, 6, 14)  # a Monday
WEEK_DATES = [FIRST_DATE + timedelta(days=offset) for offset in range(7)]
CREW_PER_SECTION = 7
TEMPLATES_BY_NAME = {
    starter.name: TaskTemplate(**starter.model_dump(by_alias=False, exclude={"spanish_name"}))
    for starter in STARTER_TEMPLATES
}


def generate_day(
    random: Random, day: date, crew: Sequence[CrewMember], ids: Sequence[UUID]
) -> DraftDay:
    """ids are the course's areas and machines, a few of which become unavailable."""
    workers = {
        member.id: Worker(
            working_days=set(random.sample(range(1, 8), 6)),
            shift_minutes=random.choice([240, 450, 480, 480]),
            is_absent=random.random() < 0.05,
            has_certificate=random.random() < 0.3,
            certificate_expiry=random.choice([None, None, FIRST_DATE]),
        )
        for member in crew
    }
    unavailable_ids = [record_id for record_id in ids if random.random() < 0.1]
    peak_wind_kph = random.uniform(5, 35)
    conditions = DayConditions(
        date=day,
        workers_by_id=workers,
        unavailable_machine_ids=set(unavailable_ids),
        restriction_end_minute_by_area_id={key: random.randrange(900) for key in unavailable_ids},
        wind_kph_by_hour={hour: random.uniform(0, peak_wind_kph) for hour in range(24)},
    )
    return DraftDay(uuid4(), conditions)


def generate_weather(random: Random, day: date) -> WeatherDayRead:
    fields = dict.fromkeys(WeatherDayRead.model_fields) | {
        "date": day,
        "fetched_at": "2027-06-14T04:00:00Z",
        "precip_mm": random.choice([0, 0, 0, 4, 25]),
        "frost_alert": random.random() < 0.1,
        "frost_end": time(random.randint(7, 11)),
        "growth_potential": random.uniform(0.3, 1),
        "dollar_spot_risk": 0.3,
        "dollar_spot_alert": random.random() < 0.3,
        "brown_patch_alert": False,
        "water_balance_mm": random.uniform(-30, 10),
    }
    return WeatherDayRead.model_validate(fields)


def generate_tasks(
    random: Random,
    *,
    crew: Sequence[CrewMember],
    areas_by_id: dict[UUID, DraftArea],
    machines: Sequence[Machine],
    history_days: int,
) -> list[DatedTask]:
    """Give everyone three jobs, done on most past days and planned on a few coming ones."""
    tasks = []
    for member in [*crew, *crew, *crew]:
        template = random.choice(list(TEMPLATES_BY_NAME.values()))
        area_ids = [key for key, area in areas_by_id.items() if area.kind == template.area_kind]
        machine_ids = [item.id for item in machines if item.category == template.machine_category]
        area_id = random.choice(area_ids) if area_ids else None
        machine_id = random.choice(machine_ids) if machine_ids else None
        start_minute, duration_min = random.randrange(300, 700, 5), random.randrange(30, 240, 5)
        tasks += [
            DatedTask(
                id=uuid4(),
                date=FIRST_DATE + timedelta(days=offset),
                type=template.name,
                start_minute=start_minute,
                duration_min=duration_min,
                area_id=area_id,
                assignee_id=member.id,
                machine_id=machine_id,
                status=TaskStatus.DONE if offset < 0 < random.randrange(20) else TaskStatus.TODO,
            )
            for offset in range(-history_days, len(WEEK_DATES))
            if random.random() < (0.8 if offset < 0 else 0.1)
        ]
    return sorted(tasks, key=lambda task: task.date)


def generate_context(random: Random, *, crew_count: int, history_days: int) -> DraftContext:
    sections = range(1 + crew_count // CREW_PER_SECTION)
    crew = [
        CrewMember(uuid4(), f"Person {index}", random.choice([330, 360, 365]))
        for index in range(crew_count)
    ]
    areas_by_id = {
        uuid4(): DraftArea(f"{kind} {index}", kind, {uuid4()})
        for kind in AreaKind
        for index in sections
    }
    machines = [
        Machine(id=uuid4(), name=f"{category} {index}", category=category)
        for category in MachineCategory
        for index in sections
    ]
    area_id_by_kind: dict[AreaKind | None, UUID] = {
        area.kind: area_id for area_id, area in areas_by_id.items()
    }
    ids = [*areas_by_id, *(machine.id for machine in machines)]
    return DraftContext(
        current_date=FIRST_DATE,
        timezone="America/New_York",
        language=Language.ENGLISH,
        units=UnitSystem.METRIC,
        days=[generate_day(random, day, crew, ids) for day in WEEK_DATES],
        tasks=generate_tasks(
            random, crew=crew, areas_by_id=areas_by_id, machines=machines, history_days=history_days
        ),
        crew=crew,
        machines_by_id={machine.id: machine for machine in machines},
        areas_by_id=areas_by_id,
        templates_by_name=TEMPLATES_BY_NAME,
        default_area_id_by_type={
            name: area_id_by_kind.get(template.area_kind)
            for name, template in TEMPLATES_BY_NAME.items()
        },
        weather_by_date={day: generate_weather(random, day) for day in WEEK_DATES},
    )


def generate_seeded_context(seed: int) -> DraftContext:
    random = Random(seed)
    history_days = random.choice([0, 5, 42])
    return generate_context(random, crew_count=random.randint(1, 20), history_days=history_days)


def find_warnings(tasks: Sequence[DatedTask], day: DraftDay) -> set[str]:
    day_tasks = [
        ScheduledTask(
            id=task.id,
            start_minute=task.start_minute,
            duration_min=task.duration_min,
            assignee_id=task.assignee_id,
            machine_id=task.machine_id,
            area_id=task.area_id,
            is_spraying=TEMPLATES_BY_NAME[task.type].requires_certificate,
            max_wind_kph=TEMPLATES_BY_NAME[task.type].max_wind_kph,
        )
        for task in tasks
        if task.date == day.date
    ]
    return {
        f"{warning} on task {task.id}"
        for task in day_tasks
        for warning in list_task_warnings(task, day_tasks, day.conditions)
    }


def list_new_warnings(context: DraftContext, draft: DraftRead) -> list[str]:
    """Return the warnings that accepting draft would add, on new and on planned tasks."""
    tasks = [*context.tasks, *map(convert_to_task, draft.items)]
    return [
        warning
        for day in context.days
        for warning in find_warnings(tasks, day) - find_warnings(context.tasks, day)
    ]


def list_duplicated_types(context: DraftContext, draft: DraftRead) -> list[str]:
    planned_work = {(task.date, task.type, task.area_id) for task in context.tasks}
    return [
        item.type for item in draft.items if (item.date, item.type, item.area_id) in planned_work
    ]
