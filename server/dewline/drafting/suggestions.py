"""Converts a booked proposal to a suggestion, and a suggestion to a task for later days."""

from datetime import time

from dewline.clock import MINUTES_PER_HOUR
from dewline.drafting.context import DatedTask, DraftContext, DraftDay
from dewline.drafting.jobs import Job, Proposal
from dewline.drafting.schemas import SuggestionRead
from dewline.plans.models import CleanupPass
from dewline.plans.warnings import ScheduledTask, get_minute_of_day

# 12–6, 2–8, 3–9 and 4–10 o'clock in turn. The two other lines rejoin that rotation.
NEXT_CUT_DIRECTION = {None: 6, 6: 2, 2: 3, 3: 4, 4: 6, 1: 2, 5: 6}
NEXT_CLEANUP_PASS: dict[CleanupPass | None, CleanupPass] = {
    CleanupPass.CLOCKWISE: CleanupPass.COUNTERCLOCKWISE,
    CleanupPass.COUNTERCLOCKWISE: CleanupPass.CLOCKWISE,
    CleanupPass.NONE: CleanupPass.CLOCKWISE,
}


def build_cut_fields(context: DraftContext, day: DraftDay, job: Job) -> dict[str, object]:
    template = context.templates_by_name.get(job.type)
    if template is None or not template.is_mowing:
        return {"cut_direction": None, "cut_height_mm": None, "cleanup_pass": None}
    last_cut = context.find_last_task(job.type, job.area_id, before=day.date)
    return {
        "cut_direction": NEXT_CUT_DIRECTION[last_cut.cut_direction if last_cut else None],
        "cut_height_mm": (last_cut and last_cut.cut_height_mm) or template.cut_height_mm,
        "cleanup_pass": NEXT_CLEANUP_PASS.get(last_cut.cleanup_pass if last_cut else None),
    }


def build_suggestion(
    context: DraftContext, day: DraftDay, proposal: Proposal, task: ScheduledTask
) -> SuggestionRead:
    job = proposal.job
    return SuggestionRead(
        id=task.id,
        plan_id=day.plan_id,
        date=day.date,
        type=job.type,
        area_id=job.area_id,
        assignee_id=task.assignee_id,
        machine_id=task.machine_id,
        start=time(*divmod(task.start_minute, MINUTES_PER_HOUR)),
        duration_min=task.duration_min,
        notes=job.notes,
        original_task_id=job.original_task_id,
        issue_id=job.issue_id,
        reason=proposal.reason,
        **build_cut_fields(context, day, job),
    )


def convert_to_task(suggestion: SuggestionRead) -> DatedTask:
    fields = suggestion.model_dump(
        by_alias=False, exclude={"plan_id", "start", "ai_suggested", "reason"}
    )
    return DatedTask(start_minute=get_minute_of_day(suggestion.start), **fields)
