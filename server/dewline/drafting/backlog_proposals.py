"""Outstanding work: unfinished tasks, open issues and services that are due."""

from collections.abc import Iterator
from dataclasses import replace
from datetime import date, timedelta

from dewline.clock import get_local_date
from dewline.drafting.context import DraftContext
from dewline.drafting.jobs import Priority, Proposal, build_job, build_template_job, learn_job
from dewline.drafting.wording import format_day_count, format_text, format_weekday
from dewline.issues.models import IssueCategory, IssuePriority
from dewline.plans.models import TaskStatus

# Long enough to reach back over a weekend.
CARRY_OVER_PERIOD = timedelta(days=3)
PRIORITY_BY_ISSUE_PRIORITY = {
    IssuePriority.HIGH: Priority.URGENT,
    IssuePriority.MEDIUM: Priority.NORMAL,
    IssuePriority.LOW: Priority.LOW,
}


def propose_carry_overs(context: DraftContext, day: date) -> Iterator[Proposal]:
    earliest_date = day - CARRY_OVER_PERIOD
    for task in context.tasks:
        if not earliest_date <= task.date < day or task.status == TaskStatus.DONE:
            continue
        if task.date >= context.current_date and task.status != TaskStatus.BLOCKED:
            continue
        last_task = context.find_last_task(task.type, task.area_id, before=day)
        if last_task and last_task.date > task.date:
            continue
        job = build_job(context, task.type, task.area_id, [task])
        job = replace(
            job,
            priority=min(job.priority, Priority.HIGH),
            notes=task.notes,
            original_task_id=task.original_task_id or task.id,
        )
        weekday = format_weekday(context, task.date)
        yield Proposal(job, format_text(context, "carriedOver", weekday=weekday))


def propose_issue_repairs(context: DraftContext, day: date) -> Iterator[Proposal]:
    planned_issue_ids = {task.issue_id for task in context.tasks}
    for issue in context.unplanned_issues:
        if issue.id in planned_issue_ids:
            continue
        is_hazard = issue.category == IssueCategory.HAZARD
        task_type = format_text(context, f"{issue.category}Issue")
        job = replace(
            build_template_job(context, task_type, issue.area_id),
            crew_size=1,
            priority=Priority.URGENT if is_hazard else PRIORITY_BY_ISSUE_PRIORITY[issue.priority],
            notes=issue.description,
            issue_id=issue.id,
        )
        report_date = get_local_date(issue.created_at, context.timezone)
        elapsed = format_day_count(context, max(1, (day - report_date).days))
        yield Proposal(
            job, format_text(context, "issueReported", name=issue.reporter_name, elapsed=elapsed)
        )


def propose_services(context: DraftContext) -> Iterator[Proposal]:
    template = context.find_starter("serviceMachine")
    if template is None:
        return
    planned_machine_ids = {
        task.machine_id
        for task in context.tasks
        if task.date >= context.current_date and task.type == template.name
    }
    for machine in context.machines_by_id.values():
        if not machine.service_due or machine.out_of_service or machine.id in planned_machine_ids:
            continue
        job = learn_job(context, template.name, None)
        job = replace(job, crew_size=1, machine_ids=[machine.id], notes=machine.name)
        hours = round(machine.hour_meter - machine.last_service_meter)
        yield Proposal(job, format_text(context, "serviceDue", machine=machine.name, hours=hours))
