"""The language model's changes to the proposals, checked against the course's own ids."""

from dataclasses import replace
from datetime import date
from uuid import UUID

from pydantic import Field

from dewline.drafting.context import DraftContext
from dewline.drafting.drafts import ProposalsByDate
from dewline.drafting.jobs import Priority, Proposal, learn_job
from dewline.drafting.language_model import LanguageModelError
from dewline.drafting.prompts import format_proposal_key
from dewline.plans.schemas import DurationMinutes
from dewline.schemas import ApiModel, Name, ShortText

MAX_ADDED_COUNT = 200
MAX_CREW_SIZE = 20


class AddedProposal(ApiModel):
    date: date
    type: Name
    area_id: UUID | None
    assignee_id: UUID | None
    duration_min: DurationMinutes
    crew_size: int = Field(ge=1, le=MAX_CREW_SIZE)
    priority: Priority
    reason: ShortText


class Revision(ApiModel):
    removed_keys: list[str]
    added: list[AddedProposal] = Field(max_length=MAX_ADDED_COUNT)


def build_proposal(context: DraftContext, added: AddedProposal) -> Proposal:
    if all(day.date != added.date for day in context.days):
        raise LanguageModelError(f"date {added.date} is outside the plan")
    if added.area_id and added.area_id not in context.areas_by_id:
        raise LanguageModelError(f"areaId {added.area_id} is not an area of the course")
    if added.assignee_id and all(member.id != added.assignee_id for member in context.crew):
        raise LanguageModelError(f"assigneeId {added.assignee_id} is not a user of the course")
    job = replace(
        learn_job(context, added.type, added.area_id),
        duration_min=added.duration_min,
        crew_size=added.crew_size,
        priority=added.priority,
    )
    if added.assignee_id:
        job = replace(job, share_by_assignee_id={added.assignee_id: 1})
    return Proposal(job, added.reason)


def apply_revision(
    context: DraftContext, proposals_by_date: ProposalsByDate, revision: Revision
) -> ProposalsByDate:
    removed_keys = set(revision.removed_keys)
    revised_proposals = {
        day.date: [
            proposal
            for index, proposal in enumerate(proposals_by_date[day.date])
            if format_proposal_key(day, index) not in removed_keys
        ]
        for day in context.days
    }
    for added in revision.added:
        proposal = build_proposal(context, added)
        # Of two proposals for the same work, the first is kept.
        revised_proposals[added.date].insert(0, proposal)
    return revised_proposals
