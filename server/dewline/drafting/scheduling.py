"""The second step of a draft: who does each proposal, when, and on which machine.

It is greedy, in order of priority, and allows only what raises no Plan Editor warning.
"""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from dewline.clock import MINUTES_PER_DAY
from dewline.drafting.context import CrewMember, DraftContext, DraftDay
from dewline.drafting.jobs import SLOT_MINUTES, Job, Proposal
from dewline.drafting.schemas import DraftRead, UnscheduledCause, UnscheduledRead
from dewline.drafting.slots import (
    UnschedulableError,
    assign_machines,
    exclude_work_after_sprays,
    is_spraying,
    list_open_slots,
    list_spray_ratings,
)
from dewline.drafting.suggestions import build_suggestion
from dewline.plans.warnings import (
    ScheduledTask,
    find_unavailability,
    has_overlap,
    has_valid_certificate,
)
from dewline.turf_models.guidance import SprayRating

# Costs are in minutes of distance from the job's preferred start.
WORKLOAD_COST_PER_MINUTE = 0.5
USUAL_ASSIGNEE_BONUS = 240
MARGINAL_SPRAY_HOUR_COST = 240


def list_available_crew(context: DraftContext, day: DraftDay) -> list[CrewMember]:
    workers = day.conditions.workers_by_id
    return [
        member for member in context.crew if not find_unavailability(workers[member.id], day.date)
    ]


class DaySchedule:
    """The bookings of one day's people and machines."""

    def __init__(self, context: DraftContext, day: DraftDay) -> None:
        self.context = context
        self.day = day
        self.workers_by_id = day.conditions.workers_by_id
        self.available_crew = list_available_crew(context, day)
        self.tasks: list[ScheduledTask] = []
        self.tasks_by_assignee_id: dict[UUID | None, list[ScheduledTask]] = defaultdict(list)
        self.tasks_by_machine_id: dict[UUID | None, list[ScheduledTask]] = defaultdict(list)
        self.minutes_by_assignee_id: Counter[UUID | None] = Counter()
        for task in context.tasks:
            if task.date == day.date:
                self.add_task(
                    ScheduledTask(
                        id=task.id,
                        start_minute=task.start_minute,
                        duration_min=task.duration_min,
                        assignee_id=task.assignee_id,
                        machine_id=task.machine_id,
                        area_id=task.area_id,
                        is_spraying=is_spraying(context, task.type, [task.machine_id]),
                    )
                )

    def add_task(self, task: ScheduledTask) -> None:
        self.tasks.append(task)
        self.tasks_by_assignee_id[task.assignee_id].append(task)
        self.tasks_by_machine_id[task.machine_id].append(task)
        self.minutes_by_assignee_id[task.assignee_id] += task.duration_min

    def list_qualified_crew(self, job: Job) -> list[CrewMember]:
        """A manager gets a job only if they usually do it, or if no crew member can."""
        members = self.available_crew
        if is_spraying(self.context, job.type, job.machine_ids):
            members = [
                member
                for member in members
                if has_valid_certificate(self.workers_by_id[member.id], self.day.date)
            ]
            if not members:
                raise UnschedulableError(UnscheduledCause.NO_CERTIFICATE)
        usual_ids = job.share_by_assignee_id
        return [item for item in members if not item.is_manager or item.id in usual_ids] or members

    def list_start_minutes(self, member: CrewMember, job: Job) -> range:
        """Return the starts at which job fits into the member's shift and remaining hours."""
        shift_minutes = self.workers_by_id[member.id].shift_minutes
        if self.minutes_by_assignee_id[member.id] + job.duration_min > shift_minutes:
            return range(0)
        shift_end_minute = min(member.shift_start_minute + shift_minutes, MINUTES_PER_DAY)
        last_start_minute = shift_end_minute - job.duration_min
        return range(member.shift_start_minute, last_start_minute + 1, SLOT_MINUTES)

    def calculate_slot_cost(self, job: Job, slot: ScheduledTask) -> float:
        marginal_hour_count = list_spray_ratings(self.day, slot).count(SprayRating.MARGINAL)
        delay_minutes = abs(slot.start_minute - job.preferred_start_minute)
        return delay_minutes + MARGINAL_SPRAY_HOUR_COST * marginal_hour_count

    def calculate_cost(self, job: Job, member: CrewMember, slot: ScheduledTask) -> float:
        return (
            self.calculate_slot_cost(job, slot)
            + WORKLOAD_COST_PER_MINUTE * self.minutes_by_assignee_id[member.id]
            - USUAL_ASSIGNEE_BONUS * job.share_by_assignee_id.get(member.id, 0)
        )

    def find_free_slot(
        self, member: CrewMember, job: Job, slots: Sequence[ScheduledTask]
    ) -> ScheduledTask | None:
        start_minutes = self.list_start_minutes(member, job)
        member_tasks = self.tasks_by_assignee_id[member.id]
        for slot in slots:
            if slot.start_minute in start_minutes and not has_overlap(slot, member_tasks):
                return slot
        return None

    def book_task(self, job: Job, members: Sequence[CrewMember]) -> ScheduledTask:
        """Book the cheapest member, time and machine for one person's part of job."""
        start_minutes = {
            minute for member in members for minute in self.list_start_minutes(member, job)
        }
        slots = list_open_slots(self.context, self.day, job, sorted(start_minutes))
        slots = exclude_work_after_sprays(self.context, job, slots, self.tasks)
        slots = assign_machines(self.day, job, slots, self.tasks_by_machine_id)
        slots.sort(key=lambda slot: self.calculate_slot_cost(job, slot))
        options = [
            (member, slot)
            for member in members
            if (slot := self.find_free_slot(member, job, slots))
        ]
        if not options:
            raise UnschedulableError(UnscheduledCause.NO_CREW_TIME)
        member, slot = min(options, key=lambda option: self.calculate_cost(job, *option))
        task = replace(slot, assignee_id=member.id)
        self.add_task(task)
        return task


def schedule_day(context: DraftContext, day: DraftDay, proposals: Sequence[Proposal]) -> DraftRead:
    """Schedule proposals around the day's tasks. A day on which nobody works stays empty."""
    schedule = DaySchedule(context, day)
    draft = DraftRead(items=[], unscheduled=[])
    if not schedule.available_crew:
        return draft
    for proposal in sorted(proposals, key=lambda item: (item.job.priority, -item.job.duration_min)):
        job = proposal.job
        used_machine_ids = set()
        try:
            members = schedule.list_qualified_crew(job)
            for _ in range(job.crew_size):
                task = schedule.book_task(job, members)
                used_machine_ids.add(task.machine_id)
                draft.items.append(build_suggestion(context, day, proposal, task))
        except UnschedulableError as error:
            # A course with fewer machines than crew_size would get this entry in every draft.
            uses_every_machine = used_machine_ids == set(job.machine_ids)
            if error.cause == UnscheduledCause.NO_MACHINE and uses_every_machine:
                continue
            draft.unscheduled.append(
                UnscheduledRead(
                    date=day.date, type=job.type, area_id=job.area_id, cause=error.cause
                )
            )
    draft.items.sort(key=lambda suggestion: suggestion.start)
    return draft
