"""Runs both steps day by day, so that each day builds on the suggestions before it."""

from collections.abc import Mapping
from dataclasses import replace
from datetime import date

from dewline.drafting.context import DraftContext, DraftDay
from dewline.drafting.jobs import Proposal
from dewline.drafting.proposing import propose_day, remove_duplicates
from dewline.drafting.routines import list_routines
from dewline.drafting.scheduling import schedule_day
from dewline.drafting.schemas import DraftRead
from dewline.drafting.suggestions import convert_to_task

ProposalsByDate = Mapping[date, list[Proposal]]


def extend_draft(
    draft: DraftRead, context: DraftContext, day: DraftDay, proposals: list[Proposal]
) -> DraftContext:
    """Add the day's schedule to draft, and return context with its suggestions as tasks."""
    day_draft = schedule_day(context, day, proposals)
    draft.items += day_draft.items
    draft.unscheduled += day_draft.unscheduled
    tasks = [*context.tasks, *map(convert_to_task, day_draft.items)]
    return replace(context, tasks=sorted(tasks, key=lambda task: task.date))


def build_draft(context: DraftContext) -> tuple[DraftRead, ProposalsByDate]:
    """Return the built-in draft, and the proposals that it was scheduled from."""
    routines = list_routines(context)
    draft = DraftRead(items=[], unscheduled=[])
    proposals_by_date = {}
    for day in context.days:
        proposals_by_date[day.date] = propose_day(context, routines, day.date)
        context = extend_draft(draft, context, day, proposals_by_date[day.date])
    return draft, proposals_by_date


def build_revised_draft(context: DraftContext, proposals_by_date: ProposalsByDate) -> DraftRead:
    draft = DraftRead(items=[], unscheduled=[], instructions_applied=True)
    for day in context.days:
        proposals = remove_duplicates(context, day.date, proposals_by_date[day.date])
        context = extend_draft(draft, context, day, proposals)
    return draft
