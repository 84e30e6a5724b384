"""The first step of a draft: what should be done on a day."""

from collections.abc import Sequence
from datetime import date

from dewline.drafting import backlog_proposals, turf_proposals
from dewline.drafting.context import DatedTask, DraftContext
from dewline.drafting.jobs import Job, Proposal
from dewline.drafting.routine_proposals import propose_routine
from dewline.drafting.routines import Routine


def is_same_work(context: DraftContext, job: Job, other: Job | DatedTask) -> bool:
    is_same_type = job.type.casefold() == other.type.casefold()
    return is_same_type and context.has_common_member(job.area_id, other.area_id)


def has_other_subject(job: Job, other: Job) -> bool:
    """Two issues on one green, or the services of two machines, are separate work."""
    has_other_notes = bool(job.notes and other.notes and job.notes != other.notes)
    return job.issue_id != other.issue_id or has_other_notes


def remove_duplicates(
    context: DraftContext, day: date, proposals: Sequence[Proposal]
) -> list[Proposal]:
    """Drop what the day's plan already has, and what an earlier proposal covers."""
    planned_tasks = [task for task in context.tasks if task.date == day]
    unique_proposals: list[Proposal] = []
    for proposal in proposals:
        job = proposal.job
        jobs = [other.job for other in unique_proposals if not has_other_subject(job, other.job)]
        others: list[Job | DatedTask] = [*planned_tasks, *jobs]
        if not any(is_same_work(context, job, other) for other in others):
            unique_proposals.append(proposal)
    return unique_proposals


def propose_day(context: DraftContext, routines: Sequence[Routine], day: date) -> list[Proposal]:
    candidates = [
        *backlog_proposals.propose_services(context),
        *(propose_routine(context, routine, day, index) for index, routine in enumerate(routines)),
        *backlog_proposals.propose_carry_overs(context, day),
        *backlog_proposals.propose_issue_repairs(context, day),
        *turf_proposals.propose_disease_work(context, day),
        *turf_proposals.propose_regulator_sprays(context, day),
        *turf_proposals.propose_watering(context, day),
    ]
    proposals = [
        proposal
        for proposal in candidates
        if proposal and not turf_proposals.is_needless_watering(context, proposal.job, day)
    ]
    return remove_duplicates(context, day, proposals)
