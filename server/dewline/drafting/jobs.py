"""How a course usually does a job: learned from its tasks, or else taken from its template."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from enum import IntEnum
from statistics import median, median_low
from uuid import UUID

from dewline.clock import MINUTES_PER_DAY
from dewline.drafting.context import DatedTask, DraftContext
from dewline.machines.models import MachineCategory

SLOT_MINUTES = 15
DEFAULT_DURATION_MIN = 60
MIN_TIMED_TASK_COUNT = 3


class Priority(IntEnum):
    """The scheduler handles lower values first."""

    URGENT = 1
    BEFORE_PLAY = 2
    HIGH = 3
    NORMAL = 4
    LOW = 5


@dataclass(frozen=True)
class Job:
    type: str
    area_id: UUID | None
    duration_min: int  # per person
    crew_size: int = 1
    priority: Priority = Priority.NORMAL
    preferred_start_minute: int = 0
    # Each user's share, 0 to 1, of the days on which the job was done.
    share_by_assignee_id: Mapping[UUID, float] = field(default_factory=dict)
    # The suitable machines, in order of preference. Empty when the job needs none.
    machine_ids: Sequence[UUID] = ()
    notes: str = ""
    original_task_id: UUID | None = None
    issue_id: UUID | None = None


@dataclass(frozen=True)
class Proposal:
    job: Job
    reason: str


def round_to_slot(minutes: float) -> int:
    return max(1, round(minutes / SLOT_MINUTES)) * SLOT_MINUTES


def list_category_machine_ids(
    context: DraftContext, category: MachineCategory | None
) -> list[UUID]:
    return [item.id for item in context.machines_by_id.values() if item.category == category]


def learn_duration(tasks: Sequence[DatedTask]) -> int:
    worked_minutes = [task.worked_minutes for task in tasks if task.worked_minutes]
    if len(worked_minutes) >= MIN_TIMED_TASK_COUNT:
        return round_to_slot(median(worked_minutes))
    return median_low(task.duration_min for task in tasks)


def learn_machine_ids(context: DraftContext, tasks: Sequence[DatedTask]) -> list[UUID]:
    """Return the machines used, most used first, and then the others of the same category."""
    counts = Counter(task.machine_id for task in tasks if task.machine_id)
    used_ids = [key for key, _ in counts.most_common() if key in context.machines_by_id]
    if not used_ids or counts.total() < len(tasks) / 2:
        return []
    category = context.machines_by_id[used_ids[0]].category
    if category == MachineCategory.OTHER:
        return used_ids
    return list(dict.fromkeys([*used_ids, *list_category_machine_ids(context, category)]))


def build_template_job(context: DraftContext, task_type: str, area_id: UUID | None) -> Job:
    template = context.templates_by_name.get(task_type)
    if template is None:
        return Job(task_type, area_id, DEFAULT_DURATION_MIN)
    priority = Priority.HIGH if template.is_mowing else Priority.NORMAL
    return Job(
        type=task_type,
        area_id=area_id,
        duration_min=template.duration_min,
        crew_size=template.crew_size,
        priority=Priority.BEFORE_PLAY if template.before_play else priority,
        # A spray closes its area, so it goes as late as the weather allows.
        preferred_start_minute=MINUTES_PER_DAY if template.requires_certificate else 0,
        machine_ids=list_category_machine_ids(context, template.machine_category),
    )


def build_job(
    context: DraftContext, task_type: str, area_id: UUID | None, tasks: Sequence[DatedTask]
) -> Job:
    """Return the job as it was done in tasks. With no tasks, its template describes it."""
    template_job = build_template_job(context, task_type, area_id)
    if not tasks:
        return template_job
    task_count_by_date = Counter(task.date for task in tasks)
    assignee_counts = Counter(task.assignee_id for task in tasks if task.assignee_id)
    return replace(
        template_job,
        duration_min=learn_duration(tasks),
        crew_size=median_low(task_count_by_date.values()),
        preferred_start_minute=median_low(task.start_minute for task in tasks),
        share_by_assignee_id={
            user_id: count / len(task_count_by_date) for user_id, count in assignee_counts.items()
        },
        machine_ids=learn_machine_ids(context, tasks),
    )


def learn_job(context: DraftContext, task_type: str, area_id: UUID | None) -> Job:
    tasks = [
        task
        for task in context.tasks
        if task.type == task_type and task.area_id == area_id and task.date < context.current_date
    ]
    return build_job(context, task_type, area_id, tasks)
